import { getCountryName } from "@iom/core/locales/countries";
import type { ColumnsByList } from "../list-declaration";

export const buyingColumns = {
  listImports: [
    { field: "ref", heading: "reference" },
    { field: "supplierName" },
    { field: "status", getCell: ({ status }, { t }) => t(`imports.status.${status}`) },
    { field: "eta", type: "date" },
    { field: "total", heading: "amount", type: "money" },
    { field: "currency" },
  ],
  listContainers: [
    { field: "number" },
    { field: "mode", getCell: ({ mode }, { t }) => t(`containers.mode.${mode}`) },
    { field: "billOfLadingNumber" },
    { field: "vesselName" },
    { field: "vesselImo" },
    { field: "portLoading" },
    { field: "portDischarge" },
    { field: "eta", type: "date" },
    { field: "arrivedOn", type: "date" },
  ],
  listSuppliers: [
    { field: "name" },
    { field: "country", getCell: ({ country }, { language }) => getCountryName(country, language) },
    { field: "currency" },
    { field: "email" },
  ],
  listPaymentDrafts: [
    { field: "preparedOn", heading: "date", type: "date" },
    { field: "supplierName" },
    { field: "importRef" },
    { field: "purpose", getCell: ({ purpose }, { t }) => t(`paymentDrafts.purpose.${purpose}`) },
    { field: "status", getCell: ({ status }, { t }) => t(`paymentDrafts.status.${status}`) },
    { field: "amount", type: "money" },
    { field: "currency" },
  ],
} satisfies Partial<ColumnsByList>;
