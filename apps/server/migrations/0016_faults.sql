-- The latest attempt that was refused under a key. Null once the key's write has been accepted.
alter table idempotency_keys add column refused_attempt bigint;

-- A receipt of one product from several containers may hold the value of only one of them.
select enqueue_job(
  'revalue-imports',
  json_build_object('companyId', company_id, 'importIds', array_agg(distinct import_id)),
  11
)
from (
  select r.company_id, r.import_id
  from receipts r
  join receipt_lines rl on (rl.company_id, rl.receipt_id) = (r.company_id, r.id)
  join lots l on (l.company_id, l.id) = (rl.company_id, rl.lot_id)
  group by r.company_id, r.id
  having cardinality(array_agg(distinct l.container_id)) > 1
) split_receipts
group by company_id;
