import { getCountryName } from "@iom/core/locales/countries";
import { LANGUAGE_NAMES } from "@iom/core/language";
import { describePaymentTerm } from "@iom/core/locales/describe-payment-term";
import { omitHidden } from "@iom/core/permissions";
import { getOrderState, getSalesDocState } from "@iom/core/rules/display-states";
import type { ColumnsByList } from "../list-declaration";
import { PRODUCT_COLUMNS } from "./stock";

export const sellingColumns = {
  listOrders: [
    { field: "number" },
    { field: "storeName" },
    { field: "status", getCell: (order, { t }) => t(`orders.state.${getOrderState(order)}`) },
    { field: "orderedAt", heading: "date", type: "dateTime" },
    { field: "deliveryDate", type: "date" },
    { field: "lineCount", type: "number" },
    { field: "netTotal", heading: "net", type: "money" },
  ],
  listSalesDocs: [
    { field: "number" },
    { field: "kind", getCell: ({ kind }, { t }) => t(`sales.${kind}.one`) },
    { field: "storeName" },
    {
      field: "status",
      getCell: (doc, { t, today }) => t(`sales.state.${getSalesDocState(doc, today)}`),
    },
    { field: "issuedOn", heading: "date", type: "date" },
    { field: "dueOn", type: "date" },
    {
      field: "netTotal",
      heading: "net",
      type: "money",
      getCell: ({ isCarriedOver, netTotal }) => (isCarriedOver ? null : netTotal),
    },
    { field: "total", type: "money" },
    {
      field: "settlement",
      heading: "amountDue",
      type: "money",
      getCell: ({ settlement }) => omitHidden(settlement)?.balance ?? null,
    },
  ],
  listMargins: [
    {
      field: "name",
      getCell: ({ id, name }, { query }) => (query.groupBy === "month" ? id.slice(0, 7) : name),
    },
    { field: "net", type: "money" },
    { field: "margin", type: "money" },
    { field: "marginPct", type: "number" },
    { field: "uncostedNet", type: "money" },
    { field: "loss", type: "money" },
  ],
  listStores: [
    { field: "name" },
    { field: "street" },
    { field: "postalCode" },
    { field: "city" },
    { field: "country", getCell: ({ country }, { language }) => getCountryName(country, language) },
    { field: "priceListName", heading: "priceList" },
    { field: "paymentTermDays", getCell: (store, { t }) => describePaymentTerm(store, t) },
    { field: "contactName" },
    { field: "email" },
    { field: "phone" },
    { field: "billingEmail" },
    { field: "legalName" },
    { field: "siret" },
    { field: "vatNumber" },
    {
      field: "vatTreatment",
      getCell: ({ vatTreatment }, { t }) => t(`stores.vatTreatments.${vatTreatment}`),
    },
    { field: "language", getCell: ({ language }) => LANGUAGE_NAMES[language] },
    { field: "opensAt" },
    { field: "closesAt" },
  ],
  listStorePlaces: [
    { field: "name" },
    { field: "address" },
    {
      field: "pin",
      getCell: ({ pin }, { t }) => t(`addresses.precision.${pin?.precision ?? "none"}`),
    },
  ],
  listPriceLists: [
    { field: "name" },
    { field: "isDefault" },
    { field: "markupPct", type: "number" },
    { field: "storeCount", type: "number" },
    { field: "overrideCount", type: "number" },
  ],
  // Without `url`, which holds the link's token.
  listCatalogueLinks: [
    { field: "createdOn", type: "date" },
    {
      field: "priceListName",
      heading: "priceList",
      getCell: ({ priceListName }, { t }) => priceListName ?? t("catalogue.withoutPrices"),
    },
  ],
  listPrices: [
    ...PRODUCT_COLUMNS,
    { field: "unitsPerCarton", type: "number" },
    { field: "price", type: "money" },
    { field: "source", heading: "isFixedPrice", getCell: ({ source }) => source === "override" },
    { field: "unitCost", type: "money" },
  ],
} satisfies Partial<ColumnsByList>;
