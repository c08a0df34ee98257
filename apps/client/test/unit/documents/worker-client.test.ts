import { expose } from "comlink";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { WorkerClient } from "../../../src/platform/documents/worker-client.web";

const workerApi = {
  echoValue: async (value: number) => ({ value }),
  blockForever: () => new Promise<{ value: number }>(() => {}),
};
const { signal } = new AbortController();

let workers: (MessagePort & { terminate: () => void; onerror?: () => void })[];
let client: WorkerClient<typeof workerApi>;

beforeEach(() => {
  workers = [];
  client = new WorkerClient("worker.js");
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  vi.stubGlobal("Worker", function createWorker() {
    const { port1, port2 } = new MessageChannel();
    expose(workerApi, port2);
    workers.push(Object.assign(port1, { terminate: vi.fn(() => port1.close()) }));
    return port1;
  });
});

afterEach(() => {
  vi.runAllTimers();
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test("successive calls share one worker", async () => {
  await client.enqueueCall(signal, (api) => api.echoValue(1));
  await client.enqueueCall(signal, (api) => api.echoValue(2));
  expect(workers).toHaveLength(1);
});

test("an idle worker is terminated", async () => {
  await client.enqueueCall(signal, (api) => api.echoValue(1));
  vi.runAllTimers();
  expect(workers[0].terminate).toHaveBeenCalled();
});

test("aborting a call terminates its worker and spares the next call", async () => {
  const controller = new AbortController();
  const abortedCall = client.enqueueCall(controller.signal, (api) => api.blockForever());
  const nextCall = client.enqueueCall(signal, (api) => api.echoValue(2));
  await vi.waitUntil(() => workers.length > 0);
  controller.abort();
  await expect(abortedCall).rejects.toMatchObject({ name: "AbortError" });
  expect(workers[0].terminate).toHaveBeenCalled();
  await expect(nextCall).resolves.toBe(2);
});

test("a worker that crashes fails its call", async () => {
  const call = client.enqueueCall(signal, (api) => api.blockForever());
  await vi.waitUntil(() => workers.length > 0);
  workers[0].onerror?.();
  await expect(call).rejects.toThrow("worker.js failed to load or crashed");
});
