-- Bank accounts, their lines, matches and payment drafts.

create table bank_accounts (
  like internal.company_record including all,
  version int not null default 1,
  name text not null,
  currency currency_code not null,
  account_number text,
  -- Null for an account fed by statement files.
  encrypted_credentials bytea,
  synced_at timestamptz,
  is_archived boolean not null default false,
  foreign key (company_id) references companies
);
call internal.protect_table('bank_accounts', 'select, insert, update', 'encrypted_credentials, synced_at');

create table bank_lines (
  like internal.company_record including all,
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
  proof_url text,
  proof_file_key uuid,
  is_set_aside boolean not null default false,
  foreign key (company_id, bank_account_id) references bank_accounts,
  foreign key (company_id, proof_file_key) references files
);
create index on bank_lines (company_id, date);
create index on bank_lines (company_id, bank_account_id, date);
call internal.protect_table('bank_lines', 'select, insert, update', 'proof_url');

-- The part of a bank line that settles one payment or bill. Undoing a match deletes its row.
create table bank_matches (
  like internal.company_record including all,
  bank_line_id uuid not null,
  amount numeric not null,
  supplier_payment_id uuid,
  payment_id uuid,
  cost_entry_id uuid,
  -- What undoing restores on a target that was typed by hand. Null when the match created it.
  replaced_values jsonb,
  check (num_nonnulls(supplier_payment_id, payment_id, cost_entry_id) = 1),
  foreign key (company_id, bank_line_id) references bank_lines,
  foreign key (company_id, supplier_payment_id) references supplier_payments,
  foreign key (company_id, payment_id) references payments,
  foreign key (company_id, cost_entry_id) references cost_entries
);
create index on bank_matches (company_id, bank_line_id);
call internal.protect_table('bank_matches', 'select, insert, delete');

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
