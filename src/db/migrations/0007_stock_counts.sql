-- The number of active items (drafts and those in stock) in each combination of catalog fields, so
-- that a count does not depend on the size of the stock. The value '' stands for null.

CREATE TABLE stock_counts (
  status TEXT NOT NULL,
  location_id TEXT NOT NULL,
  container_id TEXT NOT NULL,
  category_id TEXT NOT NULL,
  item_count INTEGER NOT NULL,
  PRIMARY KEY (status, location_id, container_id, category_id)
) WITHOUT ROWID;

CREATE TRIGGER items_stock_counts_insert AFTER INSERT ON items
WHEN new.status IN ('draft', 'in_stock') AND new.deleted_at IS NULL BEGIN
  INSERT INTO stock_counts VALUES
    (new.status, new.location_id, coalesce(new.container_id, ''), coalesce(new.category_id, ''), 1)
  ON CONFLICT DO UPDATE SET item_count = item_count + 1;
END;

CREATE TRIGGER items_stock_counts_update
AFTER UPDATE OF status, location_id, container_id, category_id, deleted_at ON items BEGIN
  UPDATE stock_counts SET item_count = item_count - 1
  WHERE old.deleted_at IS NULL AND (status, location_id, container_id, category_id)
    = (old.status, old.location_id, coalesce(old.container_id, ''), coalesce(old.category_id, ''));
  INSERT INTO stock_counts
  SELECT new.status, new.location_id, coalesce(new.container_id, ''), coalesce(new.category_id, ''), 1
  WHERE new.status IN ('draft', 'in_stock') AND new.deleted_at IS NULL
  ON CONFLICT DO UPDATE SET item_count = item_count + 1;
END;

CREATE TRIGGER items_stock_counts_delete AFTER DELETE ON items BEGIN
  UPDATE stock_counts SET item_count = item_count - 1
  WHERE old.deleted_at IS NULL AND (status, location_id, container_id, category_id)
    = (old.status, old.location_id, coalesce(old.container_id, ''), coalesce(old.category_id, ''));
END;
