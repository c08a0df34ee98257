import { z } from "zod";
import { IMPORT_STATUSES } from "../lifecycles/import-lifecycle";
import { CONTAINER_NUMBER_PATTERN, normalizeContainerNumber } from "../rules/container-number";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { toIssue } from "./field-errors";
import {
  ById,
  CalendarDateInput,
  Code,
  DateText,
  DecimalText,
  Id,
  Name,
  optional,
  Saved,
  Version,
} from "./fields";
import { StoredFile } from "./files";
import { definePage, PageQuery } from "./paging";

export const TRANSPORT_MODES = ["sea", "groupage", "air", "road"] as const;

/** In order of precedence. */
export const ETA_SOURCES = ["typed", "tracked", "document"] as const;
export type EtaSource = (typeof ETA_SOURCES)[number];

/** A container is "due" from this many days before its ETA. */
export const PORT_ALERT_DAYS = 15;

export const ContainerNumber = Code.overwrite(normalizeContainerNumber).regex(
  CONTAINER_NUMBER_PATTERN,
  toIssue("invalid_container_number"),
);

const VesselImo = Code.overwrite((text) => text.replace(/imo|[\s:.-]/gi, "")).regex(
  /^\d{7}$/,
  toIssue("invalid_imo"),
);

export const ContainerFields = z.object({
  mode: z.enum(TRANSPORT_MODES).default("sea"),
  number: optional(ContainerNumber),
  billOfLadingNumber: optional(Code),
  vesselName: optional(Name),
  vesselImo: optional(VesselImo),
  voyage: optional(Code),
  portLoading: optional(Name),
  portDischarge: optional(Name),
  etd: optional(CalendarDateInput),
  /** Wins over a tracked or printed ETA until it is cleared. */
  typedEta: optional(CalendarDateInput),
  arrivedOn: optional(CalendarDateInput),
});

export const ContainerSummary = z.object({
  id: Id,
  mode: z.enum(TRANSPORT_MODES),
  number: z.string().nullable(),
  billOfLadingNumber: z.string().nullable(),
  vesselName: z.string().nullable(),
  vesselImo: z.string().nullable(),
  portLoading: z.string().nullable(),
  portDischarge: z.string().nullable(),
  eta: DateText.nullable(),
  etaSource: z.enum(ETA_SOURCES).nullable(),
  arrivedOn: DateText.nullable(),
});
export type ContainerSummary = z.output<typeof ContainerSummary>;

export const ContainerOrder = z.object({
  id: Id,
  ref: z.string(),
  supplierName: z.string(),
  status: z.enum(IMPORT_STATUSES),
  /** Of the lines whose packing is known. */
  volumeCm3: DecimalText.nullable(),
  /** Some of the import travels outside this container. */
  isPartial: z.boolean(),
});
export type ContainerOrder = z.output<typeof ContainerOrder>;

export const Container = ContainerSummary.extend({
  version: Version,
  voyage: z.string().nullable(),
  etd: DateText.nullable(),
  typedEta: DateText.nullable(),
  billOfLadingFile: StoredFile.nullable(),
  orders: z.array(ContainerOrder),
});
export type Container = z.output<typeof Container>;

export const containerEndpoints = defineEndpoints({
  listContainers: {
    summary: "List containers and other shipments, the latest first by default.",
    method: "GET",
    path: "/api/containers",
    access: ANY_MEMBER,
    input: PageQuery.extend({
      filter: z.enum(["all", "underway", "due", "arrived"]).default("all"),
      sort: z.enum(["latest", "number", "vesselName", "eta"]).default("latest"),
    }),
    output: definePage(ContainerSummary),
  },
  getContainer: {
    summary: "Get a container with its orders and their volume.",
    method: "GET",
    path: "/api/containers/:id",
    access: ANY_MEMBER,
    input: ById,
    output: Container,
  },
  createContainer: {
    summary: "Create a container, optionally with a whole import in it.",
    method: "POST",
    path: "/api/containers",
    access: ANY_MEMBER,
    input: ContainerFields.extend({ id: Id, importId: optional(Id) }),
    output: Saved,
  },
  updateContainer: {
    summary: "Change a container.",
    method: "PUT",
    path: "/api/containers/:id",
    access: ANY_MEMBER,
    input: ContainerFields.extend({ id: Id, version: Version }),
    output: Saved,
  },
});
