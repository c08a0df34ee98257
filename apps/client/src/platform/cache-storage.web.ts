import { clear, createStore, del, entries, set } from "idb-keyval";
import type { CacheStorage } from "../data/response-cache";

// A database of its own, so that clearing it cannot touch the outbox.
const store = createStore("responses", "responses");

export const cacheStorage: CacheStorage = {
  readAll: () => entries<string, string>(store),
  write: (key, text) => set(key, text, store),
  delete: (key) => del(key, store),
  clear: () => clear(store),
};
