import { isCurrency } from "@iom/core/money/currency";
import type { AccountStatement } from "@iom/reader/statements/statement";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUncachedQuery } from "../../data/use-query";
import { useScreenPosition } from "../../navigation/use-screen-position";
import { Banner } from "../../ui/banner";
import { EmptyState } from "../../ui/empty-state";
import { CircleCheckIcon } from "../../ui/icons";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen, type ScreenProps } from "../../ui/screen";
import { Tabs } from "../../ui/tabs";
import { AccountImport } from "./account-import";

interface StatementReviewProps extends Omit<ScreenProps, "children"> {
  format: string;
  statements: readonly AccountStatement[];
}

/** Imports the accounts of a file one after the other. */
export function StatementReview({
  format,
  statements,
  ...screen
}: StatementReviewProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenPosition();
  const accounts = useUncachedQuery("listBankAccounts", {});
  const [index, setIndex] = useState(0);
  const [addedCounts, setAddedCounts] = useState<Record<number, number>>({});
  const statement = statements[index];
  const addedCount = addedCounts[index];

  const tabs = statements.length > 1 && (
    <Tabs
      value={String(index)}
      onChange={(value) => setIndex(Number(value))}
      options={statements.map(({ accountNumber, currency }, position) => ({
        value: String(position),
        label: [accountNumber, currency].filter(Boolean).join(" · "),
      }))}
      isWrapping
    />
  );

  function renderMessage(message: ReactNode): ReactNode {
    return (
      <Screen {...screen}>
        {tabs}
        {message}
      </Screen>
    );
  }

  if (!statement) return renderMessage(<Banner tone="info" title={t("statements.noLines")} />);
  const { currency, lines } = statement;
  if (currency !== null && !isCurrency(currency)) {
    return renderMessage(
      <Banner tone="warning" title={t("statements.unsupportedCurrency", { currency })} />,
    );
  }
  if (addedCount !== undefined) {
    const added = t("statements.added", { count: addedCount });
    const known = t("statements.known", { count: lines.length - addedCount });
    const nextAction =
      index + 1 < statements.length
        ? { label: t("statements.nextAccount"), onPress: () => setIndex(index + 1) }
        : { label: t("statements.matchLines"), onPress: goBack };
    return renderMessage(
      <EmptyState icon={CircleCheckIcon} title={`${added}, ${known}`} primaryAction={nextAction} />,
    );
  }
  if (!accounts.data) return <LoadingScreen title={screen.title} query={accounts} />;
  return (
    <AccountImport
      key={index}
      {...screen}
      format={format}
      statement={statement}
      printedCurrency={currency}
      accounts={accounts.data}
      onImported={(count) => setAddedCounts((counts) => ({ ...counts, [index]: count }))}
    >
      {tabs}
    </AccountImport>
  );
}
