import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import { drawPage } from "./draw-page";

export function parseText(layout: string) {
  return parseProforma([drawPage(layout)]);
}

export function parsePhoto(layout: string) {
  return parseProforma([drawPage(layout, "ocr")]);
}

/** One page for each of `layouts`. */
export function parseLines(...layouts: string[]) {
  return parseProforma(layouts.map((layout) => drawPage(layout))).lines;
}
