// Removes what Node has and Hermes lacks, so that code which needs it fails here too.
delete Array.prototype.toSorted;
for (const name of ["crypto", "WebAssembly", "BroadcastChannel", "CompressionStream"]) {
  delete globalThis[name];
}

const HERMES_INTL_MEMBERS = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
}

require("../../../src/platform/runtime");
