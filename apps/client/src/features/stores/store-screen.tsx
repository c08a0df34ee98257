import type { Store } from "@iom/core/contract/stores";
import { LANGUAGE_NAMES } from "@iom/core/language";
import { SALES_DOC_KINDS, type SalesDocKind } from "@iom/core/lifecycles/sales-lifecycle";
import { getCountryName } from "@iom/core/locales/countries";
import { describePaymentTerm } from "@iom/core/locales/describe-payment-term";
import { formatSiret } from "@iom/core/rules/legal-identifiers";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall } from "../../data/member";
import { usePagedQuery } from "../../data/use-paged-query";
import { useQuery } from "../../data/use-query";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { Columns } from "../../ui/columns";
import { Fact } from "../../ui/fact";
import { PencilIcon } from "../../ui/icons";
import { PagedTable } from "../../ui/list/paged-table";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Tabs } from "../../ui/tabs";
import { useArchiving } from "../../ui/use-archiving";
import { useFormatter } from "../../ui/use-formatter";
import { StoreDeliverySection } from "../addresses/store-delivery-section";
import { HistorySection } from "../audit/record-history";
import { StoreOrdersSection } from "../orders/store-orders-section";
import { StatementFigures } from "../payments/statement-figures";
import { useNewSalesDocAction } from "../sales/sales-navigation";
import { useSalesDocTable } from "../sales/use-sales-doc-table";
import { StoreLinkSection } from "../store-links/store-link-section";

function StoreDetails({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const town = [store.postalCode, store.city].filter(Boolean).join(" ");
  const address = [store.street, town, getCountryName(store.country, language)].join("\n");
  return (
    <Section title={t("common.details")}>
      <Fact label={t("stores.legalName")}>{store.legalName}</Fact>
      <Fact label={t("stores.address")}>{address}</Fact>
      <Fact label={t("stores.contact")}>{store.contactName}</Fact>
      <Fact label={t("common.email")}>{store.email}</Fact>
      <Fact label={t("stores.billingEmail")}>{store.billingEmail}</Fact>
      <Fact label={t("stores.phone")}>{store.phone}</Fact>
      <Fact label={t("company.details.siret")}>{store.siret && formatSiret(store.siret)}</Fact>
      <Fact label={t("company.details.vatNumber")}>{store.vatNumber}</Fact>
      <Fact label={t("stores.vatTreatment")}>
        {t(`stores.vatTreatments.${store.vatTreatment}`)}
      </Fact>
      <Fact label={t("common.language")}>{LANGUAGE_NAMES[store.language]}</Fact>
      <Fact label={t("pricing.one")}>{store.priceListName}</Fact>
      <Fact label={t("stores.paymentTerm")}>{describePaymentTerm(store, t)}</Fact>
    </Section>
  );
}

function StoreBalance({ storeId }: { storeId: string }): ReactNode {
  const { data: statement } = useQuery(
    "getStatement",
    useCanCall("getStatement") ? { storeId } : null,
  );
  return (
    statement && <StatementFigures statement={statement} to={toRecord("StoreStatement", storeId)} />
  );
}

function StoreSalesDocs({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<SalesDocKind>("invoice");
  const docs = usePagedQuery("listSalesDocs", { storeId, kind });
  const { columns, getTarget } = useSalesDocTable(kind);
  const kinds = SALES_DOC_KINDS.map((value) => ({ value, label: t(`sales.${value}.list`) }));
  return (
    <Section title={t("navigation.sales")}>
      <Tabs options={kinds} value={kind} onChange={setKind} />
      <PagedTable
        query={docs}
        columns={columns.filter((column) => column.sort !== "storeName")}
        getTarget={getTarget}
        emptyText={t(`sales.${kind}.emptyHint`)}
      />
    </Section>
  );
}

function StoreView({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const archiving = useArchiving("archiveStore", store);
  const invoiceAction = useNewSalesDocAction("invoice", { storeId: store.id });
  const quoteAction = useNewSalesDocAction("quote", { storeId: store.id });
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
      actions={[editAction, quoteAction, archiving.action]}
    >
      {archiving.notice}
      <StoreBalance storeId={store.id} />
      <Columns
        aside={
          <>
            <StoreDetails store={store} />
            <StoreDeliverySection store={store} />
          </>
        }
      >
        <StoreLinkSection store={store} />
        <StoreOrdersSection storeId={store.id} />
        <StoreSalesDocs storeId={store.id} />
      </Columns>
      <HistorySection kind="stores" recordId={store.id} />
    </Screen>
  );
}

export function StoreScreen({ route }: RouteProps<"Store">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getStore", route.params);
  if (!query.data) return <LoadingScreen title={t("stores.one")} query={query} />;
  return <StoreView store={query.data} />;
}
