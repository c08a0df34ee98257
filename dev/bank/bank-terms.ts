// The demo types its supplier payments on these terms too, so that they match the bank's lines.

/** The bank's rate over the reference rate. */
export const BANK_MARGIN = "1.004";

/** Per foreign transfer, in base currency. */
export const TRANSFER_FEE = "24.50";
