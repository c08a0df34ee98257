import {
  createInferencePool,
  MAX_RUNNER_COUNT,
  type ModelRunner,
} from "@iom/reader/ocr/inference-pool";
import { parseAlphabet, type OcrModels } from "@iom/reader/ocr/models";
import { transfer, wrap } from "comlink";
import type { InferenceWorker } from "./inference-worker";
import type { ModelFiles } from "./model-runner";

/** Downloads the runtime and the models once, and starts an inference worker per core. */
export async function loadOcrModels(): Promise<OcrModels> {
  const [wasmBinary, detection, recognition, dictionary] = await Promise.all([
    downloadFile("ocr/runtime.wasm"),
    downloadFile("ocr/detection.onnx"),
    downloadFile("ocr/recognition.onnx"),
    downloadFile("ocr/dictionary.txt"),
  ]);
  const runnerCount = Math.min(navigator.hardwareConcurrency, MAX_RUNNER_COUNT);
  const runners = await Promise.all(
    Array.from({ length: runnerCount }, () => startWorker(wasmBinary, { detection, recognition })),
  );
  return createInferencePool(runners, parseAlphabet(new TextDecoder().decode(dictionary)));
}

async function downloadFile(path: string): Promise<Uint8Array> {
  const response = await fetch(path);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function startWorker(wasmBinary: Uint8Array, modelFiles: ModelFiles): Promise<ModelRunner> {
  const worker = new Worker("inference-worker.js", { type: "module" });
  // A nested worker that fails to load does not notify the page by itself.
  worker.addEventListener("error", () => reportError(new Error("inference-worker.js failed")));
  const runModel = await wrap<InferenceWorker>(worker).startRunner(wasmBinary, modelFiles);
  return (model, input) => runModel(model, transfer(input, [input.data.buffer]));
}
