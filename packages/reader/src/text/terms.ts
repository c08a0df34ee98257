// V8 unrolls repetitions of up to three, which would make these patterns slow to compile.
const SEPARATORS = String.raw`[ .'/_-]{0,4}`;

/** What text recognition returns for a letter, in either case, once folded. */
const LETTER_LOOKALIKES: Record<string, string> = { I: "[I1L]", L: "[L1I]", O: "[O0]" };
const MIN_TOLERANT_WORD_LENGTH = 4;

/**
 * Compiles a vocabulary into a pattern that matches whole words of folded text.
 *
 * The template lists regular expressions, separated by ", " or line breaks. Within one, a space
 * matches any short run of punctuation or none: "A C NO" matches "A/C No" and "ACNO". Character
 * classes must not contain a space.
 */
export function terms(template: TemplateStringsArray, ...vocabularies: RegExp[]): RegExp {
  const source = template.raw
    .map((part, index) => compilePart(part) + embedTerms(vocabularies[index]))
    .join("")
    .replace(/^\||\|$/g, "");
  return new RegExp(`${WORD_START}(?:${source})${WORD_END}`);
}

// A boundary is needed only between two Latin letters: Chinese is written without spaces.
const WORD_START = "(?!(?<=[A-Z])[A-Z])";
const WORD_END = WORD_START;

function compilePart(part: string): string {
  return part
    .replace(/,?\s*\n\s*|, /g, "|")
    .replace(/\[[^\]]*\]|[A-Z]{2,}/g, allowLookalikes)
    .replace(/ /g, SEPARATORS);
}

/** A short word would turn into other words, so it tolerates only a zero for an O. */
function allowLookalikes(token: string): string {
  if (token.startsWith("[")) return token;
  const letters = token.length >= MIN_TOLERANT_WORD_LENGTH ? /[ILO]/g : /O/g;
  return token.replace(letters, (letter) => LETTER_LOOKALIKES[letter] ?? letter);
}

/** The source of a vocabulary without its word boundaries, for use inside a larger pattern. */
export function embedTerms(vocabulary: RegExp | undefined): string {
  return vocabulary?.source.slice(WORD_START.length, -WORD_END.length) ?? "";
}

/** Bounds the work on a degenerate line. */
const MAX_MATCH_COUNT = 40;
const globalPatterns = new WeakMap<RegExp, RegExp>();

/** Like `matchAll`, which would recompile these long patterns on every call. */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const globalPattern = globalPatterns.get(pattern) ?? new RegExp(pattern.source, "g");
  globalPatterns.set(pattern, globalPattern);

  const matches: RegExpExecArray[] = [];
  globalPattern.lastIndex = 0;
  for (let match = globalPattern.exec(text); match?.[0]; match = globalPattern.exec(text)) {
    if (matches.push(match) === MAX_MATCH_COUNT) break;
  }
  return matches;
}

/** The key of the first vocabulary, in declaration order, that matches `foldedText`. */
export function classifyText<Key extends string>(
  foldedText: string,
  vocabularies: Partial<Record<Key, RegExp>>,
): Key | undefined {
  const keys = Object.keys(vocabularies) as Key[];
  return keys.find((key) => vocabularies[key]?.test(foldedText));
}
