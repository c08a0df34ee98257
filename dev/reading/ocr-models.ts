import { fork } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import {
  createInferencePool,
  MAX_RUNNER_COUNT,
  type ModelRunner,
} from "@iom/reader/ocr/inference-pool";
import { parseAlphabet } from "@iom/reader/ocr/models";
import { OCR_MODEL_FILES } from "../../apps/client/scripts/ocr-model-files";

function startRunner(): ModelRunner {
  const child = fork(new URL("inference-process.ts", import.meta.url), {
    execArgv: ["--import", "tsx"],
    serialization: "advanced",
  });
  // Only a pending inference keeps this process alive; the child exits when its channel closes.
  child.unref();
  child.channel?.unref();

  return async (...request) => {
    child.channel?.ref();
    child.send(request);
    const [output] = await once(child, "message");
    child.channel?.unref();
    return output;
  };
}

/** The browser's runtime and models, in child processes instead of Web Workers. */
export const ocrModels = createInferencePool(
  Array.from({ length: Math.min(availableParallelism(), MAX_RUNNER_COUNT) }, startRunner),
  parseAlphabet(readFileSync(OCR_MODEL_FILES.dictionary.path, "utf8")),
);
