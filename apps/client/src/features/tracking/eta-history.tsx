import { countDaysBetween } from "@iom/core/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { LedgerRow } from "../../ui/ledger-row";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

export function EtaHistory({ containerId }: { containerId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const etas = useQuery("getTracking", { id: containerId }).data?.etas ?? [];
  if (etas.length === 0) return null;

  return (
    <Section title={t("tracking.history")}>
      {etas.map(({ id, eta, source, recordedOn }, index) => {
        const dayCount = countDaysBetween(etas[index + 1]?.eta ?? eta, eta);
        return (
          <LedgerRow
            key={id}
            label={formatter.formatDate(eta)}
            details={[t(`tracking.source.${source}`), formatter.formatDate(recordedOn)]}
          >
            {dayCount !== 0 && (
              <Text color={dayCount > 0 ? "warning" : "success"}>
                {t("tracking.shift", { days: dayCount > 0 ? `+${dayCount}` : dayCount })}
              </Text>
            )}
          </LedgerRow>
        );
      })}
    </Section>
  );
}
