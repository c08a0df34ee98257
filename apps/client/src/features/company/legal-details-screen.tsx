import { LegalDetails, type Company } from "@iom/core/contract/company";
import { Siret } from "@iom/core/contract/legal-fields";
import { LANGUAGE_NAMES, LANGUAGES } from "@iom/core/language";
import { MENTION_NAMES, resolveMentions } from "@iom/core/rules/legal-details";
import { deriveVatNumber } from "@iom/core/rules/legal-identifiers";
import { parseAddressLine, type PostalAddress } from "@iom/core/rules/postal-address";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes, type Upload } from "../../data/writes";
import { useScreenPosition } from "../../navigation/use-screen-position";
import { FieldRow } from "../../ui/form/field";
import { FormScreen } from "../../ui/form/form-screen";
import { PostalAddressFields } from "../../ui/form/postal-address-fields";
import { TextField } from "../../ui/form/text-field";
import { useFieldEdits } from "../../ui/form/use-field-edits";
import type { ControlOf } from "../../ui/form/use-form";
import { useRecordForm } from "../../ui/form/use-record-form";
import { LoadingScreen } from "../../ui/loading-screen";
import { Section } from "../../ui/section";
import { Caption } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { LogoSection } from "./logo-section";

interface FieldsProps {
  control: ControlOf<typeof LegalDetails>;
}

function IdentityFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const renderCode = (name: "siret" | "vatNumber" | "iban" | "bic"): ReactNode => (
    <TextField control={control} name={name} kind="code" label={t(`company.details.${name}`)} />
  );
  return (
    <>
      <Section title={t("company.identity")} isPadded>
        <FieldRow>
          {(["legalForm", "shareCapital", "registry"] as const).map((name) => (
            <TextField
              key={name}
              control={control}
              name={name}
              label={t(`company.details.${name}`)}
              hint={t(`company.examples.${name}`)}
            />
          ))}
        </FieldRow>
        <FieldRow>
          {renderCode("siret")}
          {renderCode("vatNumber")}
        </FieldRow>
      </Section>
      <Section title={t("company.headOffice")} isPadded>
        <PostalAddressFields control={control} />
        <FieldRow>
          <TextField
            control={control}
            name="email"
            kind="email"
            label={t("common.email")}
            hint={t("company.emailHint")}
            isOptional
          />
          <TextField
            control={control}
            name="phone"
            kind="phone"
            label={t("stores.phone")}
            isOptional
          />
        </FieldRow>
      </Section>
      <Section title={t("company.bankAccount")} isPadded>
        {renderCode("iban")}
        {renderCode("bic")}
      </Section>
    </>
  );
}

function MentionFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const readerLanguageFirst = [...new Set([useFormatter().language, ...LANGUAGES])];
  return readerLanguageFirst.map((language, index) => (
    <Section
      key={language}
      title={`${t("company.mentions")} · ${LANGUAGE_NAMES[language]}`}
      isPadded
    >
      {index === 0 && <Caption>{t("company.mentionsHint")}</Caption>}
      {MENTION_NAMES.map((name) => (
        <TextField
          key={name}
          control={control}
          name={`mentions.${language}.${name}`}
          kind="multiline"
          label={t(`company.mentionNames.${name}`)}
        />
      ))}
    </Section>
  ));
}

/** Until a head office is entered, it is taken to be at the depot. */
function suggestAddress({ street, city, depotAddress, country }: Company): PostalAddress | null {
  return street || city ? null : parseAddressLine(depotAddress, country);
}

function LegalDetailsForm({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenPosition();
  const disabledReason = useDisabledReason("updateLegalDetails");
  const [logo, setLogo] = useState<Upload | null>(null);
  const mentions = { en: resolveMentions(company, "en"), fr: resolveMentions(company, "fr") };
  const form = useRecordForm({
    schema: LegalDetails,
    record: { ...company, ...suggestAddress(company), mentions },
    update: (fields) => writes.updateLegalDetails(fields, logo ? [logo] : []),
    onSaved: goBack,
  });
  const { control } = form;
  const logoFileKey = useWatch({ control, name: "logoFileKey" }) ?? null;

  useFieldEdits(form, (name) => {
    const { siret, vatNumber, country } = form.getValues();
    const validSiret = Siret.safeParse(siret).data;
    if (name !== "siret" || !validSiret || vatNumber || country !== "FR") return;
    form.setValue("vatNumber", deriveVatNumber(validSiret), { shouldDirty: true });
  });

  function changeLogo(upload: Upload | null): void {
    setLogo(upload);
    form.setValue("logoFileKey", upload?.key ?? null, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t("company.legalDetails")}
      subtitle={t("company.legalDetailsScope")}
      form={form}
      submitAction={{ disabledReason }}
    >
      <LogoSection fileKey={logoFileKey} upload={logo} onChange={changeLogo} />
      <IdentityFields control={control} />
      <MentionFields control={control} />
    </FormScreen>
  );
}

export function LegalDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getCompany", {});
  if (!query.data) return <LoadingScreen title={t("company.legalDetails")} query={query} />;
  return <LegalDetailsForm company={query.data} />;
}
