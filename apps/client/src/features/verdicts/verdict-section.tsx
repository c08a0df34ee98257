import type {
  LineAssumptions,
  OrderAssumptions,
  TypedAssumptions,
} from "@iom/core/contract/verdicts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LedgerRow } from "../../ui/ledger-row";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { Text } from "../../ui/text";
import { AssumptionsDialog } from "./assumptions-dialog";
import { FillDialog } from "./fill-dialog";
import { LineDialog } from "./line-dialog";
import { useAssumptionRows } from "./use-assumption-rows";
import { useVerdict, type QuoteContent, type Verdict } from "./use-verdict";
import { VerdictFigures } from "./verdict-figures";
import { VerdictHeadline } from "./verdict-headline";
import { VerdictLines } from "./verdict-lines";

interface AssumptionProps {
  typed: TypedAssumptions;
  /** Receives only what changed: the order's assumptions, or one line's. */
  onChange: (change: TypedAssumptions) => unknown;
}

function VerdictView({
  verdict,
  typed,
  onChange,
}: AssumptionProps & { verdict: Verdict }): ReactNode {
  const { t } = useTranslation();
  const { lines, cargo, assumptions, sources } = verdict;
  const rows = useAssumptionRows(assumptions, lines);
  const [dialog, setDialog] = useState<"costs" | "containerCosts" | "fill" | null>(null);
  const [lineId, setLineId] = useState<string | null>(null);
  const selectedLine = lines.find((line) => line.id === lineId);
  const openAssumptions = (): void => setDialog("costs");
  const closeDialog = (): void => setDialog(dialog === "containerCosts" ? "fill" : null);

  async function saveOrder(order: OrderAssumptions): Promise<void> {
    await onChange({ order, lines: [] });
    closeDialog();
  }

  async function saveLine(line: LineAssumptions): Promise<void> {
    await onChange({ order: null, lines: [line] });
    setLineId(null);
  }

  return (
    <>
      <VerdictHeadline
        verdict={verdict}
        missingRows={rows.filter((row) => row.value === null)}
        onEnterAssumptions={openAssumptions}
      />
      <VerdictFigures verdict={verdict} onOpenFill={() => setDialog("fill")} />
      {lines.some((line) => line.total) && (
        <VerdictLines
          lines={lines}
          currency={sources.currency}
          onSelect={({ id }) => setLineId(id)}
        />
      )}
      <Stack role="group" aria-label={t("verdicts.assumptions.title")}>
        <Text variant="strong">{t("verdicts.assumptions.title")}</Text>
        {rows.map(({ key, value, source }) => (
          <LedgerRow
            key={key}
            label={t(`verdicts.assumptions.${key}`)}
            details={[source]}
            onPress={key === "customs" ? undefined : openAssumptions}
          >
            {value ?? <Text color="warning">{t("verdicts.assumptions.toEnter")}</Text>}
          </LedgerRow>
        ))}
      </Stack>

      {selectedLine && (
        <LineDialog
          verdict={verdict}
          line={selectedLine}
          onSubmit={saveLine}
          onClose={() => setLineId(null)}
        />
      )}
      {dialog === "fill" && cargo && (
        <FillDialog
          cargo={cargo}
          containerCosts={assumptions.containerCosts}
          onEnterCosts={() => setDialog("containerCosts")}
          onClose={closeDialog}
        />
      )}
      {dialog && dialog !== "fill" && (
        <AssumptionsDialog
          topic={dialog}
          verdict={verdict}
          typed={typed.order}
          onSubmit={saveOrder}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

export function VerdictSection({
  quote,
  ...props
}: AssumptionProps & { quote: QuoteContent }): ReactNode {
  const { t } = useTranslation();
  const query = useVerdict(quote, props.typed);
  // A review can be saved offline, so the missing verdict must not look like a failure.
  const placeholder =
    query.error?.code === "unreachable" ? (
      <Text color="textMuted">{t("verdicts.offline")}</Text>
    ) : (
      <QueryPlaceholder query={query} />
    );
  return (
    <Section
      title={t("verdicts.title")}
      accessory={<Status tone="warning" label={t("verdicts.forecast")} />}
      isPadded
    >
      {query.data ? <VerdictView verdict={query.data} {...props} /> : placeholder}
    </Section>
  );
}
