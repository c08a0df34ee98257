import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { use, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ReadOnlyReasonContext } from "../../data/read-only-context";
import { useUnloadWarning } from "../../platform/page";
import type { Action } from "../action";
import { Banner } from "../banner";
import { useConfirm } from "../confirm";
import { Screen, type ScreenProps } from "../screen";
import { Stack } from "../stack";
import { getDiscardQuestion } from "./discard-question";
import { EnterKeyContext } from "./field";
import type { Form } from "./use-form";

export const FORM_MAX_WIDTH = 640;

interface FormScreenProps<Values extends FieldValues> extends Omit<
  ScreenProps,
  "primaryAction" | "notice"
> {
  form: Form<Values>;
  /** Overrides parts of the default Save action. */
  submitAction?: Partial<Action>;
  /** For forms with a line editor. */
  isFullWidth?: boolean;
}

/** A component of its own, so that the first key in a field does not render the screen again. */
function UnsavedWorkGuard<Values extends FieldValues>({
  control,
}: Pick<Form<Values>, "control">): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const { dirtyFields, isSubmitting } = useFormState({ control });
  const hasUnsavedWork = Object.keys(dirtyFields).length > 0 && !isSubmitting;

  useUnloadWarning(hasUnsavedWork);
  usePreventRemove(hasUnsavedWork, ({ data }) => {
    void askConfirmation(getDiscardQuestion(t)).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return null;
}

/** A screen that saves a form, and asks before leaving would lose what was typed. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>): ReactNode {
  const { form, submitAction, isFullWidth, children, ...screen } = props;
  const { t } = useTranslation();
  const disabledReason = use(ReadOnlyReasonContext);

  return (
    <Screen
      {...screen}
      isRefreshable={false}
      primaryAction={{
        label: t("common.save"),
        onPress: form.submit,
        disabledReason,
        ...submitAction,
      }}
      notice={form.errorText !== null && <Banner tone="danger" title={form.errorText} />}
    >
      <UnsavedWorkGuard control={form.control} />
      <EnterKeyContext value={isFullWidth ? undefined : form.submit}>
        <Stack gap="xl" grow={screen.isFixed} style={!isFullWidth && { maxWidth: FORM_MAX_WIDTH }}>
          {children}
        </Stack>
      </EnterKeyContext>
    </Screen>
  );
}
