import { indexById } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { OrderLineInput } from "@iom/core/contract/orders";
import { AppError, createFieldError } from "@iom/core/errors";
import { assertNotPast, type Context } from "../../context";
import { findOffers } from "../pricing/find-offers";
import { takeNextNumber } from "../sales/document-numbers";
import { findShortage, lockAvailability } from "./availability";

export async function createOrder(ctx: Context, input: InputOf<"createOrder">): Promise<Saved> {
  const { lines: requestedLines, ...fields } = input;
  assertNotPast(ctx, input.deliveryDate, "deliveryDate");
  const productIds = requestedLines.map((line) => line.productId);
  const offers = indexById(await findOffers(ctx, { storeId: input.storeId, productIds }));

  const lines = requestedLines.map((line: OrderLineInput, index) => {
    const offer = offers.get(line.productId);
    if (!offer) throw new AppError("invalid_reference");
    const unitPrice = line.unitPrice ?? offer.price;
    if (unitPrice === null) throw createFieldError(`lines.${index}.unitPrice`, "required");
    return { ...line, unitPrice, name: offer.name, unitsPerCarton: offer.unitsPerCarton ?? 1 };
  });
  const shortage = findShortage(lines, await lockAvailability(ctx, productIds));
  if (shortage) throw shortage;

  const number = await takeNextNumber(ctx, "order");
  await ctx.db
    .insertInto("storeOrders")
    .values({ ...fields, number, status: "confirmed" })
    .execute();
  const rows = lines.map(({ productId, qty, unitPrice, unitsPerCarton }, position) => ({
    storeOrderId: input.id,
    position,
    productId,
    unitPrice,
    unitsPerCarton,
    orderedQty: qty,
    confirmedQty: qty,
  }));
  await ctx.db.insertInto("storeOrderLines").values(rows).execute();
  return { id: input.id };
}
