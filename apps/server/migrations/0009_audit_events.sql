-- Groups audit entries into events, one per transaction, and files each entry under its records.

-- The columns that hold the records in whose history a table's rows appear. The default is the row itself.
create table internal.audit_parents (
  entity text primary key,
  record_column text not null,
  related_column text
);

insert into internal.audit_parents values
  ('bank_acknowledgements', 'import_id', null),
  ('bank_matches', 'bank_line_id', 'target_id'),
  ('container_etas', 'container_id', null),
  ('cost_entries', 'container_id', 'import_id'),
  ('import_charges', 'import_id', null),
  ('import_files', 'import_id', null),
  ('import_lines', 'import_id', null),
  ('import_stages', 'import_id', null),
  ('links', 'store_id', 'round_id'),
  ('lots', 'import_line_id', 'container_id'),
  ('payment_allocations', 'sales_doc_id', null),
  ('payment_drafts', 'id', 'import_id'),
  ('payments', 'id', 'store_id'),
  ('port_alerts', 'container_id', null),
  ('price_overrides', 'price_list_id', 'product_id'),
  ('receipt_lines', 'receipt_id', null),
  ('receipts', 'import_id', null),
  ('restock_watches', 'store_id', null),
  ('sales_docs', 'id', 'source_doc_id'),
  ('sales_lines', 'sales_doc_id', null),
  ('stock_count_lines', 'stock_count_id', null),
  ('stock_moves', 'product_id', null),
  ('stop_orders', 'stop_id', 'store_order_id'),
  ('stops', 'round_id', null),
  ('store_order_lines', 'store_order_id', null),
  ('supplier_accounts', 'supplier_id', null),
  ('supplier_credits', 'import_id', null),
  ('supplier_payments', 'import_id', null),
  ('supplier_products', 'supplier_id', null);

alter table audit_entries
  add event_id bigint,
  -- Marks the first entry of a statement. The others share its actor, time, entity and action.
  add starts_statement boolean,
  add record_id uuid,
  add related_id uuid,
  -- Set when an update moves the row away from a related record.
  add former_related_id uuid;

-- An update holds its changed columns only, so a parent's id comes from the row's earlier entries.
create function internal.find_audited_id(entry audit_entries, column_name text) returns uuid
language sql stable strict
return (
  select (earlier.after ->> column_name)::uuid from audit_entries earlier
  where earlier.company_id = entry.company_id and earlier.entity_id = entry.entity_id
    and earlier.entity = entry.entity and earlier.seq <= entry.seq and earlier.after ? column_name
  order by earlier.seq desc limit 1
);

update audit_entries entry set
  event_id = grouped.event_id,
  starts_statement = grouped.starts_statement,
  record_id = coalesce(internal.find_audited_id(entry, grouped.record_column), entry.entity_id),
  related_id = internal.find_audited_id(entry, grouped.related_column),
  former_related_id = case when entry.action = 'update' then (entry.before ->> grouped.related_column)::uuid end
from (
  select company_id, seq, record_column, related_column,
    dense_rank() over (partition by company_id order by at, actor) as event_id,
    seq = min(seq) over (partition by company_id, at, actor, entity, action) as starts_statement
  from audit_entries left join internal.audit_parents using (entity)
) grouped
where (grouped.company_id, grouped.seq) = (entry.company_id, entry.seq);

drop function internal.find_audited_id;
drop index audit_entries_company_id_entity_id_idx;

alter table audit_entries
  alter starts_statement set not null,
  alter record_id set not null,
  drop constraint audit_entries_pkey,
  add primary key (company_id, event_id, seq);

-- Every write pays for these indexes, so all but the first are partial.
create index on audit_entries (company_id, record_id, event_id);
create index on audit_entries (company_id, related_id, event_id) where related_id is not null;
create index on audit_entries (company_id, former_related_id, event_id) where former_related_id is not null;
create index audit_entries_statements_idx on audit_entries (company_id, event_id)
  include (at, user_id, actor, entity, action) where starts_statement;
create index audit_entries_former_values_idx on audit_entries (company_id, entity_id)
  where action = 'delete' or before ? 'currency' or before ? 'last_currency';

-- The time in microseconds, because members see event ids, and a sequence would tell them how busy other
-- companies are. The lock lasts until the commit, so no other transaction takes the same microsecond.
create function internal.allocate_audit_event_id() returns bigint language plpgsql as $$
declare
  event_id bigint;
begin
  loop
    event_id := extract(epoch from clock_timestamp()) * 1000000;
    exit when pg_try_advisory_xact_lock(event_id);
  end loop;
  return event_id;
end $$;

create or replace function internal.write_audit_entries() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  omitted text[] := array['company_id', 'id', 'created_at', 'version', 'search_text'] || tg_argv;
  current_event_id bigint := nullif(current_setting('app.audit_event_id', true), '');
  parents internal.audit_parents;
begin
  if current_event_id is null then
    current_event_id := set_config('app.audit_event_id', internal.allocate_audit_event_id()::text, true);
  end if;
  select * into parents from internal.audit_parents where entity = tg_table_name::text collate "default";

  if tg_op = 'INSERT' then
    with versions as materialized (
      select n.company_id, n.id, jsonb_strip_nulls(to_jsonb(n) - omitted) as after from new_rows n
    )
    insert into audit_entries (
      company_id, event_id, starts_statement, action, entity, entity_id, after, record_id, related_id
    )
    select v.company_id, current_event_id, row_number() over () = 1, 'create', tg_table_name, v.id, v.after,
      coalesce((v.after ->> parents.record_column)::uuid, v.id), (v.after ->> parents.related_column)::uuid
    from versions v;
  elsif tg_op = 'DELETE' then
    with versions as materialized (
      select o.company_id, o.id, jsonb_strip_nulls(to_jsonb(o) - omitted) as before from old_rows o
    )
    insert into audit_entries (
      company_id, event_id, starts_statement, action, entity, entity_id, before, record_id, related_id
    )
    select v.company_id, current_event_id, row_number() over () = 1, 'delete', tg_table_name, v.id, v.before,
      coalesce((v.before ->> parents.record_column)::uuid, v.id), (v.before ->> parents.related_column)::uuid
    from versions v;
  else
    -- A full join rules out a nested loop, which a plan cached for one row would reuse for thousands.
    with versions as materialized (
      select n.company_id, n.id, to_jsonb(o) - omitted as before, to_jsonb(n) - omitted as after
      from old_rows o full join new_rows n on (n.company_id, n.id) = (o.company_id, o.id)
    )
    insert into audit_entries (
      company_id, event_id, starts_statement, action, entity, entity_id, before, after,
      record_id, related_id, former_related_id
    )
    select v.company_id, current_event_id, row_number() over () = 1, 'update', tg_table_name, v.id,
      changed.before, changed.after,
      coalesce((v.after ->> parents.record_column)::uuid, v.id), (v.after ->> parents.related_column)::uuid,
      (changed.before ->> parents.related_column)::uuid
    from versions v, lateral (
      select jsonb_object_agg(key, v.before -> key) as before, jsonb_object_agg(key, value) as after
      from jsonb_each(v.after)
      where value <> v.before -> key
    ) changed
    where v.before <> v.after;
  end if;
  return null;
end $$;
