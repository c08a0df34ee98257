import { NUMBER_WORD } from "../text/codes";
import { classifyText, terms } from "../text/terms";
import { CARTON_UNITS, DOZEN_UNITS, UNITS, VOLUME_UNITS } from "../text/units";

const NUMBER = terms`${NUMBER_WORD}, N`;
const PACKAGE = terms`${CARTON_UNITS}, BALE, BAG, SACK, CART, BULTO, CRATE, BUNDLE, PKG, PACKAGE`;
const QUANTITY = terms`
  Q TY, QNTY, QUANTITY, QUANTITIES, QUANTIT[AE], QUANTIDADE, QUANT, QTE, Q TA, QTDE?, CANTIDAD, CANT
  MENGE, ANZAHL, AANTAL, ANTAL, MIKTAR, ILOSC, MNOZSTVI, SO LUONG, COUNT, ORDERED, 数量, 數量, 수량
`;
/** "Cajas / Boxes" is one heading in two languages, whereas "Boxes/Ctn" is a ratio. */
const TRANSLATED_CARTONS = terms`${CARTON_UNITS} / (?:BOXES|CARTONS|CASES|PACKAGES|COLIS)`;
export const CARTON_NUMBERS = terms`(?:CTN|CARTON|C|CASE) NOS?(?! OF)`;

/** The words that head each kind of column. The first kind that matches wins. */
export const HEADINGS = {
  weight: terms`
    [GN] W, [GN] WT, WEIGHT, WT, POIDS, PESO, GEWICHT, WAGA, AGIRLIK, (?:GROSS|NET) \(?KGS?
    KGS? ${CARTON_UNITS}, 毛重, 净重, 重量
  `,
  volume: terms`
    ${VOLUME_UNITS}, CU M, CUBE, CUBAGE, CUBAGEM, VOL, VOLUMEN?, HACIM, 体积, 體積, 材积, 才数
    ^(?:${CARTON_UNITS}|TOTAL)\sM$
  `,
  dimensions: terms`
    MEAS, MEASUREMENTS?, DIMENSIONS?, DIMENSION[EI]S?, DIMS?, (?<!CASE )SIZES?
    MEDIDAS?, MISURE
    ABMESSUNG(?:EN)?, (?:KARTON)?MASS?E?, EBADI?, WYMIARY, AFMETING(?:EN)?, L [X*] [WBL] [X*] H
    箱规, 尺寸, 尺码
  `,
  price: terms`
    (?<!(?:TOTAL|EXT|EXTENDED|LINE|TTL) )(?:U|UNIT)? PRICE, RATE, UNIT (?:COST|VALUE), U P, P U
    PRIX(?! TOTAL), PRE(?:ZZO|CIO|CO)(?! TOTAL), (?:EINZEL|STUCK|E)? PREIS, (?:STUKS?)?PRIJS, CENA
    FIYATI?, DON GIA, HARGA, UNITARIO, UNITAIRE, (?:VALOR|VLR|P) UNIT, EACH
    (?:USD|EUR|RMB|CNY|US\$|\$) / ${UNITS}, 单价, 單價, 単価, 단가
  `,
  pack: terms`
    (?!${TRANSLATED_CARTONS})(?:${UNITS}|${QUANTITY}) (?:[/!I]|PER|PAR|POR|PRO|JE|X|IN|W) (?:MASTER |OUTER |EXPORT )?${PACKAGE}
    (?:BOT\w*|BOUT\w*|BLLES?|FL\w*) (?:/|PAR|POR|PRO) ${CARTON_UNITS}
    (?:PCS|SETS|UDS|STK|PZ)\S? ${CARTON_UNITS}, (?:CASE|CARTON|CTN|MASTER) PACK, PER ${CARTON_UNITS}
    PACK(?:ING)? (?:QTY|RATE|RATIO), CASE SIZE, OUTER, MASTER, PCB, COLISAGE, VPE, KOLI ICI, 装箱, 每箱, 装量
    IN / OUT, OUT BOX, 入数, 입수
  `,
  inner: terms`INNER, ^INBOX, SPCB, 内盒, 中包`,
  discount: terms`
    DISCOUNT, DISC, REMISE, REM, RABATT?, SCONT[OI], SC, DESCUENTO, DESCONTO, DTO, KORTING, ISKONTO
    折扣
  `,
  other: terms`
    HS, HSN, HTS, H S CODE, TARIFF, TARIC, NCM, GTIP, ZOLLTARIF\w*, EAN, UPC, GTIN, BAR CODE
    (?:CN|CUSTOMS?|COMMODITY) CODE, (?:KOD|CODE) (?:CN|NC|SH|DOUAN\w+), INTRASTAT, CLAVE SAT
    MARKS?, REMARKS?, ORIGINE?, DATE, DELIVERY, MOQ, ${CARTON_NUMBERS}, ^P O(?: ${NUMBER})?\.?$
    唛头, 备注, 海关编码, 箱号
  `,
  cartons: terms`
    ${CARTON_UNITS}, PKGS?, PACKAGES, C/T, CART, BULTOS, KARTONY, DOZEN AANTAL, 件数, 箱数
    ${NUMBER} OF (?:BALE|CRATE|BUNDLE|OUTER|MASTER)S
  `,
  quantity: terms`
    ${QUANTITY}, PCS, PIECES, UNITS, SETS, PAIRS, PRS, ${DOZEN_UNITS}, UNIDADES, UDS, STUCK, STUKS
    PEZZI, ADET
  `,
  amount: terms`
    AMOUNT, AMT, (?:SUB)?TOTAL[E]?, TOTAAL, VALUE, EXTENSION, EXTENDED, EXT, MONTANT, IMPORT[EO]
    VALOR[E]?, BETRAG, GESAMT\w*, G PREIS, SUMME, (?:NETTO)?WERT, BEDRAG, WARTOSC, TUTARI?, TOPLAM
    THANH TIEN, JUMLAH, CELKEM, 金额, 金額, 总价, 总值, 总额, 금액
  `,
  tax: terms`VAT, TAX, TVA, IVA, MWST, UST, BTW, KDV, [CSI]?GST`,
  code: terms`
    (?:ITEM|ART|ARTICLE|ARTIKEL|PART|PRODUCT|CAT|STOCK|MATERIAL|DESIGN|BESTELL) (?:${NUMBER}|ID|CODE)
    (?:NO|N°) (?:D )?ART\w*, SKU, P N, MODEL[EO]?, STYLE, CODE, CODICE, CODIGO, COD, KOD[EU]?, REF
    REFERENCE, REFERENCIA, CLAVE, INDEKS, SYMBOL, MA HANG, MA SP, 货号, 貨號, 型号, 型號, 款号, 编号
    编码, 品番, 型番, 품번
  `,
  description: terms`
    DESCRIPTIONS?, DESCR?, DESIGNATION, DESCRIZIONE, DESCRIPCION, DESCRICAO, DESIGNACAO
    \w*BEZEICHNUNG, BESCHREIBUNG, OMSCHRIJVING, COMMODITY, COMMODITIES, GOODS, NAME, PARTICULARS
    LIBELLE, CONCEPTO, NAZWA, OPIS, POPIS, CINSI, ACIKLAMA, TEN HANG, 品名, 名称, 名稱, 描述, 품명
  `,
  unit: terms`
    UNIT, UOM, U M, UNITE, UNIDADE?, UNID, UND?, EINHEIT, EINH, ME, EENHEID, BIRIM, J M, DVT, 单位
    單位, 単位
  `,
  packing: terms`
    PACKING, PACKAGING, PACKAGE, PACK, CONDITIONNEMENT, COND, EMBALA(?:JE|GEM), IMBALLO, CONF, VE
    包装
  `,
  detail: terms`
    COLOU?RS?, COULEUR, COLORIS, COLORE, COR, FARBE, RENK, FINISH, SPECIFICATIONS?, SPECS?
    COMPOSITION, FABRIC, BRAND, 颜色, 规格, 材质
  `,
  /** Heads codes, descriptions or serial numbers, depending on the supplier. */
  item: terms`
    ITEMS?, ARTICLES?, ART, ARTIKEL, ARTIC[OU]LO, ARTIGO, PRODUCTS?, PRODUIT, PRODUC?T+O, PRODUKT
    MATERIAL, 产品
  `,
  serial: terms`S N, S[RL]? NO, ${NUMBER}, POS, POSITION, LINE, LN, LP, STT, SIRA, 序号`,
  picture: terms`PHOTOS?, PICTURES?, IMAGES?, FOTO, 图片`,
};

export type ColumnKind = keyof typeof HEADINGS;

/** Says that a size or a volume is a carton's. */
export const CARTON_HEADING = terms`
  ${CARTON_UNITS}, ${HEADINGS.packing}, KARTON\w+, MASTER, OUTER, MEAS\w*
`;

/** "Quantities and descriptions" heads one column of text. */
export const QUANTIFIED_DESCRIPTION = terms`
  ${QUANTITY} (?:AND|&) ${HEADINGS.description}, ${HEADINGS.description} (?:AND|&) ${QUANTITY}
`;

export function classifyHeading(foldedText: string): ColumnKind | undefined {
  if (QUANTIFIED_DESCRIPTION.test(foldedText)) return "description";
  return classifyText(foldedText, HEADINGS);
}

/** Under a shared heading such as "Carton info", these describe one carton. */
const CARTON_SUBHEADINGS = {
  pack: terms`^(?:PCS|PIECES|UNITS|SETS|PAIRS)$`,
  dimensions: terms`^[LWHDB]$`,
  weight: terms`^KGS?$`,
};

export function classifyColumn(heading: string, groupHeading: string): ColumnKind | undefined {
  const groupKind = classifyHeading(groupHeading);
  const cartonKind =
    groupKind === "cartons" ? classifyText(heading, CARTON_SUBHEADINGS) : undefined;
  return cartonKind ?? classifyHeading(heading) ?? groupKind;
}
