import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyles, SPACE } from "../../ui/theme";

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
