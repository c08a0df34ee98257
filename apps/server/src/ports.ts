import type { Download } from "@iom/core/contract/files";

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  html: string;
  replyTo?: string;
  attachments?: readonly Download[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface FileStorage {
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array<ArrayBuffer>>;
}

/** Everything outside the server and its database. An entry point hands these in. */
export interface Ports {
  clock: Clock;
  mail: Mailer;
  files: FileStorage;
}
