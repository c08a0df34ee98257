import type { ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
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
  const { errors } = useFormState({ control: form.control });
  // These forms are short enough for an error at its field to be seen.
  const errorText = Object.keys(errors).length === 0 ? form.errorText : null;
  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Text variant="title">{title}</Text>
        <Text color="textMuted">{hint}</Text>
      </Stack>
      <EnterKeyContext value={form.submit}>{children}</EnterKeyContext>
      {errorText !== null && <Banner tone="danger" title={errorText} />}
      <Button variant="primary" label={submitLabel} onPress={form.submit} />
    </Stack>
  );
}
