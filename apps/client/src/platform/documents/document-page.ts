import type { TextPage } from "@iom/reader/positioned-text";

export interface DocumentPage {
  text: TextPage;
  /** A picture with the same upright geometry and aspect ratio as `text`. Null for a sheet. */
  imageUri: string | null;
}

export interface ExtractionOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}
