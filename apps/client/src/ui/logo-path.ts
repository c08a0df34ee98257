/** The side of the square that LOGO_PATH is drawn in. */
export const LOGO_SIZE = 32;

/** The ribs of a container over the double rule of a ledger's total. */
export const LOGO_PATH =
  "M7 8h3v11H7zM12 8h3v11h-3zM17 8h3v11h-3zM22 8h3v11h-3zM7 21h18v1H7zM7 23h18v1H7z";
