import type { Download } from "@iom/core/contract/files";
import type { CalendarDate } from "@iom/core/dates";
import { getCountryName } from "@iom/core/locales/countries";
import { formatAccountNumber } from "@iom/core/rules/bank-codes";
import type { Context } from "../../../context";
import { BLOCK_GAP, writeColumns } from "../../../pdf/pdf-blocks";
import { createPdfWriter, PAGE, type Paragraph, type PdfWriter } from "../../../pdf/pdf-writer";
import { iterateInTimeSlices } from "../../../time-slices";
import { downloadFile } from "../../files/stored-files";
import type { Party, SalesParties, Seller } from "../sales-parties";
import { describeLegalForm, joinTexts, listIdentifiers } from "./legal-texts";

const LOGO_SIZE: [width: number, height: number] = [190, 52];
const HALF_WIDTH = PAGE.width / 2;
const PAGE_NUMBER_WIDTH = 170;

interface Letterhead extends SalesParties {
  title: string;
  subtitle: string;
  date: CalendarDate;
}

function writeParties(writer: PdfWriter, { seller, buyer }: SalesParties): void {
  const { t, language } = writer;
  const describeParty = (party: Party): Paragraph[] => [
    ["body", party.street],
    ["body", joinTexts([party.postalCode, party.city], " ")],
    ["body", seller.country === buyer.country ? null : getCountryName(party.country, language)],
    ["caption", joinTexts(listIdentifiers(party, t))],
  ];
  const columns: Paragraph[][] = [
    [
      ["caption", t("salesPrint.seller")],
      ["heading", seller.name],
      ...describeParty(seller),
      ["caption", joinTexts([seller.email, seller.phone])],
    ],
    [
      ["caption", t("salesPrint.buyer")],
      ["heading", buyer.legalName ?? buyer.name],
      ["body", buyer.legalName && buyer.name],
      ...describeParty(buyer),
    ],
  ];
  writeColumns(writer, columns);
}

/** Starts a PDF from the company to a store: logo, title and both addresses. */
export async function startLetter(ctx: Context, letterhead: Letterhead): Promise<PdfWriter> {
  const { seller, buyer, title, subtitle, date } = letterhead;
  const writer = await createPdfWriter({
    title: `${title} ${subtitle}`,
    author: seller.name,
    language: buyer.language,
    date,
  });
  if (seller.logoFileKey !== null) {
    const { bytes } = await downloadFile(ctx, seller.logoFileKey);
    writer.document.image(Buffer.from(bytes), PAGE.left, PAGE.top, { fit: LOGO_SIZE });
  }

  const wordmark: Paragraph = ["figure", seller.logoFileKey === null ? seller.name : null];
  const heading: Paragraph[] = [
    ["title", title],
    ["figure", subtitle],
  ];
  writer.writeRows({
    cells: [
      { x: 0, width: HALF_WIDTH, paragraphs: [wordmark] },
      { x: HALF_WIDTH, width: HALF_WIDTH, align: "right", paragraphs: heading },
    ],
    padding: 0,
  });
  writer.y += 2 * BLOCK_GAP;
  writeParties(writer, letterhead);
  return writer;
}

export function writeBankDetails(writer: PdfWriter, seller: Seller, instruction: string): void {
  if (seller.iban === null) return;
  const account = joinTexts([
    `IBAN ${formatAccountNumber(seller.iban)}`,
    seller.bic && `BIC ${seller.bic}`,
  ]);
  const paragraphs: Paragraph[] = [
    ["caption", writer.t("salesPrint.payment")],
    ["body", instruction],
    ["strong", account],
  ];
  writeColumns(writer, [paragraphs]);
}

/** Puts the company's legal identity and the page number at the foot of every page. */
export async function finishLetter(
  writer: PdfWriter,
  seller: Seller,
  title: string,
): Promise<Download> {
  const { document, t } = writer;
  const identity: Paragraph[] = [
    ["caption", joinTexts([describeLegalForm(seller, t), seller.registry])],
    ["caption", joinTexts(listIdentifiers(seller, t))],
  ];
  const identityWidth = PAGE.width - PAGE_NUMBER_WIDTH;
  const pageCount = document.bufferedPageRange().count;

  for await (const index of iterateInTimeSlices(Array(pageCount).keys())) {
    const pageLabel: Paragraph = [
      "caption",
      t("salesPrint.page", { title, page: index + 1, pageCount }),
    ];
    // Text in the bottom margin would otherwise start a new page.
    document.switchToPage(index).margins.bottom = 0;
    writer.y = PAGE.bottom + BLOCK_GAP;
    writer.drawRow({
      cells: [
        { x: 0, width: identityWidth, paragraphs: identity, ruleAbove: "hairline" },
        {
          x: identityWidth,
          width: PAGE_NUMBER_WIDTH,
          align: "right",
          paragraphs: [pageLabel],
          ruleAbove: "hairline",
        },
      ],
      padding: 5,
    });
  }
  return writer.toDownload(title);
}
