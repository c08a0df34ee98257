import { getDocument, OPS } from "pdfjs-dist/legacy/build/pdf.mjs";

/** Each page's text with its whitespace collapsed, and the embedded Factur-X XML if there is one. */
export async function readPdf({ bytes }: { bytes: Uint8Array }) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const text = items.map((item) => item.str).join(" ");
    pages.push(text.replace(/\s+/g, " "));
  }
  const attachment = (await pdf.getAttachments())?.["factur-x.xml"];
  const { metadata } = await pdf.getMetadata();
  await pdf.destroy();

  const xml = attachment && new TextDecoder().decode(attachment.content);
  return { pages, text: pages.join(" "), xml, metadata };
}

/** The text of each `ram:` element called `name`, in document order. */
export function listXmlValues(xml: string, name: string) {
  return [...xml.matchAll(new RegExp(`<ram:${name}\\b[^>]*>([^<]*)<`, "g"))].map(
    (match) => match[1],
  );
}

/** The first page's stroked paths of straight lines, in SVG notation. */
export async function listStrokedPaths({ bytes }: { bytes: Uint8Array }) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const { fnArray, argsArray } = await (await pdf.getPage(1)).getOperatorList();
  await pdf.destroy();
  // pdf.js lists a path as triples: 0 to move or 1 to draw, then x and y.
  return argsArray
    .filter((args, index) => fnArray[index] === OPS.constructPath && args[0] === OPS.stroke)
    .map(([, [values]]) =>
      values.join(" ").replace(/([01]) (\S+ \S+) ?/g, (_, command, point) => "ML"[command] + point),
    );
}
