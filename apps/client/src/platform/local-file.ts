/** A file on this device: a file:// URI on phones, a blob: URL in browsers. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
}
