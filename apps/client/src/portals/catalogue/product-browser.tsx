import { listUnique } from "@iom/core/collections";
import type { CatalogueProduct } from "@iom/core/contract/catalogue";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../ui/empty-state";
import { PackageIcon, SearchIcon } from "../../ui/icons";
import { SearchInput } from "../../ui/input";
import { ListToolbar } from "../../ui/list/list-toolbar";
import { Tabs } from "../../ui/tabs";
import { ProductDialog } from "./product-dialog";
import { ProductGrid } from "./product-grid";
import { useProductSearch } from "./use-product-search";

const ALL_FAMILIES = "";

interface ProductBrowserProps<Product> {
  products: readonly Product[];
  /** Under a product's name: its price, and any way to order it. A new function redraws every tile. */
  renderOffer?: (product: Product) => ReactNode;
}

/** A grid of products with search, family tabs and each product's details. */
export function ProductBrowser<Product extends CatalogueProduct>(
  props: ProductBrowserProps<Product>,
): ReactNode {
  const { products, renderOffer } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [family, setFamily] = useState(ALL_FAMILIES);
  const [openId, setOpenId] = useState<string>();

  const families = useMemo(
    () => listUnique(products.map((product) => product.family)).sort((a, b) => a.localeCompare(b)),
    [products],
  );
  const matches = useProductSearch(products, search).filter(
    (product) => family === ALL_FAMILIES || product.family === family,
  );
  const openProduct = products.find((product) => product.id === openId);

  if (products.length === 0)
    return <EmptyState icon={PackageIcon} title={t("portal.noProducts")} />;
  return (
    <>
      <ListToolbar search={<SearchInput onChangeText={setSearch} />}>
        <Tabs
          options={[
            { value: ALL_FAMILIES, label: t("common.all") },
            ...families.map((value) => ({ value, label: value })),
          ]}
          value={family}
          onChange={setFamily}
        />
      </ListToolbar>
      {matches.length === 0 ? (
        <EmptyState
          icon={SearchIcon}
          title={t("common.noResults")}
          hint={t("common.noResultsHint")}
        />
      ) : (
        <ProductGrid
          products={matches}
          filterKey={`${family}/${search}`}
          renderOffer={renderOffer}
          onOpen={setOpenId}
        />
      )}
      {openProduct && (
        <ProductDialog product={openProduct} onClose={() => setOpenId(undefined)}>
          {renderOffer?.(openProduct)}
        </ProductDialog>
      )}
    </>
  );
}
