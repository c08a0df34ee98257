import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import { expect, test } from "vitest";
import { drawPage } from "./draw-page";
import { parsePhoto, parseText } from "./parse-layout";

test("bank details are read and normalised", () => {
  const { bank } = parseText(`
    BENEFICIARY:   YIWU HENGMIAO CO., LTD.
    A/C NO.:       3370  6091  8230-9380
    SWIFT CODE:    ZQCB CN BJ 92H
  `);
  expect(bank).toEqual({
    beneficiary: "YIWU HENGMIAO CO., LTD.",
    iban: null,
    accountNumber: "3370609182309380",
    swift: "ZQCBCNBJ92H",
  });
});

test("an intermediary bank's details are passed over", () => {
  const { bank } = parseText(`
    Intermediary bank: Hudson Pier Trust
    SWIFT: HPTRUS33
    Account: 81050011
    Beneficiary's bank: Yongjiang Harbour Bank
    SWIFT: YJHBCN2N
    Account: 574559217612
  `);
  expect(bank).toMatchObject({ accountNumber: "574559217612", swift: "YJHBCN2N" });
});

test("the buyer's own IBAN is passed over", () => {
  const { bank } = parseText(`
    VS. BANCA
    FR1420041010050500013M02606
  `);
  expect(bank.iban).toBeNull();
});

test("a customer account number is not a bank account", () => {
  expect(parseText("Account No: 1044712").bank.accountNumber).toBeNull();
});

test("the account in the invoice's currency is chosen", () => {
  const { bank, doubts } = parseText(`
    Currency: EUR

    Bank: Mandala Bank
    USD account: 1350011882204
    EUR account: 1350044719025
  `);
  expect(bank.accountNumber).toBe("1350044719025");
  expect(doubts).not.toContain("bank.accountNumber");
});

test("a choice between equally likely accounts is doubted", () => {
  const { doubts } = parseText(`
    IBAN DE89 3704 0044 0532 0130 00
    IBAN NL91 ABNA 0417 1643 00
  `);
  expect(doubts).toContain("bank.iban");
});

test("an account number that wraps is read whole, and doubted", () => {
  const { bank, doubts } = parseText(`
    Bank account:   3370 6091 8230
                    9380
  `);
  expect(bank.accountNumber).toBe("3370609182309380");
  expect(doubts).toContain("bank.accountNumber");
});

test("an IBAN that fails its checksum is kept and doubted", () => {
  const { bank, doubts } = parseText("IBAN: DE89 3704 0044 0532 0199 99");
  expect(bank.iban).toBe("DE89370400440532019999");
  expect(doubts).toContain("bank.iban");
});

test("an IBAN ends where the next label starts", () => {
  const { bank } = parseText("IBAN DE89 3704 0044 0532 0130 00 BIC COBADEFF");
  expect(bank).toMatchObject({ iban: "DE89370400440532013000", swift: "COBADEFF" });
});

test("a recognised IBAN is repaired by its checksum", () => {
  const { bank, doubts } = parsePhoto("IBAN: DE89 3704 0044 0S32 0130 00");
  expect(bank.iban).toBe("DE89370400440532013000");
  expect(doubts).not.toContain("bank.iban");
});

test("a recognised account number is always doubted", () => {
  expect(parsePhoto("Bank account: 574559217612").doubts).toContain("bank.accountNumber");
});

test("a recognised SWIFT code with a lookalike in its branch is doubted", () => {
  expect(parsePhoto("SWIFT: PYRCCNBJZJI").doubts).toContain("bank.swift");
});

test("a beneficiary that is almost the supplier is doubted", () => {
  const { doubts } = parseText(`
    Seller: NINGBO TALVERN PLASTIC CO., LTD

    Beneficiary: NINGBO TALVERM PLASTIC CO., LTD
  `);
  expect(doubts).toContain("bank.beneficiary");
});

test("a correspondent bank named in the margin covers its whole block", () => {
  const { bank } = parseText(`
    Correspondent bank      Main Clearing AG, SWIFT: MCAGDEFF
                            Account: 400886700401
  `);
  expect(bank).toMatchObject({ accountNumber: null, swift: null });
});

test("the label after a blank SWIFT code is not a code", () => {
  expect(parseText("SWIFT:\nBENEFICIARY: HENGMIAO LTD").bank.swift).toBeNull();
});

test("a choice between accounts side by side is doubted", () => {
  const { doubts } = parseText(`
    Currency: EUR

    Bank                              USD account                 EUR account
    Account No.    7044 1720 9981                 6014 5426 5328
  `);
  expect(doubts).toContain("bank.accountNumber");
});

test("an account in another currency than the invoice's is doubted", () => {
  const { doubts } = parseText("Currency: EUR\n\nBank: Mandala Bank\nUSD account: 1350011882204");
  expect(doubts).toContain("bank.accountNumber");
});

test("a sterling account is chosen for an invoice in GBP", () => {
  const { bank } = parseText(`
    Currency: GBP

    Euro payments                    Sterling payments
    IBAN DE89370400440532013000      IBAN GB29NWBK60161331926819
  `);
  expect(bank.iban).toBe("GB29NWBK60161331926819");
});

test("a nostro account is passed over", () => {
  const { bank } = parseText(`
    Main Clearing Bank, Nostro A/c No. 400887441700
    For further credit to: Balaji Overseas, A/c No. 5020022936484
  `);
  expect(bank.accountNumber).toBe("5020022936484");
});

test("an unlabelled IBAN that fails its checksum is kept beside a SWIFT code", () => {
  const { bank } = parseText("Konto: DE89 3704 0044 0532 0199 99\nSWIFT: COBADEFF");
  expect(bank.iban).toBe("DE89370400440532019999");
});

test.each([
  "In favour of",
  "On behalf of",
  "In the name of",
  "For credit to",
  "For A/C of",
  "Recipient",
])("%s labels the beneficiary", (label) => {
  const { bank } = parseText(`
      Account No.       1350011882204
      ${label.padEnd(18)}Sutrisno Hadi
      Swift code        BMRYIDJA
    `);
  expect(bank).toMatchObject({ beneficiary: "Sutrisno Hadi", swift: "BMRYIDJA" });
});

test("a SWIFT code can follow its branch's name", () => {
  expect(parseText("Branch & SWIFT Code: Deira & CRKBAEAD").bank.swift).toBe("CRKBAEAD");
});

test.each([
  [":", false],
  ["W", false],
  ["B", true],
])("with a weak %s in 'SWIFT: COBADEFF', the code's doubt is %s", (weakCharacter, expected) => {
  const page = drawPage("SWIFT: COBADEFF", "ocr");
  const characterConfidences = Array.from("SWIFT:COBADEFF", (character) =>
    character === weakCharacter ? 0.3 : 1,
  );
  const boxes = [{ ...page.boxes[0], confidence: 0.3, characterConfidences }];
  expect(parseProforma([{ ...page, boxes }]).doubts.includes("bank.swift")).toBe(expected);
});

test.each([
  ["NWBKGB2L", false],
  ["NWBKGB2l", true],
])("the doubt of the recognised code %s is %s", (code, expected) => {
  expect(parsePhoto(`SWIFT: ${code}`).doubts.includes("bank.swift")).toBe(expected);
});

test("accounts on one line that each follow their currency are not doubted", () => {
  const { bank, doubts } = parseText(
    "Currency: USD\n\nBank MYR A/C: 1070 4417 2099, USD A/C: 5070 8119 6614",
  );
  expect(bank.accountNumber).toBe("507081196614");
  expect(doubts).not.toContain("bank.accountNumber");
});

test("a bank code under the account number is not joined to it", () => {
  const { bank } = parseText(`
    Account no.   432-467367-838
    Bank code     004
  `);
  expect(bank.accountNumber).toBe("432467367838");
});

test("an account before the last step of a routing is a bank's", () => {
  const { bank } = parseText(`
    For credit to: Banco Gaucho - Account 3544034644001
    For further credit to: Cutelaria Pampa S/A
  `);
  expect(bank.accountNumber).toBeNull();
});

test("the shipper's account is read beside the buyer's bank", () => {
  const { bank } = parseText(`
    Buyer's Bank        Shipper's Bank
    Banque Armor        Bangla Bank
                        A/C: 2129403024881
  `);
  expect(bank.accountNumber).toBe("2129403024881");
});

test("a code in brackets after a bank's name is a doubtful SWIFT code", () => {
  const draft = parseText("Advising bank: Nakdong Bank (NKDGKRSE)");
  expect(draft.bank.swift).toBe("NKDGKRSE");
  expect(draft.doubts).toContain("bank.swift");
});

test.each([
  ["Please remit to Siam Craft Ltd", "Siam Craft Ltd"],
  ["Please pay in the name of Holland Traders V.O.F.", "Holland Traders V.O.F."],
  ["户名 Name: Yiwu Senda Ltd", "Yiwu Senda Ltd"],
  ["Account title: M/s Karim Salt Works", "Karim Salt Works"],
  ["Acc. 1234567890 a/n Lombok Pottery", "Lombok Pottery"],
  ["Please remit to the following account", null],
])("the beneficiary in %s is %s", (line, expected) => {
  expect(parseText(line).bank.beneficiary).toBe(expected);
});

test("of a contract's two accounts, the one under the buyer's name is left out", () => {
  const { bank } = parseText(`
    SELLER: VIET NATURE FOODS CO., LTD.
    Account No.: 19134471188027 - Swift: VTCXVNVX

    BUYER: SAVEURS D'ASIE
    IBAN: FR76 3000 4008 2800 0104 4711 876 - Swift: BNPAFRPP
  `);
  expect(bank).toMatchObject({ iban: null, accountNumber: "19134471188027", swift: "VTCXVNVX" });
});

test("the only account is read even if it follows the buyer's address", () => {
  const { bank } = parseText(`
    BUYER: SAVEURS D'ASIE
    Account No.: 19134471188027 - Swift: VTCXVNVX
  `);
  expect(bank).toMatchObject({ accountNumber: "19134471188027", swift: "VTCXVNVX" });
});
