import {
  computeContainerFill,
  computeFillSaving,
  type Cargo,
  type ContainerFill,
} from "@iom/core/rules/container-fill";
import { CONTAINER_CAPACITIES, CONTAINER_SIZES } from "@iom/core/rules/container-sizes";
import type { Assumption, QuoteAssumptions } from "@iom/core/rules/quote-assumptions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { LedgerRow } from "../../ui/ledger-row";
import { ProgressBar } from "../../ui/progress-bar";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { useVerdictTexts } from "./use-verdict-texts";

interface FillProps {
  cargo: Cargo;
  fill: ContainerFill;
  containerCost: Assumption | null;
}

function FillSaving({ cargo, fill, containerCost }: FillProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const { describeSource, formatUnitCost } = useVerdictTexts();
  if (!containerCost) return null;

  const saving = computeFillSaving(cargo, fill, containerCost.value);
  return (
    <>
      <Text>{t("verdicts.fill.saving", { saving: formatUnitCost(saving.unitSaving) })}</Text>
      {fill.spareQty > 0 && (
        <Caption>
          {t("verdicts.fill.savingDetail", {
            units: t("common.units", { count: fill.spareQty }),
            before: formatUnitCost(saving.unitCost),
            after: formatUnitCost(saving.unitCostWhenFull),
          })}
        </Caption>
      )}
      <Caption>
        {t("verdicts.fill.containerCost", {
          cost: formatter.formatMoney(containerCost.value, baseCurrency),
          source: describeSource(containerCost),
        })}
      </Caption>
    </>
  );
}

function SizeFill(props: FillProps): ReactNode {
  const { fill } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatContainers, formatFill, formatVolumeM3 } = useVerdictTexts();
  const { usableM3, payloadKg } = CONTAINER_CAPACITIES[fill.size];
  const capacity = { volume: formatVolumeM3(usableM3), weight: formatter.formatWeight(payloadKg) };

  return (
    <Stack gap="xs" role="group" aria-label={formatContainers(fill)}>
      <Row justify="space-between" gap="md">
        <Stack grow>
          <Text variant="strong">{formatContainers(fill)}</Text>
          <Caption>{t("verdicts.fill.capacity", capacity)}</Caption>
        </Stack>
        <Stack align="flex-end">
          <Text variant="figure">{formatFill(fill)}</Text>
          {fill.isLimitedByWeight && <Caption>{t("verdicts.fill.byWeight")}</Caption>}
        </Stack>
      </Row>
      <ProgressBar label={t("verdicts.fill.title")} fraction={fill.fraction.toNumber()} />
      <FillSaving {...props} />
    </Stack>
  );
}

interface FillDialogProps {
  cargo: Cargo;
  containerCosts: QuoteAssumptions["containerCosts"];
  onEnterCosts: () => void;
  onClose: () => void;
}

export function FillDialog({
  cargo,
  containerCosts,
  onEnterCosts,
  onClose,
}: FillDialogProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatVolumeM3 } = useVerdictTexts();
  const { volumeM3, weightKg, unweighedLineCount } = cargo;
  const weightText =
    unweighedLineCount > 0
      ? t("verdicts.fill.unweighed", { count: unweighedLineCount })
      : formatter.formatWeight(weightKg.round());

  return (
    <Dialog
      title={t("verdicts.fill.title")}
      onClose={onClose}
      footer={<Button label={t("verdicts.fill.enterCosts")} onPress={onEnterCosts} />}
    >
      <LedgerRow
        label={t("verdicts.fill.cargo")}
        details={[t("common.units", { count: cargo.qty }), weightText]}
        isStrong
      >
        {formatVolumeM3(volumeM3)}
      </LedgerRow>
      {CONTAINER_SIZES.map((size) => (
        <SizeFill
          key={size}
          cargo={cargo}
          fill={computeContainerFill(cargo, size)}
          containerCost={containerCosts[size]}
        />
      ))}
      {CONTAINER_SIZES.some((size) => !containerCosts[size]) && (
        <Caption color="warning">{t("verdicts.fill.noCost")}</Caption>
      )}
      <Caption>{t("verdicts.fill.basis")}</Caption>
    </Dialog>
  );
}
