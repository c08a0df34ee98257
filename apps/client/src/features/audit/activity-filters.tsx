import { AUDIT_ACTIONS, RecordKind } from "@iom/core/contract/audit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useQuery } from "../../data/use-query";
import type { ActivityParams } from "../../navigation/routes";
import { FilterButton } from "../../ui/list/filter-button";
import { Row } from "../../ui/stack";
import type { Option } from "../../ui/tabs";
import { createStyles, SPACE, useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { PeriodFilter } from "./period-filter";
import { RecordFilter } from "./record-filter";

interface ChoiceFilterProps {
  label: string;
  options: readonly Option<string>[] | undefined;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function ChoiceFilter({ options = [], ...props }: ChoiceFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterButton
      {...props}
      options={[{ value: undefined, label: t("common.all") }, ...options]}
      valueText={options.find(({ value }) => value === props.value)?.label}
    />
  );
}

interface ActivityFiltersProps {
  params: ActivityParams;
  onChange: (changes: ActivityParams) => void;
}

export function ActivityFilters({ params, onChange }: ActivityFiltersProps): ReactNode {
  const { kind, recordId, from, to } = params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  const { language } = useFormatter();
  const { data: options } = useQuery(
    "getActivityOptions",
    { kind, recordId, language },
    { keepPreviousData: true },
  );
  const recordKind = RecordKind.safeParse(kind).data;

  return (
    <View>
      <ScrollView
        horizontal={!isWide}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}
      >
        <Row gap="sm" wrap={isWide}>
          <ChoiceFilter
            label={t("audit.filters.actor")}
            options={options?.actors}
            value={params.actor}
            onChange={(actor) => onChange({ actor })}
          />
          <ChoiceFilter
            label={t("audit.filters.kind")}
            options={options?.kinds}
            value={kind}
            onChange={(value) => onChange({ kind: value, recordId: undefined })}
          />
          {recordKind && (
            <RecordFilter
              kind={recordKind}
              recordId={recordId}
              recordName={options?.recordName ?? undefined}
              onChange={(value) => onChange({ recordId: value })}
            />
          )}
          <ChoiceFilter
            label={t("audit.filters.action")}
            options={AUDIT_ACTIONS.map((value) => ({ value, label: t(`audit.actions.${value}`) }))}
            value={params.action}
            onChange={(action) => onChange({ action })}
          />
          <PeriodFilter period={{ from, to }} onChange={onChange} />
        </Row>
      </ScrollView>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createStyles(({ colors, gutter }) => ({
  filters: { paddingHorizontal: gutter, paddingBottom: SPACE.sm },
  rule: { marginHorizontal: gutter, borderBottomWidth: 1, borderColor: colors.text },
}));
