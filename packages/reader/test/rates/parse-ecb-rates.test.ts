import { zipSync } from "fflate";
import { expect, test } from "vitest";
import { parseEcbRates } from "../../src/rates/parse-ecb-rates";

const HISTORY = "Date,USD,CYP,CNY,INR,\n2026-03-17,1.25,N/A,8.5,N/A,\n";
const DAYS = [{ date: "2026-03-17", rates: { USD: "1.25", CNY: "8.5" } }];

function parseFile(content: string | Uint8Array) {
  return parseEcbRates(Buffer.from(content), "2027-01-01");
}

test.for([
  ["the historical file", HISTORY],
  ["the daily file", "Date, USD, CNY, \n17 March 2026, 1.25, 8.5, \n"],
  ["a zip", zipSync({ "eurofxref-hist.csv": Buffer.from(HISTORY) })],
  ["a copy saved by a French spreadsheet", "\ufeffDate;USD;CNY\r\n17/03/2026;1,25;8,5\r\n;;\r\n"],
  ["a copy saved by an American spreadsheet", "Date,USD,CNY\r\n3/17/2026,1.25,8.5"],
  ["a copy with quoted cells", '"Date","USD","CNY"\n"17-Mar-26","1,25","8,5"\n'],
  [
    "a copy saved as Unicode text",
    Buffer.from(`\ufeff${HISTORY.replaceAll(",", "\t")}`, "utf16le"),
  ],
])("reads %s", ([, content]) => {
  expect(parseFile(content)).toEqual(DAYS);
});

test("one unambiguous date sets the order of day and month for the file", () => {
  const days = parseFile("Date,USD\n1/13/1999,1.2\n1/4/1999,1.1");
  expect(days.map((day) => day.date)).toEqual(["1999-01-13", "1999-01-04"]);
});

test.for([
  ["an empty file", "", "rate_file_unrecognized"],
  ["a bank statement", "Date,Label,Amount\n2026-03-17,Rent,900", "rate_file_unrecognized"],
  [
    "a truncated zip",
    zipSync({ "a.csv": Buffer.from(HISTORY) }).subarray(0, 50),
    "rate_file_unrecognized",
  ],
  ["dates that read both ways", "Date,USD\n03/04/2026,1.25", "rate_file_ambiguous_dates"],
  ["too many lines", `Date,USD\n${"2026-03-17,1.25\n".repeat(20_001)}`, "payload_too_large"],
])("refuses %s", ([, content, code]) => {
  expect(() => parseFile(content)).toThrow(expect.objectContaining({ code }));
});

test.for([
  ["a rate of zero", "2026-03-16,0,N/A,8.5,N/A,", "0"],
  ["a row cut short", "2026-03-16,1.2", "2026-03-16"],
  ["an impossible date", "2026-02-30,1.2,N/A,8.5,N/A,", "2026-02-30"],
  ["a future date", "2030-01-02,1.2,N/A,8.5,N/A,", "2030-01-02"],
])("names the line of %s", ([, row, value]) => {
  expect(() => parseFile(HISTORY + row)).toThrow(
    expect.objectContaining({ params: { line: 3, value } }),
  );
});
