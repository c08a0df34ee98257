import { use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner";
import { Dialog } from "../../ui/dialog";
import { showToast } from "../../ui/toast";
import { DocumentCapture } from "../documents/document-capture";
import { FailureBanner } from "../documents/failure-banner";
import type { CapturedDocument } from "../documents/read-document";
import { EvidenceContext } from "../documents/sourced-field";
import { addPackingList } from "./add-packing-list";
import type { LineStore } from "./line-store";

interface PackingListDialogProps {
  store: LineStore;
  onAdded: (document: CapturedDocument) => void;
  onClose: () => void;
}

export function PackingListDialog({ store, onAdded, onClose }: PackingListDialogProps): ReactNode {
  const { t } = useTranslation();
  const evidence = use(EvidenceContext);
  const [rejected, setRejected] = useState<CapturedDocument | null>(null);

  function applyDocument(document: CapturedDocument): void {
    const count = document.failure ? 0 : addPackingList(document, store, evidence);
    if (count === 0) return setRejected(document);
    showToast({
      text: t("proformas.packing.filled", { count, lineCount: store.listLines().length }),
    });
    onAdded(document);
    onClose();
  }

  return (
    <Dialog title={t("proformas.packing.add")} onClose={onClose}>
      {rejected && <FailureBanner document={rejected} onReadAnyway={applyDocument} />}
      {rejected?.failure === null && (
        <Banner tone="warning" title={t("proformas.packing.noMatch")} />
      )}
      <DocumentCapture kind="packing-list" onRead={applyDocument} />
    </Dialog>
  );
}
