import { PriceListFields, type PriceList } from "@iom/core/contract/pricing";
import { hasPermissions, HIDDEN, isHidden, LANDED_COST_RIGHTS } from "@iom/core/permissions";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason, useMember } from "../../data/member";
import { writes } from "../../data/writes";
import { HIDDEN_TEXT } from "../../ui/amount";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { TextField } from "../../ui/form/text-field";
import { useRecordForm } from "../../ui/form/use-record-form";
import { PercentIcon, PlusIcon } from "../../ui/icons";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { useFormatter } from "../../ui/use-formatter";

function PriceListDialog({
  priceList,
  onClose,
}: {
  priceList?: PriceList;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useMember();
  const form = useRecordForm({
    schema: PriceListFields,
    record: priceList,
    blankValues: { markupPct: hasPermissions(permissions, LANDED_COST_RIGHTS) ? null : HIDDEN },
    create: writes.createPriceList,
    update: writes.updatePriceList,
    onSaved: onClose,
  });
  return (
    <FormDialog title={priceList?.name ?? t("pricing.new")} form={form} onClose={onClose}>
      <TextField control={form.control} name="name" label={t("common.name")} />
      <NumberField
        control={form.control}
        name="markupPct"
        kind="decimal"
        suffix="%"
        label={t("pricing.markup")}
        hint={t("pricing.markupHint")}
      />
    </FormDialog>
  );
}

export function PriceListsScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [dialog, setDialog] = useState<{ priceList?: PriceList } | null>(null);
  const newAction = {
    label: t("pricing.new"),
    icon: PlusIcon,
    onPress: () => setDialog({}),
    disabledReason: useDisabledReason("createPriceList"),
  };

  function formatMarkup({ markupPct }: PriceList): string {
    if (isHidden(markupPct)) return HIDDEN_TEXT;
    return markupPct === null ? t("common.none") : formatter.formatPercent(markupPct);
  }

  return (
    <Screen title={t("pricing.title")} primaryAction={newAction} isFixed>
      <List
        endpoint="listPriceLists"
        columns={[
          { title: t("common.name"), flex: 2, slot: "title", render: (row) => row.name },
          {
            title: t("common.status"),
            slot: "subtitle",
            render: (row) => row.isDefault && t("pricing.default"),
          },
          { title: t("pricing.markup"), align: "right", slot: "value", render: formatMarkup },
        ]}
        getTarget={(priceList) => () => setDialog({ priceList })}
        empty={{ icon: PercentIcon, title: t("pricing.title"), hint: t("pricing.emptyHint") }}
      />
      {dialog && <PriceListDialog {...dialog} onClose={() => setDialog(null)} />}
    </Screen>
  );
}
