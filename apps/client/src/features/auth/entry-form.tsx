import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { EnterKeyContext } from "../../ui/form/field";
import type { Form } from "../../ui/form/use-form";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

interface EntryFormProps<Values extends FieldValues> {
  form: Form<Values>;
  title: string;
  hint: string;
  submitLabel: string;
  children: ReactNode;
}

export function EntryForm<Values extends FieldValues>({
  form,
  title,
  hint,
  submitLabel,
  children,
}: EntryFormProps<Values>): ReactNode {
  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Text variant="title">{title}</Text>
        <Text color="textMuted">{hint}</Text>
      </Stack>
      <EnterKeyContext value={form.submit}>{children}</EnterKeyContext>
      {form.errorText !== null && <Banner tone="danger" title={form.errorText} />}
      <Button variant="primary" label={submitLabel} onPress={form.submit} />
    </Stack>
  );
}
