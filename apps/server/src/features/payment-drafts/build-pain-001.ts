// ISO 20022 customer credit transfer initiation. Elements are in the schema's order.
import type { PaymentDraft, TransferFileFields } from "@iom/core/contract/payment-drafts";
import type { CalendarDate } from "@iom/core/dates";
import type { Payee } from "@iom/core/rules/payee";
import {
  isSepaTransfer,
  toTransferText,
  TRANSFER_TEXT_LENGTHS,
} from "@iom/core/rules/transfer-formats";
import { isValidBIC, isValidIBAN } from "ibantools";
import { serializeXml, type XmlElement } from "../../xml/serialize-xml";

export interface Transfer extends TransferFileFields {
  draft: PaymentDraft;
  payee: Payee;
  debtorName: string;
  createdAt: Date;
  executionDate: CalendarDate;
}

/** Null when nothing is left, because the schema allows no empty element. */
function toText(text: string | null, kind: keyof typeof TRANSFER_TEXT_LENGTHS): string | null {
  return toTransferText(text ?? "", TRANSFER_TEXT_LENGTHS[kind]) || null;
}

function buildAgent(bic: string | null, { format }: Transfer): XmlElement | null {
  if (bic === null || !isValidBIC(bic)) return null;
  return { FinInstnId: format === "pain.001.001.03" ? { BIC: bic } : { BICFI: bic } };
}

function buildTransaction(transfer: Transfer): XmlElement {
  const { draft, payee } = transfer;
  const { accountNumber } = payee;
  const name = toText(
    payee.beneficiary,
    isSepaTransfer(accountNumber, draft.currency) ? "sepaName" : "name",
  );
  const town = toText(transfer.creditorTown, "town");
  const address = {
    StrtNm: toText(transfer.creditorStreet, "street"),
    TwnNm: town,
    Ctry: draft.supplierCountry,
  };
  return {
    PmtId: { EndToEndId: toText(`${draft.importRef} ${draft.purpose}`, "id") },
    Amt: { InstdAmt: { "@Ccy": draft.currency, "#": draft.amount } },
    CdtrAgt: buildAgent(payee.swift, transfer),
    Cdtr: { Nm: name, PstlAdr: town === null ? null : address },
    CdtrAcct: {
      Id: isValidIBAN(accountNumber) ? { IBAN: accountNumber } : { Othr: { Id: accountNumber } },
    },
    RmtInf: { Ustrd: draft.reference },
  };
}

export function buildPain001(transfer: Transfer): string {
  const { draft, payee, format, executionDate } = transfer;
  const isSepa = isSepaTransfer(payee.accountNumber, draft.currency);
  // The same at every download, so that a bank can refuse a file that it has already received.
  const messageId = draft.id.replaceAll("-", "");
  const totals = { NbOfTxs: 1, CtrlSum: draft.amount };
  const debtor = { Nm: toText(transfer.debtorName, "sepaName") };

  return serializeXml({
    Document: {
      "@xmlns": `urn:iso:std:iso:20022:tech:xsd:${format}`,
      CstmrCdtTrfInitn: {
        GrpHdr: {
          MsgId: messageId,
          CreDtTm: transfer.createdAt.toISOString(),
          ...totals,
          InitgPty: debtor,
        },
        PmtInf: {
          PmtInfId: messageId,
          PmtMtd: "TRF",
          BtchBookg: "false",
          ...totals,
          PmtTpInf: isSepa ? { SvcLvl: { Cd: "SEPA" } } : null,
          ReqdExctnDt: format === "pain.001.001.03" ? executionDate : { Dt: executionDate },
          Dbtr: debtor,
          DbtrAcct: { Id: { IBAN: transfer.debtorIban } },
          DbtrAgt: buildAgent(transfer.debtorBic, transfer) ?? {
            FinInstnId: { Othr: { Id: "NOTPROVIDED" } },
          },
          ChrgBr: isSepa ? "SLEV" : transfer.chargeBearer,
          CdtTrfTxInf: buildTransaction(transfer),
        },
      },
    },
  });
}
