const OVERRIDES = { locateFile: () => "/vendor/barcode/reader.wasm" };

/** expo-camera decodes with this package, which by default fetches its WebAssembly from a CDN. */
export async function prepareBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: OVERRIDES });
}
