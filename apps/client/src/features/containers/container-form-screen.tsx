import { ContainerFields, type Container } from "@iom/core/contract/containers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useLeaveForm } from "../../navigation/use-leave-form";
import { DateField } from "../../ui/form/date-field";
import { FieldRow } from "../../ui/form/field";
import { FormScreen } from "../../ui/form/form-screen";
import { TextField } from "../../ui/form/text-field";
import { useRecordForm } from "../../ui/form/use-record-form";
import { LoadingScreen } from "../../ui/loading-screen";
import { Section } from "../../ui/section";
import { ContainerNumberField } from "./container-number-field";
import { TransportModeField } from "./transport-mode-field";

function ContainerForm({
  container,
  importId,
}: {
  container?: Container;
  importId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: ContainerFields,
    record: container,
    blankValues: { mode: "sea" },
    create: (fields) => writes.createContainer({ ...fields, importId }),
    update: writes.updateContainer,
    onSaved: useLeaveForm("Container"),
  });
  const { control } = form;

  return (
    <FormScreen title={t(container ? "containers.edit" : "containers.new")} form={form}>
      <Section title={t("common.details")} isPadded>
        <TransportModeField control={control} name="mode" />
        <FieldRow>
          <ContainerNumberField control={control} name="number" />
          <TextField
            control={control}
            name="billOfLadingNumber"
            kind="code"
            label={t("containers.billOfLading")}
          />
        </FieldRow>
        <FieldRow>
          <TextField control={control} name="vesselName" label={t("containers.vessel")} />
          <TextField
            control={control}
            name="vesselImo"
            kind="code"
            label={t("containers.imo")}
            hint={t("containers.imoHint")}
          />
          <TextField control={control} name="voyage" kind="code" label={t("containers.voyage")} />
        </FieldRow>
      </Section>
      <Section title={t("containers.route")} isPadded>
        <FieldRow>
          <TextField control={control} name="portLoading" label={t("containers.portLoading")} />
          <TextField control={control} name="portDischarge" label={t("containers.portDischarge")} />
        </FieldRow>
        <FieldRow>
          <DateField control={control} name="etd" label={t("containers.etd")} />
          <DateField
            control={control}
            name="typedEta"
            label={t("containers.eta")}
            hint={t("tracking.typedEtaHint")}
          />
          <DateField control={control} name="arrivedOn" label={t("containers.arrivedOn")} />
        </FieldRow>
      </Section>
    </FormScreen>
  );
}

export function NewContainerScreen({ route }: RouteProps<"NewContainer">): ReactNode {
  return <ContainerForm importId={route.params?.importId} />;
}

export function EditContainerScreen({ route }: RouteProps<"EditContainer">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getContainer", route.params);
  if (!query.data) return <LoadingScreen title={t("containers.edit")} query={query} />;
  return <ContainerForm container={query.data} />;
}
