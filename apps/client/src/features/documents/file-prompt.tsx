import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { FileUpIcon } from "../../ui/icons";
import { Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { PromptHeading } from "./prompt-heading";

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
      <PromptHeading icon={FileUpIcon} title={title} hint={hint} />
      <Stack gap="sm">
        <Button variant="primary" label={t("documents.pickFile")} onPress={onChoose} />
        {children}
      </Stack>
      <Caption align="center">{footnote}</Caption>
    </>
  );
}
