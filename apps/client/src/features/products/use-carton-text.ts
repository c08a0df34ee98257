import { describeCartons, type PackedQuantity } from "@iom/core/locales/cartons";
import { useFormatter } from "../../ui/use-formatter";

/** `describeCartons` in the reader's language. */
export function useCartonText(): (quantity: PackedQuantity) => string | undefined {
  const formatter = useFormatter();
  return (quantity) => describeCartons(quantity, formatter);
}
