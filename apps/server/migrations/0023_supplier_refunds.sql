-- A supplier's refund is a payment whose amounts are negative.
alter table supplier_payments
  drop constraint supplier_payments_amount_check,
  drop constraint supplier_payments_base_amount_check,
  add check (amount <> 0),
  add check (sign(base_amount) = sign(amount));
