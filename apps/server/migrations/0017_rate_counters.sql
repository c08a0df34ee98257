-- `id` is what is limited: a link, or the company itself. `created_at` starts the current window.
create table rate_counters (
  like internal.company_record including all,
  use_count int not null default 1
);
call internal.scope_table('rate_counters', 'select, insert, update');
