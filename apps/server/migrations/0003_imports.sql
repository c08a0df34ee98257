-- Exchange rates, imports, containers, their costs and receipts.

-- In order of precedence among records of one date, lowest first.
create type rate_source as enum ('bundled', 'ecb', 'bank', 'typed');

create table exchange_rates (
  like internal.company_record including all,
  base currency_code not null,
  date date not null,
  source rate_source not null,
  -- Units of each currency per unit of base, as decimal strings: {"EUR": "0.93"}.
  rates jsonb not null,
  unique (company_id, date, source, base),
  foreign key (company_id) references companies
);
call internal.protect_table('exchange_rates');

-- An ECB file holds thousands of days. The audit log records the import, not each day.
create table rate_imports (
  like internal.company_record including all,
  first_date date not null,
  last_date date not null,
  day_count int not null,
  foreign key (company_id) references companies
);
call internal.protect_table('rate_imports', 'select, insert');

create table ecb_rates (
  company_id uuid not null default current_company_id() references companies,
  date date not null,
  -- Units of each currency per euro, as decimal strings.
  rates jsonb not null,
  primary key (company_id, date)
);
call internal.scope_table('ecb_rates', 'select, insert, update');

create type import_status as enum (
  'quoted', 'deposit_paid', 'production', 'shipped', 'telex_released', 'arrived', 'received', 'cancelled'
);

create table imports (
  like internal.company_record including all,
  seq bigint generated always as identity,
  version int not null default 1,
  supplier_id uuid not null,
  ref text not null,
  status import_status not null default 'quoted',
  currency currency_code not null,
  incoterm text,
  deposit_pct numeric check (deposit_pct between 0 and 100),
  -- Lines plus charges, in the import's currency.
  total numeric not null check (total >= 0),
  proforma_file_key uuid,
  -- As printed on the proforma. The verdict is derived, so it follows the supplier's accounts.
  bank_account_number text,
  bank_swift text,
  bank_beneficiary text,
  search_text text not null generated always as (normalize_search(ref)) stored,
  foreign key (company_id, supplier_id) references suppliers,
  foreign key (company_id, proforma_file_key) references files
);
create unique index imports_ref_key on imports (company_id, supplier_id, upper(ref))
  where status <> 'cancelled';
create index on imports (company_id, seq);
call internal.protect_table('imports', 'select, insert, update', 'seq');

create table import_stages (
  like internal.company_record including all,
  import_id uuid not null,
  status import_status not null,
  reached_on date not null,
  unique (company_id, import_id, status),
  foreign key (company_id, import_id) references imports
);
call internal.protect_table('import_stages');

create table import_lines (
  like internal.company_record including all,
  import_id uuid not null,
  position int not null,
  product_id uuid not null,
  supplier_code text,
  description text not null,
  -- Quantity and price in the supplier's unit: 1,850 dozen at 4.20.
  priced_qty numeric not null check (priced_qty > 0),
  priced_unit text,
  unit_price numeric not null check (unit_price >= 0),
  amount numeric not null,
  units_per_priced_unit int not null check (units_per_priced_unit > 0),
  -- In stock units, like units_per_carton.
  qty int not null check (qty = priced_qty * units_per_priced_unit),
  units_per_carton int check (units_per_carton > 0),
  carton_cm3 int check (carton_cm3 > 0),
  foreign key (company_id, import_id) references imports,
  foreign key (company_id, product_id) references products
);
create index on import_lines (company_id, import_id, position);
create index on import_lines (company_id, product_id);
call internal.protect_table('import_lines');

create table import_charges (
  like internal.company_record including all,
  import_id uuid not null,
  position int not null,
  label text not null,
  -- Negative for a discount.
  amount numeric not null,
  foreign key (company_id, import_id) references imports
);
create index on import_charges (company_id, import_id);
call internal.protect_table('import_charges');

create table supplier_credits (
  like internal.company_record including all,
  version int not null default 1,
  import_id uuid not null,
  -- Null spreads the credit over the import by line value.
  import_line_id uuid,
  label text not null,
  amount numeric not null check (amount > 0),
  credited_on date not null,
  foreign key (company_id, import_id) references imports,
  foreign key (company_id, import_line_id) references import_lines
);
create index on supplier_credits (company_id, import_id);
call internal.protect_table('supplier_credits');

create table supplier_payments (
  like internal.company_record including all,
  version int not null default 1,
  import_id uuid not null,
  paid_on date not null,
  -- In the import's currency.
  amount numeric not null check (amount > 0),
  -- Base currency paid, without fees. Null until the bank's figure is known.
  base_amount numeric check (base_amount > 0),
  proof_file_key uuid,
  foreign key (company_id, import_id) references imports,
  foreign key (company_id, proof_file_key) references files
);
create index on supplier_payments (company_id, import_id);
call internal.protect_table('supplier_payments');

create type bank_check_method as enum ('known_phone', 'video_call', 'in_person', 'other');

-- Valid only while the import's bank details equal the ones recorded here.
create table bank_acknowledgements (
  like internal.company_record including all,
  import_id uuid not null,
  user_id uuid not null,
  account_number text not null,
  swift text,
  beneficiary text,
  check_method bank_check_method not null,
  note text,
  foreign key (company_id, import_id) references imports,
  foreign key (company_id, user_id) references users
);
create index on bank_acknowledgements (company_id, import_id);
call internal.protect_table('bank_acknowledgements', 'select, insert');

-- Factory photos and other documents: the file's kind tells them apart.
create table import_files (
  like internal.company_record including all,
  import_id uuid not null,
  file_key uuid not null,
  unique (company_id, import_id, file_key),
  foreign key (company_id, import_id) references imports,
  foreign key (company_id, file_key) references files
);
call internal.protect_table('import_files');

create type transport_mode as enum ('sea', 'groupage', 'air', 'road');
create type eta_source as enum ('typed', 'tracked', 'document');

create table containers (
  like internal.company_record including all,
  version int not null default 1,
  mode transport_mode not null,
  -- Not unique: container numbers are reused.
  number text check (number ~ '^[A-Z]{4}[0-9]{7}$'),
  bill_of_lading_number text,
  bill_of_lading_file_key uuid,
  vessel_name text,
  vessel_imo text,
  voyage text,
  port_loading text,
  port_discharge text,
  etd date,
  typed_eta date,
  tracked_eta date,
  document_eta date,
  eta date generated always as (coalesce(typed_eta, tracked_eta, document_eta)) stored,
  eta_source eta_source generated always as (
    case
      when typed_eta is not null then 'typed'::eta_source
      when tracked_eta is not null then 'tracked'
      when document_eta is not null then 'document'
    end
  ) stored,
  arrived_on date,
  search_text text not null generated always as (
    normalize_search(
      coalesce(number, '') || ' ' || coalesce(bill_of_lading_number, '') || ' ' ||
      coalesce(vessel_name, '') || ' ' || coalesce(port_loading, '') || ' ' || coalesce(port_discharge, '')
    )
  ) stored,
  foreign key (company_id) references companies,
  foreign key (company_id, bill_of_lading_file_key) references files
);
create index on containers (company_id, eta);
call internal.protect_table('containers', unaudited_columns => 'eta, eta_source');

-- A tracked ETA holds for one vessel and one port.
create function internal.clear_tracked_eta() returns trigger language plpgsql as $$
begin
  new.tracked_eta := null;
  return new;
end $$;

create trigger clear_tracked_eta before update on containers for each row
when (old.vessel_imo is distinct from new.vessel_imo or old.port_discharge is distinct from new.port_discharge)
execute function internal.clear_tracked_eta();

-- The unique key is what sends an alert once, however many servers run the check.
create table port_alerts (
  like internal.company_record including all,
  container_id uuid not null,
  eta date not null,
  -- The date announced before, when this alert is a delay.
  previous_eta date,
  is_dismissed boolean not null default false,
  unique (company_id, container_id, eta),
  foreign key (company_id, container_id) references containers on delete cascade
);
call internal.protect_table('port_alerts', 'select, insert, update');

create table container_etas (
  like internal.company_record including all,
  container_id uuid not null,
  eta date not null,
  source eta_source not null,
  foreign key (company_id, container_id) references containers on delete cascade
);
create index on container_etas (company_id, container_id);
call internal.protect_table('container_etas', 'select, insert');

create table vessel_positions (
  like internal.company_record including all,
  container_id uuid not null,
  vessel_imo text not null,
  lat float8 not null,
  lng float8 not null,
  reported_at timestamptz not null,
  unique (company_id, container_id, vessel_imo, reported_at),
  foreign key (company_id, container_id) references containers on delete cascade
);
call internal.scope_table('vessel_positions');

-- The units of an import line that travel together. A line's lots add up to its quantity.
create table lots (
  like internal.company_record including all,
  seq bigint generated always as identity,
  import_line_id uuid not null,
  container_id uuid,
  qty int not null check (qty > 0),
  foreign key (company_id, import_line_id) references import_lines on delete cascade,
  foreign key (company_id, container_id) references containers
);
create index on lots (company_id, import_line_id);
create index on lots (company_id, container_id);
call internal.protect_table('lots', unaudited_columns => 'seq');

create type cost_type as enum ('freight', 'forwarder', 'customs', 'bank_fee', 'other');
create type cost_basis as enum ('volume', 'value', 'weight', 'duty');

-- Falls on the lots that match every one of container_id, import_id and import_line_id that is set.
create table cost_entries (
  like internal.company_record including all,
  seq bigint generated always as identity,
  version int not null default 1,
  container_id uuid,
  import_id uuid,
  import_line_id uuid,
  -- Set on the fee of a transfer, which is removed with it.
  supplier_payment_id uuid,
  type cost_type not null,
  basis cost_basis not null default 'volume',
  label text,
  billed_on date not null,
  -- The bill's total. Negative for a credit.
  amount numeric not null,
  -- The recoverable VAT within amount, which is not a cost.
  vat_amount numeric,
  currency currency_code not null,
  -- Null uses the reference rate of billed_on.
  fx_rate numeric check (fx_rate > 0),
  is_estimate boolean not null default false,
  file_key uuid,
  check (container_id is not null or import_id is not null),
  check (import_line_id is null or import_id is not null),
  check (basis <> 'duty' or (type = 'customs' and container_id is not null)),
  unique (company_id, supplier_payment_id),
  foreign key (company_id, container_id) references containers,
  foreign key (company_id, import_id) references imports,
  foreign key (company_id, import_line_id) references import_lines,
  foreign key (company_id, supplier_payment_id) references supplier_payments on delete cascade,
  foreign key (company_id, file_key) references files
);
create index on cost_entries (company_id, container_id);
create index on cost_entries (company_id, import_id);
call internal.protect_table('cost_entries', unaudited_columns => 'seq');

create table receipts (
  like internal.company_record including all,
  seq bigint generated always as identity,
  import_id uuid not null,
  received_on date not null,
  foreign key (company_id, import_id) references imports
);
create index on receipts (company_id, import_id);
call internal.protect_table('receipts', 'select, insert', 'seq');

create table receipt_lines (
  like internal.company_record including all,
  receipt_id uuid not null,
  lot_id uuid not null,
  good_qty int not null check (good_qty >= 0),
  damaged_qty int not null check (damaged_qty >= 0),
  missing_qty int not null check (missing_qty >= 0),
  unique (company_id, lot_id, receipt_id),
  foreign key (company_id, receipt_id) references receipts,
  foreign key (company_id, lot_id) references lots
);
call internal.protect_table('receipt_lines', 'select, insert');
