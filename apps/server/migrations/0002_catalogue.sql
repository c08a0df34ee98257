-- Suppliers, products, stock, price lists and stores.

create table suppliers (
  like internal.company_record including all,
  version int not null default 1,
  name text not null,
  country text not null,
  currency currency_code not null,
  email text,
  notes text,
  is_archived boolean not null default false,
  search_text text not null generated always as (normalize_search(name)) stored,
  foreign key (company_id) references companies
);
create index on suppliers (company_id, is_archived, search_text, id);
call internal.protect_table('suppliers', 'select, insert, update');

create type supplier_account_status as enum ('pending', 'approved', 'retired');

create table supplier_accounts (
  like internal.company_record including all,
  supplier_id uuid not null,
  currency currency_code not null,
  -- Normalised IBAN or plain account number.
  account_number text not null,
  swift text,
  beneficiary text,
  status supplier_account_status not null,
  foreign key (company_id, supplier_id) references suppliers
);
create index on supplier_accounts (company_id, supplier_id);
create unique index on supplier_accounts (company_id, supplier_id, currency) where status = 'approved';
call internal.protect_table('supplier_accounts', 'select, insert, update (status)');

create table products (
  like internal.company_record including all,
  version int not null default 1,
  sku text not null,
  name text not null,
  family text,
  barcode text,
  photo_file_key uuid,
  thumbnail_file_key uuid,
  units_per_carton int check (units_per_carton > 0),
  carton_cm3 int check (carton_cm3 > 0),
  carton_kg numeric check (carton_kg > 0),
  tariff_code text,
  duty_pct numeric check (duty_pct >= 0),
  vat_pct numeric not null check (vat_pct between 0 and 100),
  threshold int check (threshold >= 0),
  base_price numeric check (base_price >= 0),
  -- The balance after the product's last move. A null value or cost is unknown, not zero.
  on_hand int not null default 0 check (on_hand >= 0),
  stock_value numeric default 0,
  unit_cost numeric,
  is_archived boolean not null default false,
  search_text text not null generated always as (
    normalize_search(name || ' ' || sku || ' ' || coalesce(family, '') || ' ' || coalesce(barcode, ''))
  ) stored,
  foreign key (company_id) references companies,
  foreign key (company_id, photo_file_key) references files,
  foreign key (company_id, thumbnail_file_key) references files
) with (fillfactor = 80);
create unique index products_sku_key on products (company_id, upper(sku));
-- A scanner may report a 12-digit UPC as an EAN-13 with a leading zero.
create unique index products_barcode_key on products (company_id, ltrim(barcode, '0'));
create index on products (company_id, is_archived, search_text, id);
create index on products (company_id, photo_file_key) where photo_file_key is not null;
create index on products (company_id, thumbnail_file_key) where thumbnail_file_key is not null;
call internal.protect_table('products', 'select, insert, update', 'on_hand, stock_value, unit_cost');

create table supplier_products (
  like internal.company_record including all,
  supplier_id uuid not null,
  -- The supplier's code, or the description where it prints none, normalised.
  item_key text not null,
  product_id uuid not null,
  priced_unit text,
  units_per_priced_unit int not null check (units_per_priced_unit > 0),
  last_unit_price numeric not null,
  last_currency currency_code not null,
  unique (company_id, supplier_id, item_key),
  foreign key (company_id, supplier_id) references suppliers,
  foreign key (company_id, product_id) references products
);
call internal.protect_table('supplier_products');

create type stock_move_kind as enum ('receipt', 'sale', 'credit', 'count', 'opening', 'adjustment');

create type adjustment_reason as enum ('damaged', 'lost', 'sample', 'own_use', 'found');

create table stock_moves (
  like internal.company_record including all,
  seq bigint generated always as identity,
  product_id uuid not null,
  kind stock_move_kind not null,
  -- The receipt, sales document, count or adjustment that caused the move.
  ref_id uuid not null,
  -- The sale that a credit move returns, and whose cost it follows.
  source_move_id uuid,
  reason adjustment_reason check ((reason is not null) = (kind = 'adjustment')),
  note text,
  moved_on date not null,
  qty int not null check (qty <> 0),
  -- Signed like qty, in base currency. Null when the cost is unknown.
  value numeric,
  on_hand_after int not null check (on_hand_after >= 0),
  stock_value_after numeric,
  unit_cost_after numeric,
  unique (company_id, ref_id, product_id),
  foreign key (company_id, product_id) references products,
  foreign key (company_id, source_move_id) references stock_moves
);
create index on stock_moves (company_id, product_id, seq);
call internal.protect_table(
  'stock_moves',
  'select, insert, update (value, stock_value_after, unit_cost_after)',
  'seq, on_hand_after, stock_value_after, unit_cost_after'
);

create table stock_counts (
  like internal.company_record including all,
  started_on date not null,
  -- Null while the count is in progress.
  posted_on date,
  foreign key (company_id) references companies
);
-- Two counts in progress could each post the same difference.
create unique index on stock_counts (company_id) where posted_on is null;
call internal.protect_table('stock_counts');

create table stock_count_lines (
  like internal.company_record including all,
  stock_count_id uuid not null,
  product_id uuid not null,
  counted_at timestamptz not null,
  counted_qty int not null check (counted_qty >= 0),
  -- What should have been on the shelf at counted_at.
  expected_qty int not null,
  unique (company_id, stock_count_id, product_id),
  foreign key (company_id, stock_count_id) references stock_counts on delete cascade,
  foreign key (company_id, product_id) references products
);
call internal.protect_table('stock_count_lines');

create table price_lists (
  like internal.company_record including all,
  version int not null default 1,
  name text not null,
  markup_pct numeric check (markup_pct >= 0),
  -- Applies to the stores that have no list of their own.
  is_default boolean not null default false,
  is_archived boolean not null default false,
  search_text text not null generated always as (normalize_search(name)) stored,
  foreign key (company_id) references companies
);
create unique index on price_lists (company_id) where is_default;
call internal.protect_table('price_lists', 'select, insert, update');

create table price_overrides (
  like internal.company_record including all,
  price_list_id uuid not null,
  product_id uuid not null,
  price numeric not null check (price >= 0),
  unique (company_id, price_list_id, product_id),
  foreign key (company_id, price_list_id) references price_lists,
  foreign key (company_id, product_id) references products
);
call internal.protect_table('price_overrides');

create type vat_treatment as enum ('domestic', 'intra_eu', 'export');

create table stores (
  like internal.company_record including all,
  version int not null default 1,
  name text not null,
  street text not null,
  postal_code text,
  city text not null,
  country text not null,
  lat float8,
  lng float8,
  pin_precision pin_precision,
  opens_at time,
  closes_at time,
  contact_name text,
  email text,
  phone text,
  language language_code not null,
  -- Where invoices and reminders go, when that is not the contact.
  billing_email text,
  -- The registered name, when it is not the name over the door.
  legal_name text,
  siret text,
  vat_number text,
  vat_treatment vat_treatment not null default 'domestic',
  payment_term_days int not null default 30 check (payment_term_days >= 0),
  price_list_id uuid,
  is_archived boolean not null default false,
  search_text text not null generated always as (normalize_search(name || ' ' || city)) stored,
  foreign key (company_id) references companies,
  foreign key (company_id, price_list_id) references price_lists
);
create index on stores (company_id, is_archived, search_text, id);
call internal.protect_table('stores', 'select, insert, update');
