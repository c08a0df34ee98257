/** From the French chart of accounts. Sales go by VAT treatment, and payments by method. */
export const LEDGER_ACCOUNT_NUMBERS = {
  customers: "411000",
  vat: "445710",
  other: "471000",
  cheque: "511200",
  transfer: "512000",
  cash: "530000",
  domestic: "707100",
  intra_eu: "707200",
  export: "707300",
} as const;

export type LedgerAccount = keyof typeof LEDGER_ACCOUNT_NUMBERS;

export const LEDGER_ACCOUNT_NAMES = Object.keys(LEDGER_ACCOUNT_NUMBERS) as LedgerAccount[];
