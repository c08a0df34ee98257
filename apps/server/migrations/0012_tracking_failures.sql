-- The containers whose last request to the vessel tracking service failed.
create table tracking_failures (
  like internal.company_record including all,
  container_id uuid not null,
  unique (company_id, container_id),
  foreign key (company_id, container_id) references containers on delete cascade
);
call internal.scope_table('tracking_failures', 'select, insert, delete');
