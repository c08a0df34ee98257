import type { ColumnsByList } from "../list-declaration";

export const cashColumns = {
  listBankAccounts: [
    { field: "name", heading: "accountName" },
    { field: "accountNumber" },
    { field: "currency" },
    {
      field: "isConnected",
      heading: "source",
      getCell: ({ isConnected }, { t }) => t(isConnected ? "bank.fedByBank" : "bank.fedByFiles"),
    },
    { field: "lastLineOn", type: "date" },
    { field: "balance", type: "money" },
  ],
  listBankLines: [
    { field: "date", type: "date" },
    { field: "accountName" },
    { field: "counterparty" },
    { field: "reference" },
    { field: "status", getCell: ({ status }, { t }) => t(`matching.status.${status}`) },
    { field: "amount", type: "money" },
    { field: "currency" },
    { field: "unmatchedAmount", type: "money" },
    { field: "fees", type: "money" },
    { field: "foreignAmount", type: "money" },
    { field: "foreignCurrency" },
    { field: "fxRate", type: "number" },
  ],
  listPayments: [
    { field: "paidOn", heading: "date", type: "date" },
    { field: "storeName" },
    { field: "method", getCell: ({ method }, { t }) => t(`payments.methods.${method}`) },
    { field: "reference" },
    {
      field: "allocations",
      heading: "invoices",
      getCell: ({ allocations }) => allocations.map(({ number }) => number).join(", "),
    },
    { field: "amount", type: "money" },
    { field: "isReversed" },
  ],
  listStoreBalances: [
    { field: "name", heading: "storeName" },
    { field: "balance", type: "money" },
    { field: "overdue", type: "money" },
    { field: "oldestDueOn", type: "date" },
    { field: "remindedOn", type: "date" },
  ],
  listAccountEntries: [
    { field: "date", type: "date" },
    { field: "kind", getCell: ({ kind }, { t }) => t(`payments.entryKinds.${kind}`) },
    { field: "reference" },
    { field: "amount", type: "money" },
    { field: "balance", type: "money" },
  ],
} satisfies Partial<ColumnsByList>;
