import { groupBy, listUnique } from "../../collections";

const MAX_REFERENCE_TOKENS = 12;
/** Fewer letters after a number are its suffix, as in PI-24A. */
const MIN_WORD_LENGTH = 3;

const COMMON_WORDS = new Set(
  `AND AU AUX BV CO COMPANY CORP DE DES DU ET ETS EURL GMBH INC JSC LA LE LES LIMITED LLC LTD
   PRIVATE PVT SA SARL SAS SASU SL SNC SPA SRL STE THE`.split(/\s+/),
);

/** A run of letters or of digits, in uppercase and without accents. */
export interface Token {
  text: string;
  /** Whether a separator precedes it. */
  isSeparated: boolean;
}

export function tokenizeText(text: string): Token[] {
  const words = text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toUpperCase()
    .split(/[^\p{L}\p{N}]+/u);
  return words.flatMap((word) =>
    (word.match(/\p{L}+|\p{N}+/gu) ?? []).map((run, index) => ({
      text: run,
      isSeparated: index === 0,
    })),
  );
}

function canEndReference(nextToken: Token | undefined): boolean {
  if (!nextToken || nextToken.isSeparated) return true;
  return nextToken.text.length >= MIN_WORD_LENGTH && !/\d/.test(nextToken.text);
}

/** People cite INV-0010 as "inv 10". The hyphen keeps PI-1-01 apart from PI-11. */
function toUnpaddedKey({ text }: Token): string {
  return `${text.replace(/^0+/, "")}-`;
}

interface Citation<Item> {
  items: Item[];
  tokenCount: number;
  /** False when the text has more separators than the reference, as "INV 1 05" has for INV-105. */
  isIntact: boolean;
}

/**
 * Finds whole references, whatever their case and separators. The search returns the items of each
 * cited reference, in the order of the text.
 */
export function createReferenceSearch<Item extends { references: readonly string[] }>(
  items: readonly Item[],
): (tokens: readonly Token[]) => Item[][] {
  const entries = items.flatMap((item) =>
    item.references.map((reference) => {
      const tokens = tokenizeText(reference);
      return {
        item,
        key: tokens.map((token) => token.text).join(""),
        unpaddedKey: tokens.map(toUnpaddedKey).join(""),
        tokenCount: tokens.length,
      };
    }),
  );
  const entriesByKey = groupBy(entries, (entry) => entry.key);
  const entriesByUnpaddedKey = groupBy(entries, (entry) => entry.unpaddedKey);

  function findCitation(tokens: readonly Token[]): Citation<Item> | undefined {
    let citation: Citation<Item> | undefined;
    let key = "";
    let unpaddedKey = "";
    for (const [index, token] of tokens.slice(0, MAX_REFERENCE_TOKENS).entries()) {
      key += token.text;
      unpaddedKey += toUnpaddedKey(token);
      const matches = entriesByKey.get(key) ?? entriesByUnpaddedKey.get(unpaddedKey);
      if (!matches || !canEndReference(tokens[index + 1])) continue;

      const isIntact = index < matches[0].tokenCount;
      if (isIntact || !citation?.isIntact) {
        citation = { items: matches.map(({ item }) => item), tokenCount: index + 1, isIntact };
      }
    }
    return citation;
  }

  return (tokens) => {
    const groups: Item[][] = [];
    const citedItems = new Set<Item>();
    let start = 0;
    while (start < tokens.length) {
      const citation = findCitation(tokens.slice(start, start + MAX_REFERENCE_TOKENS + 1));
      const newItems = [...new Set(citation?.items)].filter((item) => !citedItems.has(item));
      for (const item of newItems) citedItems.add(item);
      if (newItems.length > 0) groups.push(newItems);
      start += citation?.tokenCount ?? 1;
    }
    return groups;
  };
}

function listDistinctiveWords(tokens: readonly Token[]): string[] {
  const words = tokens.map((token) => token.text);
  return [...new Set(words)].filter((word) => !/^\D$/.test(word) && !COMMON_WORDS.has(word));
}

/**
 * Finds the names that a text spells most completely. Banks cut long names short, so two of a
 * name's words are enough.
 */
export function createNameSearch(names: readonly string[]): (tokens: readonly Token[]) => string[] {
  const parties = names.map((name) => ({ name, words: listDistinctiveWords(tokenizeText(name)) }));
  const usesByWord = groupBy(
    parties.flatMap((party) => party.words),
    (word) => word,
  );
  const countUses = (word: string): number => usesByWord.get(word)?.length ?? 0;

  // Leaving out each name's commonest word keeps "EPICERIE" from bringing up every grocer.
  const entries = parties.flatMap((party) => {
    const words = [...party.words].sort((a, b) => countUses(b) - countUses(a));
    return (words.length > 1 ? words.slice(1) : words).map((word) => ({ word, party }));
  });
  const entriesByWord = groupBy(entries, (entry) => entry.word);

  return (tokens) => {
    const textWords = listDistinctiveWords(tokens);
    const hits = textWords.flatMap((word) => entriesByWord.get(word) ?? []);
    const scores = listUnique(hits.map((hit) => hit.party)).flatMap(({ name, words }) => {
      const foundCount = words.filter((word) => textWords.includes(word)).length;
      const isFound = foundCount > 1 || words.length === 1;
      return isFound ? { name, score: foundCount / words.length } : [];
    });
    const bestScore = Math.max(...scores.map(({ score }) => score));
    return scores.filter(({ score }) => score === bestScore).map(({ name }) => name);
  };
}
