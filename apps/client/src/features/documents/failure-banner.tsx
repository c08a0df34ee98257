import { LIMITS } from "@iom/core/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LocalFile } from "../../platform/local-file";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import type { CapturedDocument } from "./read-document";

const LIMIT_PARAMS = { megabytes: LIMITS.fileBytes / 2 ** 20, pageCount: LIMITS.documentPageCount };

interface FailureBannerProps {
  document: CapturedDocument;
  /** Overrides the classification, which can be wrong. */
  onReadAnyway: (document: CapturedDocument) => void;
  /** With the same files, or without any so that another is chosen. */
  onRestart?: (files?: LocalFile[]) => void;
}

/** Why a document was not read, and what to do about it. */
export function FailureBanner({
  document,
  onReadAnyway,
  onRestart,
}: FailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const { failure, pages, retryFiles } = document;
  if (failure === null) return null;
  return (
    <Banner tone="warning" title={t(`documents.failure.${failure}.title`)}>
      <Text>{t(`documents.failure.${failure}.hint`, { replace: LIMIT_PARAMS })}</Text>
      <Row gap="sm" wrap>
        {onRestart && retryFiles && (
          <Button label={t("common.retry")} onPress={() => onRestart(retryFiles)} />
        )}
        {onRestart && <Button label={t("documents.retry")} onPress={() => onRestart()} />}
        {pages.length > 0 && (
          <Button
            label={t("documents.readAnyway")}
            onPress={() => onReadAnyway({ ...document, failure: null })}
          />
        )}
      </Row>
    </Banner>
  );
}
