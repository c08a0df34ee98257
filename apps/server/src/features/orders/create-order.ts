import { groupBy, indexById, sumIntegers } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { OrderLineInput } from "@iom/core/contract/orders";
import { AppError, createFieldError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { isSameDecimal } from "@iom/core/money/decimal";
import { findShortage } from "@iom/core/rules/store-orders";
import { assertNotPast, type Context } from "../../context";
import { listStorePrices, type StorePrice } from "../pricing/store-prices";
import { lockAvailability } from "../stock/reservations";
import { loadStoreContact, mailStores } from "../store-links/store-contacts";
import { insertOrder, type NewOrderLine } from "./insert-order";
import { composeOrderLetter } from "./order-mail";

type OrderRequest = Omit<InputOf<"createOrder">, "deliveryDate">;

async function loadPrices(
  ctx: Context,
  { storeId, lines }: OrderRequest,
): Promise<Map<string, StorePrice>> {
  const productIds = lines.map((line) => line.productId);
  return indexById(await listStorePrices(ctx, storeId, { productIds }));
}

function toOrderLine(
  { productId, qty, unitPrice }: OrderLineInput,
  product: StorePrice,
): NewOrderLine {
  const { name, unitsPerCarton, price } = product;
  return {
    productId,
    qty,
    name,
    unitsPerCarton: unitsPerCarton ?? 1,
    unitPrice: unitPrice ?? price,
  };
}

/** One line per product, so that 6 + 6 against 10 available fails. */
function mergeLines(lines: readonly NewOrderLine[]): NewOrderLine[] {
  return [...groupBy(lines, (line) => line.productId).values()].map((group) => {
    const [first] = group;
    const conflict = group.find((line) => !isSameDecimal(line.unitPrice, first.unitPrice));
    if (conflict) {
      throw createFieldError(`lines.${lines.indexOf(conflict)}.unitPrice`, "prices_differ");
    }
    return { ...first, qty: sumIntegers(group.map((line) => line.qty)) };
  });
}

async function assertAvailable(ctx: Context, lines: readonly NewOrderLine[]): Promise<void> {
  const productIds = lines.map((line) => line.productId);
  const shortage = findShortage(lines, await lockAvailability(ctx, productIds));
  if (shortage) throw new AppError("not_available", shortage);
}

/** An order typed by a member. It is confirmed at once. */
export async function createOrder(ctx: Context, input: InputOf<"createOrder">): Promise<Saved> {
  assertNotPast(ctx, input.deliveryDate, "deliveryDate");
  const store = await loadStoreContact(ctx, input.storeId);
  const products = await loadPrices(ctx, input);
  const pricedLines = input.lines.map((requested, index) => {
    const product = products.get(requested.productId);
    if (!product) throw new AppError("invalid_reference");
    const line = toOrderLine(requested, product);
    if (line.unitPrice === null) throw createFieldError(`lines.${index}.unitPrice`, "required");
    return line;
  });
  const lines = mergeLines(pricedLines);
  await assertAvailable(ctx, lines);

  const order = { ...input, lines, status: "confirmed" as const };
  const number = await insertOrder(ctx, order);
  if (store.email !== null) {
    await mailStores(ctx, [composeOrderLetter(ctx, store, "confirmed", { ...order, number })]);
  }
  return { id: input.id };
}

/** Bounds what a leaked link can put in the inbox. */
async function assertBelowSubmissionLimit(ctx: Context, storeId: string): Promise<void> {
  const { count } = await ctx.db
    .selectFrom("storeOrders")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where((eb) => eb.and({ storeId, status: "submitted" }))
    .executeTakeFirstOrThrow();
  const maximum = LIMITS.submittedOrdersPerStore;
  if (count >= maximum) throw new AppError("too_many_open_orders", { maximum });
}

/** An order sent by the store. It freezes the prices that the store saw, and reserves nothing. */
export async function submitOrder(ctx: Context, input: OrderRequest): Promise<Saved> {
  await assertBelowSubmissionLimit(ctx, input.storeId);
  const products = await loadPrices(ctx, input);
  const pricedLines = input.lines.map((line) => {
    const product = products.get(line.productId);
    if (!product || !isSameDecimal(line.unitPrice, product.price)) {
      throw new AppError("cart_outdated");
    }
    return toOrderLine(line, product);
  });
  const lines = mergeLines(pricedLines);
  await assertAvailable(ctx, lines);

  await insertOrder(ctx, { ...input, lines, status: "submitted" });
  return { id: input.id };
}
