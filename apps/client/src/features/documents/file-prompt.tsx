import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { FileUpIcon } from "../../ui/icons";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";

interface FilePromptProps {
  title: string;
  hint: string;
  footnote: string;
  onChoose: () => Promise<void>;
  /** Further buttons. */
  children?: ReactNode;
}

/** The content of a drop zone that takes one file. */
export function FilePrompt({
  title,
  hint,
  footnote,
  onChoose,
  children,
}: FilePromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack gap="sm" align="center">
        <Icon shape={FileUpIcon} color="textMuted" size={32} />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {hint}
        </Text>
      </Stack>
      <Stack gap="sm">
        <Button variant="primary" label={t("documents.pickFile")} onPress={onChoose} />
        {children}
      </Stack>
      <Caption align="center">{footnote}</Caption>
    </>
  );
}
