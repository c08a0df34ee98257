import type { AuditField } from "@iom/core/contract/audit";
import { omitHidden } from "@iom/core/permissions";
import type { ColumnsByList } from "../list-declaration";

function describeField({ label, before, after }: AuditField): string {
  return `${label} (${omitHidden(before) ?? "—"} → ${omitHidden(after) ?? "—"})`;
}

export const auditColumns = {
  listActivity: [
    { field: "at", heading: "date", type: "dateTime" },
    { field: "actor" },
    { field: "predicate" },
    { field: "recordName" },
    { field: "otherCount", type: "number" },
    {
      field: "preview",
      heading: "changes",
      getCell: ({ preview }) => preview.fields.map(describeField).join(" · "),
    },
  ],
} satisfies Partial<ColumnsByList>;
