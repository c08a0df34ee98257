import { z } from "zod";
import { addressEndpoints } from "./addresses";
import { auditEndpoints } from "./audit";
import { bankAccountEndpoints } from "./bank-accounts";
import { bankLineEndpoints } from "./bank-lines";
import { cashCalendarEndpoints } from "./cash-calendar";
import { catalogueEndpoints } from "./catalogue";
import { containerEndpoints } from "./containers";
import { costEndpoints } from "./costs";
import { countEndpoints } from "./counts";
import { defineEndpoints, type Endpoint } from "./endpoint";
import { LanguageCode } from "./fields";
import { Download } from "./files";
import { importEndpoints } from "./imports";
import { marginEndpoints } from "./margins";
import { orderEndpoints } from "./orders";
import { paybackEndpoints } from "./paybacks";
import { paymentDraftEndpoints } from "./payment-drafts";
import { paymentEndpoints } from "./payments";
import { pricingEndpoints } from "./pricing";
import { productEndpoints } from "./products";
import { rateEndpoints } from "./rates";
import { restockEndpoints } from "./restock";
import { roundEndpoints } from "./rounds";
import { salesEndpoints } from "./sales";
import { stockEndpoints } from "./stock";
import { storeEndpoints } from "./stores";
import { supplierEndpoints } from "./suppliers";
import { teamEndpoints } from "./team";

export const TABLE_FORMATS = ["xlsx", "csv"] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

export const TableOptions = z.object({
  format: z.enum(TABLE_FORMATS).default("csv"),
  /** Of the headings and statuses, and of a CSV file's separators. */
  language: LanguageCode.default("en"),
});
export type TableOptions = z.output<typeof TableOptions>;

export const STREAMED_DOWNLOAD = { method: "GET", isStreamed: true, output: Download } as const;

/** Each `listX` or `getX` here gets an `exportX` endpoint with the same access and input. */
export const EXPORTED_LISTS = {
  getCashCalendar: cashCalendarEndpoints.getCashCalendar,
  getContainerCostSheet: costEndpoints.getContainerCostSheet,
  getContainerPayback: paybackEndpoints.getContainerPayback,
  getImportCostSheet: costEndpoints.getImportCostSheet,
  getRound: roundEndpoints.getRound,
  getRoundDay: roundEndpoints.getRoundDay,
  getTeam: teamEndpoints.getTeam,
  listAccountEntries: paymentEndpoints.listAccountEntries,
  listActivity: auditEndpoints.listActivity,
  listBankAccounts: bankAccountEndpoints.listBankAccounts,
  listBankLines: bankLineEndpoints.listBankLines,
  listCatalogueLinks: catalogueEndpoints.listCatalogueLinks,
  listContainers: containerEndpoints.listContainers,
  listCountLines: countEndpoints.listCountLines,
  listImports: importEndpoints.listImports,
  listMargins: marginEndpoints.listMargins,
  listOrders: orderEndpoints.listOrders,
  listPaymentDrafts: paymentDraftEndpoints.listPaymentDrafts,
  listPayments: paymentEndpoints.listPayments,
  listPriceLists: pricingEndpoints.listPriceLists,
  listPrices: pricingEndpoints.listPrices,
  listProducts: productEndpoints.listProducts,
  listRates: rateEndpoints.listRates,
  listRestockSuggestions: restockEndpoints.listRestockSuggestions,
  listSalesDocs: salesEndpoints.listSalesDocs,
  listStockCounts: countEndpoints.listStockCounts,
  listStockMoves: stockEndpoints.listStockMoves,
  listStoreBalances: paymentEndpoints.listStoreBalances,
  listStorePlaces: addressEndpoints.listStorePlaces,
  listStores: storeEndpoints.listStores,
  listSuppliers: supplierEndpoints.listSuppliers,
};

export type ExportedLists = typeof EXPORTED_LISTS;
export type ExportedListName = keyof ExportedLists;

type ExportNameOf<Name> = Name extends `${"get" | "list"}${infer Subject}`
  ? `export${Subject}`
  : never;

type ExportOf<List extends Endpoint> = typeof STREAMED_DOWNLOAD & {
  summary: string;
  path: string;
  access: List["access"];
  input: z.ZodObject<Omit<List["input"]["shape"], "offset" | "limit"> & typeof TableOptions.shape>;
};

export type ListExportEndpoints = {
  [Name in ExportedListName as ExportNameOf<Name>]: ExportOf<ExportedLists[Name]>;
};

export const EXPORTED_LIST_NAMES = Object.keys(EXPORTED_LISTS) as ExportedListName[];

export function isExportedList(name: string): name is ExportedListName {
  return name in EXPORTED_LISTS;
}

export function getExportName(listName: ExportedListName): keyof ListExportEndpoints {
  return listName.replace(/^(get|list)/, "export") as keyof ListExportEndpoints;
}

function defineListExport({ path, access, input }: Endpoint): Endpoint {
  const { offset: _offset, limit: _limit, ...filters } = input.shape;
  return {
    ...STREAMED_DOWNLOAD,
    summary: `Download every row of ${path} as a spreadsheet.`,
    path: path.replace("/api/", "/api/exports/"),
    access,
    input: TableOptions.extend(filters),
  };
}

const listExportEndpoints = Object.fromEntries(
  EXPORTED_LIST_NAMES.map((name) => [getExportName(name), defineListExport(EXPORTED_LISTS[name])]),
) as ListExportEndpoints;

export const exportEndpoints = defineEndpoints({
  ...listExportEndpoints,
  exportCompany: {
    ...STREAMED_DOWNLOAD,
    summary: "Download all of the company's data and files as a ZIP archive.",
    path: "/api/exports/company",
    access: ["owner"],
    input: TableOptions.pick({ language: true }),
  },
});
