import type { Currency } from "@iom/core/money/currency";
import { extractIBAN } from "ibantools";
import { confirmReading, createReading, doubtIf, type Reading } from "../../evidence";
import type { Layout } from "../../layout/build-layout";
import { findLabels, readLabelledValues, trimLabelTail } from "../../layout/labels";
import { joinParagraphs } from "../../layout/paragraphs";
import { sliceSpan, truncateSpan, type Span } from "../../layout/span";
import type { PageRegion } from "../../positioned-text";
import { findBest } from "../../statistics";
import { countHeadings } from "../../table/header";
import { keepAlphanumerics, preferLatinScript } from "../../text/fold-text";
import { computeSimilarity } from "../../text/similarity";
import { terms } from "../../text/terms";
import type { ProformaBank } from "../draft";
import { isCompanyName, trimName } from "../terms/company-name";
import { BANK, BUYER, SELLER } from "../terms/party-vocabulary";
import { readBankContext, type BankContext } from "./bank-context";
import {
  ACCOUNT_LABEL,
  BENEFICIARY_LABEL,
  HOLDER_LABEL,
  IBAN_LABEL,
  PAYMENT_INSTRUCTION,
  SWIFT_LABEL,
  THIRD_PARTY,
} from "./bank-vocabulary";
import { findAccountNumbers, findSwiftCodes, isNearBank } from "./find-bank-codes";
import { findIbans } from "./find-ibans";

export type BankReading = Record<keyof ProformaBank, Reading<string> | undefined>;

interface Candidate extends Reading<string> {
  context: BankContext;
}

interface Choice {
  layout: Layout;
  currency: Currency | undefined;
  /** If so, the codes under the buyer's name are the buyer's. */
  hasSellerAccount: boolean;
}

const BENEFICIARY_END = terms`
  (?:(?:BENEFICIARY(?: S)?|BANK|USD|EUR) )?(?:${ACCOUNT_LABEL}|${IBAN_LABEL}|${SWIFT_LABEL}|ADDRESS|ADD(?= :))
  (?:BENEFICIARY(?: S)? )?BANK(?: NAME)?(?= :)
  (?:AT|WITH|EN|CHEZ|BEI|PRESSO|NO|NA)\s(?:\S+\s){0,3}${BANK}
`;
const NOT_A_BENEFICIARY = terms`${BANK}, ^(?:${SELLER}|${BUYER})$, SIGNATURE`;
const MAX_CANDIDATE_COUNT = 20;
/** In line heights. */
const MAX_HOLDER_DISTANCE = 15;

/** The account to pay in the invoice's currency: never the buyer's or an intermediary's. */
export function readBank(layout: Layout, currency: Currency | undefined): BankReading {
  const prose = joinParagraphs(layout);
  const ibans = listCandidates(layout, findIbans(prose));
  const accountNumbers = listCandidates(layout, findAccountNumbers(prose));
  const hasSellerAccount = [...ibans, ...accountNumbers].some(
    ({ context }) => context.party === "seller",
  );
  const choice = { layout, currency, hasSellerAccount };

  const iban = chooseCode(choice, ibans);
  const accountNumber = chooseCode(choice, accountNumbers, iban?.region);
  const accountRegion = (iban ?? accountNumber)?.region;
  const swiftCodes = listCandidates(layout, findSwiftCodes(prose, iban));
  const swift = chooseCode(choice, swiftCodes, accountRegion);
  return {
    beneficiary: readBeneficiary(prose, accountRegion),
    iban,
    accountNumber: accountNumber && checkAgainstIban(accountNumber, iban),
    swift,
  };
}

function listCandidates(layout: Layout, codes: Reading<string>[]): Candidate[] {
  return codes
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((code) => ({ ...code, context: readBankContext(layout, code.region) }));
}

/** A choice between codes that the document ranks equally is a guess, and so is doubtful. */
function chooseCode(
  { layout, currency, hasSellerAccount }: Choice,
  codes: Candidate[],
  accountRegion?: PageRegion,
): Reading<string> | undefined {
  const ownCodes = codes.filter(
    ({ context: { party } }) =>
      party !== "thirdParty" && !(party === "buyerBlock" && hasSellerAccount),
  );
  const tiers = [
    ownCodes.filter(({ context }) => currency !== undefined && context.currency === currency),
    ownCodes.filter(({ context }) => context.currency === undefined),
    ownCodes,
  ];
  const finalists = tiers.find((tier) => tier.length > 0) ?? [];
  const code = findBest(finalists, ({ region, context }) =>
    accountRegion ? -measureDistance(region, accountRegion) : Number(context.party === "seller"),
  );
  if (!code) return undefined;

  const neighbours = ownCodes.filter((other) => mayBeConfused(code, other));
  const isContested = [...finalists, ...neighbours].some(({ value }) => value !== code.value);
  // A third party is named, yet no code was found to be its own: this one may be.
  const mayBeThirdParty =
    code.context.party !== "seller" &&
    ownCodes.length === codes.length &&
    layout.rows.some((row) => THIRD_PARTY.test(row.folded));
  const accountCurrency = code.context.currency;
  // A SWIFT code serves every currency, and is chosen by its distance from the account.
  const isOtherCurrency =
    !accountRegion && Boolean(currency && accountCurrency) && accountCurrency !== currency;
  return doubtIf(isContested || mayBeThirdParty || isOtherCurrency, code);
}

/** Codes side by side are told apart only if their currencies are printed in the same order. */
function mayBeConfused(first: Candidate, second: Candidate): boolean {
  if (!areLevel(first.region, second.region)) return false;
  const [firstMark, secondMark] = [first.context.currencyMark, second.context.currencyMark];
  if (!firstMark || !secondMark || !areLevel(firstMark, secondMark)) return true;
  return Math.sign(firstMark.x - secondMark.x) !== Math.sign(first.region.x - second.region.x);
}

function areLevel(first: PageRegion, second: PageRegion): boolean {
  return first.pageIndex === second.pageIndex && Math.abs(first.y - second.y) < first.height / 2;
}

/** A valid IBAN contains its account number, and so verifies it. */
function checkAgainstIban(
  account: Reading<string>,
  iban: Reading<string> | undefined,
): Reading<string> {
  if (!iban || iban.isDoubtful) return account;
  if (!iban.value.includes(account.value)) return doubtIf(true, account);
  // A national check key may be printed right after the number.
  const embeddedNumber = extractIBAN(iban.value).accountNumber ?? "";
  if (embeddedNumber && account.value.startsWith(embeddedNumber)) {
    return confirmReading({ ...account, value: embeddedNumber });
  }
  return account;
}

/** In line heights. Regions on different pages are far apart. */
function measureDistance(first: PageRegion, second: PageRegion): number {
  if (first.pageIndex !== second.pageIndex) return Number.MAX_SAFE_INTEGER;
  return (Math.abs(first.y - second.y) + Math.abs(first.x - second.x) / 8) / first.height;
}

function readBeneficiary(
  layout: Layout,
  accountRegion: PageRegion | undefined,
): Reading<string> | undefined {
  const getDistance = (span: Span): number =>
    accountRegion ? measureDistance(span, accountRegion) : 0;
  const holderLabels = findLabels(layout.rows, HOLDER_LABEL).filter(
    (label) =>
      accountRegion &&
      countHeadings(label.row) < 3 &&
      getDistance(label.span) < MAX_HOLDER_DISTANCE &&
      isNearBank(layout, label),
  );
  const instructions = findLabels(layout.rows, PAYMENT_INSTRUCTION).filter(({ after }) => {
    const payee = extractBeneficiary(after);
    return payee !== undefined && isCompanyName(payee);
  });
  const labelTiers = [findLabels(layout.rows, BENEFICIARY_LABEL), holderLabels, instructions];
  const [name] = labelTiers.flatMap((labels) => {
    const ownLabels = labels.filter(
      ({ before }) => !/(?:BANK|ADDRESS|NO\.?) OF( THE)?$/.test(before.folded),
    );
    return (
      findBest(
        readLabelledValues(layout, ownLabels, extractBeneficiary),
        (span) => -getDistance(span),
      ) ?? []
    );
  });
  return name && createReading(preferLatinScript(name.text), name);
}

function extractBeneficiary(span: Span): Span | undefined {
  // The label may be repeated in a second language.
  const label = BENEFICIARY_LABEL.exec(span.folded) ?? HOLDER_LABEL.exec(span.folded);
  const value = label ? trimLabelTail(sliceSpan(span, label.index + label[0].length)) : span;
  const name = trimName(truncateSpan(value, BENEFICIARY_END));
  const isName =
    /\p{L}{3}/u.test(name.text) && !name.text.endsWith(":") && !NOT_A_BENEFICIARY.test(name.folded);
  return isName ? name : undefined;
}

/** A name that is almost the supplier's is either misread or an impostor's. */
export function checkBeneficiary(
  beneficiary: Reading<string> | undefined,
  supplierName: Reading<string> | undefined,
): Reading<string> | undefined {
  if (!beneficiary || !supplierName) return beneficiary;
  const [name, expectedName] = [
    keepAlphanumerics(beneficiary.value),
    keepAlphanumerics(supplierName.value),
  ];
  if (name === expectedName) return confirmReading(beneficiary);
  const isNearMiss = !expectedName.startsWith(name) && computeSimilarity(name, expectedName) > 0.75;
  return doubtIf(isNearMiss, beneficiary);
}
