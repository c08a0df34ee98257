import type { Dashboard } from "@iom/core/contract/dashboard";
import { isHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { KeyFigure } from "../../ui/key-figures";
import { useFormatter } from "../../ui/use-formatter";

export function UnmatchedLinesTile({ cash }: Pick<Dashboard, "cash">): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const label = t("bank.cash.unmatched");
  if (isHidden(cash)) {
    return (
      <KeyFigure label={label}>
        <Amount variant="figure" value={cash} />
      </KeyFigure>
    );
  }
  return (
    <KeyFigure label={label} note={t("bank.cash.unmatchedNote")} to={{ screen: "Bank" }}>
      {formatter.formatNumber(cash.unmatchedLineCount)}
    </KeyFigure>
  );
}
