import { sql, type RawBuilder } from "kysely";

// First in, first out, by quantity. The units that leave a product's stock after a receipt are
// numbered from 1. A layer, the good units of one receipt line, holds a range of these positions.
// A return is taken off its sale, as if those units had never left.

/** A layer ends after the stock that it found, and after the earlier lots of its own receipt. */
function selectLayers(lotIds: readonly string[]): RawBuilder<unknown> {
  const earlierSalesReturnedSince = sql`(
    select coalesce(sum(credit.qty), 0)
    from stock_moves credit
    where credit.product_id = move.product_id and credit.source_move_id is not null
      and move.seq between (select seq from stock_moves where id = credit.source_move_id) and credit.seq
  )`;
  return sql`
    select lot_id, move.product_id, move.seq, good_qty,
      move.on_hand_after - move.qty + ${earlierSalesReturnedSince} + running_qty as last_position
    from (
      select lot_id, receipt_id, product_id, good_qty,
        sum(good_qty) over (partition by receipt_id, product_id order by lots.seq) as running_qty
      from receipt_lines
      join lots on lots.id = lot_id
      join import_lines on import_lines.id = import_line_id
      where import_id = any(array(
        select import_id from lots join import_lines on import_lines.id = import_line_id
        where lots.id = any(${lotIds})
      ))
    ) line
    join stock_moves move on move.ref_id = receipt_id and move.product_id = line.product_id
    where lot_id = any(${lotIds}) and good_qty > 0
  `;
}

/** What left after `layer` came in, in order, with the position of each move's last unit. */
function selectLaterOutflows(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select seq, kind, ref_id, net_qty,
      sum(net_qty) over (order by seq rows unbounded preceding) as position
    from stock_moves move, lateral (
      select -move.qty - coalesce(sum(credit.qty), 0) as net_qty
      from stock_moves credit
      where credit.product_id = move.product_id and credit.source_move_id = move.id
    ) returns
    where product_id = layer.product_id and seq > layer.seq and qty < 0 and ${condition}
    order by seq
  `;
}

/**
 * The sales and losses that took units of `lotIds`: `qty` of the move's `net_qty`. Reading stops at
 * the move that empties a layer, so the time does not grow with the sales made since.
 */
export function selectLotOutflows(lotIds: readonly string[]): RawBuilder<unknown> {
  return sql`
    with layers as materialized (${selectLayers(lotIds)}),
    bounded_layers as materialized (
      select *, coalesce(
        (
          select seq from (${selectLaterOutflows(sql`true`)}) outflow
          where position >= last_position order by seq limit 1
        ),
        (select max(seq) from stock_moves where product_id = layer.product_id)
      ) as last_seq
      from layers layer
    )
    select lot_id, product_id, kind, ref_id, net_qty,
      least(position, last_position) - greatest(position - net_qty, last_position - good_qty) as qty
    from bounded_layers layer, lateral (${selectLaterOutflows(sql`seq <= layer.last_seq`)}) outflow
    where net_qty > 0 and position > last_position - good_qty
  `;
}
