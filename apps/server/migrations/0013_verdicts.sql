-- What a member typed for a quote's verdict. Null takes the default.
create table import_assumptions (
  like internal.company_record including all,
  import_id uuid not null,
  exchange_rate numeric check (exchange_rate > 0),
  -- The rate is ignored once the import is in another currency.
  rate_currency currency_code,
  freight_per_m3 numeric check (freight_per_m3 >= 0),
  fees_per_m3 numeric check (fees_per_m3 >= 0),
  duty_pct numeric check (duty_pct between 0 and 100),
  target_margin_pct numeric check (target_margin_pct between 0 and 100),
  ft20_cost numeric check (ft20_cost >= 0),
  ft40_cost numeric check (ft40_cost >= 0),
  ft40_high_cube_cost numeric check (ft40_high_cube_cost >= 0),
  unique (company_id, import_id),
  foreign key (company_id, import_id) references imports
);
call internal.protect_table('import_assumptions', 'select, insert, update');

create table import_line_assumptions (
  like internal.company_record including all,
  import_id uuid not null,
  import_line_id uuid not null,
  selling_price numeric check (selling_price >= 0),
  duty_pct numeric check (duty_pct between 0 and 100),
  unique (company_id, import_line_id),
  foreign key (company_id, import_line_id) references import_lines on delete cascade,
  foreign key (company_id, import_id) references imports
);
create index on import_line_assumptions (company_id, import_id);
call internal.protect_table('import_line_assumptions');

insert into internal.audit_parents values
  ('import_assumptions', 'import_id', null),
  ('import_line_assumptions', 'import_id', null);

-- For a container's payback, which takes each return off its sale.
create index on stock_moves (company_id, product_id, source_move_id) where source_move_id is not null;
