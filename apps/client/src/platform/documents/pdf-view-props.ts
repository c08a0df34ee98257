export interface PdfViewProps {
  /** A local file, or a URL that needs no headers. */
  uri: string;
  /** The document's accessible name. */
  title: string;
  onError?: (error: unknown) => void;
}
