import { CatalogueLinkFields, type CatalogueLink } from "@iom/core/contract/catalogue";
import { LIMITS } from "@iom/core/limits";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason, useMember } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { useListExport } from "../../ui/download/use-export";
import { EmptyState } from "../../ui/empty-state";
import { FormDialog } from "../../ui/form/form-dialog";
import { SelectField } from "../../ui/form/select-field";
import { useForm } from "../../ui/form/use-form";
import { BookOpenIcon, PlusIcon } from "../../ui/icons";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { LinkPanel } from "../links/link-panel";

const MAX_WIDTH = 720;

function NewLinkDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useMember().permissions.includes("owner");
  const priceLists = useQuery("listPriceLists", { limit: LIMITS.pageSize }).data?.items ?? [];
  const form = useForm({
    schema: CatalogueLinkFields,
    initialValues: {},
    onSubmit: (fields) => writes.createCatalogueLink({ ...fields, id: randomUUID() }).then(onClose),
  });
  return (
    <FormDialog
      title={t("catalogue.newLink")}
      form={form}
      submitLabel={t("catalogue.createLink")}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="priceListId"
        label={t("pricing.one")}
        hint={t(isOwner ? "catalogue.pricesHint" : "catalogue.ownerOnly")}
        options={priceLists.map(({ id, name }) => ({ value: id, label: name }))}
        isReadOnly={!isOwner}
        isOptional
      />
    </FormDialog>
  );
}

function LinkSection({ link }: { link: CatalogueLink }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id, url, createdOn, priceListName } = link;
  return (
    <Section
      title={
        priceListName === null
          ? t("catalogue.withoutPrices")
          : t("catalogue.withPrices", { name: priceListName })
      }
      accessory={<Caption>{formatter.formatDate(createdOn)}</Caption>}
      isPadded
    >
      <LinkPanel id={id} url={url} />
    </Section>
  );
}

export function CatalogueScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("listCatalogueLinks", {});
  const [isCreating, setIsCreating] = useState(false);
  const newAction = {
    label: t("catalogue.newLink"),
    icon: PlusIcon,
    onPress: () => setIsCreating(true),
    disabledReason: useDisabledReason("createCatalogueLink"),
  };
  const listExport = useListExport("listCatalogueLinks", {}, t("exports.withoutLinks"));
  const links = query.data;

  return (
    <Screen
      title={t("catalogue.title")}
      primaryAction={newAction}
      actions={[Boolean(links?.length) && listExport.action]}
    >
      {!links && <QueryPlaceholder query={query} />}
      {links?.length === 0 && (
        <EmptyState icon={BookOpenIcon} title={t("catalogue.empty")} hint={t("catalogue.hint")} />
      )}
      {links && links.length > 0 && (
        <Stack gap="xl" style={{ maxWidth: MAX_WIDTH }}>
          <Text color="textMuted">{t("catalogue.hint")}</Text>
          {links.map((link) => (
            <LinkSection key={link.id} link={link} />
          ))}
        </Stack>
      )}
      {listExport.dialog}
      {isCreating && <NewLinkDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
