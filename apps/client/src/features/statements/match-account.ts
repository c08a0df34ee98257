import type { BankAccount } from "@iom/core/contract/bank-accounts";
import { toComparisonKey } from "@iom/core/text";

type NumberedAccount = Pick<BankAccount, "accountNumber">;

const MIN_NUMBER_LENGTH = 6;

/** Files often give the national number, which the IBAN contains. */
function isSameAccountNumber(first: string, second: string): boolean {
  const [shorter = "", longer = ""] = [first, second]
    .map(toComparisonKey)
    .sort((a, b) => a.length - b.length);
  return shorter.length < MIN_NUMBER_LENGTH ? shorter === longer : longer.includes(shorter);
}

export function isOtherAccount(
  { accountNumber }: NumberedAccount,
  printedNumber: string | null,
): boolean {
  return (
    accountNumber !== null &&
    printedNumber !== null &&
    !isSameAccountNumber(accountNumber, printedNumber)
  );
}

/** The accounts that a statement may belong to: those with its number, or else those with none. */
export function listPossibleAccounts<Account extends NumberedAccount>(
  accounts: readonly Account[],
  printedNumber: string | null,
): Account[] {
  const possible = accounts.filter((account) => !isOtherAccount(account, printedNumber));
  const numbered = possible.filter((account) => account.accountNumber !== null);
  return printedNumber !== null && numbered.length > 0 ? numbered : possible;
}
