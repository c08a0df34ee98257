import { hasPermissions } from "@iom/core/permissions";
import {
  listFieldPermissions,
  SPREADSHEETS,
  type SpreadsheetField,
  type SpreadsheetKind,
} from "@iom/core/spreadsheets";
import { useMember } from "../../data/member";

/** The fields of `kind` that the member may import. Empty if they may not import that kind. */
export function useWritableFields(kind: SpreadsheetKind): SpreadsheetField[] {
  const member = useMember();
  const { fields, permissions } = SPREADSHEETS[kind];
  return fields.filter((field) =>
    hasPermissions(member.permissions, [...permissions, ...listFieldPermissions(field)]),
  );
}
