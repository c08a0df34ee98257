import { NUMBER_WORD } from "../../text/codes";
import { terms } from "../../text/terms";
import { BANK, BUYER, SELLER } from "../terms/party-vocabulary";

const ACCOUNT = terms`ACCOUNT, ACCT, ACC, (?<!S\.)A[/.I]C, AC(?= N)`;
const BENEFICIARY = terms`BENEFICIARY(?: S)?, BENEFICIAIRE, BENEFICIARIO, BENEF, BNF`;

export const IBAN_LABEL = terms`IBAN`;

export const SWIFT_LABEL = terms`
  (?:S W [IL1] F T|B I C)(?: (?:SWIFT|BIC))?(?: (?:CODE|ADDRESS|ADD|KOD[EU]?|ID|${NUMBER_WORD}))?, 国际代码
`;

export const ACCOUNT_LABEL = terms`
  ${ACCOUNT}(?: ${NUMBER_WORD})?(?! (?:NAME|HOLDER|TITLE|WITH|MANAGER))
  (?:${NUMBER_WORD} DE )?COMPTE(?: BANCAIRE| COURANT)?(?: ${NUMBER_WORD})?, KONTO(?: ${NUMBER_WORD})?, KTO
  (?:CUENTA|CTA)(?: CORRIENTE| CTE)?(?: EN)?(?: DOLARES)?(?: ${NUMBER_WORD})?, CONTA(?: CORRENTE)?
  CONTO(?: CORRENTE)?, C/C, HESAP NO, REKENING, (?<!CLE )RIB, CLABE, TAI KHOAN, 账号, 帐号, 帳號
  口座番号, 계좌번호
`;

export const BENEFICIARY_LABEL = terms`
  (?:NAME OF )?${BENEFICIARY}(?: (?:${ACCOUNT} |COMPANY )?NAME)?(?!(?: S)? (?:BANK|${ACCOUNT}|ADD|IBAN|SWIFT|COUNTRY|TEL|DETAILS|INFO|CERT))
  ${ACCOUNT} (?:NAME|HOLDER(?: S)?(?: NAME)?|TITLE|OWNER), (?:TITLE|NAME) O[FN] ${ACCOUNT}
  IN FAVOU?R OF, PAYEE, PAYABLE TO, (?:FURTHER|FINAL|FOR) CREDIT (?:TO|OF)(?! ${ACCOUNT})
  TITULAIRE(?: DU COMPTE)?, A L ORDRE DE, KONTOINHABER, BEGUNSTIGTER, ZAHLUNGSEMPFANGER
  INTESTATO A, INTESTATARIO (?:DEL )?CONTO, TITULAR, A NOMBRE DE, A FAVOR DE, FAVORECIDO, T\.N\.V, TEN NAME VAN
  (?<=\d,?\s)A[/.]N(?=[.:]?\s)
  REKENINGHOUDER, HESAP (?:ADI|SAHIBI), 收款人(?:名称)?(?!账|帐|地), 户名, 受益人, 口座名義, 예금주
`;

/** Names the beneficiary only among bank details. */
export const HOLDER_LABEL = terms`
  ^(?:COMPANY(?: NAME)?|NAME|HOLDER|PAY TO|ON BEHALF OF|ATAS NAMA|RECIPIENT|INTESTATARIO)(?= :|$)
  IN THE NAME OF, FOR (?:THE )?${ACCOUNT} OF, MADE TO(?= :)
`;

/** Names the beneficiary only if a company follows. */
export const PAYMENT_INSTRUCTION = terms`
  (?:REMIT|REMITTANCE|PAY|PAYMENT|TRANSFER|WIRE)(?: TO|[^.]*IN THE NAME OF)
`;

/** The last step of a routing. Accounts before it are those that banks hold with each other. */
export const FURTHER_CREDIT = terms`(?:FURTHER|FINAL) CREDIT`;

/** Introduces the details of a bank that the money passes through or comes from. */
export const THIRD_PARTY = terms`
  INTERMEDIA\w+, CORRESPOND\w+, CORRISPONDENTE, CORRESPONSAL, KORRESPONDENZ\w*, REIMBURS\w+
  NOSTRO ${ACCOUNT}, COVER BANK, ROUTING BANK, (?:PAY|PAYMENT|REMIT|ROUTED?|^) (?:THROUGH|THRU), ^VIA(?= :), MUHABIR
  中转行, 中间行, 代理行
  (?:BUYER|CUSTOMER|APPLICANT|IMPORTER|CONSIGNEE|CLIENT|YOUR|ISSUING|OPENING)(?: S)? (?:BANK\w*|${ACCOUNT}|IBAN)
  (?:VS|VOSTRA|VOTRE|IHRE|SU|UW) (?:BANCA|BANQUE|COMPTE|BANK\w*|KONTO|CUENTA|IBAN)
  (?:CUENTA|COMPTE|BANCA|BANCO|CONTA|IBAN) (?:DEL? |DU |DO )?CLIENTE?
`;

export const OWN_PARTY = terms`
  ${BENEFICIARY}, (?:OUR|${SELLER}(?: S)?|RECEIVING|ADVISING) (?:BANK\w*|${ACCOUNT})
  ${ACCOUNT} (?:WITH|NAME|HOLDER), (?:FURTHER|FINAL|FOR) CREDIT, IN FAVOU?R
  BANK(?:ING)? (?:DETAILS|INFO\w*), (?:NS|NOSTRA|NOTRE|UNSERE) BAN\w+, 收款, 开户
`;

/** A contract lists each party's account with its address. */
export const SELLER_BLOCK = terms`^(?:THE )?${SELLER}(?= :|$)`;
export const BUYER_BLOCK = terms`^(?:THE )?${BUYER}(?= :|$)`;

export const BANK_DETAILS = terms`${BANK}, ${IBAN_LABEL}, ${SWIFT_LABEL}, ${BENEFICIARY_LABEL}`;
