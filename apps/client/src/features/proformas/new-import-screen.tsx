import type { RequestOf } from "@iom/core/contract/api";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery, useSnapshot } from "../../data/use-query";
import { createUpload, writes, type Upload } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useLeaveForm } from "../../navigation/use-leave-form";
import { useNavigator } from "../../navigation/use-navigator";
import { RecordPicker } from "../../ui/form/record-picker";
import { RepeatIcon } from "../../ui/icons";
import { LoadingScreen } from "../../ui/loading-screen";
import { CaptureFlow, type Capture } from "../documents/capture-flow";
import { getAttachment } from "../documents/read-document";
import { writeWithUploads } from "../documents/write-with-uploads";
import { ImportForm } from "./import-form";
import {
  startFromDocument,
  startRepeat,
  type ImportContent,
  type ReviewStart,
} from "./review-start";
import type { ReviewedImport } from "./use-import-form";

interface NewImportFormProps {
  createStart: () => ReviewStart;
  capture?: Capture;
}

function NewImportForm({ createStart, capture }: NewImportFormProps): ReactNode {
  const { t } = useTranslation();
  const leaveForm = useLeaveForm("Import");
  const [id] = useState(randomUUID);
  const [start] = useState(createStart);

  async function createImport(
    fields: ReviewedImport,
    packingLists: readonly Upload[],
  ): Promise<void> {
    const attachment = getAttachment(capture?.document ?? null);
    const proforma = attachment && createUpload("proforma", attachment);
    const outcome = await writeWithUploads(
      proforma ? [proforma, ...packingLists] : packingLists,
      (uploads) => {
        const keys = uploads.map((upload) => upload.key);
        const proformaFileKey = keys.find((key) => key === proforma?.key);
        const packingListFileKeys = keys.filter((key) => key !== proformaFileKey);
        return writes.createImport(
          { ...fields, id, proformaFileKey, packingListFileKeys },
          uploads,
        );
      },
    );
    leaveForm({ id, isNew: true, isOnServer: outcome === "saved" });
  }

  return (
    <ImportForm
      title={t(start.draft ? "proformas.reviewTitle" : "proformas.newTitle")}
      start={start}
      capture={capture}
      onSubmit={createImport}
    />
  );
}

function RepeatedImport({
  id,
  changes,
}: {
  id: string;
  changes?: Partial<ImportContent>;
}): ReactNode {
  const { t } = useTranslation();
  const query = useSnapshot("getImport", { id });
  const order = query.data;
  if (!order) return <LoadingScreen title={t("proformas.newTitle")} query={query} />;
  return <NewImportForm createStart={() => startRepeat({ ...order, ...changes })} />;
}

function RestockImport(request: RequestOf<"getRestockLines">): ReactNode {
  const { t } = useTranslation();
  const query = useSnapshot("getRestockLines", request);
  if (!query.data) return <LoadingScreen title={t("proformas.newTitle")} query={query} />;
  const { importId, lines } = query.data;
  return <RepeatedImport id={importId} changes={{ lines, charges: [] }} />;
}

export function NewImportScreen({ route }: RouteProps<"NewImport">): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [isPickingImport, setIsPickingImport] = useState(false);
  const { supplierId = null, repeatId, restockMonths } = route.params ?? {};
  // Loads while the document is being chosen, so that the review opens with its supplier.
  useQuery("getSupplierDirectory", {});

  if (repeatId) return <RepeatedImport id={repeatId} />;
  if (supplierId && restockMonths) {
    return <RestockImport supplierId={supplierId} coverMonths={Number(restockMonths)} />;
  }
  return (
    <>
      <CaptureFlow
        kind="proforma"
        title={t("imports.scan")}
        extraAction={{
          label: t("proformas.repeat"),
          icon: RepeatIcon,
          onPress: () => setIsPickingImport(true),
        }}
        renderReview={(capture) => (
          <NewImportForm
            capture={capture}
            createStart={() => startFromDocument(capture.document, supplierId)}
          />
        )}
      />
      {isPickingImport && (
        <RecordPicker
          title={t("proformas.repeat")}
          endpoint="listImports"
          query={{ supplierId }}
          describe={({ ref, supplierName }) => ({ label: ref, detail: supplierName })}
          onSelect={({ id }) =>
            navigator.replace({ screen: "NewImport", params: { repeatId: id } })
          }
          onClose={() => setIsPickingImport(false)}
        />
      )}
    </>
  );
}
