// The Node counterpart of the client's inference worker.
import { readFileSync } from "node:fs";
import type { ModelRunner } from "@iom/reader/ocr/inference-pool";
import * as runtime from "onnxruntime-web";
import { OCR_MODEL_FILES } from "../../apps/client/scripts/ocr-model-files";
import { createModelRunner } from "../../apps/client/workers/model-runner";

const runModel = createModelRunner(runtime, {
  detection: readFileSync(OCR_MODEL_FILES.detection.path),
  recognition: readFileSync(OCR_MODEL_FILES.recognition.path),
});

process.on("message", async (request: Parameters<ModelRunner>) => {
  process.send?.(await runModel(...request));
});
