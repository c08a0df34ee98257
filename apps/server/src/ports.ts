import type { CalendarDate } from "@iom/core/dates";
import type { Download } from "@iom/core/contract/files";
import type { Coordinates } from "@iom/core/contract/maps";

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

/** Everything outside the server and its database. An entry point hands these in. */
export interface Ports {
  clock: Clock;
  mail: Mailer;
  files: FileStorage;
  /** Without it, stops are ordered by hand and have no ETA. */
  routing?: Routing;
  /** Without it, ETAs are typed. */
  vessels?: VesselTracker;
}
