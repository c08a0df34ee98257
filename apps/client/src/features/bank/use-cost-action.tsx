import type { BankLine } from "@iom/core/contract/bank-lines";
import { LIMITS } from "@iom/core/limits";
import { toDecimal } from "@iom/core/money/decimal";
import { isDebit } from "@iom/core/rules/bank/transfer";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall, useToday } from "../../data/member";
import type { OptionalAction } from "../../ui/action";
import { RecordPicker } from "../../ui/form/record-picker";
import { ContainerIcon } from "../../ui/icons";
import { useContainerSource } from "../containers/use-container-source";
import { NewCostDialog } from "../costs/new-cost-dialog";

/** Enters the container bill that a debit paid. The line's suggestions then find that bill. */
export function useCostAction(line: BankLine): { action: OptionalAction; dialog: ReactNode } {
  const { t } = useTranslation();
  const today = useToday();
  const canCreate = useCanCall("createCostEntry");
  const source = useContainerSource();
  const [isPicking, setIsPicking] = useState(false);
  const [containerId, setContainerId] = useState<string | null>(null);

  const initialValues = {
    amount: toDecimal(line.unmatchedAmount).abs().toString(),
    currency: line.currency,
    billedOn: line.date < today ? line.date : today,
    label: (line.counterparty ?? line.reference).slice(0, LIMITS.nameLength),
  };
  const action = canCreate &&
    isDebit(line) && {
      label: t("matching.addCost"),
      icon: ContainerIcon,
      onPress: () => setIsPicking(true),
    };
  const dialog = (
    <>
      {isPicking && (
        <RecordPicker
          title={t("containers.one")}
          {...source}
          query={{ filter: "all" }}
          onSelect={(container) => setContainerId(container.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
      {containerId !== null && (
        <NewCostDialog
          owner={{ containerId, importId: null }}
          initialValues={initialValues}
          onClose={() => setContainerId(null)}
        />
      )}
    </>
  );
  return { action, dialog };
}
