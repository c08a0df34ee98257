import { randomUUID } from "node:crypto";
import { groupBy, listUnique } from "@iom/core/collections";
import { toIssue } from "@iom/core/contract/field-errors";
import { Code, CountryCode, Email, LanguageCode, Name } from "@iom/core/contract/fields";
import { Siret, VatNumber } from "@iom/core/contract/legal-fields";
import {
  DEFAULT_PAYMENT_TERM_DAYS,
  lacksVatNumber,
  PaymentTermFields,
} from "@iom/core/contract/stores";
import { parsePaymentTerm } from "@iom/core/rules/parse-payment-term";
import { VAT_TREATMENTS } from "@iom/core/rules/sales-totals";
import type { SpreadsheetField, SpreadsheetRow } from "@iom/core/spreadsheets";
import { z } from "zod";
import type { Context } from "../../context";
import { lockAllRows, type RowChanges } from "../../db/records";
import { iterateInTimeSlices, mapInTimeSlices } from "../../time-slices";
import { toNameKey } from "../addresses/address-text";
import { saveStoreRows, type StoreRow } from "../stores/save-store";
import type { Importer, ImportPlan } from "./importer";
import { removeLeadingZeros, restorePhoneNumber, restorePostalCode } from "./leading-zeros";
import { mergeValues } from "./merge-values";
import { createUniqueCheck, parseRows, requireFields } from "./parse-rows";
import { preferActive } from "./prefer-active";
import { loadPriceListPlan } from "./price-list-plan";
import type { NumberedRow, RowLog } from "./row-log";
import { createStoreSearch, loadStores, toStoreKey } from "./store-index";
import { listChangeSteps } from "./write-steps";

const PaymentTermText = Name.refine(
  (text) => PaymentTermFields.safeParse(parsePaymentTerm(text)).success,
  toIssue("invalid"),
).transform(parsePaymentTerm);

const StoreValues = z.object({
  name: Name,
  street: Name.optional(),
  postalCode: Code.optional(),
  city: Name.optional(),
  country: CountryCode.optional(),
  priceList: Name.optional(),
  paymentTermDays: PaymentTermText.optional(),
  contactName: Name.optional(),
  email: Email.optional(),
  phone: Code.optional(),
  billingEmail: Email.optional(),
  legalName: Name.optional(),
  siret: Siret.optional(),
  vatNumber: VatNumber.optional(),
  vatTreatment: z.enum(VAT_TREATMENTS).optional(),
  language: LanguageCode.optional(),
});

type Row = z.output<typeof StoreValues> & NumberedRow;

type StoreDefaults = Pick<StoreRow, "country" | "language">;

/** A new store is in the company's country and speaks the member's language. */
function loadDefaults(ctx: Context): Promise<StoreDefaults> {
  return ctx.db
    .selectFrom(["companies", "users"])
    .select(["companies.country", "users.language"])
    .where("users.id", "=", ctx.actor.userId)
    .executeTakeFirstOrThrow();
}

function buildStore(row: Row, defaults: StoreDefaults, log: RowLog): StoreRow | undefined {
  if (!requireFields(row, ["street", "city"], log)) return undefined;
  return {
    id: randomUUID(),
    version: 1,
    name: row.name,
    street: row.street,
    postalCode: null,
    city: row.city,
    country: defaults.country,
    language: defaults.language,
    isArchived: false,
    contactName: null,
    email: null,
    phone: null,
    billingEmail: null,
    legalName: null,
    siret: null,
    vatNumber: null,
    vatTreatment: "domestic",
    paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS,
    isEndOfMonthTerm: false,
    daysAfterMonthEnd: null,
    priceListId: null,
  };
}

/** The column that gives a stored value. */
function toField(key: Exclude<keyof StoreRow, "id" | "version" | "isArchived">): SpreadsheetField {
  if (key === "isEndOfMonthTerm" || key === "daysAfterMonthEnd") return "paymentTermDays";
  return key === "priceListId" ? "priceList" : key;
}

function hasSamePostalCode({ postalCode }: Row, store: StoreRow): boolean {
  if (postalCode === undefined || store.postalCode === null) return true;
  return removeLeadingZeros(postalCode) === removeLeadingZeros(store.postalCode);
}

/**
 * Returns a search for the stores that a row may mean. Another street is a corrected address when
 * one row and one store have that name in that town. Otherwise it is another branch.
 */
async function createRowSearch(
  stores: readonly StoreRow[],
  rows: readonly Row[],
): Promise<(row: Row) => readonly StoreRow[]> {
  const findByName = await createStoreSearch(stores, "name");
  const rowKeys = await mapInTimeSlices(rows, (row) => toStoreKey(row.name, row.city));
  const rowsByKey = groupBy(rowKeys, (key) => key);
  const streetKeys = new Map(
    await mapInTimeSlices(stores, (store) => [store, toNameKey(store.street)] as const),
  );
  return (row) => {
    const namesakes = findByName(row.name, row.city);
    if (row.street === undefined || namesakes.length === 0) return preferActive(namesakes);

    const streetKey = toNameKey(row.street);
    const sameStreet = namesakes.filter((store) => streetKeys.get(store) === streetKey);
    const isOnlyRow = rowsByKey.get(toStoreKey(row.name, row.city))?.length === 1;
    if (sameStreet.length > 0 || namesakes.length > 1 || !isOnlyRow) {
      return preferActive(sameStreet);
    }
    return namesakes.filter((store) => hasSamePostalCode(row, store));
  };
}

async function planRows(
  ctx: Context,
  spreadsheetRows: readonly SpreadsheetRow[],
  log: RowLog,
): Promise<ImportPlan> {
  const rows = [];
  for await (const row of parseRows(StoreValues, spreadsheetRows, log)) rows.push(row);
  const findStores = await createRowSearch(await loadStores(ctx), rows);
  const defaults = await loadDefaults(ctx);
  const priceLists = await loadPriceListPlan(ctx, log);
  const isUnique = createUniqueCheck("name", log);
  const changes: RowChanges<StoreRow> = { created: [], updated: [] };

  for await (const row of iterateInTimeSlices(rows)) {
    const [stored, ...namesakes] = findStores(row);
    if (namesakes.length > 0) {
      log.addError(row, "name", "ambiguous_store");
      continue;
    }
    const base = stored ?? buildStore(row, defaults, log);
    if (!base) continue;
    if (!isUnique(row, `${toStoreKey(base.name, base.city)}/${toNameKey(base.street)}`)) continue;

    const { rowNumber, priceList, postalCode, phone, paymentTermDays: term, ...values } = row;
    const country = values.country ?? base.country;
    const { merged, changedKeys } = mergeValues(base, {
      ...values,
      ...term,
      postalCode: postalCode && restorePostalCode(postalCode, country),
      phone: phone && restorePhoneNumber(phone, country),
      priceListId: priceList && priceLists.resolveId({ rowNumber }, priceList),
    });
    if (lacksVatNumber(merged)) log.addError(row, "vatNumber", "required");

    if (stored) {
      if (changedKeys.length > 0) changes.updated.push(merged);
      if (stored.isArchived) log.addWarning(row, "name", "archived");
      log.addExistingRow(row, listUnique(changedKeys.map(toField)));
    } else {
      const isVatAssumed = country !== defaults.country && row.vatTreatment === undefined;
      if (isVatAssumed) log.addWarning(row, "country", "vat_charged");
      changes.created.push(merged);
      log.addCreatedRow();
    }
  }

  return {
    newPriceListNames: priceLists.listNewNames(),
    steps: [
      { rowCount: 1, writeRows: () => priceLists.applyChanges() },
      ...listChangeSteps(changes, (batch) => saveStoreRows(ctx, batch)),
    ],
  };
}

export const storeImporter: Importer = {
  lockRecords: (ctx) => lockAllRows(ctx, "stores"),
  planRows,
};
