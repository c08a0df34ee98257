-- The margin report reads these indexes, and not their tables.

drop index stock_moves_company_id_moved_on_product_id_kind_qty_idx;
create index stock_moves_dates_idx on stock_moves (company_id, moved_on) include (product_id, kind, qty, value);
create index sales_lines_charges_idx on sales_lines (company_id, sales_doc_id) include (net) where product_id is null;
create index receipt_lines_losses_idx on receipt_lines (company_id, lot_id) where good_qty = 0;
