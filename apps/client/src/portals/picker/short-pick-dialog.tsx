import type { CargoLine } from "@iom/core/contract/deliveries";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { OptionRow } from "../../ui/option-row";
import { Section } from "../../ui/section";
import { ShortQuantity } from "../round/short-quantity";
import type { Tick } from "./use-ticks";

const REASONS = ["missing", "damaged", "noRoom"] as const;

interface ShortPickDialogProps {
  line: CargoLine;
  tick: Tick | undefined;
  onSave: (tick: Tick) => void;
  onClose: () => void;
}

export function ShortPickDialog({ line, tick, onSave, onClose }: ShortPickDialogProps): ReactNode {
  const { t } = useTranslation();
  const oneCartonShort = Math.max(line.qty - line.unitsPerCarton, 0);
  const [qty, setQty] = useState(tick?.reason ? tick.qty : oneCartonShort);
  const [reason, setReason] = useState(tick?.reason ?? null);
  const isShort = qty < line.qty;

  function saveTick(): void {
    onSave({ qty, reason: isShort ? reason : null });
    onClose();
  }

  const footer = (
    <Button
      variant="primary"
      isLarge
      label={t("common.save")}
      disabledReason={isShort && reason === null ? t("roundPortals.picker.needsReason") : undefined}
      onPress={saveTick}
    />
  );
  return (
    <Dialog title={t("roundPortals.picker.picked")} onClose={onClose} footer={footer}>
      <ShortQuantity line={line} qty={qty} onChange={setQty} />
      <Section title={t("roundPortals.picker.reason")}>
        {REASONS.map((key) => t(`roundPortals.picker.reasons.${key}`)).map((text) => (
          <OptionRow
            key={text}
            label={text}
            isSelected={text === reason}
            onPress={() => setReason(text)}
          />
        ))}
      </Section>
    </Dialog>
  );
}
