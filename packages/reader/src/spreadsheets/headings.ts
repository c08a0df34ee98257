// The headings of French and English exports.
import { SPREADSHEETS, type SpreadsheetField, type SpreadsheetKind } from "@iom/core/spreadsheets";
import { matchAny } from "../tabular/columns";
import { CURRENCY_MARK } from "../text/currencies";
import { foldText } from "../text/fold-text";

/** A column index per field. */
export type ColumnMapping = Partial<Record<SpreadsheetField, number>>;

/** An earlier pattern is preferred to a later one. */
type Vocabulary = Partial<Record<SpreadsheetField, RegExp[]>>;

const MAX_HEADING_LENGTH = 60;
const FILLER_WORDS = new Set("A AS AT AU D DE DES EN IN L LA LE OF PAR PER THE".split(" "));

/** "N° de TVA" gives "NOTVA", and "Prix d'achat (€)" gives "PRIXACHAT". */
export function toHeadingKey(heading: string): string {
  if (heading.length > MAX_HEADING_LENGTH) return "";
  const words = foldText(heading)
    .replace(/\bN ?[°º]|#|\b(NUMERO|NUMBER|NUM|NR)\b/g, " NO ")
    .replace(/\bDU (?=[A-Z]{4})/g, "")
    .replace(CURRENCY_MARK, " ")
    .split(/[^A-Z]+/);
  const isInitials = words.every((word) => word.length <= 2);
  return words.filter((word) => isInitials || !FILLER_WORDS.has(word)).join("");
}

function rankPatterns(...patterns: string[]): RegExp[] {
  return patterns.map(matchAny);
}

const NET = "(HT|NET|EX(CL)?(VAT|TAX))?";
const GROSS = "(TTC|INCL?(VAT|TAX))?";
const UNIT = "(UNITAIRE|UNIT|U)?";
const QTY = "(QTES?|QTY|QUANTITES?|QUANTITY)";
const ITEM = "(ARTICLE|ART|PRODUIT|PRODUCT|ITEM)";
const CARTON = "(CARTON|CTN|COLIS|CASE|BOX)";
const STORE = "(MAGASIN|CLIENT|BOUTIQUE|ENSEIGNE|STORE|SHOP|CUSTOMER)";
const SUPPLIER = "(FOURNISSEUR|SUPPLIER|VENDOR)";
const INVOICE = "(FACTURE|FACT|INVOICE|INV)";
const COMPANY = "RAISONSOCIALE SOCIETE ENTREPRISE TIERS COMPANY(NAME)?";

const SKU = rankPatterns(
  `SKU REF(ERENCE)?(INTERNE)? INTERNALREF(ERENCE)? (REF(ERENCE)?|CODE|NO)${ITEM}
    ${ITEM}(REF(ERENCE)?|CODE|NO|SKU) STOCKCODE PARTNO`,
  `CODE`,
);
const COUNTRY = rankPatterns(`(CODE)?PAYS COUNTRY(CODE)?`);
const CURRENCY = rankPatterns(`DEVISE(ACHAT)? MONNAIE CURRENCY(CODE)? CCY`);
const CITY = rankPatterns(`VILLE COMMUNE LOCALITE CITY TOWN(CITY)?`);
const EMAIL = rankPatterns(`(ADRESSE|CONTACT)?(E?MAIL|COURRIEL)(ADDRESS|CONTACT)?`);
const PRICE_LIST = `(GRILLE|CATEGORIE)TARIFAIRE GRILLE LISTE(PRIX)? (CODE|NOM)TARIF
  PRICE(LIST|LEVEL|TIER)(NAME)?`;
const SALE_PRICE = `(PRIXVENTE|PV|PRIXBASE)${UNIT}${NET} (BASE|SELL(ING)?|SALES?|LIST)${UNIT}PRICE${NET}`;
const PRICE = `(PRIX|P(?=U))${UNIT}(NET)?${NET} ${UNIT}PRICE${NET} TARIFHT`;

const VOCABULARIES: Record<SpreadsheetKind, Vocabulary> = {
  products: {
    sku: SKU,
    name: rankPatterns(
      `(DESIGNATION|LIBELLE|NOM|INTITULE)${ITEM}? ${ITEM}?(NAME|LABEL|TITLE)`,
      `${ITEM}?DESCRIPTION ${ITEM}`,
    ),
    openingQty: rankPatterns(
      `STOCK(INITIAL|DEPART|OUVERTURE) OPENING(STOCK|${QTY})`,
      `${QTY}?STOCK(REEL|PHYSIQUE|ACTUEL|${QTY})? (${QTY}|STOCK|UNITS)?ONHAND CURRENTSTOCK`,
      QTY,
    ),
    unitCost: rankPatterns(
      `((PRIX|COUT)REVIENT|PR|C(U)?MU?P|P(A|U)?MP)${UNIT}${NET} ${UNIT}LANDEDCOST`,
      `COUT(MOYEN)?${UNIT}${NET} (UNIT|AVERAGE|AVG)?COST(PRICE|UNIT|ITEM)?${NET}`,
      `(PRIXACHAT|PA)${UNIT}${NET} (PURCHASES?|BUY(ING)?)${UNIT}(PRICE|COST)${NET}`,
    ),
    stockValue: rankPatterns(
      `(VALEUR|VALORISATION)(STOCK|TOTALE)?${NET} (STOCK|INVENTORY|TOTAL)?VALUE`,
    ),
    basePrice: rankPatterns(SALE_PRICE, PRICE),
    vatPct: rankPatterns(`(TAUX)?TVA VAT(RATE)? TAXRATE`),
    barcode: rankPatterns(`(CODE)?(EAN|GTIN|UPC)(CODE)? CODES?BARRES?(EAN)? BARCODE GENCODE?`),
    family: rankPatterns(
      `FAMILLE${ITEM}? ${ITEM}?FAMILY`,
      `CATEGORIE${ITEM}? RAYON ${ITEM}?CATEGORY`,
    ),
    unitsPerCarton: rankPatterns(
      `PCB COLISAGE (${QTY}|UNITE?S|PCS|PIECES)${CARTON} (PACK|${CARTON})(SIZE|${QTY})`,
    ),
    cartonM3: rankPatterns(`(VOLUME|CBM|M)${CARTON}(M|CBM)? ${CARTON}(VOLUME|CBM)M?`),
    cartonKg: rankPatterns(`(POIDS(BRUT)?|KG|GW)${CARTON}(KG)? ${CARTON}WEIGHT(KG)?`),
    tariffCode: rankPatterns(
      `CODE(DOUANE|DOUANIER|SH|HS|NC) NOMENCLATURE(DOUANIERE)? (HS|TARIFF|COMMODITY)CODE`,
    ),
    dutyPct: rankPatterns(`(TAUX)?DROITS?(DOUANE)? (CUSTOMS)?DUTY(RATE)?`),
    threshold: rankPatterns(`SEUIL(ALERTE|MINI?|STOCK)* STOCK(ALERTE|MINI?(MUM)?) (ALERT)?THRESHOLD
      REORDER(POINT|LEVEL) MIN(IMUM)?STOCK`),
    currency: CURRENCY,
  },
  suppliers: {
    name: rankPatterns(`NOM${SUPPLIER} ${SUPPLIER}NAME`, `${SUPPLIER} ${COMPANY}`, `NOM NAME`),
    country: COUNTRY,
    currency: CURRENCY,
    email: EMAIL,
    accountNumber: rankPatterns(
      `IBAN(OU|OR)?(NO)?(COMPTE|ACCOUNT)?(NO)? (NO)?COMPTEBANCAIRE BANKACCOUNT(NO)?`,
    ),
    swift: rankPatterns(`(CODE)?(SWIFT|BIC)(OU|OR)?(SWIFT|BIC)?(CODE)?`),
    beneficiary: rankPatterns(`BENEFICIAIRE TITULAIRE(COMPTE)? BENEFICIARY(NAME)? ACCOUNTHOLDER`),
    notes: rankPatterns(`NOTES? REMARQUES? COMMENTAIRES? OBSERVATIONS? REMARKS? COMMENTS?`),
  },
  stores: {
    name: rankPatterns(`NOM${STORE} ${STORE}NAME NOMCOMMERCIAL`, STORE, `NOM NAME`, COMPANY),
    street: rankPatterns(
      `ADRESSELIVRAISON (DELIVERY|SHIPPING)ADDRESS`,
      `ADRESSE RUE STREET (STREET)?ADDRESS(LINE)?`,
    ),
    postalCode: rankPatterns(`CP CODEPOSTAL POST(AL)?CODE ZIP(CODE)?`),
    city: CITY,
    country: COUNTRY,
    priceList: rankPatterns(PRICE_LIST, `TARIF`),
    paymentTermDays: rankPatterns(
      `(DELAIS?|CONDITIONS?)(PAIEMENT|REGLEMENT)(JOURS|J)? (PAYMENT)?TERMS?(DAYS)?`,
    ),
    contactName: rankPatterns(`(NOM)?CONTACT(NAME)? INTERLOCUTEUR RESPONSABLE GERANT`),
    email: EMAIL,
    phone: rankPatterns(`(NO)?TEL(EPHONE)?(NO)? PHONE(NO)?`, `PORTABLE MOBILE`),
    billingEmail: rankPatterns(
      `E?MAIL(FACTURATION|FACTURES?|COMPTA(BILITE)?) (BILLING|ACCOUNTS)EMAIL`,
    ),
    legalName: rankPatterns(`RAISONSOCIALE (LEGAL|REGISTERED)NAME`, COMPANY),
    siret: rankPatterns(`(NO)?SIRET`, `(NO)?SIREN`),
    vatNumber: rankPatterns(`NOTVA(INTRA.*)? TVAINTRA.* VAT(NO|ID)`),
    vatTreatment: rankPatterns(`REGIMETVA VATTREATMENT`),
    language: rankPatterns(`LANGUE LANGUAGE`),
  },
  prices: {
    sku: SKU,
    priceList: rankPatterns(PRICE_LIST, `TARIF LIST`),
    price: rankPatterns(`PRIXFIXE${NET} FIXEDPRICE${NET}`, PRICE, SALE_PRICE),
    currency: CURRENCY,
  },
  invoices: {
    number: rankPatterns(`NO${INVOICE} ${INVOICE}NO`, `${INVOICE} (NO)?PIECE NO`, `REF(ERENCE)?`),
    store: rankPatterns(`NOM${STORE} ${STORE}NAME`, STORE, `${COMPANY} NOM NAME CONTACT(NAME)?`),
    city: CITY,
    issuedOn: rankPatterns(
      `DATE(${INVOICE}|FACTURATION|EMISSION|PIECE) (${INVOICE}|ISSUE)DATE`,
      `DATE`,
    ),
    dueOn: rankPatterns(`(DATE)?ECHEANCE DATELIMITE.* DUEDATE`),
    amountDue: rankPatterns(
      `(MONTANT)?(RESTE|RESTANT)(DU|PAYER|REGLER)?${GROSS} (MONTANT|SOLDE|TOTAL)DU${GROSS}
        (AMOUNT|BALANCE|TOTAL)DUE${GROSS} (AMOUNT)?OUTSTANDING(AMOUNT)? OPENBALANCE`,
      `SOLDE${GROSS} BALANCE`,
    ),
    total: rankPatterns(
      `(MONTANT|TOTAL)?TTC (TOTAL|AMOUNT)INCL?(VAT|TAX) GROSS`,
      `(MONTANT|TOTAL)(TOTAL|${INVOICE})? (${INVOICE}|TOTAL)?(AMOUNT|TOTAL)`,
    ),
    paidAmount: rankPatterns(
      `(MONTANT|DEJA|TOTAL)?(REGLE|PAYE|ENCAISSE) ACOMPTES? (AMOUNT|ALREADY)?PAID(AMOUNT)?`,
    ),
    currency: CURRENCY,
  },
};

/** A French heading, above dates that therefore have the day first. */
export const FRENCH_HEADING = /FACTURE|ECHEANCE|MONTANT|RESTE|SOLDE|TTC/;

/** Gives each field the leftmost free column among those whose headings suit it best. */
export function guessColumns(kind: SpreadsheetKind, headings: readonly string[]): ColumnMapping {
  const freeKeys = headings.map(toHeadingKey);
  const mapping: ColumnMapping = {};
  for (const field of SPREADSHEETS[kind].fields) {
    const columnIndex = VOCABULARIES[kind][field]
      ?.map((pattern) => freeKeys.findIndex((key) => pattern.test(key)))
      .find((index) => index !== -1);
    if (columnIndex === undefined) continue;
    mapping[field] = columnIndex;
    freeKeys[columnIndex] = "";
  }
  return mapping;
}

export function countHeadings(kind: SpreadsheetKind, cells: readonly string[]): number {
  return Object.keys(guessColumns(kind, cells)).length;
}
