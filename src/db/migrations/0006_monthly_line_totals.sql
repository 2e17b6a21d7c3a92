-- Sale lines summed by month, so that a year's statistics read a few thousand rows. Triggers
-- maintain it. The figures are those of LINE_FIGURES in statistics/lineTotals.ts.
-- A line counts once in each dimension. The value '' stands for null.

CREATE TABLE monthly_line_totals (
  dimension TEXT NOT NULL,
  month TEXT NOT NULL,
  location_id TEXT NOT NULL,
  value TEXT NOT NULL,
  line_count INTEGER NOT NULL,
  net_cents INTEGER NOT NULL,
  share_cents INTEGER NOT NULL,
  cost_cents INTEGER NOT NULL,
  vat_cents INTEGER NOT NULL,
  sold_item_count INTEGER NOT NULL,
  missing_cost_count INTEGER NOT NULL,
  PRIMARY KEY (dimension, month, location_id, value)
) WITHOUT ROWID;

-- Serves as a procedure: inserting a row adds (sign 1) or subtracts (sign -1) one line.
CREATE VIEW line_total_changes (
  sign, business_date, location_id, category_id, consignor_id, brand, net_cents, share_cents,
  cost_cents, vat_cents, item_id, refunded, is_uncontested
) AS SELECT 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0 WHERE false;

CREATE TRIGGER line_total_changes_insert INSTEAD OF INSERT ON line_total_changes BEGIN
  INSERT INTO monthly_line_totals
  SELECT column1, substr(new.business_date, 1, 7), new.location_id, column2,
    new.sign,
    new.sign * new.net_cents,
    new.sign * new.is_uncontested * new.share_cents,
    new.sign * new.is_uncontested * coalesce(new.cost_cents, 0),
    new.sign * new.vat_cents,
    new.sign * (new.is_uncontested AND new.item_id IS NOT NULL AND NOT new.refunded),
    new.sign * (new.cost_cents IS NULL AND new.consignor_id IS NULL)
  FROM (VALUES
    ('category', coalesce(new.category_id, '')),
    ('consignor', coalesce(new.consignor_id, '')),
    ('brand', coalesce(new.brand, ''))
  ) WHERE true
  ON CONFLICT DO UPDATE SET
    line_count = line_count + excluded.line_count,
    net_cents = net_cents + excluded.net_cents,
    share_cents = share_cents + excluded.share_cents,
    cost_cents = cost_cents + excluded.cost_cents,
    vat_cents = vat_cents + excluded.vat_cents,
    sold_item_count = sold_item_count + excluded.sold_item_count,
    missing_cost_count = missing_cost_count + excluded.missing_cost_count;
END;

CREATE TRIGGER sale_lines_totals_insert AFTER INSERT ON sale_lines BEGIN
  INSERT INTO line_total_changes VALUES (
    1, new.business_date, new.location_id, new.category_id, new.consignor_id, new.brand_snapshot,
    new.price_cents - new.discount_cents, new.consignor_share_cents, new.cost_cents, new.vat_cents,
    new.item_id, new.refunded, coalesce(new.conflict_status, '') NOT IN ('open', 'refunded')
  );
END;

CREATE TRIGGER sale_lines_totals_update AFTER UPDATE ON sale_lines BEGIN
  INSERT INTO line_total_changes VALUES (
    -1, old.business_date, old.location_id, old.category_id, old.consignor_id, old.brand_snapshot,
    old.price_cents - old.discount_cents, old.consignor_share_cents, old.cost_cents, old.vat_cents,
    old.item_id, old.refunded, coalesce(old.conflict_status, '') NOT IN ('open', 'refunded')
  );
  INSERT INTO line_total_changes VALUES (
    1, new.business_date, new.location_id, new.category_id, new.consignor_id, new.brand_snapshot,
    new.price_cents - new.discount_cents, new.consignor_share_cents, new.cost_cents, new.vat_cents,
    new.item_id, new.refunded, coalesce(new.conflict_status, '') NOT IN ('open', 'refunded')
  );
END;

CREATE TRIGGER sale_lines_totals_delete AFTER DELETE ON sale_lines BEGIN
  INSERT INTO line_total_changes VALUES (
    -1, old.business_date, old.location_id, old.category_id, old.consignor_id, old.brand_snapshot,
    old.price_cents - old.discount_cents, old.consignor_share_cents, old.cost_cents, old.vat_cents,
    old.item_id, old.refunded, coalesce(old.conflict_status, '') NOT IN ('open', 'refunded')
  );
END;
