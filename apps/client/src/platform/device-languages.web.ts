/** Not through `getLocales`, which loads each locale's number format before the first paint. */
export function listDeviceLanguages(): (string | null)[] {
  return navigator.languages.map((tag) => tag.replace(/-.*/, ""));
}
