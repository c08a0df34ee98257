import {
  degrees,
  PDFDocument,
  setTextRenderingMode,
  TextRenderingMode,
  type PDFPage,
} from "@cantoo/pdf-lib";
import { LIMITS } from "@iom/core/limits";
import { createCanvas } from "@napi-rs/canvas";
import * as pdfjs from "pdfjs-dist/legacy/build/pdf.mjs";
import { describe, expect, test } from "vitest";
import { readPdfPages } from "../../src/sources/pdf-document";
import { findBox, listTexts } from "./page-queries";

const PARAGRAPH = "Stoneware mug, 350 ml, in a gift box\n".repeat(5);

function readPdf(data: Uint8Array) {
  return readPdfPages(pdfjs, { data }, async (_, { width, height }) => ({ width, height }));
}

async function readDrawnPage(drawPage: (page: PDFPage) => void | Promise<void>) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([600, 800]);
  page.setFontSize(10);
  await drawPage(page);
  const [result] = await readPdf(await pdf.save());
  return result;
}

async function drawScan(page: PDFPage) {
  const image = await page.doc.embedPng(createCanvas(300, 400).toBuffer("image/png"));
  page.drawImage(image, page.getSize());
}

describe("text positions", () => {
  test("the origin is the top left corner", async () => {
    const page = await readDrawnPage((page) => page.drawText("Total", { x: 50, y: 700 }));
    expect(findBox(page.text, "Total")).toMatchObject({
      x: expect.closeTo(50),
      y: expect.closeTo(92),
      height: 10,
    });
  });

  test.each([0, 90, 180, 270])("text drawn at %i° reads upright", async (angle) => {
    const page = await readDrawnPage((page) =>
      page.drawText("Total", { x: 300, y: 400, rotate: degrees(angle) }),
    );
    const [width, height] = angle % 180 === 0 ? [600, 800] : [800, 600];
    expect(findBox(page.text, "Total")).toMatchObject({
      x: expect.closeTo(width / 2),
      y: expect.closeTo(height / 2 - 8),
    });
    expect(page.image.width / page.image.height).toBeCloseTo(width / height);
  });

  test("a page rotation that turns the text sideways is undone", async () => {
    const page = await readDrawnPage((page) => {
      page.drawText("Total", { x: 50, y: 700 });
      page.setRotation(degrees(90));
    });
    expect(page.text).toMatchObject({ width: 600, height: 800 });
  });

  test("text printed twice to look bold is read once", async () => {
    const page = await readDrawnPage((page) => {
      page.drawText("1,250.00", { x: 50, y: 700 });
      page.drawText("1,250.00", { x: 50.3, y: 700 });
    });
    expect(listTexts(page.text)).toEqual(["1,250.00"]);
  });

  test("a filled form field is read where it is shown", async () => {
    const page = await readDrawnPage((page) => {
      const field = page.doc.getForm().createTextField("vessel");
      field.setText("MERIDIAN AEGEAN");
      field.addToPage(page, { x: 50, y: 686, width: 200, height: 14, borderWidth: 0 });
    });
    const box = findBox(page.text, "MERIDIAN AEGEAN");
    expect(box.x).toBeCloseTo(50);
    expect(box.y).toBeCloseTo(102, -1);
  });
});

describe("pages that need recognition", () => {
  test("a scan with a watermark has no usable text", async () => {
    const page = await readDrawnPage(async (page) => {
      await drawScan(page);
      page.drawText("Scanned with a phone", { x: 400, y: 20 });
    });
    expect(page.text).toBeNull();
  });

  test("a scanner's invisible text is not trusted", async () => {
    const page = await readDrawnPage(async (page) => {
      await drawScan(page);
      page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      page.drawText(PARAGRAPH, { x: 50, y: 700 });
    });
    expect(page.text).toBeNull();
  });

  test("text over a background picture is used", async () => {
    const page = await readDrawnPage(async (page) => {
      await drawScan(page);
      page.drawText(PARAGRAPH, { x: 50, y: 700 });
    });
    expect(page.text?.boxes).toHaveLength(5);
  });
});

describe("refusals", () => {
  async function createEncryptedPdf(userPassword: string) {
    const pdf = await PDFDocument.create();
    pdf.addPage().drawText("Total", { x: 50, y: 700 });
    pdf.encrypt({ userPassword, ownerPassword: "owner" });
    return pdf.save();
  }

  test("a PDF that needs a password is encrypted", async () => {
    const result = readPdf(await createEncryptedPdf("secret"));
    await expect(result).rejects.toMatchObject({ reason: "encrypted" });
  });

  test("a PDF that is only protected against editing is read", async () => {
    const [page] = await readPdf(await createEncryptedPdf(""));
    expect(listTexts(page.text)).toEqual(["Total"]);
  });

  test("a corrupt PDF is unreadable", async () => {
    const result = readPdf(new TextEncoder().encode("%PDF-1.7 and nothing else"));
    await expect(result).rejects.toMatchObject({ reason: "unreadable" });
  });

  test("a PDF past the page limit has too many pages", async () => {
    const pdf = await PDFDocument.create();
    for (let index = 0; index <= LIMITS.documentPageCount; index++) pdf.addPage();
    await expect(readPdf(await pdf.save())).rejects.toMatchObject({ reason: "too_many_pages" });
  });
});
