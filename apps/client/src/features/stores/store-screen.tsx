import type { Store } from "@iom/core/contract/stores";
import { LANGUAGE_NAMES } from "@iom/core/language";
import { getCountryName } from "@iom/core/locales/countries";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../data/use-paged-query";
import { useQuery } from "../../data/use-query";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { Fact } from "../../ui/fact";
import { PencilIcon } from "../../ui/icons";
import { PagedTable } from "../../ui/list/table";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Columns, Section } from "../../ui/section";
import { useArchiving } from "../../ui/use-archiving";
import { useFormatter } from "../../ui/use-formatter";
import { useInvoiceTable } from "../sales/use-invoice-table";
import { useNewInvoiceAction } from "../sales/use-new-invoice-action";

function StoreDetails({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const town = [store.postalCode, store.city].filter(Boolean).join(" ");
  const address = [store.street, town, getCountryName(store.country, language)].join("\n");
  return (
    <Section title={t("common.details")}>
      <Fact label={t("stores.address")}>{address}</Fact>
      <Fact label={t("stores.contact")}>{store.contactName}</Fact>
      <Fact label={t("common.email")}>{store.email}</Fact>
      <Fact label={t("stores.phone")}>{store.phone}</Fact>
      <Fact label={t("common.language")}>{LANGUAGE_NAMES[store.language]}</Fact>
      <Fact label={t("pricing.one")}>{store.priceListName}</Fact>
      <Fact label={t("stores.paymentTerm")}>
        {t("stores.days", { count: store.paymentTermDays })}
      </Fact>
    </Section>
  );
}

function StoreView({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const invoices = usePagedQuery("listInvoices", { storeId: store.id });
  const { columns, getTarget } = useInvoiceTable();
  const archiving = useArchiving("archiveStore", store);
  const invoiceAction = useNewInvoiceAction(store.id);
  const editAction = useOpenAction({
    label: t("common.edit"),
    icon: PencilIcon,
    to: toRecord("EditStore", store.id),
    endpoint: "updateStore",
  });

  return (
    <Screen
      title={store.name}
      primaryAction={invoiceAction}
      actions={[editAction, archiving.action]}
    >
      {archiving.notice}
      <Columns aside={<StoreDetails store={store} />}>
        <Section title={t("sales.invoices")}>
          <PagedTable
            query={invoices}
            columns={columns.filter((column) => column.sort !== "storeName")}
            getTarget={getTarget}
            emptyText={t("sales.emptyHint")}
          />
        </Section>
      </Columns>
    </Screen>
  );
}

export function StoreScreen({ route }: RouteProps<"Store">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getStore", route.params);
  if (!query.data) return <LoadingScreen title={t("stores.one")} query={query} />;
  return <StoreView store={query.data} />;
}
