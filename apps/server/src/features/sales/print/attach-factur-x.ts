import { yieldToEventLoop } from "../../../time-slices";
import { serializeXml } from "../../../xml/serialize-xml";
import type { IssuedDoc } from "../issued-doc";
import { buildFacturX } from "./build-factur-x";

const FILE_NAME = "factur-x.xml";
const NAMESPACE = "urn:factur-x:pdfa:CrossIndustryDocument:invoice:1p0#";

const PROPERTIES = [
  { name: "DocumentFileName", value: FILE_NAME, description: "Name of the embedded XML file" },
  { name: "DocumentType", value: "INVOICE", description: "Type of the hybrid document" },
  { name: "Version", value: "1.0", description: "Version of the Factur-X XML schema" },
  { name: "ConformanceLevel", value: "EN 16931", description: "Profile of the embedded XML file" },
];

const PROPERTY_DEFINITIONS = PROPERTIES.map(
  ({ name, description }) => `
    <rdf:li rdf:parseType="Resource">
      <pdfaProperty:name>${name}</pdfaProperty:name>
      <pdfaProperty:valueType>Text</pdfaProperty:valueType>
      <pdfaProperty:category>external</pdfaProperty:category>
      <pdfaProperty:description>${description}</pdfaProperty:description>
    </rdf:li>`,
);

/** PDF/A accepts metadata outside its own schemas only with an extension schema that defines it. */
const XMP_METADATA = `
  <rdf:Description rdf:about="" xmlns:fx="${NAMESPACE}">
    ${PROPERTIES.map(({ name, value }) => `<fx:${name}>${value}</fx:${name}>`).join("")}
  </rdf:Description>
  <rdf:Description rdf:about=""
    xmlns:pdfaExtension="http://www.aiim.org/pdfa/ns/extension/"
    xmlns:pdfaSchema="http://www.aiim.org/pdfa/ns/schema#"
    xmlns:pdfaProperty="http://www.aiim.org/pdfa/ns/property#">
    <pdfaExtension:schemas>
      <rdf:Bag>
        <rdf:li rdf:parseType="Resource">
          <pdfaSchema:schema>Factur-X PDFA Extension Schema</pdfaSchema:schema>
          <pdfaSchema:namespaceURI>${NAMESPACE}</pdfaSchema:namespaceURI>
          <pdfaSchema:prefix>fx</pdfaSchema:prefix>
          <pdfaSchema:property><rdf:Seq>${PROPERTY_DEFINITIONS.join("")}</rdf:Seq></pdfaSchema:property>
        </rdf:li>
      </rdf:Bag>
    </pdfaExtension:schemas>
  </rdf:Description>`;

/** Makes the PDF a Factur-X file: the same document as XML, and the metadata that announces it. */
export async function attachFacturX(document: PDFKit.PDFDocument, doc: IssuedDoc): Promise<void> {
  const root = buildFacturX(doc);
  await yieldToEventLoop();
  const xml = serializeXml(root);
  await yieldToEventLoop();
  const date = new Date(doc.issuedOn);
  const attachment = {
    name: FILE_NAME,
    type: "text/xml",
    description: "Factur-X",
    relationship: "Alternative",
    creationDate: date,
    modifiedDate: date,
  };
  document.file(Buffer.from(xml), attachment);
  document.appendXML(XMP_METADATA);
}
