/** `text` starts at position 46, and `amount` ends at position 104. */
function buildCfonbRecord(code: string, text: string, amount = "") {
  const start = `${code}99999    00001EUR2 00000000042  040326     ${text}`.padEnd(90);
  return (start + (amount && amount.padStart(14, "0"))).padEnd(120);
}

export const CFONB_RECORDS = [
  buildCfonbRecord("01", "", "60000{"),
  buildCfonbRecord("04", "   VIR ETRANGER", "50851P"),
  buildCfonbRecord("05", "LCCPI-77 DEPOSIT"),
  buildCfonbRecord("05", "NBENINGBO TRADING"),
  buildCfonbRecord("05", "MMOUSD2000000005531250400000009142"),
  buildCfonbRecord("05", "FEEEUR200000000002850"),
  buildCfonbRecord("07", "", "9148C"),
];

const CAMT_TEXT = `<Document><BkToCstmrStmt><Stmt>
<Acct><Id><IBAN>FR7630006000011234567890189</IBAN></Id><Ccy>EUR</Ccy></Acct>
<Bal><Tp><CdOrPrtry><Cd>OPBD</Cd></CdOrPrtry></Tp><Amt Ccy="EUR">6000</Amt><CdtDbtInd>CRDT</CdtDbtInd></Bal>
<Bal><Tp><CdOrPrtry><Cd>CLBD</Cd></CdOrPrtry></Tp><Amt Ccy="EUR">914.83</Amt><CdtDbtInd>CRDT</CdtDbtInd></Bal>
<Ntry><Amt Ccy="EUR">5085.17</Amt><CdtDbtInd>DBIT</CdtDbtInd><Sts>BOOK</Sts>
<BookgDt><Dt>2026-03-04</Dt></BookgDt><NtryDtls><TxDtls>
<AmtDtls><InstdAmt><Amt Ccy="USD">5531.25</Amt><CcyXchg><XchgRate>0.9142</XchgRate></CcyXchg></InstdAmt></AmtDtls>
<Chrgs><Rcrd><Amt Ccy="EUR">28.50</Amt></Rcrd></Chrgs>
<RmtInf><Ustrd>PI-77 deposit</Ustrd></RmtInf>
</TxDtls></NtryDtls></Ntry>
</Stmt></BkToCstmrStmt></Document>`;

const MT940_TEXT = `:20:S1
:25:0042
:60F:C260301EUR6000,00
:61:2603040304DR5085,17NTRFNONREF//B1
:86:/NAME/Ningbo Trading/REMI/PI-77/OCMT/USD5531,25/CHGS/EUR28,50/EXCH/0,9142/
:62F:C260305EUR914,83
-`;

const OFX_TEXT = `<OFX><STMTRS><CURDEF>EUR<BANKACCTFROM><ACCTID>0042</BANKACCTFROM>
<STMTTRN><DTPOSTED>20260304230000[-5:EST]<TRNAMT>-5531.25<FITID>A1<NAME>Pots &amp; Pans
<CURRENCY><CURRATE>0.9142<CURSYM>USD</CURRENCY></STMTTRN>
</STMTRS></OFX>`;

/** One foreign transfer in each of the banks' exchange formats. */
export const STATEMENT_TEXTS = {
  "CAMT.053": CAMT_TEXT,
  "CFONB 120": CFONB_RECORDS.join("\n"),
  MT940: MT940_TEXT,
  OFX: OFX_TEXT,
};
