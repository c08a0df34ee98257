import { BankCredentialFields, type BankProviderDetails } from "@iom/core/contract/bank-connection";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { refreshQueries } from "../../data/query-cache";
import { FormDialog } from "../../ui/form/form-dialog";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { Caption } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

interface ConnectDialogProps {
  provider: BankProviderDetails;
  onClose: () => void;
}

export function ConnectDialog({ provider, onClose }: ConnectDialogProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const form = useForm({
    schema: BankCredentialFields,
    initialValues: {
      credentials: Object.fromEntries(provider.credentialFields.map(({ name }) => [name, ""])),
    },
    async onSubmit(fields) {
      // Not through the outbox, which would store the credentials on the device.
      await api.connectBank(fields);
      await refreshQueries();
      onClose();
    },
  });

  return (
    <FormDialog
      title={t("bank.connection.connect", provider)}
      submitLabel={t("bank.connection.submit")}
      form={form}
      onClose={onClose}
    >
      {provider.credentialFields.map(({ name, label, isSecret }) => (
        <TextField
          key={name}
          control={form.control}
          name={`credentials.${name}`}
          label={label[language]}
          inputProps={{
            secureTextEntry: isSecret,
            autoCapitalize: "none",
            autoComplete: "off",
            autoCorrect: false,
          }}
        />
      ))}
      <Caption>{t("bank.connection.credentialsHint")}</Caption>
    </FormDialog>
  );
}
