import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { SPACE } from "../../ui/theme";
import { BLANK_FACTS } from "./complete-line";
import type { LineStore } from "./line-store";
import type { ReviewControl } from "./review-values";

/** What the lines as a whole still lack, whichever page of them is shown. */
export function LineBanners({
  control,
  store,
}: {
  control: ReviewControl;
  store: LineStore;
}): ReactNode {
  const { t } = useTranslation();
  const lines = useWatch({ control, name: "lines" }) ?? [];
  const { errors } = useFormState({ control, name: "lines" });
  const errorText = errors.lines?.message ?? errors.lines?.root?.message;
  // A line that is being typed would make the banners flicker, and move the fields below them.
  const readLines = lines.filter((line) => store.getFacts(line.id).printed !== BLANK_FACTS.printed);
  const unsizedCount = readLines.filter((line) => !line.unitsPerPricedUnit).length;
  const unpackedCount = readLines.filter((line) => !line.cartonCm3).length;
  if (!errorText && unsizedCount + unpackedCount === 0) return null;

  return (
    <Stack gap="sm" style={{ paddingTop: SPACE.md }}>
      {errorText !== undefined && <Banner tone="danger" title={errorText} />}
      {unsizedCount > 0 && (
        <Banner tone="warning" title={t("proformas.unitSize.unknown", { count: unsizedCount })}>
          <Text>{t("proformas.unitSize.hint")}</Text>
          <Row>
            <Button
              label={t("proformas.unitSize.stockAsPriced")}
              onPress={() => store.stockAsPriced()}
            />
          </Row>
        </Banner>
      )}
      {unpackedCount > 0 && (
        <Banner tone="info" title={t("proformas.packing.missing", { count: unpackedCount })}>
          {t("proformas.packing.hint")}
        </Banner>
      )}
    </Stack>
  );
}
