import { SPREADSHEET_KINDS, type SpreadsheetKind } from "@iom/core/spreadsheets";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../../navigation/routes";
import { useScreenPosition } from "../../navigation/use-screen-position";
import { Banner } from "../../ui/banner";
import { DropZone } from "../../ui/drop-zone";
import { Screen } from "../../ui/screen";
import { useTheme } from "../../ui/theme";
import { FilePrompt } from "../documents/file-prompt";
import { useFileChoice } from "../documents/use-file-choice";
import { ReportFigures } from "./report-figures";
import { ReviewScreen } from "./review-screen";
import { StageProgress } from "./stage-progress";
import { TemplateButton } from "./template-button";
import { useSpreadsheetImport } from "./use-spreadsheet-import";
import { useWritableFields } from "./use-writable-fields";

function ImportFlow({ kind }: { kind: SpreadsheetKind }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const { goBack } = useScreenPosition();
  const flow = useSpreadsheetImport(kind);
  const { state, stage } = flow;
  const { isDragging, chooseFile } = useFileChoice(flow.openFile, stage !== null);
  const title = t(`spreadsheetImports.title.${kind}`);
  const otherFileAction = stage !== "importing" && {
    label: t("statements.otherFile"),
    onPress: chooseFile,
  };

  if (state.status === "inReview") {
    return (
      <ReviewScreen
        title={title}
        otherFileAction={otherFileAction}
        kind={kind}
        review={state.review}
        flow={flow}
      />
    );
  }
  if (stage !== null) {
    return (
      <Screen title={title}>
        <DropZone isDragging={false}>
          <StageProgress stage={stage} onCancel={flow.cancelTask} />
        </DropZone>
      </Screen>
    );
  }
  if (state.status === "imported") {
    const continueAction = { label: t("spreadsheetImports.continue"), onPress: goBack };
    return (
      <Screen title={title} actions={[otherFileAction]} primaryAction={continueAction}>
        <Banner tone="success" title={t("spreadsheetImports.imported")} />
        <ReportFigures report={state.report} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {state.status === "unreadable" && (
        <Banner tone="danger" title={t("statements.unreadable", { fileName: state.fileName })}>
          {t(`spreadsheetImports.failure.${state.failure.reason}`, {
            rowNumber: state.failure.rowNumber,
          })}
        </Banner>
      )}
      <DropZone isDragging={isDragging}>
        <FilePrompt
          title={t(isWide ? "spreadsheetImports.dropPrompt" : "spreadsheetImports.prompt")}
          hint={t(`spreadsheetImports.hint.${kind}`)}
          footnote={t("spreadsheetImports.formats")}
          onChoose={chooseFile}
        >
          <TemplateButton kind={kind} />
        </FilePrompt>
      </DropZone>
    </Screen>
  );
}

export function SpreadsheetImportScreen({ route }: RouteProps<"SpreadsheetImport">): ReactNode {
  const { t } = useTranslation();
  const kind =
    SPREADSHEET_KINDS.find((candidate) => candidate === route.params?.kind) ?? "products";
  if (useWritableFields(kind).length > 0) return <ImportFlow key={kind} kind={kind} />;
  return (
    <Screen title={t(`spreadsheetImports.title.${kind}`)}>
      <Banner tone="warning" title={t("errors.forbidden")} />
    </Screen>
  );
}
