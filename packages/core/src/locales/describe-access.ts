import type { TFunction } from "i18next";
import type { AccessFields } from "../contract/team";
import type { Right } from "../permissions";

export function describeRights(rights: readonly Right[], t: TFunction): string {
  return rights.map((right) => t(`team.rights.${right}`)).join(", ");
}

export function describeAccess({ role, rights }: AccessFields, t: TFunction): string {
  if (role === "owner") return t("team.allRights");
  return rights.length > 0 ? describeRights(rights, t) : t("team.noRights");
}
