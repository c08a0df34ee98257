import { getRequired } from "@iom/core/collections";
import type { auditEndpoints, RecordKey } from "@iom/core/contract/audit";
import { assertPermissions, type Context } from "../../context";
import type { Routes } from "../../http/handler";
import { SHOWN_TABLES } from "./audited-tables";
import { getActivityOptions } from "./get-activity-options";
import { listChanges, listEvents } from "./list-events";
import { listActivityRecords } from "./list-records";

/** Each entry is filtered by its own rights too, so a false `kind` reveals nothing. */
function assertCanOpen(ctx: Context, { kind }: RecordKey): void {
  assertPermissions(ctx.actor, getRequired(SHOWN_TABLES, kind).rights);
}

export const auditRoutes: Routes<typeof auditEndpoints> = {
  listActivity: listEvents,
  listActivityChanges: listChanges,
  getActivityOptions,
  listActivityRecords,
  listHistory(ctx, query) {
    assertCanOpen(ctx, query);
    return listEvents(ctx, query);
  },
  listHistoryChanges(ctx, query) {
    assertCanOpen(ctx, query);
    return listChanges(ctx, query);
  },
};
