import escapeHtml from "escape-html";

type XmlText = string | number;

/** A key is a child's name, "@name" for an attribute, or "#" for the text. Nulls are left out. */
export interface XmlElement {
  [key: string]: XmlText | XmlElement | XmlElement[] | null | undefined;
}

/** Everything outside XML 1.0's Char production, which no escape can carry. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

export function escapeXmlText(text: string): string {
  return escapeHtml(text.replace(FORBIDDEN_CHARACTERS, ""));
}

function serializeContent(content: XmlText | XmlElement): string {
  if (typeof content !== "object") return escapeXmlText(String(content));
  return Object.entries(content)
    .filter(([key]) => !key.startsWith("@"))
    .map(([key, value]) => serializeNode(key, value))
    .join("");
}

function serializeNode(key: string, value: XmlElement[string]): string {
  if (value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map((item) => serializeNode(key, item)).join("");
  if (key === "#") return serializeContent(value);
  if (key.startsWith("@")) return ` ${key.slice(1)}="${serializeContent(value)}"`;

  const attributes = Object.entries(typeof value === "object" ? value : {})
    .filter(([name]) => name.startsWith("@"))
    .map(([name, text]) => serializeNode(name, text));
  return `<${key}${attributes.join("")}>${serializeContent(value)}</${key}>`;
}

/** Not xmlbuilder2, which takes text that looks like an entity for markup and so alters it. */
export function serializeXml(root: XmlElement): string {
  return XML_DECLARATION + serializeContent(root);
}
