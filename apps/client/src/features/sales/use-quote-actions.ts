import type { SalesDoc } from "@iom/core/contract/sales-docs";
import { SALES_LIFECYCLES, type SalesAction } from "@iom/core/lifecycles/sales-lifecycle";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import type { Action } from "../../ui/action";
import { useConfirm } from "../../ui/confirm";
import { CheckIcon, ReceiptTextIcon, XIcon } from "../../ui/icons";

/** Each is false where the document does not allow it. */
export function useQuoteActions(
  doc: SalesDoc,
): Record<"convert" | "accept" | "decline", Action | false> {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const askConfirmation = useConfirm();
  const convertDisabledReason = useDisabledReason("convertQuote");
  const disabledReason = useDisabledReason("acceptQuote");

  function allowsAction(action: SalesAction): boolean {
    return !doc.isConverted && SALES_LIFECYCLES[doc.kind].allowsAction(doc.status, action);
  }

  async function convertQuote(): Promise<void> {
    const id = randomUUID();
    const outcome = await writes.convertQuote({ id, quoteId: doc.id });
    if (outcome === "saved") navigator.open(toRecord("Invoice", id));
  }

  async function declineQuote(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("sales.declineTitle"),
      message: t("sales.declineMessage"),
      confirmLabel: t("sales.decline"),
      isDestructive: true,
    });
    if (isConfirmed) await writes.voidSalesDoc({ id: doc.id });
  }

  return {
    convert: allowsAction("convert") && {
      label: t("sales.convert"),
      icon: ReceiptTextIcon,
      onPress: convertQuote,
      disabledReason: convertDisabledReason,
    },
    accept: allowsAction("accept") && {
      label: t("sales.accept"),
      icon: CheckIcon,
      onPress: () => writes.acceptQuote({ id: doc.id }),
      disabledReason,
    },
    decline: allowsAction("void") && {
      label: t("sales.decline"),
      icon: XIcon,
      isDestructive: true,
      onPress: declineQuote,
      disabledReason,
    },
  };
}
