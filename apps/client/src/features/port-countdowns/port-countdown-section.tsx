import type { PortCountdown } from "@iom/core/contract/port-countdowns";
import { isHidden, omitHidden } from "@iom/core/permissions";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { Amount } from "../../ui/amount";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";
import { FreeTimeStatus } from "./free-time-status";
import { PortTermsDialog } from "./port-dialogs";
import { ExitStep, HaulierStep, OrderSteps, PapersStep } from "./port-steps";

function PortTermsFigures({ countdown }: { countdown: PortCountdown }): ReactNode {
  const { container, startsOn, leftPortOn, freeTime } = countdown;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const openDialog = (): void => setIsEditing(true);
  const charge = omitHidden(countdown.charge);
  const isProposed = [freeTime, charge].some((term) => term?.isProposed);
  const startKey = container.arrivedOn ? "portCountdowns.fromArrival" : "portCountdowns.fromEta";
  const freeTimeNote = freeTime
    ? t(startKey, { count: freeTime.freeDays, date: formatter.formatDate(startsOn) })
    : t("portCountdowns.termsHint");

  return (
    <>
      <KeyFigures>
        <KeyFigure label={t("portCountdowns.lastFreeDay")} note={freeTimeNote} onPress={openDialog}>
          {freeTime ? formatter.formatDate(freeTime.lastFreeDay) : t("common.toEnter")}
        </KeyFigure>
        {!isHidden(countdown.charge) && (
          <KeyFigure label={t("portCountdowns.dailyCharge")} onPress={openDialog}>
            {charge ? <Amount variant="figure" value={charge.dailyCharge} /> : t("common.toEnter")}
          </KeyFigure>
        )}
        {charge && freeTime && freeTime.daysLeft < 0 && (
          <KeyFigure
            label={t(leftPortOn ? "portCountdowns.total" : "portCountdowns.totalSoFar")}
            note={t("portCountdowns.latePickup", { count: -freeTime.daysLeft })}
          >
            <Amount variant="figure" color="danger" value={charge.total} />
          </KeyFigure>
        )}
      </KeyFigures>
      {isProposed && (
        <Banner tone="warning" title={t("portCountdowns.proposed")}>
          <Row>
            <Button label={t("portCountdowns.confirmTerms")} onPress={openDialog} />
          </Row>
        </Banner>
      )}
      {isEditing && <PortTermsDialog countdown={countdown} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function PortCountdownSection({ containerId }: { containerId: string }): ReactNode {
  const { t } = useTranslation();
  const countdown = useQuery("getPortCountdown", { id: containerId }).data?.countdown;
  if (!countdown) return null;

  const { freeTime, orders } = countdown;
  const isRunning = countdown.leftPortOn === null;
  return (
    <Stack gap="md">
      <PortTermsFigures countdown={countdown} />
      <Section
        title={t("portCountdowns.title")}
        accessory={isRunning && freeTime && <FreeTimeStatus freeTime={freeTime} />}
      >
        {isRunning && (
          <>
            {orders.map((order) => (
              <OrderSteps key={order.id} order={order} />
            ))}
            <PapersStep countdown={countdown} />
            <HaulierStep countdown={countdown} />
          </>
        )}
        <ExitStep countdown={countdown} />
      </Section>
    </Stack>
  );
}
