import { authEndpoints, type AppPlatform } from "@iom/core/contract/auth";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { api } from "../../data/api";
import { signIn } from "../../data/session";
import { Button } from "../../ui/button";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { Row } from "../../ui/stack";
import { showToast } from "../../ui/toast";
import { useFormatter } from "../../ui/use-formatter";
import { EntryForm } from "./entry-form";
import { EntryLayout } from "./entry-layout";
import { ServerSetting } from "./server-setting";

const APP_PLATFORM = Platform.select<AppPlatform>({ android: "android", ios: "ios" });

function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const form = useForm({
    schema: authEndpoints.requestSignInCode.input,
    initialValues: {},
    async onSubmit({ email }) {
      await api.requestSignInCode({ email, language });
      onCodeSent(email);
    },
  });
  return (
    <EntryForm
      form={form}
      title={t("auth.title")}
      hint={t("auth.emailHint")}
      submitLabel={t("auth.sendCode")}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t("common.email")}
        inputProps={{ autoFocus: true }}
      />
    </EntryForm>
  );
}

function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const form = useForm({
    schema: authEndpoints.signIn.input,
    initialValues: { email, appPlatform: APP_PLATFORM },
    onSubmit: signIn,
  });

  async function resendCode(): Promise<void> {
    await api.requestSignInCode({ email, language });
    showToast({ text: t("auth.resent") });
  }

  return (
    <>
      <EntryForm
        form={form}
        title={t("auth.codeTitle")}
        hint={t("auth.codeHint", { email })}
        submitLabel={t("auth.signIn")}
      >
        <TextField
          control={form.control}
          name="code"
          kind="oneTimeCode"
          label={t("auth.code")}
          inputProps={{ autoFocus: true }}
        />
      </EntryForm>
      <Row justify="space-between" wrap>
        <Button variant="quiet" label={t("auth.resend")} onPress={resendCode} />
        <Button variant="quiet" label={t("auth.changeEmail")} onPress={onChangeEmail} />
      </Row>
    </>
  );
}

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState<string | null>(null);
  return (
    <EntryLayout>
      {email === null ? (
        <>
          <EmailStep onCodeSent={setEmail} />
          <ServerSetting />
        </>
      ) : (
        <CodeStep email={email} onChangeEmail={() => setEmail(null)} />
      )}
    </EntryLayout>
  );
}
