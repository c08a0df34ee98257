import PDFDocument from "pdfkit";

/** A one-page transfer advice that says what it is. */
export function drawProof(facts: URLSearchParams): AsyncIterable<Uint8Array> {
  const pdf = new PDFDocument({ size: "A5", margin: 40 });
  pdf.fontSize(18).text("Demo Bank: transfer advice");
  pdf.fontSize(9).text("Simulated for development. No money has moved.").moveDown(2);
  for (const [label, value] of facts) pdf.fontSize(11).text(`${label}: ${value}`).moveDown(0.5);
  pdf.end();
  return pdf as AsyncIterable<Uint8Array>;
}
