import type { StoreProduct } from "@iom/core/contract/store-portal";
import { computeOrderTotal } from "@iom/core/rules/store-orders";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { ShoppingCartIcon } from "../../ui/icons";
import { ScrollArea } from "../../ui/scroll-area";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { createStyles, SPACE, useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { ProductBrowser } from "../catalogue/product-browser";
import { CartLines } from "./cart-lines";
import { Checkout, type CheckoutProps } from "./checkout";
import { ProductOffer } from "./product-offer";
import { useCartLines, useShop } from "./shop";

const CART_WIDTH = 320;

function renderOffer(product: StoreProduct): ReactNode {
  return <ProductOffer product={product} />;
}

function CartColumn({ onSent }: CheckoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="complementary" aria-label={t("storePortal.cart.title")} style={styles.column}>
      <Text variant="heading" style={styles.heading}>
        {t("storePortal.cart.title")}
      </Text>
      <ScrollArea style={styles.lines} contentContainerStyle={{ paddingBottom: SPACE.lg }}>
        <CartLines />
      </ScrollArea>
      <Checkout onSent={onSent} />
    </View>
  );
}

function CartBar({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { currency } = useShop();
  const lines = useCartLines();
  if (lines.length === 0) return null;

  const total = formatter.formatMoney(computeOrderTotal(lines, currency), currency);
  const label = t("storePortal.cart.open", { count: lines.length, total });
  return (
    <View style={styles.bar}>
      <Button variant="primary" label={label} icon={ShoppingCartIcon} onPress={onPress} />
    </View>
  );
}

interface ProductsPageProps {
  isCartOpen: boolean;
  openPath: (path: string) => void;
}

/** The catalogue, with the cart beside it on wide screens and behind a bar on phones. */
export function ProductsPage({ isCartOpen, openPath }: ProductsPageProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const { storeName, products, families, isComplete, loadAllProducts, loadError } = useShop();
  const openOrder = (id: string): void => openPath(`orders/${id}`);

  return (
    <Row grow align="stretch">
      <Stack grow>
        <ProductBrowser
          products={products}
          renderOffer={renderOffer}
          asideWidth={isWide ? CART_WIDTH : 0}
          remainder={isComplete ? undefined : { families, error: loadError, load: loadAllProducts }}
        />
        {!isWide && <CartBar onPress={() => openPath("products/cart")} />}
      </Stack>
      {isWide && <CartColumn onSent={openOrder} />}
      {!isWide && isCartOpen && (
        <Dialog
          title={t("storePortal.cart.titleFor", { storeName })}
          onClose={() => openPath("products")}
          footer={<Checkout onSent={openOrder} />}
        >
          <CartLines />
        </Dialog>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, gutter }) => ({
  column: { width: CART_WIDTH, marginRight: gutter, paddingBottom: SPACE.xl },
  heading: {
    paddingVertical: SPACE.sm + 2,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.text,
  },
  lines: { flexGrow: 0 },
  bar: {
    paddingHorizontal: gutter,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
