-- Lets the lists' other sorts and filters read one page of an index, whatever the company's size.

create index on stores (company_id, search_text);
create index on stores (company_id, is_archived, normalize_search(city), id);
create index on products (company_id, search_text);
create index on products (company_id, is_archived, sku, id);
create index on products (company_id, is_archived, family, id);
create index on store_orders (company_id, delivery_date, seq);
create index on bank_lines (company_id, amount, seq);
create index bank_lines_set_aside_idx on bank_lines (company_id, date, seq) where status = 'set_aside';

-- An issued invoice is in none of these.
create index sales_docs_quotes_idx on sales_docs (company_id, issued_on) where kind = 'quote';
create index sales_docs_drafts_idx on sales_docs (company_id, issued_on) where status = 'draft';
create index sales_docs_carried_over_idx on sales_docs (company_id) where is_carried_over;

-- The activity log is read in order of time, so that a date is a bound of the scan.
drop index audit_entries_statements_idx;
create index audit_entries_statements_idx on audit_entries (company_id, at, event_id, user_id)
  include (actor, entity, action) where starts_statement;
create index audit_entries_kinds_idx on audit_entries (company_id, entity, at, event_id)
  include (user_id, actor, action) where starts_statement;
create index audit_entries_deletions_idx on audit_entries (company_id, at, event_id)
  include (user_id, actor, entity) where starts_statement and action = 'delete';
create index audit_entries_other_actors_idx on audit_entries (company_id, at, event_id)
  include (actor, entity, action) where starts_statement and user_id is null;
