import type { OcrModels, Tensor } from "./models";

export type ModelName = "detection" | "recognition";

/** Runs a model on one thread, typically in a worker. It is given one input at a time. */
export type ModelRunner = (model: ModelName, input: Tensor) => Promise<Tensor>;

/** Each runner holds its own copy of the models, so memory limits their number. */
export const MAX_RUNNER_COUNT = 4;

/**
 * Hands each inference to the first idle runner. Lines of text are too small for the runtime's
 * own threads to share well, and those threads need cross-origin isolation.
 */
export function createInferencePool(runners: ModelRunner[], alphabet: string[]): OcrModels {
  const idleRunners = [...runners];
  const waiters: ((runner: ModelRunner) => void)[] = [];

  async function runModel(model: ModelName, input: Tensor): Promise<Tensor> {
    const runner =
      idleRunners.pop() ?? (await new Promise<ModelRunner>((resolve) => waiters.push(resolve)));
    try {
      return await runner(model, input);
    } finally {
      const nextWaiter = waiters.shift();
      if (nextWaiter) nextWaiter(runner);
      else idleRunners.push(runner);
    }
  }

  return {
    runDetection: (input) => runModel("detection", input),
    runRecognition: (input) => runModel("recognition", input),
    alphabet,
  };
}
