-- Street data that all companies share. Requests reach it through find_street_address only.

create extension if not exists pg_trgm with schema public;

create schema reference;

-- One row per street and postal code, since a row per address would take ten times the space.
create table reference.streets (
  commune_code text not null,
  postal_code text not null,
  town_key text not null,
  -- The name of a commune that was merged into this one, which people still write.
  former_town_key text not null,
  name_key text not null,
  numbers int[] not null,
  suffixes text[] not null,
  lats real[] not null,
  lngs real[] not null
);
create index on reference.streets (commune_code);
create index on reference.streets (postal_code);
create index on reference.streets (town_key, name_key);

-- A misspelt name is matched within the postal code. An exact one is also matched in the rest of
-- the town, for CEDEX codes and for streets that cross several districts.
create function find_street_address(
  postal_code text, town_key text, name_key text, number int, suffix text
) returns table (lat float8, lng float8, is_exact boolean)
language sql stable security definer set search_path = public, pg_temp as $$
  select
    round(address.lat::float8::numeric, 5)::float8,
    round(address.lng::float8::numeric, 5)::float8,
    -- A neighbouring number will do, but a rue is not the avenue of the same name.
    coalesce(abs(address.number - $4) <= 10, false)
      and split_part(street.name_key, ' ', 1) = split_part($3, ' ', 1)
  from reference.streets street,
    unnest(street.numbers, street.suffixes, street.lats, street.lngs) address (number, suffix, lat, lng)
  where (
    street.postal_code = $1 and $2 in (street.town_key, street.former_town_key)
      and similarity(street.name_key, $3) >= 0.65
  ) or (
    street.town_key = $2 and street.name_key = $3 and left(street.postal_code, 2) = left($1, 2)
  )
  order by similarity(street.name_key, $3) desc, abs(address.number - $4),
    street.postal_code = $1 desc, address.suffix = $5 desc, address.number
  limit 1;
$$;
revoke execute on function find_street_address from public;
grant execute on function find_street_address to iom_app;
