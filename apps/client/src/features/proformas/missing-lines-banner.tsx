import { LIMITS } from "@iom/core/limits";
import type { ProformaDraft } from "@iom/reader/proforma/draft";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner";

/** Says why the document may hold lines that the draft lacks. */
export function MissingLinesBanner({ draft }: { draft: ProformaDraft }): ReactNode {
  const { t } = useTranslation();
  if (!draft.doubts.includes("lines")) return null;

  const maximum = LIMITS.documentLineCount;
  return draft.lines.length < maximum ? (
    <Banner tone="warning" title={t("proformas.linesInDoubt")} />
  ) : (
    <Banner tone="danger" title={t("proformas.truncated", { maximum })} />
  );
}
