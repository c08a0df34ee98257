-- Company scope, audit, sign-in, idempotency, jobs and files.

create extension if not exists unaccent with schema public;

-- Requests run as this role, because table owners and superusers bypass row-level security.
-- Roles belong to the cluster, so another database may have created or granted it already.
do $$
begin
  if not exists (select from pg_roles where rolname = 'iom_app') then
    create role iom_app nologin;
  end if;
exception when duplicate_object or unique_violation then null;
end $$;

do $$
begin
  grant iom_app to current_user;
exception
  when unique_violation then null;
  when insufficient_privilege then
    if not pg_has_role('iom_app', 'member') then raise; end if;
end $$;

-- iom_app has no privilege on this schema.
create schema internal;

create domain currency_code as text check (value ~ '^[A-Z]{3}$');
create type language_code as enum ('en', 'fr');

-- An unset setting reads as an empty string once a transaction on the connection has set it.
create function current_company_id() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.company_id', true), '')::uuid;

create function request_time() returns timestamptz language sql stable parallel safe
  return coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now());

-- Naming the dictionary makes the result independent of search_path, hence immutable.
create function normalize_search(value text) returns text language sql immutable parallel safe
  return lower(public.unaccent('public.unaccent'::regdictionary, value));

-- Column template of every company table. Clients generate ids, so ids are unique per company only.
create table internal.company_record (
  company_id uuid not null default current_company_id(),
  id uuid not null default gen_random_uuid(),
  created_at timestamptz not null default request_time(),
  primary key (company_id, id)
);

create procedure internal.scope_table(
  target regclass,
  privileges text default 'select, insert, update, delete'
) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', target);
  execute format('create policy company_scope on %s using (company_id = current_company_id())', target);
  execute format('grant %s on %s to iom_app', privileges, target);
end $$;

create type audit_action as enum ('create', 'update', 'delete');

create table audit_entries (
  company_id uuid not null default current_company_id(),
  seq bigint generated always as identity,
  at timestamptz not null default request_time(),
  user_id uuid default nullif(current_setting('app.user_id', true), '')::uuid,
  actor text not null default coalesce(nullif(current_setting('app.actor', true), ''), session_user),
  action audit_action not null,
  entity text not null,
  entity_id uuid not null,
  -- Changed columns only. Read them as text: JSON.parse would turn amounts into floats.
  before jsonb,
  after jsonb,
  primary key (company_id, seq)
);
create index on audit_entries (company_id, entity_id);
call internal.scope_table('audit_entries', 'select');

-- Statement-level, so that a write of many rows costs one insert. Arguments are columns to omit.
create function internal.write_audit_entries() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  omitted text[] := array['company_id', 'id', 'created_at', 'version', 'search_text'] || tg_argv;
begin
  if tg_op = 'INSERT' then
    insert into audit_entries (company_id, action, entity, entity_id, after)
    select n.company_id, 'create', tg_table_name, n.id, jsonb_strip_nulls(to_jsonb(n) - omitted)
    from new_rows n;
  elsif tg_op = 'DELETE' then
    insert into audit_entries (company_id, action, entity, entity_id, before)
    select o.company_id, 'delete', tg_table_name, o.id, jsonb_strip_nulls(to_jsonb(o) - omitted)
    from old_rows o;
  else
    -- A full join rules out a nested loop, which a plan cached for one row would reuse for thousands.
    with versions as materialized (
      select n.company_id, n.id, to_jsonb(o) - omitted as before, to_jsonb(n) - omitted as after
      from old_rows o full join new_rows n on (n.company_id, n.id) = (o.company_id, o.id)
    )
    insert into audit_entries (company_id, action, entity, entity_id, before, after)
    select v.company_id, 'update', tg_table_name, v.id, changed.before, changed.after
    from versions v, lateral (
      select jsonb_object_agg(key, v.before -> key) as before, jsonb_object_agg(key, value) as after
      from jsonb_each(v.after)
      where value <> v.before -> key
    ) changed
    where v.before <> v.after;
  end if;
  return null;
end $$;

create procedure internal.audit_table(target regclass, omitted_columns text default '')
language plpgsql as $$
declare
  template text := 'create trigger audit_%2$s after %2$s on %1$s referencing %3$s
    for each statement execute function internal.write_audit_entries(%4$s)';
begin
  execute format(template, target, 'insert', 'new table new_rows', omitted_columns);
  execute format(template, target, 'update', 'old table old_rows new table new_rows', omitted_columns);
  execute format(template, target, 'delete', 'old table old_rows', omitted_columns);
end $$;

-- The one call that a new table needs.
create procedure internal.protect_table(
  target regclass,
  privileges text default 'select, insert, update, delete',
  unaudited_columns text default ''
) language plpgsql as $$
begin
  call internal.scope_table(target, privileges);
  call internal.audit_table(target, unaudited_columns);
end $$;

create type pin_precision as enum ('manual', 'street', 'town');

create table companies (
  id uuid primary key default current_company_id(),
  -- Lets this table share the policy and the audit trigger of all the others.
  company_id uuid not null generated always as (id) stored,
  created_at timestamptz not null default request_time(),
  version int not null default 1,
  name text not null,
  base_currency currency_code not null,
  time_zone text not null,
  depot_address text not null,
  depot_lat float8,
  depot_lng float8,
  depot_pin_precision pin_precision,
  unload_minutes int not null default 15 check (unload_minutes >= 0),
  default_vat_pct numeric not null check (default_vat_pct between 0 and 100),
  logo_file_key uuid,
  -- Printed on sales documents.
  legal_form text,
  share_capital text,
  street text,
  postal_code text,
  city text,
  country text not null default 'FR',
  email text,
  phone text,
  siret text,
  registry text,
  vat_number text,
  iban text,
  bic text,
  -- The company's own wording of the mandatory mentions, by language.
  mentions jsonb not null default '{"en": {}, "fr": {}}'
);
call internal.protect_table('companies', 'select, insert, update');

create type user_role as enum ('owner', 'member');

create table users (
  like internal.company_record including all,
  version int not null default 1,
  email text not null check (email = lower(email)),
  role user_role not null,
  rights text[] not null default '{}'
    check (rights <@ array['purchasePrices', 'costs', 'cash', 'sell', 'stock']),
  language language_code not null,
  -- Null while the invitation is pending.
  joined_at timestamptz,
  removed_at timestamptz,
  foreign key (company_id) references companies
);
create unique index users_email_key on users (email)
  where joined_at is not null and removed_at is null;
call internal.protect_table('users', 'select, insert, update');

create table internal.sign_in_codes (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  idempotency_key uuid not null,
  ip text not null,
  language language_code not null,
  -- Null until the mail job has generated the code.
  code_hash bytea,
  attempt_count int not null default 0,
  created_at timestamptz not null,
  used_at timestamptz,
  unique (email, idempotency_key)
);
create index on internal.sign_in_codes (ip, created_at);

create table internal.sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  email text not null,
  user_agent text,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on internal.sessions (email);

create table idempotency_keys (
  like internal.company_record including all,
  request_hash bytea not null,
  response json
);
call internal.scope_table('idempotency_keys');

create function enqueue_job(name text, payload json, max_attempts int) returns void
language sql security definer set search_path = public, pg_temp as $$
  select from graphile_worker.add_job(name, payload, max_attempts => max_attempts);
$$;
revoke execute on function enqueue_job from public;
grant execute on function enqueue_job to iom_app;

create type file_kind as enum (
  'proforma', 'shipping_document', 'bill', 'factory_photo', 'product_photo', 'logo', 'signature', 'proof'
);

-- A file's id is its key.
create table files (
  like internal.company_record including all,
  kind file_kind not null,
  name text not null,
  content_type text not null,
  byte_count int not null,
  sha256 text not null,
  foreign key (company_id) references companies
);
call internal.protect_table('files', 'select, insert');

alter table companies add foreign key (id, logo_file_key) references files;
