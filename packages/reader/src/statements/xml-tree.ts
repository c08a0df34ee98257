import { SaxesParser } from "saxes";
import { assertSize } from "../sources/source-limits";
import { StatementError } from "./statement-error";

export interface XmlElement {
  /** Without a namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
  lineNumber: number;
}

/** Every element of a document, in document order. */
export function parseXmlElements(xml: string): XmlElement[] {
  const parser = new SaxesParser();
  const elements: XmlElement[] = [];
  const ancestors: XmlElement[] = [];

  function appendText(text: string): void {
    const parent = ancestors.at(-1);
    if (parent?.children.length === 0) parent.text += text;
  }

  parser.on("opentag", ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(":") + 1);
    const element = {
      name: localName,
      attributes,
      children: [],
      text: "",
      lineNumber: parser.line,
    };
    ancestors.at(-1)?.children.push(element);
    ancestors.push(element);
    assertSize("xmlDepth", ancestors.length);
    elements.push(element);
  });
  parser.on("closetag", () => ancestors.pop());
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("error", () => {
    throw new StatementError({ reason: "malformed", lineNumber: parser.line });
  });
  parser.write(xml.trim());
  if (ancestors.length > 0)
    throw new StatementError({ reason: "truncated", lineNumber: parser.line });
  return elements;
}

/** The descendants at a path such as "RmtInf/Ustrd". */
export function findElements(parent: XmlElement | undefined, path: string): XmlElement[] {
  let elements = parent ? [parent] : [];
  for (const name of path.split("/")) {
    elements = elements.flatMap(({ children }) => children.filter((child) => child.name === name));
  }
  return elements;
}

export function listTexts(parent: XmlElement | undefined, ...paths: string[]): string[] {
  return paths
    .flatMap((path) => findElements(parent, path))
    .map((element) => element.text.trim())
    .filter(Boolean);
}

/** The text at the first of `paths` that has one. */
export function findText(parent: XmlElement | undefined, ...paths: string[]): string | undefined {
  return listTexts(parent, ...paths)[0];
}
