import { forbidRows, type Invariants } from "./invariant";

export const stockInvariants: Invariants = {
  "on hand and stock value equal the sum of moves": forbidRows(`
    select products.id, on_hand, stock_value, moved.qty, moved.value
    from products, lateral (
      select sum(qty) as qty, sum(value) as value from stock_moves where product_id = products.id
    ) moved
    where (on_hand, stock_value) is distinct from (moved.qty, moved.value)`),

  "on hand is never negative": forbidRows(`
    select * from (
      select id, on_hand_after, sum(qty) over (partition by product_id order by seq) as running_qty
      from stock_moves
    ) move
    where running_qty < 0 or running_qty <> on_hand_after`),

  "receipts, invoices and returns move exactly their units": forbidRows(`
    select ref_id, product_id, sum(qty) as difference from (
      select receipt_id as ref_id, product_id, good_qty as qty
      from receipt_lines
      join lots on lots.id = lot_id
      join import_lines on import_lines.id = import_line_id
      union all
      select sales_doc_id, product_id, -qty
      from sales_lines join sales_docs on sales_docs.id = sales_doc_id
      where kind = 'invoice' and status = 'sent'
      union all
      select sales_doc_id, product_id, qty from sales_lines where credit_reason = 'returned'
      union all
      select ref_id, product_id, -qty from stock_moves where kind in ('receipt', 'sale', 'credit')
    ) units
    group by ref_id, product_id having sum(qty) <> 0`),

  "lots add up to their line, and are received at most once": forbidRows(`
    select id from import_lines
    where qty is distinct from (select sum(qty) from lots where import_line_id = import_lines.id)
    union all
    select id from lots
    where qty < (
      select sum(good_qty + damaged_qty + missing_qty) from receipt_lines where lot_id = lots.id
    )`),

  "an order reserves its units from confirmation to invoice": forbidRows(`
    select number, status, is_reserved
    from store_order_lines join store_orders on store_orders.id = store_order_id
    where is_reserved <> (invoice_id is null and status not in ('submitted', 'rejected', 'cancelled'))`),
};
