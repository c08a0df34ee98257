import type { CashCalendar } from "@iom/core/contract/cash-calendar";
import { WEEK_COUNT } from "@iom/core/rules/cash-calendar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { Amount } from "../../ui/amount";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Columns } from "../../ui/columns";
import { useListExport } from "../../ui/download/use-export";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";
import { BalanceDialog } from "./balance-dialog";
import { CashAssumptionsSection } from "./cash-assumptions";
import { CashItemRow } from "./cash-item-row";
import { CashWeeks } from "./cash-weeks";
import { LowestWeekFigure } from "./lowest-week";

interface OpeningProps extends Pick<CashCalendar, "opening"> {
  onEdit: () => void;
}

function OpeningFigure({ opening, onEdit }: OpeningProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const label = t("cashCalendar.inBank");
  if (!opening)
    return (
      <KeyFigure label={label} onPress={onEdit}>
        {t("common.toEnter")}
      </KeyFigure>
    );

  const figure = <Amount variant="figure" value={opening.balance} />;
  if (opening.typedOn === null) {
    return (
      <KeyFigure label={label} note={t("cashCalendar.fromBank")} to={{ screen: "Bank" }}>
        {figure}
      </KeyFigure>
    );
  }
  const note = t("cashCalendar.typedOn", { date: formatter.formatDate(opening.typedOn) });
  return (
    <KeyFigure label={label} note={note} onPress={onEdit}>
      {figure}
    </KeyFigure>
  );
}

function OpeningWarning({ opening, onEdit }: OpeningProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  if (opening && (opening.typedOn ?? today) >= today) return null;
  const title = opening?.typedOn
    ? t("cashCalendar.oldBalance", { date: formatter.formatDate(opening.typedOn) })
    : t("cashCalendar.noBalance");
  return (
    <Banner tone="warning" title={title}>
      <Row>
        <Button label={t("cashCalendar.enterBalance")} onPress={onEdit} />
      </Row>
    </Banner>
  );
}

function CashCalendarView({ calendar }: { calendar: CashCalendar }): ReactNode {
  const { opening, weeks, overdueInvoices, uncountedItems } = calendar;
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const listExport = useListExport("getCashCalendar", {});
  const editBalance = (): void => setIsEditing(true);

  const aside = (
    <>
      {uncountedItems.length > 0 && (
        <Section title={t("cashCalendar.uncounted")}>
          {uncountedItems.map((item) => (
            <CashItemRow key={item.key} item={item} />
          ))}
        </Section>
      )}
      <CashAssumptionsSection calendar={calendar} />
    </>
  );
  return (
    <Screen
      title={t("cashCalendar.title")}
      subtitle={t("cashCalendar.subtitle", { count: WEEK_COUNT })}
      actions={[listExport.action]}
    >
      <OpeningWarning opening={opening} onEdit={editBalance} />
      <KeyFigures>
        <LowestWeekFigure calendar={calendar} />
        <OpeningFigure opening={opening} onEdit={editBalance} />
        {overdueInvoices.count > 0 && (
          <KeyFigure
            label={t("cashCalendar.overdue")}
            note={t("cashCalendar.overdueNote", { count: overdueInvoices.count })}
            to={{ screen: "Receivables" }}
          >
            <Amount variant="figure" value={overdueInvoices.amount} />
          </KeyFigure>
        )}
      </KeyFigures>
      <Columns aside={aside}>
        <CashWeeks weeks={weeks} />
      </Columns>
      {listExport.dialog}
      {isEditing && <BalanceDialog onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

export function CashCalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getCashCalendar", {});
  if (!query.data) return <LoadingScreen title={t("cashCalendar.title")} query={query} />;
  return <CashCalendarView calendar={query.data} />;
}
