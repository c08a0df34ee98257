-- Invitations and signed-in devices.

-- An invitation is a user with no joined_at. Declining or cancelling it sets removed_at.
alter table users
  -- Of the latest invitation email. Both are null for a company's creator.
  add column invited_at timestamptz,
  add column invited_by text;
create unique index users_company_email_key on users (company_id, email) where removed_at is null;
create index on users (email) where joined_at is null and removed_at is null;

-- One row per email, so that cancelling an invitation does not reset the rate limit.
create table invitation_mails (
  like internal.company_record including all,
  email text not null,
  foreign key (company_id) references companies
);
call internal.scope_table('invitation_mails', 'select, insert');

create type app_platform as enum ('android', 'ios');

alter table internal.sessions
  -- Null unless the session is the phone app's.
  add column app_platform app_platform,
  add column last_active_at timestamptz not null default now();
update internal.sessions set last_active_at = created_at;
