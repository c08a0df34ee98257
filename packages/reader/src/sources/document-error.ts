export type DocumentErrorReason =
  "unreadable" | "encrypted" | "too_large" | "too_many_pages" | "unsupported_type";

/** A file that cannot be converted to positioned text. Screens translate `reason`. */
export class DocumentError extends Error {
  override readonly name = "DocumentError";
  readonly reason: DocumentErrorReason;

  constructor(reason: DocumentErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
