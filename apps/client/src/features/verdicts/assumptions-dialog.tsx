import { OrderAssumptions } from "@iom/core/contract/verdicts";
import { CONTAINER_SIZES, type ContainerSize } from "@iom/core/rules/container-sizes";
import { resolveAssumptions } from "@iom/core/rules/quote-assumptions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { useForm, type ControlOf } from "../../ui/form/use-form";
import { useFormatter } from "../../ui/use-formatter";
import { RateField } from "../rates/rate-field";
import { useAssumptionRows } from "./use-assumption-rows";
import type { Verdict } from "./use-verdict";
import { useVerdictTexts } from "./use-verdict-texts";

interface FieldsProps {
  control: ControlOf<typeof OrderAssumptions>;
  verdict: Verdict;
}

function CostFields({ control, verdict: { sources, lines } }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const defaultRows = useAssumptionRows(resolveAssumptions(sources, null), lines);

  return defaultRows.map(({ key, value, source }) => {
    // A product's own rate is changed on its line.
    if (key === "customs") return null;
    if (key === "exchangeRate") {
      const { currency } = sources;
      return (
        <RateField
          key={key}
          control={control}
          name={key}
          currency={currency}
          date={today}
          hasDefault
        />
      );
    }
    return (
      <NumberField
        key={key}
        control={control}
        name={key === "fallbackDuty" ? "dutyPct" : key}
        kind="decimal"
        suffix={key === "freightPerM3" || key === "feesPerM3" ? sources.baseCurrency : "%"}
        label={t(`verdicts.assumptions.${key}`)}
        hint={value === null ? source : t("verdicts.assumptions.defaultHint", { value, source })}
      />
    );
  });
}

function ContainerCostFields({ control, verdict: { sources } }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { describeSource } = useVerdictTexts();
  const { containerCosts } = resolveAssumptions(sources, null);

  function getHint(size: ContainerSize): string {
    const cost = containerCosts[size];
    if (!cost) return t("verdicts.noSource.container");
    const value = formatter.formatMoney(cost.value, sources.baseCurrency);
    return t("verdicts.assumptions.defaultHint", { value, source: describeSource(cost) });
  }

  return CONTAINER_SIZES.map((size) => (
    <NumberField
      key={size}
      control={control}
      name={`${size}Cost`}
      kind="decimal"
      suffix={sources.baseCurrency}
      label={t(`verdicts.assumptions.${size}Cost`)}
      hint={getHint(size)}
    />
  ));
}

interface AssumptionsDialogProps {
  topic: "costs" | "containerCosts";
  verdict: Verdict;
  typed: OrderAssumptions | null;
  onSubmit: (order: OrderAssumptions) => Promise<void>;
  onClose: () => void;
}

export function AssumptionsDialog(props: AssumptionsDialogProps): ReactNode {
  const { topic, verdict, typed, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const { currency } = verdict.sources;
  const exchangeRate = typed?.rateCurrency === currency ? typed.exchangeRate : null;
  const form = useForm({
    schema: OrderAssumptions,
    initialValues: {
      ...(typed ?? OrderAssumptions.parse({})),
      exchangeRate,
      rateCurrency: currency,
    },
    onSubmit,
  });
  const Fields = topic === "costs" ? CostFields : ContainerCostFields;

  return (
    <FormDialog
      title={t("verdicts.assumptions.title")}
      form={form}
      submitLabel={t("verdicts.apply")}
      onClose={onClose}
    >
      <Fields control={form.control} verdict={verdict} />
    </FormDialog>
  );
}
