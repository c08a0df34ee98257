-- Keeps searches and lists of open records as fast in a large company as in a small one.

create extension if not exists btree_gin with schema public;

-- Every search reads the whole pending list, so it is kept short.
create index on products using gin (company_id, search_text gin_trgm_ops) with (gin_pending_list_limit = 256);
create index on stores using gin (company_id, search_text gin_trgm_ops) with (gin_pending_list_limit = 256);
create index on sales_docs using gin (company_id, search_text gin_trgm_ops) with (gin_pending_list_limit = 256);
create index on store_orders using gin (company_id, search_text gin_trgm_ops) with (gin_pending_list_limit = 256);
create index on bank_lines using gin (company_id, search_text gin_trgm_ops) with (gin_pending_list_limit = 256);

-- LIKE is not leakproof, so it cannot use an index under row-level security. This function applies the
-- company scope itself. Null means more than `max_count` matches.
create function find_search_matches(target regclass, word text, max_count int) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  pattern text := '%' || regexp_replace(normalize_search(word), '[\\%_]', '\\\&', 'g') || '%';
  ids uuid[];
begin
  execute format('select array(select id from %s where company_id = $1 and search_text like $2 limit $3)', target)
    into ids using current_company_id(), pattern, max_count + 1;
  return case when cardinality(ids) <= max_count then ids end;
end $$;
revoke execute on function find_search_matches from public;
grant execute on function find_search_matches to iom_app;

-- Enum comparisons are not leakproof either, so statuses go in an index's predicate and not in its key.
drop index store_orders_company_id_status_invoice_id_idx;
create index store_orders_open_idx on store_orders (company_id, seq)
  where status in ('submitted', 'confirmed', 'prepared', 'out_for_delivery')
    or (status = 'delivered' and invoice_id is null);
create index on store_orders (company_id, invoice_id) where invoice_id is not null;
create index imports_open_idx on imports (company_id, id) where status not in ('received', 'cancelled');

-- For the port terms that were typed last.
create index on containers (company_id, coalesce(arrived_on, eta) desc nulls last) where free_days is not null;
create index on containers (company_id, coalesce(arrived_on, eta) desc nulls last) where daily_charge is not null;
