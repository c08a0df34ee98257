import type { Store } from "@iom/core/contract/stores";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { toRecord } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { describeMissingDetails } from "../company/describe-missing-details";

/** Says what an invoice issued now would lack, and leads to where it is entered. */
export function MissingDetails({ store }: { store: Store | undefined }): ReactNode {
  const { t } = useTranslation();
  const { data: company } = useQuery("getCompany", {});
  const companyAction = useOpenAction({
    label: t("sales.missingDetailsLink"),
    to: { screen: "LegalDetails" },
    endpoint: "updateLegalDetails",
  });
  const storeAction = useOpenAction({
    label: t("sales.missingSiretLink"),
    to: toRecord("EditStore", store?.id ?? ""),
    endpoint: "updateStore",
  });

  const details = company && describeMissingDetails(company, t);
  const lacksSiret = company?.country === "FR" && store?.country === "FR" && store.siret === null;
  if (!details && !lacksSiret) return null;
  return (
    <Banner tone="warning" title={t("sales.missingDetails")}>
      {details && <Text>{t("sales.missingDetailsHint", { details })}</Text>}
      {lacksSiret && <Text>{t("sales.missingSiret", { name: store.name })}</Text>}
      <Text>{t("sales.missingDetailsWarning")}</Text>
      <Row gap="sm" wrap>
        {details && <Button {...companyAction} />}
        {lacksSiret && <Button {...storeAction} />}
      </Row>
    </Banner>
  );
}
