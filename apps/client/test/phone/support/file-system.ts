// An in-memory stand-in for expo-file-system.

/** The content of each file, by URI. */
export const mockFiles = new Map<string, Uint8Array>();

class Entry {
  uri: string;
  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
}

export class File extends Entry {
  get size() {
    return mockFiles.get(this.uri)?.length;
  }
  get exists() {
    return mockFiles.has(this.uri);
  }
  create() {
    this.write("");
  }
  write(content: string | Uint8Array) {
    mockFiles.set(this.uri, Uint8Array.from(Buffer.from(content)));
  }
  async bytes() {
    return mockFiles.get(this.uri);
  }
  async text() {
    return Buffer.from(mockFiles.get(this.uri)).toString();
  }
  delete() {
    mockFiles.delete(this.uri);
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    const uris = [...mockFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
  }
}

export const Paths = {
  cache: new Directory("file:///cache"),
  document: new Directory("file:///documents"),
};
