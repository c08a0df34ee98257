import type { ModelRunner } from "@iom/reader/ocr/inference-pool";
import { expose, proxy, type ProxyMarked } from "comlink";
import * as runtime from "onnxruntime-web/wasm";
import { createModelRunner, type ModelFiles } from "./model-runner";

function startRunner(wasmBinary: Uint8Array, modelFiles: ModelFiles): ModelRunner & ProxyMarked {
  runtime.env.wasm.wasmBinary = wasmBinary;
  return proxy(createModelRunner(runtime, modelFiles));
}

const api = { startRunner };
export type InferenceWorker = typeof api;
expose(api);
