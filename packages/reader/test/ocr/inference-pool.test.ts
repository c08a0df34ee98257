import { setImmediate } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { createInferencePool } from "../../src/ocr/inference-pool";

const TENSOR = { data: new Float32Array(1), dims: [1] };

test("queued inferences go to the runner that becomes idle", async () => {
  const busyRunner = vi.fn(() => new Promise<never>(() => {}));
  const fastRunner = vi.fn(async () => TENSOR);
  const models = createInferencePool([busyRunner, fastRunner], []);
  for (let index = 0; index < 5; index++) void models.runRecognition(TENSOR);
  await setImmediate();
  expect(busyRunner).toHaveBeenCalledTimes(1);
  expect(fastRunner).toHaveBeenCalledTimes(4);
});

test("a failed inference frees its runner", async () => {
  const runner = vi
    .fn()
    .mockRejectedValueOnce(new Error("Out of memory"))
    .mockResolvedValue(TENSOR);
  const models = createInferencePool([runner], []);
  await expect(models.runDetection(TENSOR)).rejects.toThrow("Out of memory");
  await expect(models.runDetection(TENSOR)).resolves.toBe(TENSOR);
});
