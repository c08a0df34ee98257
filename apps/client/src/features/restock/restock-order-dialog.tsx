import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { useNavigator } from "../../navigation/use-navigator";
import { Dialog } from "../../ui/dialog";
import { FactoryIcon } from "../../ui/icons";
import { OptionRow } from "../../ui/option-row";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

interface RestockOrderDialogProps {
  coverMonths: number;
  onClose: () => void;
}

export function RestockOrderDialog({ coverMonths, onClose }: RestockOrderDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const orders = useQuery("listRestockOrders", { coverMonths });

  function startImport(supplierId: string): void {
    onClose();
    navigator.open({
      screen: "NewImport",
      params: { supplierId, restockMonths: String(coverMonths) },
    });
  }

  return (
    <Dialog title={t("restock.startImport")} onClose={onClose}>
      <Text color="textMuted">
        {t(orders.data?.length === 0 ? "restock.noOrders" : "restock.chooseSupplier")}
      </Text>
      <Stack>
        {!orders.data && <QueryPlaceholder query={orders} />}
        {orders.data?.map(({ supplierId, supplierName, productCount }) => (
          <OptionRow
            key={supplierId}
            icon={FactoryIcon}
            label={supplierName}
            detail={t("products.count", { count: productCount })}
            onPress={() => startImport(supplierId)}
          />
        ))}
      </Stack>
    </Dialog>
  );
}
