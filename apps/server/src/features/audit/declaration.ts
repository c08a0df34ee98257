import type { AuditAction } from "@iom/core/contract/audit";
import type { Formatter } from "@iom/core/format";
import type { audit } from "@iom/core/locales/audit";
import type { Hidden, Permission } from "@iom/core/permissions";
import type { ParseKeys, TFunction } from "i18next";
import type { Expression } from "kysely";
import type { Scope } from "../../context";

/** Values by SQL column name. All are text, so that no amount passes through a float. */
export type Row = Partial<Record<string, string | null>>;

export type Verb = keyof typeof audit.en.verbs;
export type Noun = keyof typeof audit.en.nouns;

/** The reader's language and rights, and the company's rows, deleted ones included. */
export interface View extends Scope {
  t: TFunction;
  formatter: Formatter;
  /** Empty when `id` is null or unknown. */
  getRow: (table: string, id: Row[string]) => Row;
  getName: (table: string, id: string) => string | Hidden;
}

export interface Column {
  label: ParseKeys;
  format: (value: string, row: Row, view: View) => string | Hidden;
  /** Without them, both values are hidden. */
  rights?: readonly Permission[];
  /** For a column that holds an id. */
  getReferencedTable?: (row: Row) => string | undefined;
  /** For an enum: the key under which its values are translated. */
  valuesKey?: string;
}

/** A table or a column that the log never shows. */
export const INTERNAL = "internal";

export interface RowChange {
  action: AuditAction;
  /** The values that the event wrote, apart from those hidden from the reader. */
  written: Row;
  replaced: Row;
  row: Row;
}

/** For a table whose rows need rights that depend on their kind. */
export interface KindRights {
  /** Reads the kind from an audit entry. */
  kind: Expression<string>;
  listReadableKinds: (granted: readonly Permission[]) => readonly string[];
}

export interface Table {
  title: ParseKeys;
  /** Without them, the reader does not learn that a row exists. */
  rights: readonly Permission[];
  kindRights?: KindRights;
  /** How a sentence cites a row that has no page. "a line" by default. */
  noun?: Noun | ((row: Row) => Noun);
  /** The reference columns that `internal.audit_parents` lists for the table. */
  parents?: readonly string[];
  getName?: (row: Row, view: View) => Row[string];
  /** Replaces "created" or "added". */
  creationVerb?: Verb;
  /** Names a step of a lifecycle. A change that has such a verb heads its event. */
  getVerb?: (change: RowChange) => Verb | undefined;
  /** Its changes mostly follow from another row's, which then heads the event. */
  isSideEffect?: true;
  /** Saving the parent deletes the rows and inserts them again, so `position` identifies them. */
  isRewritten?: true;
  /** In display order: an event's preview shows the first ones. */
  columns: Record<string, Column | typeof INTERNAL>;
}

export type Tables = Record<string, Table | typeof INTERNAL>;
