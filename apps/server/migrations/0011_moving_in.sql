-- What a company brings from its previous software.

-- A carried-over invoice was issued elsewhere: it is a debt, and neither a sale nor VAT of ours.
-- It has no lines and no frozen parties, and its total is what was still due: negative for a credit
-- that the store has not used.
alter table sales_docs
  add column is_carried_over boolean not null default false,
  add check (not is_carried_over or (kind = 'invoice' and status = 'sent' and vat_total = 0)),
  drop constraint sales_docs_check1,
  add check (credited_total between 0 and total or (is_carried_over and credited_total = 0));

-- Importing a corrected file replaces the opening stock, and replays the moves that followed.
grant update (qty, on_hand_after), delete on stock_moves to iom_app;

-- How to continue an old series. A null prefix is the standard one of the counter's kind.
alter table document_counters
  add column prefix text,
  add column digit_count int not null default 4 check (digit_count > 0);

-- Only companies created from now on get the checklist.
alter table companies add column is_checklist_dismissed boolean not null default true;
alter table companies alter column is_checklist_dismissed set default false;
