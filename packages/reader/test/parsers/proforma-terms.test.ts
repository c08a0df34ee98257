import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import { describe, expect, test } from "vitest";
import { drawPage } from "./draw-page";

const GOODS = `
      Description     Qty     Price   Amount
      Stoneware mug   2,000   $0.50   $1,000.00
`;

const parseHead = (head: string) => parseProforma([drawPage(`${head}\n${GOODS}`)]);
const parseFoot = (foot: string) => parseProforma([drawPage(`${GOODS}\n${foot}`)]);

describe("totals", () => {
  test("charges are the rows that lead from the goods to the total", () => {
    const { total, charges } = parseFoot(`
                      Subtotal        1,000.00
                      Mould fee       850.00
                      Discount 2%     20.00
                      Total           1,830.00
                      30% deposit     549.00
    `);
    expect({ total, charges }).toEqual({
      total: "1830.00",
      charges: [
        { label: "Mould fee", amount: "850.00" },
        { label: "Discount 2%", amount: "-20.00" },
      ],
    });
  });

  test("amounts can be under their captions", () => {
    const draft = parseFoot(`
      TOTALE MERCE    SPESE TRASPORTO    TOTALE DOCUMENTO
      1,000.00        640.00             1,640.00
    `);
    expect(draft).toMatchObject({ total: "1640.00", charges: [{ amount: "640.00" }] });
  });

  test("labels in an unknown language are understood from the sum", () => {
    const draft = parseFoot(`
                      Rahti           120.00
                      Yhteensä        1,120.00
    `);
    expect(draft).toMatchObject({ total: "1120.00", charges: [{ label: "Rahti" }] });
  });

  test("a total that the lines do not reach is kept and doubted", () => {
    const { total, doubts } = parseFoot("      Total                           1,200.00");
    expect(total).toBe("1200.00");
    expect(doubts).toContain("total");
  });
});

test.each([
  ["Payment: T/T 30% deposit, 70% against B/L copy", 30],
  ["Payment: balance 60% against B/L, after a deposit of 40%", 40],
  ["Ödeme: %25 peşin, %75 before loading", 25],
  ["Payment: T/T 20/80", 20],
  ["A deposit of USD 350.00 is due on signing", 35],
  ["Zahlung: Vorkasse", 100],
  ["Payment: 100% T/T before shipment", 100],
  ["Payment: 100% irrevocable L/C at sight", null],
  ["Payment: 14 days 2% discount, 30 days net", null],
])("%s is a deposit of %s", (text, expected) => {
  expect(parseFoot(`Total   1,000.00\n\n${text}`).depositPct).toBe(expected);
});

test.each([
  ["Price term: FOB NINGBO", "FOB"],
  ["C.I.F. Fos sur Mer", "CIF"],
  ["Prices are C&F Le Havre", "CFR"],
  ["Delivery ex works", "EXW"],
  ["CIF B92062046", null],
])("%s is Incoterm %s", (text, expected) => {
  expect(parseFoot(text).incoterm).toBe(expected);
});

describe("currency", () => {
  test("a dollar sign means the dollar that the document names", () => {
    expect(parseFoot("All prices in HKD").currency).toBe("HKD");
  });

  test("a dollar sign alone is a doubtful USD", () => {
    expect(parseFoot("")).toMatchObject({ currency: "USD", doubts: ["currency"] });
  });
});

test.each([
  ["Your P/O No.: PO-4471    Invoice No.: TV-PI-266323", "TV-PI-266323"],
  ["Facture pro forma n° PRO-2026-0444", "PRO-2026-0444"],
  ["Invoice No. & Date\nRMC/088/2026-27 Dt. 11.05.2026", "RMC/088/2026-27"],
  ["No. 599 Kaifa Road, Cixi", null],
])("the reference in %j is %s", (head, expected) => {
  expect(parseHead(head).ref).toBe(expected);
});

describe("supplier", () => {
  test("the letterhead names the supplier", () => {
    const { supplierName } = parseHead(`
      义乌市恒淼进出口有限公司
      YIWU HENGMIAO CO., LTD.
      To: SARL COMPTOIR VELLAUNE
    `);
    expect(supplierName).toBe("YIWU HENGMIAO CO., LTD.");
  });

  test.each([
    ["YIWU HENGMIAO CO., LTD.\nYiwu, Zhejiang, China\nTo: SARL VELLAUNE, France", "CN"],
    ["SAIGON RATTAN CO., LTD.\nDistrict 7, Ho Chi Minh City, Việt Nam", "VN"],
    ["YIWU HENGMIAO CO., LTD.\nTo: SARL VELLAUNE\nAubervilliers, France", null],
    ["YIWU HENGMIAO CO., LTD.\nAubervilliers, France", null],
  ])("the supplier's country in %j is %s", (head, expected) => {
    expect(parseHead(head).supplierCountry).toBe(expected);
  });

  test("a registration number marks a letterhead that has no legal form", () => {
    const { supplierName } = parseHead(`
      VANNERIE DU VAL DE LOIRE
      37190 Villaines               DECO SUD SARL
      Siret : 44719021100018        13200 Arles
    `);
    expect(supplierName).toBe("VANNERIE DU VAL DE LOIRE");
  });

  test("a labelled seller wins over a buyer that comes first", () => {
    const { supplierName } = parseHead(`
      Cliente                 Emisor
      Maison Orbelin SAS      Vidrios Almadrel, S.L.
    `);
    expect(supplierName).toBe("Vidrios Almadrel, S.L.");
  });

  test("an unlabelled addressee in another country than the bank is not the supplier", () => {
    const addressee = "Maison Orbelin SAS\n13127 Vitrolles, France\n";
    const footer = "\n\n\nVan Dalen Woondeco B.V.\nIBAN NL91 ABNA 0417 1643 00";
    const { supplierName } = parseProforma([drawPage(addressee + GOODS + footer)]);
    expect(supplierName).toBe("Van Dalen Woondeco B.V.");
  });
});

describe("less usual wording", () => {
  test.each([
    ["T/T: 30/70", 30],
    ["Paiement : moitié à la commande, solde contre documents", 50],
    ["Initial payment   $300.00", 30],
    ["Due today (50%)", 50],
  ])("%s is a deposit of %d", (text, expected) => {
    expect(parseFoot(`Total   $1,000.00\n${text}`).depositPct).toBe(expected);
  });

  test.each([
    ["Proforma Invoice No. ( EX-837-26 )", "EX-837-26"],
    ["Proforma Invoice No. SF-PI 6901-007", "SF-PI 6901-007"],
    ["Contribuinte N.º 509441720\nFatura Pró-Forma FP 2026A/674", "FP 2026A/674"],
  ])("%s has the reference %s", (text, expected) => {
    expect(parseHead(text).ref).toBe(expected);
  });

  test("a test report is a charge, not an amount brought forward", () => {
    const { charges } = parseFoot("LFGB test report   380.00\nTotal   1,380.00");
    expect(charges).toMatchObject([{ amount: "380.00" }]);
  });

  test("an Incoterm can include a commission", () => {
    expect(parseFoot("CIFC3 LE HAVRE").incoterm).toBe("CIF");
  });

  test("a credit on an earlier order is a charge, not a payment", () => {
    const { charges } = parseFoot("Less: claim on order SM-2509   -100.00\nTotal   900.00");
    expect(charges).toMatchObject([{ amount: "-100.00" }]);
  });
});

test.each([
  ["M/s Balaji Handloom Overseas\n\nM/s Terval SAS", "Balaji Handloom Overseas"],
  ["M/s Terval SAS\n\nExporter:\nM/s. Sahiwal Industries", "Sahiwal Industries"],
  ["Siam Craft Co., Ltd. (Head Office)", "Siam Craft Co., Ltd."],
  ["Remit To:\nPrairie Foods, Inc.", "Prairie Foods, Inc."],
])("the supplier of %j is %s", (head, expected) => {
  expect(parseHead(head).supplierName).toBe(expected);
});

test.each([
  ["Proforma PRF A/441", "PRF A/441"],
  ["Nomor: PI/2026/III/580", "PI/2026/III/580"],
])("the reference in %s is %s", (head, expected) => {
  expect(parseHead(head).ref).toBe(expected);
});

test.each([
  ["Payment: % 25 advance, % 75 against documents", 25],
  ["Payment: 70% before shipment,30% deposit", 30],
  ["Payment: USD 300.00 as deposit, the balance before loading", 30],
  ["Avance de 50 %", 50],
  ["Full payment before production", 100],
])("the terms %s ask for a deposit of %d percent", (terms, expected) => {
  expect(parseFoot(`Total: $1,000.00\n\n${terms}`).depositPct).toBe(expected);
});

test("¥ is the yen on an invoice from a Japanese port", () => {
  const page = drawPage(`
    Description   Qty   Price   Amount
    Rice bowl     200   ¥450    ¥90,000
    Total FOB Nagoya            ¥90,000
  `);
  expect(parseProforma([page]).currency).toBe("JPY");
});

test("a supplier can be named only in the footer, above its registration number", () => {
  expect(parseFoot("\nFaro Candles OÜ\nReg. no 14471002").supplierName).toBe("Faro Candles OÜ");
});
