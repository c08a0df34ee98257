import type { CalendarDate } from "@iom/core/dates";
import { getTranslator } from "@iom/core/locales/translator";
import { toMoneyString } from "@iom/core/money/currency";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { computeLineNet, type VatGroup } from "@iom/core/rules/sales-totals";
import type { XmlElement } from "../../../xml/serialize-xml";
import type { IssuedDoc, IssuedLine } from "../issued-doc";
import { buildAddress, buildParty } from "./factur-x-parties";
import { describeMonthEndTerm, describeLegalForm, getExemptionReason } from "./legal-texts";

const NAMESPACE_PREFIX = "urn:un:unece:uncefact:data:standard";

/** From the code lists of EN 16931, apart from the French billing framework. */
const CODES = {
  profile: "urn:cen.eu:en16931:2017",
  goodsBillingFramework: "B1",
  invoice: "380",
  creditNote: "381",
  unit: "C62",
  discount: "95",
  creditTransfer: "30",
};

const EXEMPTIONS = {
  domestic: null,
  intra_eu: { category: "K", reasonCode: "VATEX-EU-IC" },
  export: { category: "G", reasonCode: "VATEX-EU-G" },
};

function buildDate(date: CalendarDate, prefix: "udt" | "qdt" = "udt"): XmlElement {
  return { [`${prefix}:DateTimeString`]: { "@format": "102", "#": date.replaceAll("-", "") } };
}

/** A standard-rated line must have a rate above zero (BR-S-05), so a domestic zero is Z. */
function getVatCategory(doc: IssuedDoc, vatPct: DecimalString): string {
  return EXEMPTIONS[doc.vatTreatment]?.category ?? (toDecimal(vatPct).gt(0) ? "S" : "Z");
}

/** Subject codes are from UNTDID 4451. */
function buildNotes({ seller, buyer, notes }: IssuedDoc): XmlElement[] {
  const textsBySubject = {
    REG: describeLegalForm(seller, getTranslator(buyer.language)),
    ABL: seller.registry,
    PMD: seller.mentions.latePenalty,
    PMT: seller.mentions.recoveryCharge,
    AAB: seller.mentions.discountTerms,
    AAI: notes,
  };
  return Object.entries(textsBySubject)
    .filter(([, text]) => text !== null)
    .map(([subject, text]) => ({ "ram:Content": text, "ram:SubjectCode": subject }));
}

/** The discount's amount is the difference of two rounded amounts, so that the line adds up. */
function buildDiscount({ currency, buyer }: IssuedDoc, line: IssuedLine): XmlElement | null {
  const gross = computeLineNet({ ...line, discountPct: null }, currency);
  if (line.discountPct === null || gross.lte(line.net)) return null;
  return {
    "ram:ChargeIndicator": { "udt:Indicator": "false" },
    "ram:CalculationPercent": toDecimal(line.discountPct).toString(),
    "ram:BasisAmount": toMoneyString(gross, currency),
    "ram:ActualAmount": toMoneyString(gross.minus(line.net), currency),
    "ram:ReasonCode": CODES.discount,
    "ram:Reason": getTranslator(buyer.language)("sales.discount"),
  };
}

function buildLine(doc: IssuedDoc, line: IssuedLine): XmlElement {
  return {
    "ram:AssociatedDocumentLineDocument": { "ram:LineID": line.position + 1 },
    "ram:SpecifiedTradeProduct": { "ram:SellerAssignedID": line.sku, "ram:Name": line.description },
    "ram:SpecifiedLineTradeAgreement": {
      "ram:NetPriceProductTradePrice": { "ram:ChargeAmount": toDecimal(line.unitPrice).toString() },
    },
    "ram:SpecifiedLineTradeDelivery": {
      "ram:BilledQuantity": { "@unitCode": CODES.unit, "#": line.qty },
    },
    "ram:SpecifiedLineTradeSettlement": {
      "ram:ApplicableTradeTax": {
        "ram:TypeCode": "VAT",
        "ram:CategoryCode": getVatCategory(doc, line.vatPct),
        "ram:RateApplicablePercent": toDecimal(line.vatPct).toString(),
      },
      "ram:SpecifiedTradeAllowanceCharge": buildDiscount(doc, line),
      "ram:SpecifiedTradeSettlementLineMonetarySummation": { "ram:LineTotalAmount": line.net },
    },
  };
}

function buildVatBreakdown(doc: IssuedDoc, { vatPct, net, vat }: VatGroup): XmlElement {
  return {
    "ram:CalculatedAmount": vat,
    "ram:TypeCode": "VAT",
    "ram:ExemptionReason": getExemptionReason(doc, getTranslator(doc.buyer.language)),
    "ram:BasisAmount": net,
    "ram:CategoryCode": getVatCategory(doc, vatPct),
    "ram:ExemptionReasonCode": EXEMPTIONS[doc.vatTreatment]?.reasonCode,
    "ram:RateApplicablePercent": vatPct,
  };
}

/** An intra-EU supply needs its destination (BR-IC-12) and its date (BR-IC-11). */
function buildDelivery({ kind, buyer, issuedOn, source }: IssuedDoc): XmlElement {
  const soldOn = kind === "credit" && source ? source.issuedOn : issuedOn;
  return {
    "ram:ShipToTradeParty": {
      "ram:Name": buyer.name,
      "ram:PostalTradeAddress": buildAddress(buyer),
    },
    "ram:ActualDeliverySupplyChainEvent": { "ram:OccurrenceDateTime": buildDate(soldOn) },
  };
}

function buildPaymentMeans({ kind, seller: { iban, bic } }: IssuedDoc): XmlElement | null {
  if (kind !== "invoice" || iban === null) return null;
  return {
    "ram:TypeCode": CODES.creditTransfer,
    "ram:PayeePartyCreditorFinancialAccount": { "ram:IBANID": iban },
    "ram:PayeeSpecifiedCreditorFinancialInstitution": bic && { "ram:BICID": bic },
  };
}

function buildSettlement(doc: IssuedDoc): XmlElement {
  const creditedInvoice = doc.kind === "credit" ? doc.source : null;
  return {
    "ram:PaymentReference": doc.number,
    "ram:InvoiceCurrencyCode": doc.currency,
    "ram:SpecifiedTradeSettlementPaymentMeans": buildPaymentMeans(doc),
    "ram:ApplicableTradeTax": doc.vatGroups.map((group) => buildVatBreakdown(doc, group)),
    // BR-CO-25 wants a due date on a credit note too.
    "ram:SpecifiedTradePaymentTerms": {
      "ram:Description": describeMonthEndTerm(doc, getTranslator(doc.buyer.language)),
      "ram:DueDateDateTime": buildDate(doc.dueOn ?? doc.issuedOn),
    },
    "ram:SpecifiedTradeSettlementHeaderMonetarySummation": {
      "ram:LineTotalAmount": doc.netTotal,
      "ram:TaxBasisTotalAmount": doc.netTotal,
      "ram:TaxTotalAmount": { "@currencyID": doc.currency, "#": doc.vatTotal },
      "ram:GrandTotalAmount": doc.total,
      "ram:DuePayableAmount": doc.total,
    },
    "ram:InvoiceReferencedDocument": creditedInvoice && {
      "ram:IssuerAssignedID": creditedInvoice.number,
      "ram:FormattedIssueDateTime": buildDate(creditedInvoice.issuedOn, "qdt"),
    },
  };
}

/** A UN/CEFACT Cross Industry Invoice of the EN 16931 profile. Its schema fixes the order of keys. */
export function buildFacturX(doc: IssuedDoc): XmlElement {
  return {
    "rsm:CrossIndustryInvoice": {
      "@xmlns:rsm": `${NAMESPACE_PREFIX}:CrossIndustryInvoice:100`,
      "@xmlns:ram": `${NAMESPACE_PREFIX}:ReusableAggregateBusinessInformationEntity:100`,
      "@xmlns:qdt": `${NAMESPACE_PREFIX}:QualifiedDataType:100`,
      "@xmlns:udt": `${NAMESPACE_PREFIX}:UnqualifiedDataType:100`,
      "rsm:ExchangedDocumentContext": {
        "ram:BusinessProcessSpecifiedDocumentContextParameter": {
          "ram:ID": CODES.goodsBillingFramework,
        },
        "ram:GuidelineSpecifiedDocumentContextParameter": { "ram:ID": CODES.profile },
      },
      "rsm:ExchangedDocument": {
        "ram:ID": doc.number,
        "ram:TypeCode": doc.kind === "credit" ? CODES.creditNote : CODES.invoice,
        "ram:IssueDateTime": buildDate(doc.issuedOn),
        "ram:IncludedNote": buildNotes(doc),
      },
      "rsm:SupplyChainTradeTransaction": {
        "ram:IncludedSupplyChainTradeLineItem": doc.lines.map((line) => buildLine(doc, line)),
        "ram:ApplicableHeaderTradeAgreement": {
          "ram:SellerTradeParty": buildParty(doc.seller),
          "ram:BuyerTradeParty": buildParty(doc.buyer),
        },
        "ram:ApplicableHeaderTradeDelivery": buildDelivery(doc),
        "ram:ApplicableHeaderTradeSettlement": buildSettlement(doc),
      },
    },
  };
}
