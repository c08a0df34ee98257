// The parts of a one-sheet workbook other than the sheet, per ECMA-376.
import { serializeXml, type XmlElement } from "../xml/serialize-xml";

const SCHEMAS = "http://schemas.openxmlformats.org";
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml";

export const SHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
export const SHEET_PATH = "xl/worksheets/sheet1.xml";
export const XLSX_CONTENT_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

/** Lower ids are built-in formats, which follow the reader's regional settings. */
const MONEY_FORMAT_ID = 164;

const CELL_STYLES = {
  number: { "@numFmtId": 0, "@fontId": 0 },
  money: { "@numFmtId": MONEY_FORMAT_ID, "@fontId": 0 },
  date: { "@numFmtId": 14, "@fontId": 0 },
  dateTime: { "@numFmtId": 22, "@fontId": 0 },
  text: { "@numFmtId": 49, "@fontId": 0 },
  heading: { "@numFmtId": 49, "@fontId": 1 },
};

export type CellStyle = keyof typeof CELL_STYLES;

/** A cell cites its style by index. */
export const CELL_STYLE_NAMES = Object.keys(CELL_STYLES);

function buildStyles(): XmlElement {
  const font = { sz: { "@val": 11 }, name: { "@val": "Calibri" } };
  const fills = ["none", "gray125"].map((type) => ({ patternFill: { "@patternType": type } }));
  const cellFormats = Object.values(CELL_STYLES).map((style) => ({
    ...style,
    "@xfId": 0,
    "@applyNumberFormat": 1,
    "@applyFont": 1,
  }));
  return {
    styleSheet: {
      "@xmlns": SHEET_NAMESPACE,
      numFmts: { numFmt: { "@numFmtId": MONEY_FORMAT_ID, "@formatCode": "#,##0.00####" } },
      fonts: { font: [font, { b: {}, ...font }] },
      fills: { fill: fills },
      borders: { border: {} },
      cellStyleXfs: { xf: CELL_STYLES.number },
      cellXfs: { xf: cellFormats },
      cellStyles: { cellStyle: { "@name": "Normal", "@xfId": 0, "@builtinId": 0 } },
    },
  };
}

function buildRelationships(targetsByType: Record<string, string>): XmlElement {
  const relationships = Object.entries(targetsByType).map(([type, target]) => ({
    "@Id": type,
    "@Type": `${RELATIONSHIP_NAMESPACE}/${type}`,
    "@Target": target,
  }));
  return {
    Relationships: {
      "@xmlns": `${SCHEMAS}/package/2006/relationships`,
      Relationship: relationships,
    },
  };
}

const CONTENT_TYPES: XmlElement = {
  Types: {
    "@xmlns": `${SCHEMAS}/package/2006/content-types`,
    Default: {
      "@Extension": "rels",
      "@ContentType": "application/vnd.openxmlformats-package.relationships+xml",
    },
    Override: [
      { "@PartName": "/xl/workbook.xml", "@ContentType": `${XLSX_CONTENT_TYPE}.main+xml` },
      { "@PartName": "/xl/styles.xml", "@ContentType": `${CONTENT_TYPE_PREFIX}.styles+xml` },
      { "@PartName": `/${SHEET_PATH}`, "@ContentType": `${CONTENT_TYPE_PREFIX}.worksheet+xml` },
    ],
  },
};

/** XML by path. */
export function buildWorkbookParts(sheetName: string): Record<string, string> {
  const workbook = {
    "@xmlns": SHEET_NAMESPACE,
    "@xmlns:r": RELATIONSHIP_NAMESPACE,
    sheets: { sheet: { "@name": sheetName, "@sheetId": 1, "@r:id": "worksheet" } },
  };
  return {
    "[Content_Types].xml": serializeXml(CONTENT_TYPES),
    "_rels/.rels": serializeXml(buildRelationships({ officeDocument: "xl/workbook.xml" })),
    "xl/workbook.xml": serializeXml({ workbook }),
    "xl/_rels/workbook.xml.rels": serializeXml(
      buildRelationships({ worksheet: "worksheets/sheet1.xml", styles: "styles.xml" }),
    ),
    "xl/styles.xml": serializeXml(buildStyles()),
  };
}
