import { listUnique } from "@iom/core/collections";
import type { CatalogueProduct } from "@iom/core/contract/catalogue";
import type { AppError } from "@iom/core/errors";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../ui/empty-state";
import { PackageIcon } from "../../ui/icons";
import { SearchInput } from "../../ui/input";
import { ListToolbar } from "../../ui/list/list-toolbar";
import { NoResults } from "../../ui/list/no-results";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Stack } from "../../ui/stack";
import { Tabs } from "../../ui/tabs";
import { useTheme } from "../../ui/theme";
import { ProductDialog } from "./product-dialog";
import { ProductGrid } from "./product-grid";
import { useProductSearch } from "./use-product-search";

const ALL_FAMILIES = "";

interface ProductBrowserProps<Product> {
  products: readonly Product[];
  /** Under a product's name: its price, and any way to order it. A new function redraws every tile. */
  renderOffer?: (product: Product) => ReactNode;
  /** The width of what stands beside the grid. */
  asideWidth?: number;
  /** Given while `products` is only the start of the catalogue. */
  remainder?: { families: readonly string[]; error: AppError | undefined; load: () => void };
}

/** A grid of products with search, family tabs and each product's details. */
export function ProductBrowser<Product extends CatalogueProduct>(
  props: ProductBrowserProps<Product>,
): ReactNode {
  const { products, renderOffer, asideWidth = 0, remainder } = props;
  const { t } = useTranslation();
  const { gutter } = useTheme();
  const [search, setSearch] = useState("");
  const [family, setFamily] = useState(ALL_FAMILIES);
  const [openId, setOpenId] = useState<string>();

  const families = useMemo(() => {
    const names = remainder?.families ?? products.map((product) => product.family);
    return listUnique(names).sort((a, b) => a.localeCompare(b));
  }, [products, remainder?.families]);
  const matches = useProductSearch(products, search).filter(
    (product) => family === ALL_FAMILIES || product.family === family,
  );
  const openProduct = products.find((product) => product.id === openId);

  function chooseFamily(name: string): void {
    setFamily(name);
    remainder?.load();
  }

  function renderMatches(): ReactNode {
    if (remainder && (search !== "" || family !== ALL_FAMILIES)) {
      return (
        <Stack grow style={{ paddingHorizontal: gutter }}>
          <QueryPlaceholder query={{ data: undefined, error: remainder.error }} />
        </Stack>
      );
    }
    if (matches.length === 0) {
      return (
        <Stack grow>
          <NoResults />
        </Stack>
      );
    }
    return (
      <ProductGrid
        products={matches}
        filterKey={`${family}/${search}`}
        asideWidth={asideWidth}
        renderOffer={renderOffer}
        onOpen={setOpenId}
        onScroll={remainder?.load}
      />
    );
  }

  if (products.length === 0) {
    return <EmptyState icon={PackageIcon} title={t("portal.noProducts")} />;
  }
  return (
    <>
      <ListToolbar search={<SearchInput onFocus={remainder?.load} onChangeText={setSearch} />}>
        {families.length > 0 && (
          <Tabs
            options={[
              { value: ALL_FAMILIES, label: t("common.all") },
              ...families.map((value) => ({ value, label: value })),
            ]}
            value={family}
            onChange={chooseFamily}
          />
        )}
      </ListToolbar>
      {renderMatches()}
      {openProduct && (
        <ProductDialog product={openProduct} onClose={() => setOpenId(undefined)}>
          {renderOffer?.(openProduct)}
        </ProductDialog>
      )}
    </>
  );
}
