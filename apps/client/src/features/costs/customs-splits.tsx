import { listUnique } from "@iom/core/collections";
import { CostEntryFields, type CostSheet } from "@iom/core/contract/costs";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { Amount } from "../../ui/amount";
import type { ControlOf } from "../../ui/form/use-form";
import { LedgerRow } from "../../ui/ledger-row";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

const AMOUNT_WIDTH = 96;

const COLUMNS = [
  { basis: "volume", key: "byVolume" },
  { basis: "duty", key: "byDuty" },
] as const;

interface CustomsSplitsProps {
  control: ControlOf<typeof CostEntryFields>;
  sheet: CostSheet;
  containerId: string;
  /** The entry that the form edits or replaces. */
  replacesId: string | undefined;
}

/** Both ways to split a customs bill, where the container's products have different duty rates. */
export function CustomsSplits({
  control,
  sheet,
  containerId,
  replacesId,
}: CustomsSplitsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const values = useWatch({ control });
  const bill = CostEntryFields.safeParse({ ...values, label: null, fileKey: null }).data;
  const hasDifferentRates =
    listUnique(sheet.lines.map(({ dutyPct }) => dutyPct && Number(dutyPct))).length > 1;
  const isShown = hasDifferentRates && bill?.type === "customs" && bill.importLineId === null;
  const { data: splits } = useQuery(
    "compareCustomsSplits",
    isShown ? { ...bill, containerId, replacesId } : null,
    { keepPreviousData: true },
  );
  if (!isShown || !splits) return null;

  return (
    <Stack role="group" aria-label={t("costs.dutyRatesDiffer")}>
      <Text variant="strong">{t("costs.dutyRatesDiffer")}</Text>
      <LedgerRow label={t("products.one")}>
        <Row>
          {COLUMNS.map(({ basis }) => (
            <Caption key={basis} align="right" style={{ width: AMOUNT_WIDTH }}>
              {t(`costs.basis.${basis}`)}
            </Caption>
          ))}
        </Row>
      </LedgerRow>
      {splits.map(({ id, name, dutyPct, ...shares }) => (
        <LedgerRow
          key={id}
          label={name}
          details={[
            dutyPct
              ? t("costs.dutyRate", { percent: formatter.formatPercent(dutyPct) })
              : t("costs.noDutyRate"),
          ]}
        >
          <Row>
            {COLUMNS.map(({ basis, key }) => (
              <Amount
                key={key}
                value={shares[key]}
                variant={basis === bill.basis ? "strong" : "body"}
                align="right"
                style={{ width: AMOUNT_WIDTH }}
              />
            ))}
          </Row>
        </LedgerRow>
      ))}
    </Stack>
  );
}
