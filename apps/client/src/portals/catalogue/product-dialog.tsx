import type { CatalogueProduct } from "@iom/core/contract/catalogue";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../ui/dialog";
import { Fact } from "../../ui/fact";
import { Picture } from "../../ui/picture";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";
import { usePortalImage, usePortalQuery } from "../portal-api";

interface ProductDialogProps {
  product: CatalogueProduct;
  onClose: () => void;
  /** Under the photo. */
  children: ReactNode;
}

export function ProductDialog({ product, onClose, children }: ProductDialogProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const details = usePortalQuery("getCatalogueDetails", { id: product.id }).data;
  const photo = usePortalImage(details?.photoFileKey ?? product.thumbnailFileKey);
  const { name, unitsPerCarton } = product;

  return (
    <Dialog title={name} onClose={onClose}>
      {photo && <Picture source={photo} label={name} fit="contain" style={{ aspectRatio: 1 }} />}
      {children}
      <Stack>
        <Fact label={t("portal.sku")}>{product.sku}</Fact>
        <Fact label={t("portal.barcode")}>{details?.barcode}</Fact>
        <Fact label={t("portal.packing")}>
          {[
            unitsPerCarton && t("portal.cartonOf", { size: unitsPerCarton }),
            details?.cartonKg && formatter.formatWeight(details.cartonKg),
            details?.cartonCm3 && formatter.formatVolume(details.cartonCm3),
          ]
            .filter(Boolean)
            .join(" · ")}
        </Fact>
      </Stack>
    </Dialog>
  );
}
