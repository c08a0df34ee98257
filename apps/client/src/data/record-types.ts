import type { ReadName, WriteName } from "@iom/core/contract/api";
import type { Member } from "@iom/core/contract/auth";
import { ImportFields } from "@iom/core/contract/imports";
import { SalesDocFields } from "@iom/core/contract/sales";
import type { Store } from "@iom/core/contract/stores";
import { isHidden } from "@iom/core/permissions";
import {
  computeImportTotal,
  computeLineAmount,
  computeStockQty,
} from "@iom/core/rules/import-totals";
import { computeLineNet, computeSalesTotals, getLineVatPct } from "@iom/core/rules/sales-totals";
import type { Fields } from "./fields";

export interface RecordContext {
  company: Member["company"];
  /** A cached record that has `key`. */
  findRecord: (id: unknown, key: string) => Fields | undefined;
}

/** How to show a record before the server has it. */
export interface RecordType {
  create: WriteName;
  update: WriteName;
  read: ReadName;
  lists: readonly ReadName[];
  /** What the server adds to a new record. */
  defaults: Fields;
  /** What the server computes from the fields that a write sends. */
  deriveFields?: (input: Fields, context: RecordContext) => Fields;
  /** True once the member can no longer edit the record, which then shows as the server has it. */
  isLocked?: (record: Fields) => boolean;
}

function deriveImportFields(input: Fields, { findRecord }: RecordContext): Fields {
  const order = ImportFields.safeParse(input).data;
  if (!order) return { lines: [], charges: [] };
  const supplier = findRecord(order.supplierId, "country");
  return {
    supplierName: supplier?.name ?? "",
    supplierCountry: supplier?.country ?? "",
    total: computeImportTotal(order).toString(),
    lines: order.lines.map((line) => ({
      ...line,
      sku: (line.productId && findRecord(line.productId, "sku")?.sku) ?? line.supplierCode ?? "",
      qty: computeStockQty(line),
      amount: computeLineAmount(line, order.currency).toString(),
    })),
  };
}

function deriveSalesDocFields(input: Fields, { company, findRecord }: RecordContext): Fields {
  const store = findRecord(input.storeId, "vatTreatment") as Store | undefined;
  const vatTreatment = store?.vatTreatment ?? "domestic";
  const lines = (SalesDocFields.safeParse(input).data?.lines ?? []).map((line, index) => {
    const product = line.productId ? findRecord(line.productId, "vatPct") : undefined;
    const vatPct = line.vatPct ?? (product?.vatPct as string | undefined) ?? company.defaultVatPct;
    return {
      ...line,
      id: String(index),
      description: line.description ?? product?.name,
      vatPct: getLineVatPct(vatPct, vatTreatment),
      net: computeLineNet(line, company.baseCurrency).toString(),
    };
  });
  const totals = computeSalesTotals(lines, company.baseCurrency);
  return { ...totals, storeName: store?.name ?? "", vatTreatment, lines };
}

export const RECORD_TYPES: readonly RecordType[] = [
  {
    create: "createSupplier",
    update: "updateSupplier",
    read: "getSupplier",
    lists: ["listSuppliers", "getSupplierDirectory"],
    defaults: { accounts: [] },
  },
  {
    create: "createStore",
    update: "updateStore",
    read: "getStore",
    lists: ["listStores"],
    defaults: { priceListName: "" },
    deriveFields: ({ priceListId }, { findRecord }) =>
      priceListId ? { priceListName: findRecord(priceListId, "name")?.name ?? "" } : {},
  },
  {
    create: "createProduct",
    update: "updateProduct",
    read: "getProduct",
    lists: ["listProducts"],
    defaults: {
      onHand: 0,
      reserved: 0,
      available: 0,
      incoming: 0,
      quoted: 0,
      isLow: false,
      hasOpeningStock: false,
      unitCost: null,
      stockValue: null,
      suggestedPrice: null,
    },
  },
  {
    create: "createPriceList",
    update: "updatePriceList",
    read: "getPriceList",
    lists: ["listPriceLists"],
    defaults: { isDefault: false, storeCount: 0, overrideCount: 0 },
  },
  {
    create: "createContainer",
    update: "updateContainer",
    read: "getContainer",
    lists: ["listContainers"],
    defaults: { eta: null, etaSource: null, billOfLadingFile: null, orders: [] },
    deriveFields: ({ typedEta }) => (typedEta ? { eta: typedEta, etaSource: "typed" } : {}),
  },
  {
    create: "createImport",
    update: "updateImport",
    read: "getImport",
    lists: ["listImports"],
    defaults: { eta: null },
    deriveFields: deriveImportFields,
    isLocked: ({ total }) => isHidden(total),
  },
  {
    create: "createSalesDoc",
    update: "updateSalesDoc",
    read: "getSalesDoc",
    lists: ["listSalesDocs"],
    defaults: {
      status: "draft",
      number: null,
      issuedOn: null,
      isConverted: false,
      settlement: null,
    },
    deriveFields: deriveSalesDocFields,
    isLocked: ({ status }) => status !== "draft",
  },
];
