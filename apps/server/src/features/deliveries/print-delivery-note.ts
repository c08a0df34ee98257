import type { Download } from "@iom/core/contract/files";
import { toCalendarDate, toClockTime } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { describeCartons } from "@iom/core/locales/cartons";
import { getTranslator } from "@iom/core/locales/translator";
import { countCartons } from "@iom/core/rules/store-orders";
import { SIGNATURE_BOX } from "@iom/core/signature";
import type { Context } from "../../context";
import {
  BLOCK_GAP,
  writeKeyFigures,
  writeParagraphs,
  writeTable,
  type TableColumn,
} from "../../pdf/pdf-blocks";
import { PAGE, type Paragraph, type PdfWriter, type Row } from "../../pdf/pdf-writer";
import { addOrderLines, type StoredOrderLine } from "../orders/order-rows";
import { finishLetter, startLetter } from "../sales/print/stationery";
import { loadParties } from "../sales/sales-parties";
import { readSignature } from "./signature-file";

const SIGNATURE_WIDTH = 240;
const SIGNATURE_SCALE = SIGNATURE_WIDTH / SIGNATURE_BOX.width;

function listColumns({ t, formatter }: PdfWriter): TableColumn<StoredOrderLine>[] {
  return [
    {
      title: t("deliveryNote.product"),
      render: (line) => line.name,
      renderNote: (line) => line.sku,
    },
    {
      title: t("deliveryNote.ordered"),
      width: 80,
      render: (line) => formatter.formatNumber(line.orderedQty),
    },
    {
      title: t("deliveryNote.delivered"),
      width: 140,
      render: (line) => formatter.formatNumber(line.qty),
      renderNote: (line) => describeCartons(line, formatter) ?? null,
    },
  ];
}

function writeSignature(writer: PdfWriter, paragraphs: readonly Paragraph[], path: string): void {
  const cell = { x: PAGE.width - SIGNATURE_WIDTH, width: SIGNATURE_WIDTH };
  const heading: Row = { cells: [{ ...cell, paragraphs, ruleAbove: "strong" }], padding: 6 };
  const height = SIGNATURE_BOX.height * SIGNATURE_SCALE;
  const space: Row = { cells: [{ ...cell, paragraphs: [] }], padding: height / 2 };
  writer.writeRows(heading, space);
  writer.document
    .save()
    .translate(PAGE.left + cell.x, writer.y - height)
    .scale(SIGNATURE_SCALE)
    .lineWidth(SIGNATURE_BOX.strokeWidth)
    .lineCap("round")
    .lineJoin("round")
    .strokeColor("black")
    .path(path)
    .stroke()
    .restore();
}

/** In the store's language, without prices. It is `not_found` until the store has signed. */
export async function printDeliveryNote(ctx: Context, orderId: string): Promise<Download> {
  const stops = await ctx.db
    .selectFrom("storeOrders")
    .innerJoin("stopOrders", "storeOrderId", "storeOrders.id")
    .innerJoin("stops", "stops.id", "stopId")
    .select(["storeOrders.id", "stops.storeId", "number"])
    .select(["endedAt", "signerName", "signatureFileKey", "driverNote"])
    .where("storeOrders.id", "=", orderId)
    .where("status", "=", "delivered")
    .where("endedAt", "is not", null)
    .orderBy("endedAt", "desc")
    .limit(1)
    .execute();
  const [order] = await addOrderLines(ctx, stops);
  if (!order?.endedAt || !order.signatureFileKey) throw new AppError("not_found");

  const { timeZone } = ctx.company;
  const parties = await loadParties(ctx, order.storeId);
  const t = getTranslator(parties.buyer.language);
  const title = t("deliveryNote.title");
  const date = toCalendarDate(order.endedAt, timeZone);
  const writer = await startLetter(ctx, { ...parties, title, subtitle: order.number, date });
  writeKeyFigures(writer, [
    [t("deliveryNote.date"), writer.formatter.formatDate(date)],
    [t("deliveryNote.time"), toClockTime(order.endedAt, timeZone)],
    [t("deliveryNote.cartons"), writer.formatter.formatNumber(countCartons(order.lines))],
  ]);
  await writeTable(writer, listColumns(writer), order.lines);
  writer.y += 2 * BLOCK_GAP;
  writeParagraphs(writer, [
    ["caption", order.driverNote && t("deliveryNote.remarks")],
    ["body", order.driverNote],
  ]);
  const signer: Paragraph[] = [
    ["caption", t("deliveryNote.receivedBy")],
    ["heading", order.signerName],
  ];
  writeSignature(writer, signer, await readSignature(ctx, order.signatureFileKey));
  return finishLetter(writer, parties.seller, `${title} ${order.number}`);
}
