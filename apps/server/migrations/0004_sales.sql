-- Quotes, invoices, credit notes and payments received.

create type sales_doc_kind as enum ('quote', 'invoice', 'credit');

-- paid and part_paid are derived from the balance, not stored.
create type sales_doc_status as enum ('draft', 'sent', 'accepted', 'void');

-- A row, not a sequence: a rolled-back transaction must give its number back.
create table document_counters (
  like internal.company_record including all,
  kind text not null check (kind in ('quote', 'invoice', 'credit', 'order')),
  last_number int not null,
  unique (company_id, kind),
  foreign key (company_id) references companies
);
call internal.protect_table('document_counters', 'select, insert, update');

create table sales_docs (
  like internal.company_record including all,
  seq bigint generated always as identity,
  version int not null default 1,
  kind sales_doc_kind not null,
  status sales_doc_status not null default 'draft',
  number text,
  store_id uuid not null,
  -- The quote that an invoice came from, or the invoice that a credit note corrects.
  source_doc_id uuid,
  issued_on date,
  -- An invoice's due date, or the last day of a quote.
  due_on date,
  vat_treatment vat_treatment not null default 'domestic',
  notes text,
  net_total numeric not null,
  vat_total numeric not null,
  total numeric not null check (total = net_total + vat_total),
  -- The net and VAT of each rate, as text. A last credit note's VAT is what was left, not a product.
  vat_groups jsonb not null default '[]',
  -- The sums of an invoice's credit notes and unreversed payments. Only settleInvoices changes them.
  credited_total numeric not null default 0 check (credited_total between 0 and total),
  paid_total numeric not null default 0,
  -- Negative when a refund is due.
  balance numeric not null generated always as (total - credited_total - paid_total) stored,
  emailed_on date,
  reminded_on date,
  -- The store's name at issue.
  issued_to text,
  search_text text generated always as (lower(number)) stored,
  check (status in ('draft', 'void') or (number is not null and issued_on is not null)),
  unique (company_id, number),
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, source_doc_id) references sales_docs
);
-- No key has an enum: its operators are not leakproof, so row-level security cannot search by one.
create index on sales_docs (company_id, issued_on);
create index on sales_docs (company_id, due_on);
create index on sales_docs (company_id, total);
create index on sales_docs (company_id, store_id);
create index on sales_docs (company_id, store_id, due_on) include (balance)
  where kind = 'invoice' and status = 'sent' and balance <> 0;
create index on sales_docs (company_id, source_doc_id) where source_doc_id is not null;
create unique index sales_docs_conversion_key on sales_docs (company_id, source_doc_id)
  where kind = 'invoice' and status <> 'void' and source_doc_id is not null;
call internal.protect_table(
  'sales_docs',
  'select, insert, update',
  'seq, vat_groups, credited_total, paid_total, balance'
);

-- Both parties' details, frozen at issue, under the document's id. Kept apart so that lists scan less.
create table sales_parties (
  like internal.company_record including all,
  seller jsonb not null,
  buyer jsonb not null,
  foreign key (company_id, id) references sales_docs
);
call internal.protect_table('sales_parties', 'select, insert', 'seller, buyer');

create type credit_reason as enum ('returned', 'not_returned', 'price_only');

create table sales_lines (
  like internal.company_record including all,
  sales_doc_id uuid not null,
  position int not null,
  -- Null on a line without stock, such as a delivery charge.
  product_id uuid,
  sku text,
  description text not null,
  qty int not null check (qty > 0),
  units_per_carton int,
  unit_price numeric not null check (unit_price >= 0),
  discount_pct numeric check (discount_pct between 0 and 100),
  vat_pct numeric not null check (vat_pct between 0 and 100),
  net numeric not null,
  -- Null on drafts and where the cost was unknown. The current cost is on the stock move.
  cost_at_issue numeric,
  credited_line_id uuid,
  credit_reason credit_reason,
  foreign key (company_id, sales_doc_id) references sales_docs,
  foreign key (company_id, product_id) references products,
  foreign key (company_id, credited_line_id) references sales_lines
);
create index on sales_lines (company_id, sales_doc_id, position) include (product_id, net);
create index on sales_lines (company_id, credited_line_id) where credited_line_id is not null;
call internal.protect_table('sales_lines');

-- For margin reports: a period's moves, and those whose cost is unknown.
create index on stock_moves (company_id, moved_on);
create index on stock_moves (company_id, ref_id, product_id) where value is null;

create type payment_method as enum ('transfer', 'cheque', 'cash', 'other');

create table payments (
  like internal.company_record including all,
  seq bigint generated always as identity,
  store_id uuid not null,
  method payment_method not null,
  paid_on date not null,
  -- Negative for a refund. Zero when one invoice's credit settles another.
  amount numeric not null,
  reference text,
  reversed_at timestamptz,
  foreign key (company_id, store_id) references stores
);
create index on payments (company_id, store_id);
create index on payments (company_id, paid_on, seq);
call internal.protect_table('payments', 'select, insert, update (reversed_at)');

create table payment_allocations (
  like internal.company_record including all,
  payment_id uuid not null,
  sales_doc_id uuid not null,
  amount numeric not null check (amount <> 0),
  unique (company_id, sales_doc_id, payment_id),
  foreign key (company_id, payment_id) references payments,
  foreign key (company_id, sales_doc_id) references sales_docs
);
create index on payment_allocations (company_id, payment_id);
call internal.protect_table('payment_allocations', 'select, insert');
