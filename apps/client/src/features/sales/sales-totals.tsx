import type { SalesTotals, VatTreatment } from "@iom/core/rules/sales-totals";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { createStyles, SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";

interface TotalFactsProps {
  totals: SalesTotals;
  vatTreatment: VatTreatment;
}

export function TotalFacts({ totals, vatTreatment }: TotalFactsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const vatFacts = totals.vatGroups.map(({ vatPct, vat }) => (
    <Fact key={vatPct} label={t("sales.vatAt", { rate: formatter.formatPercent(vatPct) })}>
      <Amount value={vat} />
    </Fact>
  ));
  return (
    <>
      <Fact label={t("sales.net")}>
        <Amount value={totals.netTotal} />
      </Fact>
      {vatTreatment === "domestic" ? (
        vatFacts
      ) : (
        <Fact label={t("sales.vat")}>{t(`stores.vatTreatments.${vatTreatment}`)}</Fact>
      )}
      <Fact label={t("sales.gross")} isStrong>
        <Amount variant="strong" value={totals.total} />
      </Fact>
    </>
  );
}

/** Under a document's lines: its totals on the right, and its notes on the left or below. */
export function DocFooter({
  notes,
  children,
}: {
  notes: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View role="group" aria-label={t("common.total")} style={styles.totals}>
        {children}
      </View>
      {notes && <View style={styles.notes}>{notes}</View>}
    </View>
  );
}

const useStyles = createStyles(({ isWide }) => ({
  footer: {
    flexDirection: isWide ? "row-reverse" : "column",
    justifyContent: "space-between",
    gap: SPACE.lg,
  },
  totals: { width: isWide ? 320 : "100%" },
  notes: isWide ? { flex: 1, maxWidth: 480, paddingTop: SPACE.sm } : {},
}));
