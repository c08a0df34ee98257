import { startHttpStub } from "../../../apps/server/test/support/http-stub";

export const QONTO_CREDENTIALS = { login: "test-imports-1234", secretKey: "qonto-test-secret" };

export const ACCOUNT = {
  id: "account-1",
  name: "Compte principal",
  iban: "FR7630006000011234567890189",
  currency: "EUR",
  balance: 11000.57,
  balance_cents: 1100057,
  status: "active",
  main: true,
  is_external_account: false,
};

const ACCOUNTS = [
  ACCOUNT,
  { ...ACCOUNT, id: "account-2", status: "closed" },
  { ...ACCOUNT, id: "account-3", is_external_account: true },
];

function buildTransaction(fields, index: number) {
  const { amount = 0.43, amount_cents: cents = 43 } = fields;
  return {
    id: `uuid-${index}`,
    transaction_id: `transaction-${index}`,
    status: "completed",
    side: "debit",
    operation_type: "transfer",
    currency: "EUR",
    amount,
    amount_cents: cents,
    local_currency: "EUR",
    local_amount: amount,
    local_amount_cents: cents,
    label: "Ningbo Trading",
    reference: null,
    emitted_at: new Date().toISOString(),
    settled_at: new Date().toISOString(),
    attachment_ids: [],
    ...fields,
  };
}

function buildPage(transactions, query: URLSearchParams) {
  const matches = transactions
    .filter(({ status }) => query.getAll("status[]").includes(status))
    .filter(({ settled_at: settledAt }) => settledAt >= query.get("settled_at_from"));
  const page = Number(query.get("page") ?? 1);
  const pageSize = Math.min(Number(query.get("per_page") ?? 100), 100);
  return {
    transactions: matches.slice((page - 1) * pageSize, page * pageSize),
    meta: {
      current_page: page,
      next_page: page * pageSize < matches.length ? page + 1 : null,
      prev_page: page > 1 ? page - 1 : null,
      total_pages: Math.ceil(matches.length / pageSize),
      total_count: matches.length,
      per_page: pageSize,
    },
  };
}

/** `signUrl` gives a new download URL for an attachment's id. */
export function startQontoStub(transactionFields = [], signUrl?: (id: string) => string) {
  const transactions = transactionFields.map(buildTransaction);
  return startHttpStub(({ method, url: { pathname, searchParams }, headers }) => {
    if (headers.authorization !== `${QONTO_CREDENTIALS.login}:${QONTO_CREDENTIALS.secretKey}`) {
      return { status: 401, body: { errors: [{ code: "unauthorized" }] } };
    }
    if (method !== "GET") return { status: 405 };
    if (pathname === "/v2/bank_accounts") return { body: { bank_accounts: ACCOUNTS } };
    if (pathname === "/v2/transactions" && searchParams.get("bank_account_id") === ACCOUNT.id) {
      return { body: buildPage(transactions, searchParams) };
    }
    const id = /^\/v2\/attachments\/(.+)$/.exec(pathname)?.[1];
    return id ? { body: { attachment: { id, url: signUrl(id) } } } : { status: 404 };
  });
}
