import { unzipSync } from "fflate";
import { readPdf } from "../support/read-pdf";

/** What differs between any two companies, and says nothing of their secrets. */
const VOLATILE_PATTERNS = [
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g,
  /[\da-f-]{13}@example\.com/g,
  /\b[\da-f]{32}\b/g,
  /\d\d:\d\d(:\d\d(\.\d+)?)?/g,
  // In a workbook, a time of day is the fraction of a cell in the dateTime style.
  /(?<=s=\\"3\\"><v>\d{5})\.\d+/g,
  // An audit event's id is a time in microseconds.
  /(?<![\d.])\d{16}(?![\d.])/g,
];

function maskVolatileValues(text: string) {
  return VOLATILE_PATTERNS.reduce((masked, pattern) => masked.replace(pattern, "*"), text);
}

/** A PDF's text and XML, the contents of an archive or a workbook, or else the bytes as text. */
async function readFileText(bytes: Uint8Array): Promise<string> {
  const rawText = new TextDecoder().decode(bytes);
  if (rawText.startsWith("PK")) {
    const texts = [];
    for (const [name, content] of Object.entries(unzipSync(bytes))) {
      texts.push(name, await readFileText(content));
    }
    return texts.join("\n");
  }
  if (rawText.startsWith("%PDF") && rawText.includes("startxref")) {
    const { text, xml } = await readPdf({ bytes });
    return [text, xml].join("\n");
  }
  return rawText;
}

/** Everything that a caller can read in a response or a refusal. */
export async function readResponseText(response: Promise<unknown>) {
  const output = await response.catch((error) => error.toJSON());
  const content = output?.bytes ? { ...output, bytes: await readFileText(output.bytes) } : output;
  return maskVolatileValues(JSON.stringify(content, null, 1));
}

export async function readMailText({ subject, html, attachments }) {
  const files = await Promise.all(attachments.map(({ content }) => readFileText(content)));
  return maskVolatileValues([subject, html, ...files].join("\n"));
}
