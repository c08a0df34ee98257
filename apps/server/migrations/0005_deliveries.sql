-- Store orders, rounds and the links of the portals.

create type store_order_status as enum (
  'submitted', 'confirmed', 'prepared', 'out_for_delivery', 'delivered', 'rejected', 'cancelled'
);

create table store_orders (
  like internal.company_record including all,
  seq bigint generated always as identity,
  version int not null default 1,
  number text not null,
  store_id uuid not null,
  status store_order_status not null default 'submitted',
  delivery_date date,
  notes text,
  -- Why the order was rejected or cancelled. The store reads it.
  closing_reason text,
  -- The order whose missing units this one makes up for.
  source_order_id uuid,
  -- When the goods left the shelf. A stock count needs it.
  picked_at timestamptz,
  -- Set when the invoice is issued, which ends the reservation.
  invoice_id uuid,
  search_text text not null generated always as (normalize_search(number)) stored,
  check (status not in ('prepared', 'out_for_delivery', 'delivered') or picked_at is not null),
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, source_order_id) references store_orders,
  foreign key (company_id, invoice_id) references sales_docs
);
create index on store_orders (company_id, seq);
create index on store_orders (company_id, store_id, seq);
create index on store_orders (company_id, source_order_id) where source_order_id is not null;
create index on store_orders (company_id, status, invoice_id);
call internal.protect_table('store_orders', 'select, insert, update', 'seq');

create table store_order_lines (
  like internal.company_record including all,
  store_order_id uuid not null,
  position int not null,
  product_id uuid not null,
  units_per_carton int not null check (units_per_carton > 0),
  -- Frozen at submission. Null is "on request".
  unit_price numeric,
  ordered_qty int not null check (ordered_qty > 0),
  confirmed_qty int check (confirmed_qty between 0 and ordered_qty),
  picked_qty int check (picked_qty between 0 and confirmed_qty),
  delivered_qty int check (delivered_qty between 0 and confirmed_qty),
  short_pick_reason text,
  -- Follows the order's status and invoice, so that a product's reservations are summed without a join.
  is_reserved boolean not null,
  unique (company_id, store_order_id, product_id),
  foreign key (company_id, store_order_id) references store_orders deferrable initially deferred,
  foreign key (company_id, product_id) references products
);
create index on store_order_lines (company_id, product_id) where is_reserved;
call internal.protect_table('store_order_lines', 'select, insert, update', 'is_reserved');

create table restock_watches (
  like internal.company_record including all,
  store_id uuid not null,
  product_id uuid not null,
  notified_at timestamptz,
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, product_id) references products
);
create unique index on restock_watches (company_id, product_id, store_id) where notified_at is null;
create index on restock_watches (company_id, store_id);
call internal.protect_table('restock_watches');

create type round_status as enum ('draft', 'published', 'active', 'done');
create type round_timing as enum ('road', 'approximate', 'no_routing', 'routing_failed', 'pin_missing');

create table rounds (
  like internal.company_record including all,
  version int not null default 1,
  date date not null,
  number int not null,
  status round_status not null default 'draft',
  departs_at timestamptz not null,
  unload_minutes int not null,
  timing round_timing not null default 'no_routing',
  -- Driving seconds [from][to]: index 0 is the depot, and a stop's index is its position + 1.
  durations jsonb,
  returns_at timestamptz,
  started_at timestamptz,
  -- Cleared when the round ends, and kept out of the audit log.
  driver_lat float8,
  driver_lng float8,
  driver_located_at timestamptz,
  ended_at timestamptz,
  foreign key (company_id) references companies
);
create unique index on rounds (company_id, date, number);
call internal.protect_table(
  'rounds', unaudited_columns => 'durations, driver_lat, driver_lng, driver_located_at'
);

create type stop_outcome as enum ('delivered', 'partly_delivered', 'refused', 'closed', 'skipped');

create table stops (
  like internal.company_record including all,
  round_id uuid not null,
  store_id uuid not null,
  position int not null,
  planned_eta timestamptz,
  outcome stop_outcome,
  ended_at timestamptz,
  signer_name text,
  signature_file_key uuid,
  driver_note text,
  unique (company_id, round_id, store_id),
  foreign key (company_id, round_id) references rounds on delete cascade,
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, signature_file_key) references files
);
call internal.protect_table('stops');

-- An undelivered order is planned again, so it can belong to several stops over time.
create table stop_orders (
  like internal.company_record including all,
  stop_id uuid not null,
  store_order_id uuid not null,
  unique (company_id, stop_id, store_order_id),
  foreign key (company_id, stop_id) references stops on delete cascade,
  foreign key (company_id, store_order_id) references store_orders
);
create index on stop_orders (company_id, store_order_id);
call internal.protect_table('stop_orders');

-- Before its round starts, an order leaves its stop by being cancelled, handed over or given
-- another date.
create view planned_orders with (security_invoker = true) as
select so.stop_id, so.store_order_id, s.round_id, s.outcome, r.status as round_status
from stop_orders so
join stops s on (s.company_id, s.id) = (so.company_id, so.stop_id)
join rounds r on (r.company_id, r.id) = (s.company_id, s.round_id)
where r.status in ('active', 'done') or (
  -- As a join, outdated statistics let the planner pair every order with every round.
  select o.status in ('confirmed', 'prepared') and o.delivery_date = r.date
  from store_orders o where (o.company_id, o.id) = (so.company_id, so.store_order_id)
);
grant select on planned_orders to iom_app;

create type link_kind as enum ('store', 'catalogue', 'picker', 'driver');

create table links (
  like internal.company_record including all,
  kind link_kind not null,
  -- Kept readable, because members copy a link again at any time.
  token text not null unique check (length(token) = 32),
  store_id uuid,
  round_id uuid,
  price_list_id uuid,
  expires_at timestamptz,
  revoked_at timestamptz,
  check ((kind = 'store') = (store_id is not null)),
  check ((kind in ('picker', 'driver')) = (round_id is not null)),
  foreign key (company_id) references companies,
  foreign key (company_id, store_id) references stores,
  foreign key (company_id, round_id) references rounds on delete cascade,
  foreign key (company_id, price_list_id) references price_lists
);
create index on links (company_id, round_id) where round_id is not null;
create unique index on links (company_id, store_id) where revoked_at is null;
call internal.protect_table('links', 'select, insert, update', 'token');
