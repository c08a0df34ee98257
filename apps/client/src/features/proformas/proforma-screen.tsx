import { DOCUMENT_TYPES } from "@iom/core/file-kinds";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import type { RouteProps } from "../../navigation/routes";
import { DocumentReaderHost } from "../../platform/documents/document-reader-host";
import { pickFiles } from "../../platform/pick-files";
import { EmptyState } from "../../ui/empty-state";
import { ScanLineIcon } from "../../ui/icons";
import { ProgressBar } from "../../ui/progress-bar";
import { Screen } from "../../ui/screen";
import { ProformaReview, type Review } from "./proforma-review";
import { findSupplierId, readProforma } from "./read-proforma";
import { linkKnownProducts, toReviewValues } from "./review-values";

export function ProformaScreen({ route }: RouteProps<"NewImport">): ReactNode {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<number | null>(null);
  const [review, setReview] = useState<Review | null>(null);
  if (review) return <ProformaReview {...review} />;

  async function pickProforma(): Promise<void> {
    const [file] = await pickFiles({ contentTypes: DOCUMENT_TYPES });
    if (!file) return;
    setProgress(0);
    try {
      const draft = await readProforma(file, {
        signal: new AbortController().signal,
        onProgress: setProgress,
      });
      const supplierId = route.params?.supplierId ?? (await findSupplierId(draft?.supplierName));
      const known = supplierId ? await api.listSupplierProducts({ id: supplierId }) : [];
      const values = toReviewValues(draft);
      const lines = linkKnownProducts(values.lines ?? [], known);
      setReview({ file, draft, initialValues: { ...values, supplierId, lines } });
    } finally {
      setProgress(null);
    }
  }

  function typeByHand(): void {
    setReview({
      file: null,
      draft: null,
      initialValues: { ...toReviewValues(null), ...route.params },
    });
  }

  return (
    <Screen title={t("imports.scan")}>
      <DocumentReaderHost />
      <EmptyState
        icon={ScanLineIcon}
        title={t(progress === null ? "proformas.pickTitle" : "proformas.reading")}
        hint={t("proformas.pickHint")}
        primaryAction={{ label: t("proformas.pickFile"), onPress: pickProforma }}
        actions={[{ label: t("proformas.typeByHand"), onPress: typeByHand }]}
      />
      {progress !== null && <ProgressBar label={t("proformas.reading")} fraction={progress} />}
    </Screen>
  );
}
