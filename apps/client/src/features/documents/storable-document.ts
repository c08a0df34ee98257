const SIGNATURE_LENGTH = 12;

/** PDF, JPEG, PNG, WebP, and the compound file of an .xls workbook, in hexadecimal. */
const STORABLE_SIGNATURE = /^(25504446|ffd8ff|89504e47|52494646.{8}57454250|d0cf11e0)/;
const ZIP_SIGNATURE = /^504b0304/;

/** Whether the file is one of `DOCUMENT_TYPES`. The server goes by content, so this does too. */
export function isStorableDocument(name: string, bytes: Uint8Array): boolean {
  const signature = Array.from(bytes.subarray(0, SIGNATURE_LENGTH), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
  return (
    STORABLE_SIGNATURE.test(signature) || (ZIP_SIGNATURE.test(signature) && /\.xlsx$/i.test(name))
  );
}
