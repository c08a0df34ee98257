import type { DriverStop } from "@iom/core/contract/deliveries";
import { needsSignature, type DriverOutcome } from "@iom/core/lifecycles/round-lifecycle";
import { LIMITS } from "@iom/core/limits";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { FieldFrame } from "../../ui/form/field";
import { useDiscardGuard } from "../../ui/form/use-discard-guard";
import { Input } from "../../ui/input";
import { Text } from "../../ui/text";
import { ShortQuantity } from "../round/short-quantity";
import type { RoundWrite } from "../round/round-outbox";
import { SignaturePad } from "./signature-pad";

interface OutcomeDialogProps {
  stop: DriverStop;
  outcome: DriverOutcome;
  onConfirm: (report: RoundWrite<"endStop">) => Promise<void>;
  onClose: () => void;
}

export function OutcomeDialog({
  stop,
  outcome,
  onConfirm,
  onClose,
}: OutcomeDialogProps): ReactNode {
  const { t } = useTranslation();
  const [signerName, setSignerName] = useState("");
  const [signature, setSignature] = useState("");
  const [driverNote, setDriverNote] = useState("");
  const [qtyByLine, setQtyByLine] = useState<Record<string, number>>({});

  const isSigned = needsSignature(outcome);
  const isPartial = outcome === "partly_delivered";
  const rows = stop.orders
    .flatMap((order) => order.lines)
    .filter((line) => line.qty > 0)
    .map((line) => ({ line, qty: qtyByLine[line.id] ?? line.qty }));
  const shortRows = rows.filter(({ line, qty }) => qty < line.qty);
  const hasUnsavedWork = Boolean(signerName || signature || driverNote) || shortRows.length > 0;
  const { requestClose, confirmation } = useDiscardGuard(hasUnsavedWork, onClose);

  function findMissingInput(): string | undefined {
    if (isPartial && shortRows.length === 0) return t("roundPortals.driver.needsShortLine");
    if (isPartial && rows.every(({ qty }) => qty === 0)) {
      return t("roundPortals.driver.needsDeliveredLine");
    }
    if (isSigned && signerName.trim() === "") return t("roundPortals.driver.needsName");
    if (isSigned && !signature.includes("L")) return t("roundPortals.driver.needsSignature");
    return undefined;
  }

  async function confirmOutcome(): Promise<void> {
    await onConfirm({
      stopId: stop.id,
      outcome,
      endedAt: new Date().toISOString(),
      signerName: signerName.trim() || null,
      signature: signature || null,
      driverNote: driverNote.trim() || null,
      lines: shortRows.map(({ line, qty }) => ({ lineId: line.id, qty })),
    });
    onClose();
  }

  const cartonsText = t("common.cartons", { count: stop.cartonCount });
  const footer = (
    <Button
      variant="primary"
      isLarge
      label={t("roundPortals.driver.confirm")}
      disabledReason={findMissingInput()}
      onPress={confirmOutcome}
    />
  );
  return (
    <Dialog title={t(`deliveries.outcome.${outcome}`)} onClose={requestClose} footer={footer}>
      <Text variant="strong">{`${stop.name} · ${cartonsText}`}</Text>
      {isPartial &&
        rows.map(({ line, qty }) => (
          <ShortQuantity
            key={line.id}
            line={line}
            qty={qty}
            onChange={(value) => setQtyByLine({ ...qtyByLine, [line.id]: value })}
          />
        ))}
      {isSigned ? (
        <>
          <FieldFrame label={t("roundPortals.driver.signerName")} error={undefined}>
            <Input
              label={t("roundPortals.driver.signerName")}
              value={signerName}
              maxLength={LIMITS.nameLength}
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="done"
              onChangeText={setSignerName}
            />
          </FieldFrame>
          <SignaturePad path={signature} onChange={setSignature} />
        </>
      ) : (
        <Text>{t("roundPortals.driver.broughtBack")}</Text>
      )}
      <FieldFrame label={t("roundPortals.driver.remarks")} isOptional error={undefined}>
        <Input
          label={t("roundPortals.driver.remarks")}
          value={driverNote}
          maxLength={LIMITS.textLength}
          onChangeText={setDriverNote}
        />
      </FieldFrame>
      {confirmation}
    </Dialog>
  );
}
