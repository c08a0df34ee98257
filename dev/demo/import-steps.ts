import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import { toMoneyString } from "@iom/core/money/currency";
import { toDecimal } from "@iom/core/money/decimal";
import { BANK_MARGIN, TRANSFER_FEE } from "../bank/bank-terms";
import { toDemoDate } from "./demo-schedule";
import { drawFactoryPhotos } from "./factory-photos";
import { getDemoDollarRate } from "./rates";
import type { Order } from "./shipments";

export async function paySupplier(
  api: ApiClient,
  importId: string,
  part: "depositDue" | "balance",
  day: number,
): Promise<void> {
  const { currency } = await api.getImport({ id: importId });
  const amount = (await api.getImportBalance({ id: importId }))[part] as string;
  const debited = toDecimal(amount).times(getDemoDollarRate(day)).times(BANK_MARGIN);
  const conversion = currency === "USD" && {
    baseAmount: toMoneyString(debited, "EUR"),
    fee: TRANSFER_FEE,
  };
  await api.createSupplierPayment({
    id: randomUUID(),
    importId,
    paidOn: toDemoDate(day),
    amount,
    ...conversion,
  });
}

export async function addFactoryPhotos(api: ApiClient, importId: string): Promise<void> {
  for (const bytes of drawFactoryPhotos()) {
    const { key } = await api.uploadFile({
      key: randomUUID(),
      kind: "factory_photo",
      name: "photo.jpg",
      bytes,
    });
    await api.attachImportFile({ importId, fileKey: key });
  }
}

export async function moveLastLine(
  api: ApiClient,
  importId: string,
  containerId: string,
): Promise<void> {
  const lots = await api.listLots({ importId });
  const lines = lots.slice(-1).map((lot) => ({ lotId: lot.id, qty: lot.qty }));
  await api.splitImport({ id: importId, containerId, lines });
}

export async function receiveGoods(
  api: ApiClient,
  importId: string,
  { breakage }: Order,
  day: number,
): Promise<void> {
  const lots = await api.listLots({ importId });
  const lines = lots.map((lot, index) => {
    const damagedQty = breakage && index === 0 ? breakage.qty : 0;
    return { lotId: lot.id, goodQty: lot.qty - damagedQty, damagedQty };
  });
  await api.receiveImport({ id: randomUUID(), importId, lines });
  if (!breakage) return;
  await api.createSupplierCredit({
    id: randomUUID(),
    importId,
    importLineId: lots[0]?.importLineId,
    label: "casse à l’arrivée",
    amount: breakage.credit,
    creditedOn: toDemoDate(day),
  });
}
