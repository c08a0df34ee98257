import type { CostSheet, CostSheetLine } from "@iom/core/contract/costs";
import { isHidden } from "@iom/core/permissions";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Query } from "../../data/use-query";
import { Amount } from "../../ui/amount";
import type { Export } from "../../ui/download/use-export";
import { LedgerRow } from "../../ui/ledger-row";
import { Table } from "../../ui/list/table";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { Caption } from "../../ui/text";
import { SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { CostChart } from "./cost-chart";
import { CostDetailDialog } from "./cost-detail-dialog";
import { computeKindPercents, listKinds, sumKind, type CostSelection } from "./cost-figures";
import { CostNotes } from "./cost-notes";
import { getCostCaveat } from "./landed-total";
import { useCostColumns } from "./use-cost-columns";

interface CostTotalsProps {
  sheet: CostSheet;
  onSelect: (selection: CostSelection) => void;
}

function CostTotals({ sheet, onSelect }: CostTotalsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { lines } = sheet;
  const percents = computeKindPercents(sheet);

  return (
    <>
      <LedgerRow
        label={t("costs.landedTotal")}
        onPress={() => onSelect({ title: t("costs.landedTotal"), lines })}
        isStrong
      >
        <Amount variant="strong" value={sheet.total} />
      </LedgerRow>
      <Stack style={{ paddingLeft: SPACE.lg }}>
        {listKinds(sheet).map((kind) => {
          const title = t(`costs.type.${kind}`);
          const percent = percents.get(kind);
          return (
            <LedgerRow key={kind} label={title} onPress={() => onSelect({ title, lines, kind })}>
              <Row>
                {percent && <Caption>{formatter.formatPercent(percent)}</Caption>}
                <Amount value={sumKind(lines, kind)} align="right" style={{ minWidth: 108 }} />
              </Row>
            </LedgerRow>
          );
        })}
      </Stack>
      {lines.some((line) => line.qty === 0) && (
        <LedgerRow
          label={t("costs.loss")}
          details={[t("costs.lossHint")]}
          onPress={() =>
            onSelect({ title: t("costs.lost"), lines: lines.filter((line) => line.qty === 0) })
          }
        >
          <Amount value={sheet.loss} color="warning" />
        </LedgerRow>
      )}
    </>
  );
}

interface CostSheetSectionProps {
  query: Query<CostSheet>;
  listExport: Export;
  getLocation?: (line: CostSheetLine) => string | undefined;
}

export function CostSheetSection({
  query,
  listExport,
  getLocation,
}: CostSheetSectionProps): ReactNode {
  const { t } = useTranslation();
  const columns = useCostColumns(getLocation);
  const [selection, setSelection] = useState<CostSelection | null>(null);
  const sheet = query.data;
  if (!sheet) return <QueryPlaceholder query={query} />;

  if (isHidden(sheet.total)) {
    return (
      <Section title={t("costs.sheet")} action={listExport.action}>
        <Table items={sheet.lines} columns={columns} />
        {listExport.dialog}
      </Section>
    );
  }

  const caveat = getCostCaveat(sheet);
  return (
    <Section
      title={t("costs.sheet")}
      accessory={caveat && <Status tone="warning" label={t(`costs.${caveat}`)} />}
      action={listExport.action}
    >
      <CostNotes sheet={sheet} />
      <Table
        items={sheet.lines}
        columns={columns}
        getTarget={(line) => () => setSelection({ title: line.name, lines: [line] })}
      />
      <CostTotals sheet={sheet} onSelect={setSelection} />
      {sheet.sharesByType.length > 0 && <CostChart sheet={sheet} />}
      {listExport.dialog}
      {selection && (
        <CostDetailDialog sheet={sheet} selection={selection} onClose={() => setSelection(null)} />
      )}
    </Section>
  );
}
