import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { readCachedPage } from "../../src/data/cached-lists";
import { MAX_TOTAL_LENGTH, normalizeRequest, ResponseCache } from "../../src/data/response-cache";

const REQUEST = { name: "listSuppliers", input: {} };

function createPage(names: string[], nextOffset: number | null = null) {
  const fields = { country: "CN", currency: "USD", email: null, isArchived: false };
  return { items: names.map((name) => ({ id: randomUUID(), name, ...fields })), nextOffset };
}

async function openCache(files = new Map(), scope = "member") {
  const storage = {
    readAll: async () => [...files],
    write: async (key, text) => void files.set(key, text),
    delete: async (key) => void files.delete(key),
  };
  const cache = new ResponseCache(storage, scope, randomUUID);
  await cache.load();
  return cache;
}

async function storeResponse(data: unknown) {
  const files = new Map();
  const cache = await openCache(files);
  cache.setResponse(REQUEST, data);
  await cache.flush();
  return files;
}

function listNames(cache: ResponseCache, input) {
  const page = readCachedPage(cache, normalizeRequest({ ...REQUEST, input }), (row) => row);
  return page?.items.map((row) => row.name);
}

test("a response survives a restart, beside a half-written file", async () => {
  const page = createPage(["Yiwu"]);
  const files = new Map([["broken", '{"scope":'], ...(await storeResponse(page))]);
  expect((await openCache(files)).getResponse(REQUEST).getData()).toEqual(page);
});

test("what was stored under other rights is not read, and is deleted", async () => {
  const files = await storeResponse(createPage(["Yiwu"]));
  const cache = await openCache(files, "fewer rights");
  await cache.flush();
  expect(cache.getResponse(REQUEST)).toBeUndefined();
  expect(files.size).toBe(0);
});

test("a response in an earlier release's shape is not used", async () => {
  const files = await storeResponse({ items: [{ title: "Yiwu" }], nextOffset: null });
  expect(listNames(await openCache(files), {})).toBeUndefined();
});

test("the oldest response makes room for new ones", async () => {
  const files = new Map();
  const cache = await openCache(files);
  for (const search of ["a", "b", "c"]) {
    cache.setResponse({ ...REQUEST, input: { search } }, "x".repeat(MAX_TOTAL_LENGTH * 0.4));
    await cache.flush();
  }
  expect([...files.values()].map((text) => JSON.parse(text).input.search)).toEqual(["b", "c"]);
});

test("a response that arrives after closing is not stored", async () => {
  const files = new Map();
  const cache = await openCache(files);
  await cache.close();
  cache.setResponse(REQUEST, createPage(["Yiwu"]));
  await cache.flush();
  expect(files.size).toBe(0);
});

test.each([
  [{ search: "CERAM iz" }, ["Izmir Céramique"]],
  [{ search: "none" }, []],
  [{ direction: "desc" }, ["Yiwu", "Izmir Céramique"]],
  [{ filter: "archived" }, undefined],
])("a whole cached list answers %o with %o", async (input, expected) => {
  const cache = await openCache(await storeResponse(createPage(["Izmir Céramique", "Yiwu"])));
  expect(listNames(cache, input)).toEqual(expected);
});

test("a partly cached list does not claim that a search has no match", async () => {
  const cache = await openCache(await storeResponse(createPage(["Yiwu"], 50)));
  expect(listNames(cache, { search: "yiwu" })).toEqual(["Yiwu"]);
  expect(listNames(cache, { search: "izmir" })).toBeUndefined();
});
