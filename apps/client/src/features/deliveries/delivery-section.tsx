import { toClockTime } from "@iom/core/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { useCompany } from "../../data/member";
import { LIVE_QUERY } from "../../data/query-cache";
import { useQuery } from "../../data/use-query";
import { TextLink } from "../../navigation/link";
import { toRecord } from "../../navigation/routes";
import { saveDownload } from "../../platform/save-download";
import { Fact } from "../../ui/fact";
import { DownloadIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Status } from "../../ui/status";
import { useFormatter } from "../../ui/use-formatter";
import { OUTCOME_TONES } from "./outcome-tones";

/** On an order's page: its round, its ETA or its outcome, and the signed delivery note. */
export function DeliverySection({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  const { data: delivery } = useQuery("getDelivery", { orderId }, LIVE_QUERY);
  if (!delivery) return null;

  const { round, outcome, endedAt } = delivery;
  const eta = outcome ? null : (delivery.liveEta ?? delivery.plannedEta);
  const noteAction = {
    label: t("deliveries.note"),
    icon: DownloadIcon,
    onPress: async () => saveDownload(await api.downloadDeliveryNote({ orderId })),
  };
  return (
    <Section title={t("deliveries.title")} action={delivery.hasNote && noteAction}>
      <Fact label={formatter.formatDate(round.date)}>
        <TextLink to={toRecord("Round", round.id)}>{t("deliveries.round", round)}</TextLink>
      </Fact>
      <Fact label={t("rounds.eta")}>{eta && toClockTime(eta, timeZone)}</Fact>
      {outcome && endedAt && (
        <Fact label={toClockTime(endedAt, timeZone)}>
          <Status tone={OUTCOME_TONES[outcome]} label={t(`deliveries.outcome.${outcome}`)} />
        </Fact>
      )}
      <Fact label={t("deliveryNote.receivedBy")}>{delivery.signerName}</Fact>
      <Fact label={t("deliveryNote.remarks")}>{delivery.driverNote}</Fact>
    </Section>
  );
}
