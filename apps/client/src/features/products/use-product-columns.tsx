import type { ProductIdentity } from "@iom/core/contract/products";
import { useTranslation } from "react-i18next";
import type { Column } from "../../ui/list/columns";
import { TOUCH_TARGET, useTheme } from "../../ui/theme";
import { StoredImage } from "../files/stored-image";

const TABLE_THUMBNAIL_SIZE = 32;

type NamedProduct = Pick<ProductIdentity, "name" | "sku" | "thumbnailFileKey">;

/** The columns that every list of products starts with. */
export function useProductColumns(): Record<"name" | "sku", Column<NamedProduct>> {
  const { t } = useTranslation();
  const size = useTheme().isWide ? TABLE_THUMBNAIL_SIZE : TOUCH_TARGET;
  return {
    name: {
      title: t("products.one"),
      flex: 2.5,
      slot: "title",
      render: (row) => row.name,
      renderPicture: (row) => (
        <StoredImage fileKey={row.thumbnailFileKey} style={{ width: size, height: size }} />
      ),
    },
    sku: { title: t("products.sku"), flex: 0.8, slot: "subtitle", render: (row) => row.sku },
  };
}
