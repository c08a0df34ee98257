-- What the forecasts cannot derive. Amounts are in base currency.

alter table containers
  add column free_days int check (free_days >= 0),
  add column daily_charge numeric check (daily_charge >= 0),
  add column has_papers boolean not null default false,
  add column pickup_on date,
  add column left_port_on date;

-- A typed value counts only while there is too little history to measure it.
alter table suppliers add column typed_lead_days int check (typed_lead_days > 0);
alter table products add column typed_monthly_sales int check (typed_monthly_sales >= 0);

alter table companies
  add column typed_balance numeric,
  add column typed_balance_on date,
  add check ((typed_balance is null) = (typed_balance_on is null)),
  add column weekly_outgoings numeric check (weekly_outgoings >= 0),
  -- How long before the arrival a supplier's balance is paid.
  add column balance_advance_days int check (balance_advance_days >= 0),
  add column freight_per_m3 numeric check (freight_per_m3 >= 0),
  add column customs_per_m3 numeric check (customs_per_m3 >= 0),
  add column fees_per_m3 numeric check (fees_per_m3 >= 0);

-- The pace of sales reads these two indexes, and never the table.
drop index stock_moves_company_id_moved_on_idx;
create index on stock_moves (company_id, moved_on) include (product_id, kind, qty);
create index stock_moves_stockouts_idx on stock_moves (company_id, product_id)
  include (moved_on, qty, on_hand_after) where on_hand_after = 0 or on_hand_after = qty;

-- For a supplier's latest imports.
create index on imports (company_id, supplier_id, seq);
