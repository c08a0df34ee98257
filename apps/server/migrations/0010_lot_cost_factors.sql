-- What the product's values were before they changed after the lot's receipt. Null follows the product.
alter table lots
  add column carton_kg numeric check (carton_kg > 0),
  add column duty_pct numeric check (duty_pct >= 0);
