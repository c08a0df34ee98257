-- Bank accounts, their lines, matches and payment drafts.

create type bank_connection_status as enum ('syncing', 'synced', 'refused', 'unavailable');

create table bank_connections (
  like internal.company_record including all,
  provider text not null,
  encrypted_credentials bytea not null,
  status bank_connection_status not null default 'syncing',
  synced_at timestamptz,
  unique (company_id),
  foreign key (company_id) references companies
);
call internal.protect_table(
  'bank_connections',
  unaudited_columns => 'encrypted_credentials, status, synced_at'
);

create table bank_accounts (
  like internal.company_record including all,
  version int not null default 1,
  name text not null,
  currency currency_code not null,
  account_number text,
  -- The adapter that last fed the account, and its id there. They outlast a disconnection.
  provider text,
  external_id text,
  is_connected boolean not null default false,
  balance numeric,
  -- The first date that the next sync asks for.
  sync_from date,
  unique (company_id, provider, external_id),
  foreign key (company_id) references companies
);
call internal.protect_table('bank_accounts', unaudited_columns => 'balance, sync_from');

create type bank_line_status as enum ('unmatched', 'matched', 'set_aside');
create type proof_download_status as enum ('pending', 'failed');

create table bank_lines (
  like internal.company_record including all,
  seq bigint generated always as identity,
  version int not null default 1,
  bank_account_id uuid not null,
  -- The bank's own id, which some statements lack and some repeat.
  external_id text,
  date date not null,
  -- Signed, in the account's currency.
  amount numeric not null,
  currency currency_code not null,
  reference text not null,
  counterparty text,
  foreign_amount numeric,
  foreign_currency currency_code,
  fx_rate numeric check (fx_rate > 0),
  fees numeric,
  -- Only the adapter called proof_provider is ever given proof_url.
  proof_provider text,
  proof_url text,
  proof_download_status proof_download_status,
  proof_file_key uuid,
  -- The sum of its matches' line_amount.
  matched_amount numeric not null default 0,
  is_set_aside boolean not null default false,
  status bank_line_status not null generated always as (
    case
      when amount = 0 then 'set_aside'::bank_line_status
      when matched_amount = amount then 'matched'
      when is_set_aside then 'set_aside'
      else 'unmatched'
    end
  ) stored,
  search_text text not null generated always as (
    normalize_search(coalesce(counterparty, '') || ' ' || reference) ||
    ' ' || amount::text || ' ' || replace(amount::text, '.', ',')
  ) stored,
  check (matched_amount between symmetric 0 and amount),
  foreign key (company_id, bank_account_id) references bank_accounts on delete cascade,
  foreign key (company_id, proof_file_key) references files
);
create index on bank_lines (company_id, date, seq);
create index on bank_lines (company_id, date, seq) where status = 'unmatched';
create index on bank_lines (company_id, bank_account_id, date);
call internal.protect_table(
  'bank_lines',
  'select, insert, update',
  'seq, proof_provider, proof_url, proof_download_status, matched_amount, status'
);

create type bank_match_kind as enum (
  'invoice', 'payment', 'import', 'supplier_payment', 'transfer_fee', 'bill'
);

-- The part of a bank line that settles one target. Undoing a match deletes its row.
create table bank_matches (
  like internal.company_record including all,
  seq bigint generated always as identity,
  bank_line_id uuid not null,
  kind bank_match_kind not null,
  target_id uuid not null,
  -- What it settles of the target. Positive, like base_amount.
  amount numeric not null check (amount > 0),
  currency currency_code not null,
  -- What it takes of the line, with its share of the fee. Signed, in the account's currency.
  line_amount numeric not null,
  base_amount numeric not null,
  base_fee numeric not null,
  -- The record that the match created or linked.
  supplier_payment_id uuid,
  payment_id uuid,
  cost_entry_id uuid,
  -- The cost entry created for the fee of a bill's transfer.
  fee_entry_id uuid,
  -- What that record held before its first match. Null when a match created it.
  replaced_values jsonb,
  check (num_nonnulls(supplier_payment_id, payment_id, cost_entry_id) = 1),
  foreign key (company_id, bank_line_id) references bank_lines,
  foreign key (company_id, supplier_payment_id) references supplier_payments,
  foreign key (company_id, payment_id) references payments,
  foreign key (company_id, cost_entry_id) references cost_entries,
  foreign key (company_id, fee_entry_id) references cost_entries
);
create index on bank_matches (company_id, bank_line_id);
create index on bank_matches (company_id, supplier_payment_id) where supplier_payment_id is not null;
create index on bank_matches (company_id, payment_id) where payment_id is not null;
create index on bank_matches (company_id, cost_entry_id) where cost_entry_id is not null;
create index on bank_matches (company_id, fee_entry_id) where fee_entry_id is not null;
call internal.protect_table('bank_matches', 'select, insert, delete', 'seq, replaced_values');

create type payment_purpose as enum ('deposit', 'balance');

create table payment_drafts (
  like internal.company_record including all,
  import_id uuid not null,
  purpose payment_purpose not null,
  amount numeric not null check (amount > 0),
  currency currency_code not null,
  -- The import's payments when the draft was made. It is paid once they have grown by its amount.
  paid_before numeric not null,
  -- The details that passed the check when the draft was made.
  account_number text not null,
  swift text,
  beneficiary text not null,
  foreign key (company_id, import_id) references imports
);
create index on payment_drafts (company_id, import_id);
call internal.protect_table('payment_drafts', 'select, insert, delete');
