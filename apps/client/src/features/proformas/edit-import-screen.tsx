import type { Import } from "@iom/core/contract/imports";
import { AppError } from "@iom/core/errors";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { useSnapshot } from "../../data/use-query";
import { writes, type Upload } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useScreenPosition } from "../../navigation/use-screen-position";
import { Banner } from "../../ui/banner";
import { useConfirm } from "../../ui/confirm";
import { LoadingScreen } from "../../ui/loading-screen";
import { writeWithUploads } from "../documents/write-with-uploads";
import { ImportForm } from "./import-form";
import { startFromImport } from "./review-start";
import type { ReviewedImport } from "./use-import-form";

function EditImportForm({ order }: { order: Import }): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenPosition();
  const askConfirmation = useConfirm();
  const [start] = useState(() => startFromImport(order));
  const { id } = order;

  function confirmOverwrite(): Promise<boolean> {
    return askConfirmation({
      title: t("proformas.conflict.title"),
      message: t("proformas.conflict.message"),
      confirmLabel: t("proformas.conflict.confirm"),
      isDestructive: true,
    });
  }

  async function updateImport(
    fields: ReviewedImport,
    packingLists: readonly Upload[],
  ): Promise<void> {
    function saveVersion(version: number): Promise<unknown> {
      return writeWithUploads(packingLists, (uploads) => {
        const packingListFileKeys = uploads.map((upload) => upload.key);
        return writes.updateImport({ ...fields, id, version, packingListFileKeys }, uploads);
      });
    }

    try {
      await saveVersion(order.version);
    } catch (error) {
      const isConflict = error instanceof AppError && error.code === "version_conflict";
      if (!isConflict || !(await confirmOverwrite())) throw error;
      await saveVersion((await api.getImport({ id })).version);
    }
    goBack();
  }

  return (
    <ImportForm
      title={t("proformas.editTitle", { ref: order.ref })}
      start={start}
      savedImport={order}
      notice={
        order.status === "received" && (
          <Banner tone="info" title={t("proformas.received.title")}>
            {t("proformas.received.hint")}
          </Banner>
        )
      }
      onSubmit={updateImport}
    />
  );
}

export function EditImportScreen({ route }: RouteProps<"EditImport">): ReactNode {
  const { t } = useTranslation();
  const query = useSnapshot("getImport", route.params);
  if (!query.data) return <LoadingScreen title={t("imports.one")} query={query} />;
  return <EditImportForm order={query.data} />;
}
