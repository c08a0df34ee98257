import { LIMITS } from "@iom/core/limits";
import type { StatementFailure } from "@iom/reader/statements/statement-error";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDroppedFiles } from "../../platform/documents/use-dropped-files";
import type { LocalFile } from "../../platform/local-file";
import { pickFiles } from "../../platform/pick-files";
import { runAction } from "../../ui/action";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { DropZone } from "../../ui/drop-zone";
import { FORM_MAX_WIDTH } from "../../ui/form/form-screen";
import { Icon } from "../../ui/icon";
import { FileUpIcon } from "../../ui/icons";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { StatementQuestionView } from "./statement-question";
import { StatementReview } from "./statement-review";
import { useStatementFile } from "./use-statement-file";

/** Most statement formats have no registered content type. */
const ANY_CONTENT_TYPE = "*/*";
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

function FilePrompt({ onChoose }: { onChoose: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  return (
    <>
      <Stack gap="sm" align="center">
        <Icon shape={FileUpIcon} color="textMuted" size={32} />
        <Text variant="heading" align="center">
          {t(isWide ? "statements.dropPrompt" : "statements.prompt")}
        </Text>
        <Text color="textMuted" align="center">
          {t("statements.formats")}
        </Text>
      </Stack>
      <Button variant="primary" label={t("documents.pickFile")} onPress={onChoose} />
      <Caption align="center">{t("statements.privacy")}</Caption>
    </>
  );
}

export function ImportStatementScreen(): ReactNode {
  const { t } = useTranslation();
  const { current, isReading, readFile, cancelReading, askColumns } = useStatementFile();
  const { isDragging } = useDroppedFiles({
    enabled: useIsFocused() && !isReading,
    onFiles: (files) => void runAction(() => readFirstFile(files)),
  });
  const title = t("statements.title");

  async function readFirstFile([file]: LocalFile[]): Promise<void> {
    if (file) await readFile(file);
  }

  async function chooseFile(): Promise<void> {
    await readFirstFile(await pickFiles({ contentTypes: [ANY_CONTENT_TYPE] }));
  }

  function renderPrompt(banner?: ReactNode): ReactNode {
    return (
      <Screen title={title}>
        {banner}
        <DropZone isDragging={isDragging}>
          <FilePrompt onChoose={chooseFile} />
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
    return (
      <Screen title={title} subtitle={file.name} actions={[otherFileAction]}>
        <Stack style={{ maxWidth: FORM_MAX_WIDTH }}>
          <StatementQuestionView
            question={reading.question}
            onAnswer={(answer) => readFile(file, { ...answers, ...answer })}
          />
        </Stack>
      </Screen>
    );
  }

  const { accounts, table } = reading.statement;
  const columnsAction = table && {
    label: t("statements.changeColumns"),
    onPress: () => askColumns(table),
  };
  return (
    <StatementReview
      title={title}
      subtitle={file.name}
      actions={[otherFileAction, columnsAction]}
      statements={accounts.filter(({ lines }) => lines.length > 0)}
    />
  );
}
