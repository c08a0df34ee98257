import { LIMITS } from "@iom/core/limits";
import type { StatementFailure } from "@iom/reader/statements/statement-error";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { DropZone } from "../../ui/drop-zone";
import { FORM_MAX_WIDTH } from "../../ui/form/form-screen";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { FilePrompt } from "../documents/file-prompt";
import { NotationQuestionView } from "../documents/notation-question";
import { useFileChoice } from "../documents/use-file-choice";
import { ColumnChoiceForm } from "./column-choice";
import { StatementReview } from "./statement-review";
import { useStatementFile } from "./use-statement-file";

const QUOTED_VALUE_LENGTH = 60;

function FailureBanner({
  fileName,
  failure,
}: {
  fileName: string;
  failure: StatementFailure;
}): ReactNode {
  const { t } = useTranslation();
  const params = {
    line: failure.lineNumber,
    value: failure.value?.slice(0, QUOTED_VALUE_LENGTH),
    maximum: LIMITS.statementLineCount,
  };
  return (
    <Banner tone="danger" title={t("statements.unreadable", { fileName })}>
      <Text>{t(`statements.failure.${failure.reason}`, params)}</Text>
    </Banner>
  );
}

export function ImportStatementScreen(): ReactNode {
  const { t } = useTranslation();
  const { current, isReading, readFile, cancelReading, askColumns } = useStatementFile();
  const { isDragging, chooseFile } = useFileChoice(readFile, isReading);
  const { isWide } = useTheme();
  const title = t("statements.title");

  function renderPrompt(banner?: ReactNode): ReactNode {
    return (
      <Screen title={title}>
        {banner}
        <DropZone isDragging={isDragging}>
          <FilePrompt
            title={t(isWide ? "statements.dropPrompt" : "statements.prompt")}
            hint={t("statements.formats")}
            footnote={t("statements.privacy")}
            onChoose={chooseFile}
          />
        </DropZone>
      </Screen>
    );
  }

  if (isReading) {
    return (
      <Screen title={title}>
        <DropZone isDragging={false}>
          <Text variant="heading" align="center">
            {t("statements.reading")}
          </Text>
          <Button label={t("common.cancel")} onPress={cancelReading} />
        </DropZone>
      </Screen>
    );
  }
  if (!current) return renderPrompt();

  const { file, answers, reading } = current;
  if ("failure" in reading)
    return renderPrompt(<FailureBanner fileName={file.name} failure={reading.failure} />);

  const otherFileAction = { label: t("statements.otherFile"), onPress: chooseFile };
  if ("question" in reading) {
    const { question } = reading;
    return (
      <Screen title={title} subtitle={file.name} actions={[otherFileAction]}>
        <Stack style={{ maxWidth: FORM_MAX_WIDTH }}>
          {question.kind === "columns" ? (
            <ColumnChoiceForm
              table={question.table}
              onChoose={(columns) => readFile(file, { ...answers, columns })}
            />
          ) : (
            <NotationQuestionView
              question={question}
              onAnswer={(answer) => readFile(file, { ...answers, ...answer })}
            />
          )}
        </Stack>
      </Screen>
    );
  }

  const { format, accounts, table } = reading.statement;
  const columnsAction = table && {
    label: t("statements.changeColumns"),
    onPress: () => askColumns(table),
  };
  return (
    <StatementReview
      title={title}
      subtitle={file.name}
      actions={[otherFileAction, columnsAction]}
      format={format}
      statements={accounts.filter(({ lines }) => lines.length > 0)}
    />
  );
}
