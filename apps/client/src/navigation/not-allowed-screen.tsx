import { describeRights } from "@iom/core/locales/describe-access";
import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMember } from "../data/member";
import { EmptyState } from "../ui/empty-state";
import { LockIcon } from "../ui/icons";
import { Screen } from "../ui/screen";
import { listMissingPermissions } from "./route-access";
import type { RouteName } from "./routes";
import { useNavigator } from "./use-navigator";

/** Replaces a screen that the member cannot open, and names the rights that they lack. */
export function NotAllowedScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const missing = listMissingPermissions(useMember().permissions, useRoute().name as RouteName);
  const rights = missing.filter((permission) => permission !== "owner");
  const reason = missing.includes("owner")
    ? t("team.ownersOnly")
    : t("team.missingRights", { count: rights.length, rights: describeRights(rights, t) });

  return (
    <Screen title={t("team.notAllowed")}>
      <EmptyState
        icon={LockIcon}
        title={reason}
        hint={t("team.askOwner")}
        actions={[{ label: t("team.seeTeam"), onPress: () => navigator.open({ screen: "Team" }) }]}
      />
    </Screen>
  );
}
