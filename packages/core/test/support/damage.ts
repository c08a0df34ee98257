import fc from "fast-check";

/** Returns one of `items`, as the property's seed decides. */
export type Pick = <Item>(items: readonly Item[]) => Item;

const SEED = Number(process.env.FUZZ_SEED ?? 20_270_108);
const RUN_FACTOR = Number(process.env.FUZZ_FACTOR ?? 1);

export const FUZZ_OPTIONS = { timeout: 300_000 * RUN_FACTOR };

/** Runs `check` with seeded choices. `FUZZ_FACTOR` multiplies `runCount`. */
export function checkProperty(name: string, runCount: number, check: (pick: Pick) => unknown) {
  const property = fc.asyncProperty(fc.gen(), async (generate) => {
    await check((items) => items[generate(fc.nat, items.length - 1)]);
  });
  return fc.assert(property, {
    seed: SEED ^ fc.hash(name),
    numRuns: runCount * RUN_FACTOR,
    unbiased: true,
    endOnFailure: true,
    includeErrorInReport: true,
  });
}

export const EDGE_CASE_TEXTS = [
  ["", " ", "\r\n", "\0", "a\0b", "\ud83d", "a\udc00", "\u0007\u001b", "\u202e", "\uffff"],
  ["'", '"', "\\", "%", "_", "(", "[a-", "a:*|&!", "{a,b}", "../..", "-", ".", ",", ";"],
  ["<b>&amp;", "]]>", "=1+1", "{{count}}", "$t(x)", "$&", "😀", "茶碗", "İß", "ﷺ".repeat(60)],
  ["__proto__", "constructor", "null", "NaN", "Infinity"],
  [64, 200, 2000, 2001].map((length) => "W".repeat(length)),
].flat();

export const EDGE_CASE_DECIMALS = [
  ["0", "-0", "0.00", "-1", "0.001", "0.01", "0.000001", "0.0000000001", "007", "1e9", "1,5"],
  ["99.99", "100", "10000", "100000000", "2147483648", "10000000000"],
  ["9999999999999", "-9999999999999", "9999999999999.99", "9".repeat(30), "9".repeat(400)],
].flat();

export const EDGE_CASE_DATES = [
  ["0000-00-00", "0001-01-01", "1999-01-01", "2024-02-29", "2026-02-30", "2099-12-31"],
  ["9999-12-31", "31/02/2026", "00:00", "02:30", "23:59", "24:00", "Pacific/Kiritimati"],
  ["0000-01-01", "1999-01-01", "2099-12-31", "9999-12-31"].map((day) => `${day}T23:59:59.999Z`),
].flat();

const EDGE_CASE_TOKENS = [...EDGE_CASE_TEXTS, ...EDGE_CASE_DECIMALS, ...EDGE_CASE_DATES];

function pickIndex(pick: Pick, items: ArrayLike<unknown>) {
  return pick([...Array(Math.max(items.length, 1)).keys()]);
}

/** Replaces, drops, repeats or copies a few characters, words or lines, or cuts the text short. */
export function damageText(text: string, pick: Pick) {
  const parts = text.split(pick([/(?:)/, /\b/, /\b/, /(?<=\n)/]));
  for (let editCount = pick([1, 1, 2, 4]); editCount > 0; editCount--) {
    const index = pickIndex(pick, parts);
    const part = parts[index] ?? "";
    const otherPart = parts[pickIndex(pick, parts)];
    const token = pick(EDGE_CASE_TOKENS);
    parts[index] = pick([token, token, part + token, "", otherPart, part.slice(0, 200).repeat(50)]);
  }
  const isTruncated = pick([true, false, false, false, false]);
  return parts.slice(0, isTruncated ? pickIndex(pick, parts) : undefined).join("");
}

/** Overwrites a few bytes, or cuts the file short. */
export function damageBytes(bytes: Uint8Array, pick: Pick) {
  const copy = Uint8Array.from(bytes);
  const editCount = pick([0, 1, 2, 8]);
  if (editCount === 0) return copy.slice(0, pickIndex(pick, copy));
  for (let index = 0; index < editCount; index++) {
    copy[pickIndex(pick, copy)] = pick([0, 1, 0x7f, 0x80, 0xff]);
  }
  return copy;
}
