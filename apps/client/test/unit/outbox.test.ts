import { AppError } from "@iom/core/errors";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { Outbox } from "../../src/data/outbox";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createWrite(id: string) {
  return { id, endpointName: "createSupplier" as const, input: { name: id }, uploads: [] };
}

/** A device's storage, and a server that answers each entry with `errorCodes[id]` or success. */
function createDevice(errorCodes = {}) {
  const stored = new Map();
  const acceptedIds: string[] = [];
  const attemptTimes: number[] = [];
  const ports = {
    loadEntries: async () => [...stored.values()].reverse(),
    saveEntry: async (entry) => void stored.set(entry.id, entry),
    deleteEntry: async (entry) => void stored.delete(entry.id),
    async sendEntry({ id }) {
      attemptTimes.push(Date.now());
      if (errorCodes[id]) throw new AppError(errorCodes[id]);
      acceptedIds.push(id);
    },
  };
  return { outbox: new Outbox(ports), ports, errorCodes, stored, acceptedIds, attemptTimes };
}

test("a write is stored before it is sent", async () => {
  const { outbox, ports, stored } = createDevice();
  let storedIdsAtSend: string[] = [];
  ports.sendEntry = async () => void (storedIdsAtSend = [...stored.keys()]);

  await outbox.submit(createWrite("a"));

  expect(storedIdsAtSend).toEqual(["a"]);
});

test("an accepted write leaves the storage", async () => {
  const { outbox, stored } = createDevice();
  expect(await outbox.submit(createWrite("a"))).toBe("saved");
  expect(stored.size).toBe(0);
});

test("an immediate refusal goes to the caller, and is not parked", async () => {
  const { outbox, stored } = createDevice({ a: "forbidden" });
  await expect(outbox.submit(createWrite("a"))).rejects.toMatchObject({ code: "forbidden" });
  expect(stored.size).toBe(0);
});

test("an immediate refusal of an enqueued write is parked, since no caller waits", async () => {
  const { outbox, stored } = createDevice({ a: "forbidden" });
  await outbox.enqueue(createWrite("a"));
  await vi.advanceTimersByTimeAsync(0);
  expect(stored.get("a")).toMatchObject({ refusal: { code: "forbidden" } });
});

test.each(["unreachable", "internal", "unauthenticated"])(
  "%s keeps the write queued",
  async (code) => {
    const { outbox, stored } = createDevice({ a: code });
    expect(await outbox.submit(createWrite("a"))).toBe("queued");
    expect(stored.has("a")).toBe(true);
  },
);

test("retry delays double up to 30 seconds", async () => {
  const { outbox, attemptTimes } = createDevice({ a: "unreachable" });
  await outbox.submit(createWrite("a"));
  await vi.advanceTimersByTimeAsync(91_000);

  const delays = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test("queued writes are sent in order after a restart", async () => {
  const { outbox, ports, errorCodes, acceptedIds } = createDevice({ a: "unreachable" });
  for (const id of ["a", "b", "c"]) await outbox.submit(createWrite(id));
  outbox.close();
  delete errorCodes.a;

  await new Outbox(ports).flush();
  await vi.runAllTimersAsync();

  expect(acceptedIds).toEqual(["a", "b", "c"]);
});

test.each(["version_conflict", "internal"])(
  "a late, lasting %s parks the write and lets the next one through",
  async (code) => {
    const { outbox, errorCodes, stored, acceptedIds } = createDevice({ a: "unreachable" });
    for (const id of ["a", "b"]) await outbox.submit(createWrite(id));
    errorCodes.a = code;

    await vi.runAllTimersAsync();

    expect(acceptedIds).toEqual(["b"]);
    expect([...stored.values()]).toMatchObject([{ input: { name: "a" }, refusal: { code } }]);
  },
);
