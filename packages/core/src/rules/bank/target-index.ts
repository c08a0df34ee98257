import { groupBy, listUnique } from "../../collections";
import { countDaysBetween, type CalendarDate } from "../../dates";
import { toMoneyString, type Currency } from "../../money/currency";
import { toDecimal, type DecimalSource } from "../../money/decimal";
import { isTypedPayment, isWithinDays, type TargetFacts } from "./match-targets";
import { createNameSearch, createReferenceSearch, type Token } from "./text-search";
import { getPrincipal, listPossibleFees, type Transfer } from "./transfer";

/** A cheque can be cashed, or an order entered, this long after the payment. */
const MAX_DELAY_DAYS = 45;

function toAmountKey(amount: DecimalSource, currency: Currency): string {
  return `${toMoneyString(amount, currency)} ${currency}`;
}

function listAmountKeys(transfer: Transfer): string[] {
  const { currency, foreignAmount, foreignCurrency } = transfer;
  const keys = listPossibleFees(transfer).map((fee) =>
    toAmountKey(getPrincipal(transfer, fee), currency),
  );
  if (foreignAmount && foreignCurrency) keys.push(toAmountKey(foreignAmount, foreignCurrency));
  return listUnique(keys);
}

function isDatePlausible(target: TargetFacts, lineDate: CalendarDate): boolean {
  return isTypedPayment(target)
    ? isWithinDays(target.date, lineDate, MAX_DELAY_DAYS)
    : countDaysBetween(lineDate, target.date) <= MAX_DELAY_DAYS;
}

/** Finds the candidates of a bank line without a scan of all targets, which are oldest first. */
export class TargetIndex<Target extends TargetFacts> {
  /** The supplier payments that a fee can be added to. */
  readonly transfers: Target[];
  readonly findCited: (tokens: readonly Token[]) => Target[][];
  readonly findParties: (tokens: readonly Token[]) => string[];
  private readonly targetsByParty: Map<string | null, Target[]>;
  private readonly entriesByAmount: Map<string, { target: Target }[]>;

  constructor(targets: readonly Target[]) {
    const payables = targets.filter((target) => target.kind !== "transfer_fee");
    const entries = payables.flatMap((target) =>
      listUnique([target.balance, target.depositDue]).map((amount) => ({ target, amount })),
    );
    this.transfers = targets.filter((target) => target.kind === "transfer_fee");
    this.targetsByParty = groupBy(payables, (target) => target.party);
    this.entriesByAmount = groupBy(entries, ({ target, amount }) =>
      toAmountKey(amount, target.currency),
    );
    this.findCited = createReferenceSearch(targets);
    this.findParties = createNameSearch(listUnique([...this.targetsByParty.keys()]));
  }

  /** The targets of the line's amount. None when more than `maxCount` have that amount. */
  findByAmount(transfer: Transfer, date: CalendarDate, maxCount: number): Target[] {
    return listAmountKeys(transfer)
      .map((key) => this.entriesByAmount.get(key) ?? [])
      .filter((entries) => entries.length <= maxCount)
      .flatMap((entries) => entries.map((entry) => entry.target))
      .filter((target) => isDatePlausible(target, date));
  }

  /** The party's targets that have the line's amount, or that a conversion could bring to it. */
  findByParty(party: string, transfer: Transfer, date: CalendarDate): Target[] {
    const sameAmount = listAmountKeys(transfer)
      .flatMap((key) => this.entriesByAmount.get(key) ?? [])
      .map((entry) => entry.target)
      .filter((target) => target.party === party);
    const converted = this.listTargets(party).filter(
      (target) => target.currency !== transfer.currency,
    );
    return listUnique([...sameAmount, ...converted]).filter((target) =>
      isDatePlausible(target, date),
    );
  }

  /** The party's oldest invoices, when two or more add up to the line's amount. */
  findOldestInvoices(party: string, transfer: Transfer): Target[] {
    const invoices: Target[] = [];
    let remainder = toDecimal(transfer.amount).abs();
    for (const target of this.listTargets(party)) {
      if (remainder.lte(0)) break;
      if (target.kind !== "invoice" || target.currency !== transfer.currency) continue;
      invoices.push(target);
      remainder = remainder.minus(target.balance);
    }
    return remainder.eq(0) && invoices.length > 1 ? invoices : [];
  }

  private listTargets(party: string): Target[] {
    return this.targetsByParty.get(party) ?? [];
  }
}
