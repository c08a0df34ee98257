import type { Fields } from "../../data/fields";
import { findCachedRecord } from "../../data/member-cache";
import type { OutboxEntry } from "../../data/outbox-entry";
import { outboxEntries } from "../../data/writes";
import { toRecord, type Destination, type RecordRouteName } from "../../navigation/routes";

const NAME_KEYS = ["name", "ref", "number", "description", "label", "storeName"];

/** The fields that hold the id of what a write is about, the most specific first. */
const SUBJECT_KEYS = ["id", "productId", "importId", "containerId", "storeId"];

/** The form that makes each kind of write, by the end of its endpoint's name. */
const FORM_SCREENS: Record<string, RecordRouteName | undefined> = {
  Container: "EditContainer",
  Import: "EditImport",
  PriceList: "PriceList",
  Product: "EditProduct",
  Store: "EditStore",
  Supplier: "EditSupplier",
};

const PARENT_SCREENS: Record<string, RecordRouteName> = {
  stockCountId: "StockCount",
  priceListId: "PriceList",
  productId: "Product",
  containerId: "Container",
  importId: "Import",
  storeId: "Store",
};

/** A record that has one of `keys`, whether it is unsent or cached. */
export function findRecord(id: unknown, ...keys: string[]): Fields | undefined {
  if (typeof id !== "string") return undefined;
  const unsentRecords = outboxEntries
    .getValue()
    .flatMap<Fields>(({ input, uploads }) => [input, ...uploads])
    .filter((record) => (record.id ?? record.key) === id && keys.some((key) => record[key]));
  return unsentRecords.at(-1) ?? findCachedRecord(id, ...keys);
}

function getName(record: Fields | undefined): string | undefined {
  return NAME_KEYS.map((key) => record?.[key]).find((value) => typeof value === "string");
}

export function findRecordName(id: unknown): string | undefined {
  return getName(findRecord(id, ...NAME_KEYS));
}

/** The name of the record that a write, or one of its lines, is about. */
export function findSubjectName(fields: Fields): string | undefined {
  return getName(fields) ?? SUBJECT_KEYS.map((key) => findRecordName(fields[key])).find(Boolean);
}

/** The entry's form, which shows what was typed, or else the page that it was made on. */
export function findEntryScreen({ endpointName, input }: OutboxEntry): Destination | undefined {
  if (endpointName === "updateCompany") return { screen: "Settings" };
  if (endpointName === "updateLegalDetails") return { screen: "LegalDetails" };

  const id = input.id as string;
  if (endpointName.endsWith("SalesDoc")) {
    return toRecord(findRecord(id, "kind")?.kind === "quote" ? "Quote" : "Invoice", id);
  }
  const formScreen = FORM_SCREENS[endpointName.replace(/^(create|update)/, "")];
  if (formScreen) return toRecord(formScreen, id);

  const parent = Object.entries(PARENT_SCREENS).find(([key]) => input[key]);
  return parent && toRecord(parent[1], input[parent[0]] as string);
}
