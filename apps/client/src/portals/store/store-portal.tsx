import type { PortalCompany } from "@iom/core/contract/links";
import { addMessages } from "@iom/core/locales/i18n";
import { storePortal } from "@iom/core/locales/store-portal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePortalPath } from "../../platform/use-portal-path";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { ScrollArea } from "../../ui/scroll-area";
import { Row } from "../../ui/stack";
import { Tabs } from "../../ui/tabs";
import { Text } from "../../ui/text";
import { createStyles, SPACE, useTheme } from "../../ui/theme";
import { InvoicesPage, OrdersPage } from "./history-pages";
import { OrderPage } from "./order-page";
import { ProductsPage } from "./products-page";
import { ShopContext, useShop } from "./shop";
import { useShopLoader } from "./use-shop-loader";

addMessages({ storePortal });

const TABS = ["products", "orders", "invoices"] as const;

/** The paths are "products", "products/cart", "orders", "orders/:id" and "invoices". */
function StorePages(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  const { storeName } = useShop();
  const [path, openPath] = usePortalPath("products");
  const [section, detail] = path.split("/");
  const tab = TABS.find((name) => name === section) ?? "products";
  const tabs = TABS.map((value) => ({ value, label: t(`storePortal.tabs.${value}`) }));

  function renderHistory(): ReactNode {
    if (tab === "invoices") return <InvoicesPage />;
    if (detail) return <OrderPage id={detail} openPath={openPath} />;
    return <OrdersPage onOpen={(id) => openPath(`orders/${id}`)} />;
  }

  return (
    <>
      <Row justify="space-between" gap="lg" style={styles.tabs}>
        <Tabs options={tabs} value={tab} onChange={openPath} />
        {isWide && (
          <Text color="textMuted" numberOfLines={1}>
            {storeName}
          </Text>
        )}
      </Row>
      {/* It stays mounted, to keep its search and its family. */}
      <View style={tab === "products" ? styles.products : styles.hidden}>
        <ProductsPage isCartOpen={detail === "cart"} openPath={openPath} />
      </View>
      {tab !== "products" && (
        <ScrollArea key={path} isRefreshable contentContainerStyle={styles.history}>
          {renderHistory()}
        </ScrollArea>
      )}
    </>
  );
}

export function StorePortal({ company: { currency } }: { company: PortalCompany }): ReactNode {
  const { gutter } = useTheme();
  const query = useShopLoader(currency);
  const shop = query.data;
  if (!shop) {
    return (
      <View style={{ paddingHorizontal: gutter }}>
        <QueryPlaceholder query={query} />
      </View>
    );
  }
  return (
    <ShopContext value={shop}>
      <StorePages />
    </ShopContext>
  );
}

const useStyles = createStyles(({ colors, gutter }) => ({
  tabs: { paddingHorizontal: gutter, borderBottomWidth: 1, borderColor: colors.border },
  products: { flex: 1, paddingTop: SPACE.md },
  hidden: { display: "none" },
  history: { width: "100%", maxWidth: 760, paddingHorizontal: gutter, paddingBottom: SPACE.xxl },
}));
