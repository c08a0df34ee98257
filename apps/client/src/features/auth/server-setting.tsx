import { createFieldError } from "@iom/core/errors";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { refreshSession } from "../../data/session";
import { getConnection, storeServerOrigin } from "../../platform/connection";
import { Button } from "../../ui/button";
import { FormDialog } from "../../ui/form/form-dialog";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { findServerProblem, ServerOrigin } from "./server-address";

const ServerForm = z.object({ origin: ServerOrigin });

function ServerDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { baseUrl } = getConnection();
  const form = useForm({
    schema: ServerForm,
    initialValues: { origin: baseUrl },
    async onSubmit({ origin }) {
      const problem = await findServerProblem(origin);
      if (problem) throw createFieldError("origin", problem);
      if (origin !== baseUrl) await storeServerOrigin(origin);
      onClose();
      await refreshSession();
    },
  });
  return (
    <FormDialog title={t("phone.server")} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="origin"
        kind="url"
        label={t("phone.serverAddress")}
        hint={t("phone.serverAddressHint")}
        inputProps={{ autoFocus: true, selectTextOnFocus: true }}
      />
    </FormDialog>
  );
}

/** The server that the phone app signs in to. */
export function ServerSetting(): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Row gap="md">
      <Stack grow>
        <Caption>{t("phone.server")}</Caption>
        <Text numberOfLines={1}>{new URL(getConnection().baseUrl).host}</Text>
      </Stack>
      <Button label={t("phone.changeServer")} onPress={() => setIsEditing(true)} />
      {isEditing && <ServerDialog onClose={() => setIsEditing(false)} />}
    </Row>
  );
}
