import type { Supplier } from "@iom/core/contract/suppliers";
import { getCountryName } from "@iom/core/locales/countries";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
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
import { useArchiving } from "../../ui/use-archiving";
import { useFormatter } from "../../ui/use-formatter";
import { HistorySection } from "../audit/record-history";
import { useImportTable } from "../imports/use-import-table";
import { useScanAction } from "../proformas/use-scan-action";
import { SupplierLeadTime } from "../restock/lead-time";
import { SupplierAccounts } from "./supplier-accounts";

function SupplierView({ supplier }: { supplier: Supplier }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const imports = usePagedQuery("listImports", { supplierId: supplier.id });
  const { columns, getTarget } = useImportTable();
  const archiving = useArchiving("archiveSupplier", supplier);
  const scanAction = useScanAction(supplier.id);
  const editAction = useOpenAction({
    label: t("common.edit"),
    icon: PencilIcon,
    to: toRecord("EditSupplier", supplier.id),
    endpoint: "updateSupplier",
  });

  const details = (
    <Section title={t("common.details")}>
      <Fact label={t("common.country")}>{getCountryName(supplier.country, language)}</Fact>
      <Fact label={t("common.currency")}>{supplier.currency}</Fact>
      <Fact label={t("common.email")}>{supplier.email}</Fact>
      <Fact label={t("common.notes")}>{supplier.notes}</Fact>
      <SupplierLeadTime supplierId={supplier.id} />
    </Section>
  );
  return (
    <Screen
      title={supplier.name}
      primaryAction={scanAction}
      actions={[editAction, archiving.action]}
    >
      {archiving.notice}
      <Columns aside={details}>
        <SupplierAccounts supplier={supplier} />
        <Section title={t("imports.title")}>
          <PagedTable
            query={imports}
            columns={columns.filter((column) => column.sort !== "supplierName")}
            getTarget={getTarget}
            emptyText={t("imports.emptyHint")}
          />
        </Section>
      </Columns>
      <HistorySection kind="suppliers" recordId={supplier.id} />
    </Screen>
  );
}

export function SupplierScreen({ route }: RouteProps<"Supplier">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getSupplier", route.params);
  if (!query.data) return <LoadingScreen title={t("suppliers.one")} query={query} />;
  return <SupplierView supplier={query.data} />;
}
