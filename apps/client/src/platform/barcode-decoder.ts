/** Phones decode barcodes natively, so there is nothing to load. See barcode-decoder.web.ts. */
export async function prepareBarcodeDecoder(): Promise<void> {}
