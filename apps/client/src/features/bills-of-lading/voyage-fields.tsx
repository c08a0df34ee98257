import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CheckboxField } from "../../ui/form/checkbox-field";
import { DateField } from "../../ui/form/date-field";
import { FieldMarker, FieldRow } from "../../ui/form/field";
import { TextField } from "../../ui/form/text-field";
import { Section } from "../../ui/section";
import { SourcedField } from "../documents/sourced-field";
import type { BillValues } from "./bill-values";

export function VoyageFields({ control }: { control: Control<BillValues> }): ReactNode {
  const { t } = useTranslation();
  const [vesselImo, etd, eta] = useWatch({ control, name: ["vesselImo", "etd", "eta"] });

  function getEtaWarning(): string | undefined {
    if (!eta) return t("billsOfLading.etaMissing");
    return etd && eta < etd ? t("billsOfLading.etaBeforeEtd") : undefined;
  }

  return (
    <>
      <Section title={t("containers.vessel")} isPadded>
        <SourcedField fieldId="vesselName">
          <TextField control={control} name="vesselName" label={t("containers.vessel")} />
        </SourcedField>
        <FieldRow>
          <SourcedField fieldId="voyage">
            <TextField control={control} name="voyage" kind="code" label={t("containers.voyage")} />
          </SourcedField>
          <SourcedField fieldId="vesselImo">
            <TextField
              control={control}
              name="vesselImo"
              kind="code"
              label={t("containers.imo")}
              warning={vesselImo ? undefined : t("billsOfLading.imoMissing")}
            />
          </SourcedField>
        </FieldRow>
      </Section>
      <Section title={t("containers.route")} isPadded>
        <FieldRow>
          <SourcedField fieldId="portLoading">
            <TextField control={control} name="portLoading" label={t("containers.portLoading")} />
          </SourcedField>
          <SourcedField fieldId="portDischarge">
            <TextField
              control={control}
              name="portDischarge"
              label={t("containers.portDischarge")}
            />
          </SourcedField>
        </FieldRow>
        <FieldRow>
          <SourcedField fieldId="etd">
            <DateField control={control} name="etd" label={t("containers.etd")} />
          </SourcedField>
          <SourcedField fieldId="eta">
            <DateField
              control={control}
              name="eta"
              label={t("containers.eta")}
              warning={getEtaWarning()}
            />
          </SourcedField>
        </FieldRow>
      </Section>
      <Section title={t("containers.billOfLading")} isPadded>
        <SourcedField fieldId="number">
          <TextField
            control={control}
            name="number"
            kind="code"
            label={t("billsOfLading.number")}
          />
        </SourcedField>
        <SourcedField fieldId="isTelexReleased">
          <FieldMarker>
            <CheckboxField
              control={control}
              name="isTelexReleased"
              label={t("billsOfLading.telexRelease")}
              hint={t("billsOfLading.stageHint")}
            />
          </FieldMarker>
        </SourcedField>
      </Section>
    </>
  );
}
