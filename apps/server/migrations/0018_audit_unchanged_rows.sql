-- The audit trigger compares rows before it converts them to JSON, which costs five times more.
-- Every stock move updates products in unaudited columns only.

create or replace function internal.write_audit_entries() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  omitted text[] := array['company_id', 'id', 'created_at', 'version', 'search_text'] || tg_argv;
  current_event_id bigint := nullif(current_setting('app.audit_event_id', true), '');
  parents internal.audit_parents;
  omitted_as_nulls jsonb;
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
    -- A row's seq never changes, and orders the entries.
    omitted := array_remove(omitted, 'seq');
    omitted_as_nulls := jsonb_object(omitted, array_fill(null::text, array[cardinality(omitted)]));
    -- A full join rules out a nested loop, which a plan cached for one row would reuse for thousands.
    with versions as materialized (
      select n.company_id, n.id, to_jsonb(o) - omitted as before, to_jsonb(n) - omitted as after
      from old_rows o full join new_rows n on (n.company_id, n.id) = (o.company_id, o.id)
      where jsonb_populate_record(o, omitted_as_nulls) *<> jsonb_populate_record(n, omitted_as_nulls)
    )
    insert into audit_entries (
      company_id, event_id, starts_statement, action, entity, entity_id, before, after,
      record_id, related_id, former_related_id
    )
    select v.company_id, current_event_id, row_number() over oldest_first = 1, 'update', tg_table_name, v.id,
      changed.before, changed.after,
      coalesce((v.after ->> parents.record_column)::uuid, v.id), (v.after ->> parents.related_column)::uuid,
      (changed.before ->> parents.related_column)::uuid
    from versions v, lateral (
      select jsonb_object_agg(key, v.before -> key) as before, jsonb_object_agg(key, value) as after
      from jsonb_each(v.after)
      where value <> v.before -> key
    ) changed
    where v.before <> v.after
    -- Otherwise the update's plan would decide which record an event is named after.
    window oldest_first as (order by v.after -> 'seq');
  end if;
  return null;
end $$;
