import { shareAsync } from "expo-sharing";
import { saveDownloadStream } from "../../src/platform/save-download";

const mockDisk = new Map<string, number[]>();

jest.mock("expo-sharing", () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));

jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function (directory, name) {
    const uri = `${directory}/${name}`;
    return {
      uri,
      create: () => mockDisk.set(uri, []),
      write: (bytes, { append }) =>
        mockDisk.set(uri, [...(append ? mockDisk.get(uri) : []), ...bytes]),
      delete: () => mockDisk.delete(uri),
    };
  },
}));

/** Two chunks, and then what `readEnd` gives. */
function createDownload(readEnd) {
  const read = jest
    .fn(readEnd)
    .mockResolvedValueOnce({ value: Uint8Array.of(1, 2) })
    .mockResolvedValueOnce({ value: Uint8Array.of(3) });
  return { name: "products.csv", contentType: "text/csv", body: { getReader: () => ({ read }) } };
}

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  mockDisk.set("file:///cache/products.csv", [9]);
});

test("a download replaces an earlier file chunk by chunk, and is then shared", async () => {
  const onChunk = jest.fn();

  await saveDownloadStream(
    createDownload(async () => ({ done: true })),
    onChunk,
  );

  expect(mockDisk.get("file:///cache/products.csv")).toEqual([1, 2, 3]);
  expect(onChunk.mock.calls).toEqual([[2], [1]]);
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/products.csv", { mimeType: "text/csv" });
});

test("a truncated download is deleted, and not shared", async () => {
  const download = createDownload(() => Promise.reject(new Error("connection reset")));

  await expect(saveDownloadStream(download, jest.fn())).rejects.toThrow("connection reset");

  expect(mockDisk.size).toBe(0);
  expect(shareAsync).not.toHaveBeenCalled();
});
