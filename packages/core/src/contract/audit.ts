import { z } from "zod";
import { SALES_DOC_KINDS } from "../lifecycles/sales-lifecycle";
import { LINK_KINDS } from "../links";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { CalendarDateInput, Code, Id, LanguageCode, optional } from "./fields";
import { definePage, PageQuery, SearchQuery } from "./paging";
import { HiddenMarker } from "./restricted";

export const AUDIT_ACTIONS = ["create", "update", "delete"] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** The names under which jobs write. */
export const JOB_ACTORS = [
  "daily_checks",
  "vessel_tracking",
  "bank_sync",
  "geocoding",
  "system",
] as const;
export type JobActor = (typeof JOB_ACTORS)[number];

/** The tables whose rows have a page, and so a history. */
export const RecordKind = z.enum([
  "bank_lines",
  "companies",
  "containers",
  "imports",
  "payment_drafts",
  "price_lists",
  "products",
  "rounds",
  "sales_docs",
  "stock_counts",
  "store_orders",
  "stores",
  "suppliers",
]);
export type RecordKind = z.output<typeof RecordKind>;

export const RecordKey = z.object({ kind: RecordKind, recordId: Id });
export type RecordKey = z.output<typeof RecordKey>;

const RecordLink = RecordKey.extend({ salesDocKind: z.enum(SALES_DOC_KINDS).nullable() });
export type RecordLink = z.output<typeof RecordLink>;

/** Formatted for reading. Null is an empty field. */
const AuditValue = z.union([z.string(), z.null(), HiddenMarker]);
export type AuditValue = z.output<typeof AuditValue>;

const AuditField = z.object({ label: z.string(), before: AuditValue, after: AuditValue });
export type AuditField = z.output<typeof AuditField>;

/** What one event did to one row. */
const AuditChange = z.object({
  id: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  title: z.string(),
  name: z.string().nullable(),
  fields: z.array(AuditField),
});
export type AuditChange = z.output<typeof AuditChange>;

/** One request or job. `actor`, `predicate` and `recordName` make a sentence, in that order. */
const AuditEvent = z.object({
  id: z.string(),
  at: z.string(),
  actor: z.string(),
  predicate: z.string(),
  recordName: z.string().nullable(),
  /** Null when the record has no page, or was deleted. */
  link: RecordLink.nullable(),
  /** How many more records of that kind the event changed. */
  otherCount: z.int(),
  /** The first fields of the main change. `name` is null when the sentence gives it. */
  preview: AuditChange.pick({ action: true, name: true, fields: true }),
});
export type AuditEvent = z.output<typeof AuditEvent>;

const InLanguage = z.object({ language: LanguageCode.default("en") });

const EventQuery = InLanguage.extend({
  /** A position in the log, not a row count: 0 for the latest events, then a page's `nextOffset`. */
  offset: z.int().min(0).default(0),
  limit: PageQuery.shape.limit,
});

const ChangeQuery = InLanguage.extend({
  eventId: z.string().regex(/^\d{1,16}$/),
  offset: PageQuery.shape.offset,
  limit: PageQuery.shape.limit,
});

const ActivityFilters = z.object({
  /** A member's id, a kind of link, or a job. */
  actor: optional(z.union([Id, z.enum(LINK_KINDS), z.enum(JOB_ACTORS)])),
  /** One of the `kinds` of `getActivityOptions`. */
  kind: optional(Code),
  recordId: optional(Id),
  action: optional(z.enum(AUDIT_ACTIONS)),
  from: optional(CalendarDateInput),
  to: optional(CalendarDateInput),
});
export type ActivityFilters = z.output<typeof ActivityFilters>;

const FilterOptions = z.array(z.object({ value: z.string(), label: z.string() }));

export const auditEndpoints = defineEndpoints({
  listActivity: {
    summary: "List the company's events, latest first.",
    method: "GET",
    path: "/api/activity",
    access: ["owner"],
    input: EventQuery.extend(ActivityFilters.shape),
    output: definePage(AuditEvent),
  },
  listActivityChanges: {
    summary: "List everything that an event changed.",
    method: "GET",
    path: "/api/activity/:eventId",
    access: ["owner"],
    input: ChangeQuery,
    output: definePage(AuditChange),
  },
  getActivityOptions: {
    summary: "Get the values of the activity log's filters, and the name of the chosen record.",
    method: "GET",
    path: "/api/activity-options",
    access: ["owner"],
    input: InLanguage.extend(ActivityFilters.pick({ kind: true, recordId: true }).shape),
    output: z.object({
      actors: FilterOptions,
      kinds: FilterOptions,
      recordName: z.string().nullable(),
    }),
  },
  listActivityRecords: {
    summary: "Search the records of one kind by name, latest first, for the log's filter.",
    method: "GET",
    path: "/api/activity-records",
    access: ["owner"],
    input: SearchQuery.extend({ ...InLanguage.shape, kind: RecordKind }),
    output: definePage(z.object({ id: Id, name: z.string() })),
  },
  listHistory: {
    summary: "List the events of a record and its parts. Needs the rights to open the record.",
    method: "GET",
    path: "/api/history/:kind/:recordId",
    access: ANY_MEMBER,
    input: EventQuery.extend(RecordKey.shape),
    output: definePage(AuditEvent),
  },
  listHistoryChanges: {
    summary: "List what an event changed in a record. Needs the rights to open the record.",
    method: "GET",
    path: "/api/history/:kind/:recordId/:eventId",
    access: ANY_MEMBER,
    input: ChangeQuery.extend(RecordKey.shape),
    output: definePage(AuditChange),
  },
});
