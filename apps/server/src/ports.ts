import type { CalendarDate } from "@iom/core/dates";
import type { BankProviderDetails } from "@iom/core/contract/bank-connection";
import type { Download } from "@iom/core/contract/files";
import type { Coordinates } from "@iom/core/contract/maps";
import type { DecimalString } from "@iom/core/money/decimal";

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

export interface Routing {
  /** True when the durations do not come from a road network. ETAs are then marked so. */
  isApproximate: boolean;
  /** Driving seconds, as `[from][to]` in the order of `points`. It must reject once `signal` aborts. */
  fetchDurations(points: readonly Coordinates[], signal: AbortSignal): Promise<number[][]>;
}

/** What is known of a container's voyage, for a service that can give the ETA at a chosen port. */
export interface Voyage {
  imo: string;
  portLoading: string | null;
  portDischarge: string | null;
  etd: CalendarDate | null;
  eta: CalendarDate | null;
}

export interface VesselReport {
  imo: string;
  lat: number;
  lng: number;
  /** An ISO 8601 date or timestamp. */
  eta: string | null;
  /** An ISO 8601 timestamp. */
  updatedAt: string;
  /** The port that `eta` is for, as a name or a UN/LOCODE. Absent means the port of discharge. */
  destination?: string;
}

export interface VesselTracker {
  /** Null when the service does not know the vessel. It must reject once `signal` aborts. */
  fetchReport(voyage: Voyage, signal: AbortSignal): Promise<VesselReport | null>;
}

export interface BankAccess {
  companyId: string;
  /** By the names of the provider's `credentialFields`. */
  credentials: Readonly<Record<string, string>>;
  /** Every call must reject once it aborts. */
  signal: AbortSignal;
}

export interface ProvidedAccount {
  id: string;
  name: string;
  currency: string;
  accountNumber?: string | null;
  balance?: DecimalString | null;
}

/** See `BankLineFields` for the meaning of the figures. */
export interface ProvidedLine {
  id?: string;
  /** Absent means booked. The other lines are skipped. */
  status?: "booked" | "pending" | "refused";
  date: CalendarDate;
  amount: DecimalString;
  currency: string;
  reference: string;
  counterparty?: string | null;
  foreignAmount?: DecimalString | null;
  foreignCurrency?: string | null;
  fees: DecimalString | null;
  fxRate: DecimalString | null;
  /** Only ever passed back to `downloadProof`, perhaps weeks later. */
  proofUrl: string | null;
}

/** Read-only: the app never executes a payment. */
export interface BankProvider extends BankProviderDetails {
  /** Null when the bank refuses the credentials. */
  listAccounts(access: BankAccess): Promise<ProvidedAccount[] | null>;
  /** Every line dated `from` or later. */
  listLines(access: BankAccess, accountId: string, from: CalendarDate): Promise<ProvidedLine[]>;
  /** In chunks, so that the server can stop at its size limit. */
  downloadProof(access: BankAccess, proofUrl: string): AsyncIterable<Uint8Array>;
}

/** Everything outside the server and its database. An entry point hands these in. */
export interface Ports {
  clock: Clock;
  mail: Mailer;
  files: FileStorage;
  /** Without it, stops are ordered by hand and have no ETA. */
  routing?: Routing;
  /** Without it, ETAs are typed. */
  vessels?: VesselTracker;
  /** Without it, bank lines come from statement files. */
  bank?: BankProvider;
}
