import { LIMITS } from "@iom/core/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { FilterButton } from "../../ui/list/filter-button";
import { useListParams } from "../../ui/list/use-list-params";
import { showToast } from "../../ui/toast";
import { ScanButton } from "./barcode-scanner";

/** Narrows the screen's list of products to one family. */
export function FamilyFilter(): ReactNode {
  const { t } = useTranslation();
  const [{ family }, setParams] = useListParams("listProducts");
  const families = useQuery("listFamilies", { limit: LIMITS.pageSize }).data?.items ?? [];
  return (
    <FilterButton
      label={t("products.family")}
      options={[
        { value: undefined, label: t("products.allFamilies") },
        ...families.map(({ id }) => ({ value: id, label: id })),
      ]}
      value={family}
      valueText={family}
      onChange={(value) => setParams({ family: value })}
    />
  );
}

/** `openByCode` resolves to false when no product has the code. */
export function ProductControls(props: {
  openByCode: (code: string) => Promise<boolean>;
}): ReactNode {
  const { t } = useTranslation();

  async function handleScan(code: string): Promise<void> {
    const isFound = await props.openByCode(code);
    if (!isFound) showToast({ text: t("products.unknownCode", { code }) });
  }

  return (
    <>
      <FamilyFilter />
      <ScanButton onScan={handleScan} />
    </>
  );
}
