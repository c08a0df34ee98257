-- Null until the member gives one. Their email stands in for it.
alter table users add column name text;
