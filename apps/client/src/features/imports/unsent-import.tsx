import type { Import } from "@iom/core/contract/imports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toRecord } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { Amount } from "../../ui/amount";
import { PencilIcon } from "../../ui/icons";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { ImportLines } from "./import-lines";

/** An import that waits in the outbox: what was typed, without what the server works out. */
export function UnsentImport({ order }: { order: Import }): ReactNode {
  const { t } = useTranslation();
  const editAction = useOpenAction({
    label: t("common.edit"),
    icon: PencilIcon,
    to: toRecord("EditImport", order.id),
    endpoint: "updateImport",
  });
  return (
    <Screen title={order.ref} subtitle={order.supplierName} primaryAction={editAction}>
      <Text color="textMuted">{t("outbox.unsentImport")}</Text>
      <KeyFigures>
        <KeyFigure label={t("supplierPayments.orderTotal")}>
          <Amount variant="figure" value={order.total} currency={order.currency} />
        </KeyFigure>
      </KeyFigures>
      <ImportLines order={order} />
    </Screen>
  );
}
