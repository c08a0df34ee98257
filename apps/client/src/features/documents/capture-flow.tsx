import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LocalFile } from "../../platform/local-file";
import type { Action } from "../../ui/action";
import { Button } from "../../ui/button";
import { PencilIcon } from "../../ui/icons";
import { Screen } from "../../ui/screen";
import { Row } from "../../ui/stack";
import { DocumentCapture } from "./document-capture";
import type { CapturedDocument, ExpectedKind } from "./read-document";

export interface Capture {
  /** Null when the person types by hand. */
  document: CapturedDocument | null;
  /** Restarts the review with `document`. */
  replaceDocument: (document: CapturedDocument) => void;
  /** Reads `files` at once, or else asks for a document. */
  restartCapture: (files?: LocalFile[]) => void;
}

interface CaptureFlowProps {
  kind: ExpectedKind;
  title: string;
  /** Another way to start without a document. */
  extraAction?: Action;
  renderReview: (capture: Capture) => ReactNode;
}

/** A screen that asks for a document, then gives way to its review. */
export function CaptureFlow({
  kind,
  title,
  extraAction,
  renderReview,
}: CaptureFlowProps): ReactNode {
  const { t } = useTranslation();
  const [document, setDocument] = useState<CapturedDocument | null>();
  const [initialFiles, setInitialFiles] = useState<LocalFile[]>();

  function restartCapture(files?: LocalFile[]): void {
    setInitialFiles(files);
    setDocument(undefined);
  }

  if (document !== undefined) {
    return (
      <Fragment key={document?.failure}>
        {renderReview({ document, replaceDocument: setDocument, restartCapture })}
      </Fragment>
    );
  }
  return (
    <Screen title={title}>
      <DocumentCapture kind={kind} initialFiles={initialFiles} onRead={setDocument} />
      <Row gap="sm" justify="center" wrap>
        <Button
          variant="quiet"
          label={t("documents.typeByHand")}
          icon={PencilIcon}
          onPress={() => setDocument(null)}
        />
        {extraAction && <Button variant="quiet" {...extraAction} />}
      </Row>
    </Screen>
  );
}
