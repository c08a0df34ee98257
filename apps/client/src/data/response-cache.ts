import { groupBy } from "@iom/core/collections";
import { endpoints, type ReadName } from "@iom/core/contract/api";
import type { Endpoint } from "@iom/core/contract/endpoint";
import { isObject, type Fields } from "./fields";

const MAX_RESPONSE_COUNT = 1000;
export const MAX_TOTAL_LENGTH = 12_000_000;

/** Keeps storage writes out of the render that a response triggers. */
const WRITE_DELAY_MS = 200;

export interface CacheStorage {
  readAll(): Promise<(readonly [key: string, text: string])[]>;
  write(key: string, text: string): Promise<void>;
  delete(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface ReadRequest {
  name: ReadName;
  input: Fields;
}

interface StoredResponse extends ReadRequest {
  scope: string;
  storedAt: number;
  /** JSON, which is parsed only when the response is needed. */
  body: string;
}

/** Fills in the defaults and orders the keys, so that equal requests have equal JSON. */
export function normalizeRequest({ name, input }: ReadRequest): ReadRequest {
  const endpoint: Endpoint = endpoints[name];
  return { name, input: endpoint.input.safeParse(input).data ?? input };
}

function getRequestKey({ name, input }: ReadRequest): string {
  return JSON.stringify([name, input]);
}

/** Every object with an id, at any depth. */
export function listRecords(value: unknown): Fields[] {
  if (!isObject(value)) return [];
  const nestedRecords = Object.values(value).flatMap(listRecords);
  return "id" in value ? [value, ...nestedRecords] : nestedRecords;
}

/** Null for a file that a crash left half written. */
function parseStoredResponse(text: string): StoredResponse | null {
  try {
    return JSON.parse(text) as StoredResponse;
  } catch {
    return null;
  }
}

export class CachedResponse {
  private parsed?: { data?: unknown };
  private recordsById?: Map<unknown, Fields[]>;

  constructor(
    readonly storageKey: string,
    readonly stored: StoredResponse,
  ) {}

  /** Undefined when this release's contract rejects what an earlier release stored. */
  getData(): unknown {
    const { name, body } = this.stored;
    this.parsed ??= endpoints[name].output.safeParse(JSON.parse(body));
    return this.parsed.data;
  }

  findRecords(id: unknown): Fields[] {
    this.recordsById ??= groupBy(listRecords(this.getData()), (record) => record.id);
    return this.recordsById.get(id) ?? [];
  }
}

/** The latest response to each read, kept on the device. The oldest ones make room for new ones. */
export class ResponseCache {
  private readonly responses = new Map<string, CachedResponse>();
  private readonly storedKeys = new Set<string>();
  private loading?: Promise<void>;
  private writing = Promise.resolve();
  private writeTimer?: ReturnType<typeof setTimeout>;
  private lastStoredAt = 0;
  private isClosed = false;

  /** `scope` names the member and their rights. What was stored under another scope is deleted. */
  constructor(
    private readonly storage: CacheStorage,
    readonly scope: string,
    private readonly createKey: () => string,
  ) {}

  /** Adds what earlier runs of the app stored. */
  load(): Promise<void> {
    // A device without usable storage still has the responses of this run.
    this.loading ??= this.readStorage().catch(() => {});
    return this.loading;
  }

  setResponse(request: ReadRequest, data: unknown): void {
    const normalized = normalizeRequest(request);
    this.lastStoredAt = Math.max(Date.now(), this.lastStoredAt + 1);
    const stored = {
      ...normalized,
      scope: this.scope,
      storedAt: this.lastStoredAt,
      body: JSON.stringify(data),
    };
    this.responses.set(getRequestKey(normalized), new CachedResponse(this.createKey(), stored));
    this.writeTimer ??= setTimeout(() => void this.flush(), WRITE_DELAY_MS);
  }

  getResponse(request: ReadRequest): CachedResponse | undefined {
    return this.responses.get(getRequestKey(normalizeRequest(request)));
  }

  /** The newest first. */
  listResponses(): CachedResponse[] {
    return [...this.responses.values()].sort((a, b) => b.stored.storedAt - a.stored.storedAt);
  }

  /** The newest copy of a record that `isUsable` accepts, and the request that returned it. */
  findRecord(
    id: unknown,
    isUsable: (record: Fields) => boolean,
  ): { record: Fields; source: ReadRequest } | undefined {
    for (const response of this.listResponses()) {
      const record = response.findRecords(id).find(isUsable);
      const { name, input } = response.stored;
      if (record) return { record, source: { name, input } };
    }
    return undefined;
  }

  /** Brings the storage in line with the memory. After a failure, the next flush tries again. */
  flush(): Promise<void> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    this.writing = this.writing.then(() => this.writeStorage()).catch(() => {});
    return this.writing;
  }

  /** Once it resolves, nothing more is written, even for a request that is still in flight. */
  close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.writeTimer);
    this.responses.clear();
    return this.writing;
  }

  private async readStorage(): Promise<void> {
    for (const [storageKey, text] of await this.storage.readAll()) {
      this.storedKeys.add(storageKey);
      const stored = parseStoredResponse(text);
      if (stored?.scope !== this.scope || !(stored.name in endpoints)) continue;

      const requestKey = getRequestKey(stored);
      const latestStoredAt = this.responses.get(requestKey)?.stored.storedAt ?? 0;
      if (stored.storedAt > latestStoredAt) {
        this.responses.set(requestKey, new CachedResponse(storageKey, stored));
      }
    }
  }

  private evictResponses(): void {
    let totalLength = 0;
    for (const [index, { stored }] of this.listResponses().entries()) {
      totalLength += stored.body.length;
      if (index >= MAX_RESPONSE_COUNT || totalLength > MAX_TOTAL_LENGTH) {
        this.responses.delete(getRequestKey(stored));
      }
    }
  }

  private async writeStorage(): Promise<void> {
    await this.load();
    if (this.isClosed) return;
    this.evictResponses();

    const obsoleteKeys = new Set(this.storedKeys);
    for (const { storageKey, stored } of this.listResponses()) {
      if (obsoleteKeys.delete(storageKey)) continue;
      await this.storage.write(storageKey, JSON.stringify(stored));
      this.storedKeys.add(storageKey);
      // A phone writes synchronously, so touches and frames get a turn between two responses.
      await new Promise((resolve) => setTimeout(resolve));
    }
    for (const storageKey of obsoleteKeys) {
      await this.storage.delete(storageKey);
      this.storedKeys.delete(storageKey);
    }
  }
}
