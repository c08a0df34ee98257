import type { ModelName, ModelRunner } from "@iom/reader/ocr/inference-pool";
import { transfer } from "comlink";
import type * as OnnxRuntime from "onnxruntime-web";

export type ModelFiles = Record<ModelName, Uint8Array>;

/** The runtime is passed in because browsers and Node load different builds of it. */
export function createModelRunner(
  runtime: Pick<typeof OnnxRuntime, "env" | "InferenceSession" | "Tensor">,
  modelFiles: ModelFiles,
): ModelRunner {
  runtime.env.wasm.numThreads = 1;
  const sessions: Partial<Record<ModelName, OnnxRuntime.InferenceSession>> = {};

  return async (model, input) => {
    const session = (sessions[model] ??= await runtime.InferenceSession.create(modelFiles[model]));
    const outputs = await session.run({ x: new runtime.Tensor(input.data, input.dims) });
    const [output] = Object.values(outputs);
    if (!(output?.data instanceof Float32Array)) {
      throw new TypeError(`The ${model} model returned ${output?.type}; expected float32`);
    }
    return transfer({ data: output.data, dims: output.dims }, [output.data.buffer]);
  };
}
