import type { ModelName, ModelRunner } from "@iom/reader/ocr/inference-pool";
import { transfer } from "comlink";
import type * as OnnxRuntime from "onnxruntime-web";

/** The body of an inference worker, in a browser or in Node. */
export function createModelRunner(
  runtime: Pick<typeof OnnxRuntime, "InferenceSession" | "Tensor">,
  modelLocations: Record<ModelName, string>,
): ModelRunner {
  const sessions: Partial<Record<ModelName, OnnxRuntime.InferenceSession>> = {};

  return async (model, input) => {
    const session = (sessions[model] ??= await runtime.InferenceSession.create(
      modelLocations[model],
    ));
    const outputs = await session.run({ x: new runtime.Tensor(input.data, input.dims) });
    const [output] = Object.values(outputs);
    if (!(output?.data instanceof Float32Array)) {
      throw new TypeError(`The ${model} model returned ${output?.type}; expected float32`);
    }
    return transfer({ data: output.data, dims: output.dims }, [output.data.buffer]);
  };
}
