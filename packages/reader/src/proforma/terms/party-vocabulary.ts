import { terms } from "../../text/terms";

export const SELLER = terms`
  SELLERS?, SUPPLIER, EXPORTER, VENDOR, SHIPPER, MANUFACTURER, (?:SOLD|ISSUED) BY, ^REMIT TO(?= :?$)
  VENDEUR, FOURNISSEUR, EMETTEUR, EXPORTATEUR, VERKAUFER, LIEFERANT, FORNITORE, VENDITORE, CEDENTE
  EMISOR, PROVEEDOR, EXPORTADOR, FORNECEDOR, LEVERANCIER, SPRZEDAWCA, DODAVATEL, SATICI, IHRACATCI
  卖方, 供方, 供应商, 賣方
`;

export const BUYER = terms`
  BUYERS?, CUSTOMER, CLIENTE?, CONSIGNEE, IMPORTER, PURCHASER, APPLICANT, MESSRS, NOTIFY, ATTN, ^TO
  (?<!REMIT )TO(?= :), (?:BILL|BILLED|SOLD|SHIP|INVOICE|INVOICED|DELIVER|ISSUED) TO
  (?:BILLING|DELIVERY|SHIPPING|INVOICE) ADDRESS, ACHETEUR, DESTINATAIRE
  (?:ADRESSE|FACTURER?|LIVRER?) A, KAUFER, KUNDE, \w*EMPFANGER, RECHNUNGSADRESSE, SPETT(?: LE)?
  DESTINATARIO, COMPRADOR, IMPORTADOR, EXMOS?, KLANT, NABYWCA, ODBIORCA, ODBERATEL, ALICI, SAYIN
  买方, 需方, 客户, 買方
`;

/** "Messrs" as South Asia writes it, before the seller's name as well as the buyer's. */
export const HONORIFIC = /^M\/S\b[ .:]*/;

export const BANK = terms`
  \w*BANK\w*, BANQUE, BANCA\w*, BANCO, SPARKASSE, CAIXA, CAISSE, CREDIT, HSBC, BRANCH, NGAN HANG
  银行, 銀行
`;

export const LEGAL_FORM = terms`
  CO\W*LTD, LTDA?, LIMITED, LLC, LLP, INC, CORP, CORPORATION, COMPANY, PLC, PVT, PTE, PTY, SDN BHD
  JSC, GMBH, OHG, & CO, S\.?A\.?R\.?L, S\.?A\.?S\.?U?, EURL, S\.?R\.?L, S\.R\.[I1], S\.?P\.?A\.?$
  S\.?N\.?C, S\.?L\.?U?\.?$, S[./]?A\.?$, S A DE C V, LDA, B\.?V\.?$, N\.?V\.?$, SP Z O O, SP [JK]
  S\.?R\.?O, D\.O\.O, KFT, STI, A\.S\.?$, A/S, APS, (?:AG|KG|AB|OY)$, E\.K, K\.K, FZE, FZCO
  ^(?:PT|CV)(?=[.\s]), A\.[EB]\.?$, UAB, SIA, E?OOD, O{3}, TOV, OU$, S\.A\.E, L\.L\.C, W\.L\.L, PCL
  V\.O\.F, BVBA, SPRL, SUARL, GBR, 有限公司, 株式会社, 주식회사
`;

export const TRADE_WORD = terms`
  FACTORY, INDUSTR(?:Y|IES|IE|IAS?), TRADING, EXPORTS?, IMPEX, ENTERPRISES?, MANUFACTUR\w+
  INTERNATIONAL, GROUP, MILLS?, WORKS, SONS, BROTHERS, OVERSEAS, COOPERATIVE, ATELIERS?, ETS
`;

/** What a company prints about itself in its letterhead or footer. */
export const IMPRINT = terms`IBAN, KVK, HR[AB], SIRET, RCS, CAPITAL, REGISTERED, REG (?:NO|CODE), WWW`;

/** The countries that importers are in, by ISO 3166 code. */
export const BUYER_COUNTRIES = {
  FR: terms`FRANCE, FRANCIA, FRANCA, FRANKREICH, FRANKRIJK, FRANCJA, FRANSA`,
  BE: terms`BELGIUM, BELGIQUE, BELGIEN?, BELGICA, BELGIO`,
  LU: terms`LUXEMBOU?RG`,
  CH: terms`SWITZERLAND, SUISSE, SCHWEIZ`,
  DE: terms`GERMANY, DEUTSCHLAND, ALLEMAGNE`,
  AT: terms`AUSTRIA, OSTERREICH`,
  NL: terms`NETHERLANDS, NEDERLAND, PAYS BAS`,
  ES: terms`SPAIN, ESPANA, ESPAGNE`,
  IT: terms`ITALY, ITALI[AE]`,
  PT: terms`PORTUGAL`,
  GB: terms`UNITED KINGDOM, UK`,
  IE: terms`IRELAND`,
  DK: terms`DENMARK, DANMARK`,
  SE: terms`SWEDEN, SVERIGE`,
  US: terms`UNITED STATES, USA`,
  CA: terms`CANADA`,
};

/** The countries that suppliers are in, besides those of `BUYER_COUNTRIES`. */
export const EXPORTER_COUNTRIES = {
  HK: terms`HONG KONG, 香港`,
  TW: terms`TAIWAN, 台灣, 台湾`,
  CN: terms`CHINA, CHINE, PRC, 中国`,
  IN: terms`INDIA`,
  VN: terms`VIET NAM`,
  TR: terms`TURKEY, TURKIYE, TURQUIE`,
  TH: terms`THAILAND`,
  ID: terms`INDONESIA`,
  MY: terms`MALAYSIA`,
  PK: terms`PAKISTAN`,
  BD: terms`BANGLADESH`,
  LK: terms`SRI LANKA`,
  KR: terms`KOREA`,
  JP: terms`JAPAN`,
  AE: terms`UNITED ARAB EMIRATES, U A E`,
  EG: terms`EGYPT`,
  MA: terms`MOROCCO, MAROC`,
  TN: terms`TUNISI[AE]`,
  BR: terms`BRA[SZ]IL`,
  MX: terms`MEXICO`,
  PL: terms`POLAND, POLSKA`,
  CZ: terms`CZECH REPUBLIC, CZECHIA`,
};
