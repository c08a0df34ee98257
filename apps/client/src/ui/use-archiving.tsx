import type { EndpointsLike } from "@iom/core/contract/api";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../data/member";
import { writes } from "../data/writes";
import type { Action } from "./action";
import { Banner } from "./banner";
import { ArchiveIcon, ArchiveRestoreIcon } from "./icons";
import { showToast } from "./toast";

/** A record's Archive or Restore action, with undo, and the notice shown while it is archived. */
export function useArchiving(
  endpoint: EndpointsLike<{ path: `${string}/archived` }>,
  { id, name, isArchived }: { id: string; name: string; isArchived: boolean },
): { action: Action; notice: ReactNode } {
  const { t } = useTranslation();
  const disabledReason = useDisabledReason(endpoint);
  const restoreRecord = (): Promise<unknown> => writes[endpoint]({ id, isArchived: false });

  async function archiveRecord(): Promise<void> {
    await writes[endpoint]({ id, isArchived: true });
    showToast({ text: t("common.archivedToast", { name }), onUndo: restoreRecord });
  }

  return {
    action: isArchived
      ? {
          label: t("common.restore"),
          icon: ArchiveRestoreIcon,
          onPress: restoreRecord,
          disabledReason,
        }
      : { label: t("common.archive"), icon: ArchiveIcon, onPress: archiveRecord, disabledReason },
    notice: isArchived && <Banner tone="info" title={t("common.archivedNotice")} />,
  };
}
