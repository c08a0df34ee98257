// Builds public/vendor: the files of the document readers, charts and maps, which load on first use.
import { cp, readdir, readFile, stat, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { build, type BuildOptions } from "esbuild";
import { OCR_MODEL_FILES, verifyOcrModelFiles } from "./ocr-model-files";

const resolveModule = createRequire(import.meta.url).resolve;
const PDFJS_DIRECTORY = dirname(resolveModule("pdfjs-dist/package.json"));
const CLIENT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const OUTPUT_DIRECTORY = join(CLIENT_DIRECTORY, "public/vendor");

const SOURCES_BY_OUTPUT_PATH = {
  "barcode/reader.wasm": resolveModule("zxing-wasm/reader/zxing_reader.wasm"),
  "leaflet/leaflet.css": resolveModule("leaflet/dist/leaflet.css"),
  "ocr/runtime.wasm": resolveModule("onnxruntime-web/ort-wasm-simd-threaded.wasm"),
  "ocr/detection.onnx": OCR_MODEL_FILES.detection.path,
  "ocr/recognition.onnx": OCR_MODEL_FILES.recognition.path,
  "ocr/dictionary.txt": OCR_MODEL_FILES.dictionary.path,
  "pdfjs/worker.js": join(PDFJS_DIRECTORY, "legacy/build/pdf.worker.min.mjs"),
  "pdfjs/cmaps": join(PDFJS_DIRECTORY, "cmaps"),
  "pdfjs/standard_fonts": join(PDFJS_DIRECTORY, "standard_fonts"),
  "pdfjs/wasm": join(PDFJS_DIRECTORY, "wasm"),
  "skia/canvaskit.wasm": resolveModule("canvaskit-wasm/bin/full/canvaskit.wasm"),
};

const BUNDLE_OPTIONS = {
  absWorkingDir: join(CLIENT_DIRECTORY, "workers"),
  bundle: true,
  minify: true,
  format: "esm",
  target: "es2022",
} satisfies BuildOptions;

async function copyData(): Promise<void> {
  await verifyOcrModelFiles();
  for (const [outputPath, source] of Object.entries(SOURCES_BY_OUTPUT_PATH)) {
    await cp(source, join(OUTPUT_DIRECTORY, outputPath), { recursive: true, filter: isOutdated });
  }
}

/** Leaving current copies alone keeps their ETags, so browsers do not download them again. */
async function isOutdated(source: string, destination: string): Promise<boolean> {
  const original = await stat(source);
  const copy = await stat(destination).catch(() => null);
  return original.isDirectory() || copy?.size !== original.size || copy.mtime < original.mtime;
}

async function bundleBrowserReaders(): Promise<void> {
  await build({
    ...BUNDLE_OPTIONS,
    entryPoints: [
      "ocr-worker.ts",
      "inference-worker.ts",
      "sheet-worker.ts",
      "statement-worker.ts",
      "pdf-reader.ts",
    ],
    outdir: OUTPUT_DIRECTORY,
  });
}

/** The phone's PDF reader: one self-contained file, which Metro ships as an asset. */
async function bundleWebViewPage(): Promise<void> {
  const { outputFiles } = await build({
    ...BUNDLE_OPTIONS,
    entryPoints: ["pdf-webview.ts"],
    // A classic script has run by the time the app injects its call; a module may not have.
    format: "iife",
    define: { "import.meta.url": "location.href" },
    write: false,
  });
  const policy = "default-src data: blob:; script-src 'unsafe-inline' 'wasm-unsafe-eval'";
  const html = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<script>const PDFJS_FILES = ${JSON.stringify(await encodePdfjsFiles())};</script>
<script>${outputFiles.map(({ text }) => text).join("")}</script>
`;
  await writeFile(join(OUTPUT_DIRECTORY, "pdf-webview.html"), html);
}

/** The character maps of Chinese, Japanese and Korean fonts, and the decoders of scanned images. */
async function encodePdfjsFiles(): Promise<Record<string, string>> {
  const files: Record<string, string> = {};
  for (const directory of ["cmaps", "wasm"].map((name) => join(PDFJS_DIRECTORY, name))) {
    const names = (await readdir(directory)).filter((name) => /\.(bcmap|wasm)$/.test(name));
    for (const name of names) files[name] = await readFile(join(directory, name), "base64");
  }
  return files;
}

await copyData();
await Promise.all([bundleBrowserReaders(), bundleWebViewPage()]);
