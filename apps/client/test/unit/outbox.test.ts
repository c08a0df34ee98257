import { AppError } from "@iom/core/errors";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { Outbox } from "../../src/data/outbox";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createWrite(id: string, fields = {}) {
  return {
    id,
    endpointName: "createSupplier" as const,
    input: { name: id },
    uploads: [],
    ...fields,
  };
}

/** A device's storage, and a server that answers each entry with `errorCodes[id]` or success. */
function createDevice(errorCodes = {}) {
  const stored = new Map();
  const acceptedIds: string[] = [];
  const attemptTimes: number[] = [];
  let lock = Promise.resolve();
  const ports = {
    runExclusive: (task) => (lock = lock.then(task, task)),
    subscribe: () => () => {},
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

test.each(["unreachable", "internal", "unauthenticated", "rate_limited"])(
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

async function parkFirstWrite(fields = {}) {
  const device = createDevice({ a: "forbidden" });
  await device.outbox.enqueue(createWrite("a", fields));
  await vi.advanceTimersByTimeAsync(0);
  return device;
}

test("a write that depends on a parked one waits, and an unrelated one does not", async () => {
  const { outbox, acceptedIds } = await parkFirstWrite();

  expect(await outbox.submit(createWrite("b", { prerequisiteIds: ["a"] }))).toBe("queued");
  expect(await outbox.submit(createWrite("c", { prerequisiteIds: ["b"] }))).toBe("queued");
  expect(await outbox.submit(createWrite("d"))).toBe("saved");
  expect(acceptedIds).toEqual(["d"]);
});

test("dependents follow a parked write that is retried", async () => {
  const { outbox, stored, errorCodes, acceptedIds } = await parkFirstWrite();
  await outbox.submit(createWrite("b", { prerequisiteIds: ["a"] }));
  delete errorCodes.a;

  await outbox.retryEntry(stored.get("a"));
  await vi.advanceTimersByTimeAsync(0);

  expect(acceptedIds).toEqual(["a", "b"]);
});

test("dependents still wait when the retry, under a new id, is refused too", async () => {
  const { outbox, stored, errorCodes, acceptedIds } = await parkFirstWrite();
  await outbox.submit(createWrite("b", { prerequisiteIds: ["a"] }));
  errorCodes.a2 = "version_conflict";

  await outbox.retryEntry(stored.get("a"), { id: "a2" });
  await vi.advanceTimersByTimeAsync(0);

  expect(acceptedIds).toEqual([]);
  expect(new Set(stored.keys())).toEqual(new Set(["a2", "b"]));
});

test("discarding a write discards its dependents", async () => {
  const { outbox, stored } = await parkFirstWrite();
  await outbox.submit(createWrite("b", { prerequisiteIds: ["a"] }));

  await outbox.discardEntry(stored.get("a"));

  expect(stored.size).toBe(0);
});

test("an edit on top of a parked one is merged into it, at the first version", async () => {
  const { outbox, stored, errorCodes } = await parkFirstWrite({
    input: { version: 1, name: "First" },
    uploads: [{ key: "photo" }],
  });
  errorCodes.b = "version_conflict";

  const amendment = createWrite("b", { amendedId: "a", input: { version: 2, name: "Second" } });
  await expect(outbox.submit(amendment)).rejects.toMatchObject({ code: "version_conflict" });

  expect([...stored.values()]).toMatchObject([
    { input: { version: 1, name: "Second" }, uploads: [{ key: "photo" }] },
  ]);
});

test("two tabs send each write once, in the order that they were made", async () => {
  const { outbox, ports, errorCodes, acceptedIds } = createDevice({ a: "unreachable" });
  const otherOutbox = new Outbox(ports);
  for (const [tab, id] of [
    [outbox, "a"],
    [otherOutbox, "b"],
    [outbox, "c"],
  ]) {
    await tab.submit(createWrite(id));
    await vi.advanceTimersByTimeAsync(10);
  }
  delete errorCodes.a;

  await Promise.all([otherOutbox.flush(), outbox.flush()]);

  expect(acceptedIds).toEqual(["a", "b", "c"]);
});
