import { getSiren } from "@iom/core/rules/legal-identifiers";
import type { XmlElement } from "../../../xml/serialize-xml";
import type { Party } from "../sales-parties";

/** ISO 6523 and electronic address scheme codes. */
const SCHEMES = { siren: "0002", siret: "0009", frenchDirectory: "0225", email: "EM", vat: "VA" };

function buildIdentifier(scheme: keyof typeof SCHEMES, value: string | null): XmlElement | null {
  return value === null ? null : { "@schemeID": SCHEMES[scheme], "#": value };
}

export function buildAddress({ postalCode, street, city, country }: Party): XmlElement {
  return {
    "ram:PostcodeCode": postalCode,
    "ram:LineOne": street,
    "ram:CityName": city,
    "ram:CountryID": country,
  };
}

export function buildParty(party: Party & { legalName?: string | null }): XmlElement {
  const { name, legalName, siret, vatNumber, email } = party;
  const siren = siret && getSiren(siret);
  const tradingName = legalName ? name : null;
  const organization = {
    "ram:ID": buildIdentifier("siren", siren),
    "ram:TradingBusinessName": tradingName,
  };
  const electronicAddress =
    buildIdentifier("frenchDirectory", siren) ?? buildIdentifier("email", email);

  return {
    "ram:GlobalID": siret === siren ? null : buildIdentifier("siret", siret),
    "ram:Name": legalName ?? name,
    "ram:SpecifiedLegalOrganization": siren || tradingName ? organization : null,
    "ram:PostalTradeAddress": buildAddress(party),
    "ram:URIUniversalCommunication": electronicAddress && { "ram:URIID": electronicAddress },
    "ram:SpecifiedTaxRegistration": vatNumber && { "ram:ID": buildIdentifier("vat", vatNumber) },
  };
}
