import { createReading, doubtIf, type Reading } from "../../evidence";
import { listSpans, type Layout, type Row } from "../../layout/build-layout";
import { isOverlapping } from "../../layout/geometry";
import { findLabels, listSpansBelow, listValueSpans, type Label } from "../../layout/labels";
import type { Span } from "../../layout/span";
import { computeMedian, computeSum, findBest } from "../../statistics";
import { hasLatinWord, preferLatinScript } from "../../text/fold-text";
import { computeSimilarity } from "../../text/similarity";
import { classifyText, terms } from "../../text/terms";
import type { BankReading } from "../bank/read-bank";
import { extractName, isCompanyName } from "./company-name";
import {
  BUYER,
  BUYER_COUNTRIES,
  EXPORTER_COUNTRIES,
  HONORIFIC,
  IMPRINT,
  LEGAL_FORM,
  SELLER,
} from "./party-vocabulary";

const SELLER_LABEL = terms`(?:THE )?${SELLER}(?: [/&] (?:${SELLER}|BENEFICIARY))*(?: NAME)?(?!'S)`;
const SENDER_LABEL = terms`^FROM`;

/** A name needs this much evidence to pass without a doubt. */
const CONVINCING_SCORE = 4;
const MIN_SCORE = 2;
const MAX_NAME_COUNT = 60;

/** What a candidate name is compared with. */
interface Clues {
  layout: Layout;
  bank: BankReading;
  /** The names above the goods, and the companies named below them. */
  headNames: Span[];
  footNames: Span[];
  /** The names that a label introduces. */
  sellerNames: Span[];
  buyerNames: Span[];
  addresseeNames: Span[];
  textHeight: number;
}

export interface SupplierReading {
  name: Reading<string>;
  /** Only from the address under the name: the bank's country is later checked against it. */
  country: string | undefined;
}

/** `rows` are the rows above the goods. The letterhead is rarely labelled, so names are scored. */
export function readSupplier(
  layout: Layout,
  rows: Row[],
  bank: BankReading,
): SupplierReading | undefined {
  const clues = collectClues(layout, rows, bank);
  const name = findBest([...clues.headNames, ...clues.footNames], (each) => scoreName(each, clues));
  const score = name ? scoreName(name, clues) : 0;
  if (!name || score < MIN_SCORE) return undefined;
  const hasRival = clues.headNames.some(
    (other) =>
      computeSimilarity(other.text, name.text) < 0.5 && scoreName(other, clues) > score - 1,
  );
  const reading = createReading(preferLatinScript(name.text), name);
  return {
    name: doubtIf(score < CONVINCING_SCORE || hasRival, reading),
    country: findCountry(readAddress(layout, name), bank),
  };
}

function getBankCountry({ iban, swift }: BankReading): string | undefined {
  return iban?.value.slice(0, 2) ?? swift?.value.slice(4, 6);
}

/** An importer's country may come from the buyer's address, so it counts only if the bank is there. */
function findCountry(address: string, bank: BankReading): string | undefined {
  const importerCountry = classifyText(address, BUYER_COUNTRIES);
  const confirmedCountry = importerCountry === getBankCountry(bank) ? importerCountry : undefined;
  return classifyText(address, EXPORTER_COUNTRIES) ?? confirmedCountry;
}

function collectClues(layout: Layout, rows: Row[], bank: BankReading): Clues {
  const listNames = (source: Row[]): Span[] =>
    listSpans(source).flatMap((span) => extractName(span) ?? []);
  // "From" also introduces a port or a person.
  const senderNames = listPartyNames(layout, findLabels(rows, SENDER_LABEL)).filter(isCompanyName);
  return {
    layout,
    bank,
    headNames: listNames(rows).slice(0, MAX_NAME_COUNT),
    footNames: listNames(layout.rows.slice(rows.length).slice(-MAX_NAME_COUNT))
      .filter(({ folded }) => LEGAL_FORM.test(folded))
      .slice(-MAX_NAME_COUNT),
    sellerNames: [...listPartyNames(layout, findLabels(rows, SELLER_LABEL)), ...senderNames],
    buyerNames: listPartyNames(layout, findLabels(rows, BUYER)),
    addresseeNames: listPartyNames(layout, findLabels(rows, HONORIFIC)),
    textHeight: computeMedian(layout.rows.map((row) => row.height)),
  };
}

function scoreName(name: Span, clues: Clues): number {
  const isAmong = (names: Span[]): boolean =>
    names.some((other) => computeSimilarity(other.text, name.text) > 0.85);
  const rank = clues.headNames.indexOf(name);
  const address = readAddress(clues.layout, name);
  const addressCountry = classifyText(address, BUYER_COUNTRIES);
  const bankCountry = getBankCountry(clues.bank);

  const isSeller = isAmong(clues.sellerNames);
  const isBeneficiary = computeSimilarity(name.text, clues.bank.beneficiary?.value ?? "") > 0.75;

  const weightedSigns: [boolean, number][] = [
    [isSeller, 5],
    [isBeneficiary, 2.5],
    [isCompanyName(name), 2],
    [rank === 0 && IMPRINT.test(address), 2],
    [spellsOutLogo(name, clues), 2],
    [LEGAL_FORM.test(name.folded), 1],
    [isAmong(clues.footNames.filter((other) => other !== name)), 1],
    [name.height > 1.15 * clues.textHeight, 1],
    [rank < 0 && !IMPRINT.test(address), -3],
    [!hasLatinWord(name.text), -4],
    [Boolean(addressCountry && bankCountry && addressCountry !== bankCountry), -4],
    [isAmong(clues.addresseeNames) && rank > 0 && !isSeller && !isBeneficiary, -8],
    [isAmong(clues.buyerNames), -8],
  ];
  const positionScore = rank < 0 ? 0 : 6 / (2 + rank);
  return (
    positionScore + computeSum(weightedSigns.map(([applies, weight]) => (applies ? weight : 0)))
  );
}

/** "Kessler Stahlwaren GmbH" under a large "KESSLER". */
function spellsOutLogo(name: Span, { headNames, textHeight }: Clues): boolean {
  return headNames.some(
    (logo) =>
      logo.height > 1.3 * textHeight &&
      logo.text.length < name.text.length &&
      name.folded.includes(logo.folded),
  );
}

/** The folded text of the block that a name starts. */
function readAddress(layout: Layout, name: Span): string {
  const rows = layout.rows.filter(({ pageIndex, y }) => {
    const lineOffset = (y - name.y) / name.height;
    return pageIndex === name.pageIndex && lineOffset > -0.5 && lineOffset < 5;
  });
  const [firstLine, ...lines] = listSpans(rows).filter((span) => isOverlapping(span, name));
  const nextNameIndex = lines.findIndex(
    ({ folded }) => LEGAL_FORM.test(folded) || BUYER.test(folded),
  );
  return [firstLine, ...(nextNameIndex < 0 ? lines : lines.slice(0, nextNameIndex))]
    .map((line) => line?.folded)
    .join(" ");
}

/** The name that each label introduces, preferring one that is plainly a company's. */
function listPartyNames(layout: Layout, labels: Label[]): Span[] {
  return labels.slice(0, 20).flatMap((label) => {
    const names = [...listValueSpans(layout, label), ...listSpansBelow(layout, label, 2)]
      .flatMap((span) => extractName(span) ?? [])
      .filter((name) => hasLatinWord(name.text));
    const inlineName = names.find((name) => label.after.text.includes(name.text));
    return inlineName && isCompanyName(inlineName)
      ? inlineName
      : (names.slice(0, 2).find(isCompanyName) ?? names.slice(0, 1));
  });
}
