alter table stores
  add column is_end_of_month_term boolean not null default false,
  add column days_after_month_end int check (days_after_month_end >= 0);
