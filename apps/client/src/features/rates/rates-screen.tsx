import { CalendarDateInput } from "@iom/core/contract/fields";
import type { CurrencyRate } from "@iom/core/contract/rates";
import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany, useDisabledReason, useToday } from "../../data/member";
import { useQuery } from "../../data/use-query";
import type { RouteParams, RouteProps } from "../../navigation/routes";
import { Button } from "../../ui/button";
import { useListExport } from "../../ui/download/use-export";
import { DateInput } from "../../ui/form/date-input";
import { FieldFrame } from "../../ui/form/field";
import { PlusIcon } from "../../ui/icons";
import { Table } from "../../ui/list/table";
import type { RowTarget } from "../../ui/list/table-row";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { RateDialog, type RateDraft } from "./rate-dialog";
import { useEcbImportAction } from "./use-ecb-import-action";
import { useRateColumns } from "./use-rate-columns";

function isOwnCurrency({ isUsed, reference }: CurrencyRate): boolean {
  return isUsed || reference?.source === "typed";
}

export function RatesScreen({ route }: RouteProps<"Rates">): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const navigation = useNavigation<NavigationProp<RouteParams, "Rates">>();
  const today = useToday();
  const date = CalendarDateInput.safeParse(route.params?.date).data ?? today;
  const query = useQuery("listRates", { date }, { keepPreviousData: true });
  const columns = useRateColumns();
  const importAction = useEcbImportAction();
  const listExport = useListExport("listRates", { date });
  const disabledReason = useDisabledReason("setRate");
  const [draft, setDraft] = useState<RateDraft | null>(null);

  const rows = query.data?.map((rate) => ({ ...rate, id: rate.currency })) ?? [];
  const groups = [
    { title: t("rates.used"), items: rows.filter(isOwnCurrency) },
    { title: t("rates.others"), items: rows.filter((row) => !isOwnCurrency(row)) },
  ].filter((group) => group.items.length > 0);

  function getTarget(rate: CurrencyRate): RowTarget | undefined {
    return disabledReason ? undefined : () => setDraft({ ...rate, date });
  }

  return (
    <Screen
      title={t("rates.title")}
      subtitle={t("rates.subtitle", { currency: baseCurrency })}
      primaryAction={{
        label: t("rates.type"),
        icon: PlusIcon,
        onPress: () => setDraft({ date }),
        disabledReason,
      }}
      actions={[listExport.action]}
    >
      <Row wrap gap="lg" align="flex-end">
        <FieldFrame label={t("rates.asOf")} error={undefined}>
          <DateInput
            label={t("rates.asOf")}
            value={route.params?.date ?? today}
            isInvalid={false}
            onChange={(value) => navigation.setParams({ date: value ?? undefined })}
          />
        </FieldFrame>
        <Button {...importAction} />
        <Caption style={{ flexBasis: 480 }}>{t("rates.ecbHint")}</Caption>
      </Row>
      {!query.data && <QueryPlaceholder query={query} />}
      {groups.map(({ title, items }) => (
        <Section key={title} title={title}>
          <Table items={items} columns={columns} getTarget={getTarget} />
        </Section>
      ))}
      {listExport.dialog}
      {draft && <RateDialog draft={draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}
