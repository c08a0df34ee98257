import { readFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { createInferencePool, MAX_RUNNER_COUNT } from "@iom/reader/ocr/inference-pool";
import { parseAlphabet } from "@iom/reader/ocr/models";
import * as runtime from "onnxruntime-web";
import { OCR_MODEL_FILES } from "../../apps/client/scripts/ocr-model-files";
import { createModelRunner } from "../../apps/client/workers/model-runner";

const { detection, recognition, dictionary } = OCR_MODEL_FILES;
const modelFiles = {
  detection: await readFile(detection.path),
  recognition: await readFile(recognition.path),
};

runtime.env.wasm.numThreads = Math.min(availableParallelism(), MAX_RUNNER_COUNT);

/** The browser's runtime and models, on the runtime's own threads instead of Web Workers. */
export const ocrModels = createInferencePool(
  [createModelRunner(runtime, modelFiles)],
  parseAlphabet(await readFile(dictionary.path, "utf8")),
);
