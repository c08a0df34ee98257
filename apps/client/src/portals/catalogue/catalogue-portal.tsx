import type { CatalogueProduct } from "@iom/core/contract/catalogue";
import type { PortalCompany } from "@iom/core/contract/links";
import { useCallback, type ReactNode } from "react";
import { View } from "react-native";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { useTheme } from "../../ui/theme";
import { usePortalQuery } from "../portal-api";
import { ProductBrowser } from "./product-browser";
import { ProductPrice } from "./product-price";

export function CataloguePortal({ company }: { company: PortalCompany }): ReactNode {
  const { gutter } = useTheme();
  const query = usePortalQuery("getCatalogue", {});
  const renderPrice = useCallback(
    ({ price }: CatalogueProduct) => <ProductPrice price={price} currency={company.currency} />,
    [company.currency],
  );

  if (!query.data) {
    return (
      <View style={{ paddingHorizontal: gutter }}>
        <QueryPlaceholder query={query} />
      </View>
    );
  }
  const { products, hasPrices } = query.data;
  return <ProductBrowser products={products} renderOffer={hasPrices ? renderPrice : undefined} />;
}
