import type { CatalogueProduct } from "@iom/core/contract/catalogue";
import { memo, useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";
import { SCROLLER_STYLE } from "../../platform/layout-styles";
import { Picture } from "../../ui/picture";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { usePullToRefresh } from "../../ui/use-pull-to-refresh";
import { usePortalImage } from "../portal-api";

const MIN_COLUMN_COUNT = 2;
const COLUMN_WIDTH = 210;

interface TileActions<Product> {
  renderOffer?: (product: Product) => ReactNode;
  onOpen: (productId: string) => void;
}

interface TileProps<Product> extends TileActions<Product> {
  product: Product;
  columnCount: number;
}

function Tile<Product extends CatalogueProduct>(props: TileProps<Product>): ReactNode {
  const { product, columnCount, renderOffer, onOpen } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const thumbnail = usePortalImage(product.thumbnailFileKey);
  const packing = product.unitsPerCarton && t("portal.cartonOf", { size: product.unitsPerCarton });
  return (
    <View style={[styles.tile, { width: `${100 / columnCount}%` }]}>
      <Touchable feedback="fade" onPress={() => onOpen(product.id)}>
        <Picture source={thumbnail} style={styles.picture} />
        <Text numberOfLines={2}>{product.name}</Text>
        <Caption numberOfLines={1}>{[product.sku, packing].filter(Boolean).join(" · ")}</Caption>
      </Touchable>
      {renderOffer?.(product)}
    </View>
  );
}

// `memo` drops a component's type parameter.
const MemoizedTile = memo(Tile) as typeof Tile;

interface ProductGridProps<Product> extends TileActions<Product> {
  products: readonly Product[];
  /** The grid scrolls back to its top when this changes. */
  filterKey: string;
  asideWidth: number;
  onScroll?: () => void;
}

/** Renders only the rows near the viewport. */
export function ProductGrid<Product extends CatalogueProduct>(
  props: ProductGridProps<Product>,
): ReactNode {
  const { products, filterKey, asideWidth, onScroll, ...actions } = props;
  const styles = useStyles();
  const width = useWindowDimensions().width - asideWidth;
  const columnCount = Math.max(Math.floor(width / COLUMN_WIDTH), MIN_COLUMN_COUNT);
  const refreshControl = usePullToRefresh();
  const listRef = useRef<FlatList<Product>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  return (
    <FlatList
      // FlatList cannot change its number of columns while mounted.
      key={columnCount}
      ref={listRef}
      data={products}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <MemoizedTile product={item} columnCount={columnCount} {...actions} />
      )}
      onScroll={onScroll}
      refreshControl={refreshControl}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={SCROLLER_STYLE}
      contentContainerStyle={styles.grid}
    />
  );
}

const useStyles = createStyles(({ gutter, isWide }) => {
  const halfGap = isWide ? SPACE.md : SPACE.sm;
  return {
    grid: { paddingHorizontal: gutter - halfGap, paddingTop: 2 * halfGap },
    tile: { gap: SPACE.xs, paddingHorizontal: halfGap, paddingBottom: SPACE.xl },
    picture: { aspectRatio: 1, marginBottom: SPACE.sm },
  };
});
