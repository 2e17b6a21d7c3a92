-- For statistics and exports. The trailing columns let a sum or count skip the table rows.

CREATE INDEX sales_payment_parts
  ON sales (business_date, location_id, cash_cents, card_cents, other_cents);

CREATE INDEX sale_lines_period
  ON sale_lines (business_date, price_cents - discount_cents, refunded, conflict_status, item_id);

CREATE INDEX sale_lines_category_period ON sale_lines (category_id, business_date);

CREATE INDEX sale_lines_brand_period ON sale_lines (brand_snapshot, business_date)
  WHERE brand_snapshot IS NOT NULL;

CREATE INDEX sale_lines_consignor_period
  ON sale_lines (consignor_id, business_date, conflict_status, consignor_share_cents)
  WHERE consignor_id IS NOT NULL;

CREATE INDEX items_stock_age ON items (intake_date, price_cents, location_id, status, deleted_at)
  WHERE status = 'in_stock' AND deleted_at IS NULL;

CREATE INDEX items_removed ON items (removed_date) WHERE removed_date IS NOT NULL;

CREATE INDEX payouts_period ON payouts (business_date, created_at);

CREATE INDEX payouts_consignor_period ON payouts (consignor_id, business_date, amount_cents);
