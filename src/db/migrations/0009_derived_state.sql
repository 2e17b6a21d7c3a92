-- A cached entry of an open count is valid until its item is written, deleted or sold.

CREATE TRIGGER items_count_cache_update AFTER UPDATE ON items BEGIN
  UPDATE inventory_count_entries SET is_cached = false
  WHERE count_id IN (SELECT id FROM inventory_counts WHERE completed_at IS NULL) AND key = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER items_count_cache_delete AFTER DELETE ON items BEGIN
  UPDATE inventory_count_entries SET is_cached = false
  WHERE count_id IN (SELECT id FROM inventory_counts WHERE completed_at IS NULL) AND key = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER sale_lines_count_cache_insert AFTER INSERT ON sale_lines
WHEN EXISTS (SELECT 1 FROM inventory_counts WHERE completed_at IS NULL) BEGIN
  UPDATE inventory_count_entries SET is_cached = false
  WHERE count_id IN (SELECT id FROM inventory_counts WHERE completed_at IS NULL)
    AND key = new.item_id;
END;
--> statement-breakpoint
-- One row per consignor. Null texts are stale; search/updateConsignorTexts.ts calculates them.
CREATE TABLE consignor_search_texts (
  consignor_id text PRIMARY KEY,
  sort_key text,
  text text
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX consignor_search_texts_order ON consignor_search_texts (sort_key, consignor_id, text);
--> statement-breakpoint
INSERT INTO consignor_search_texts (consignor_id) SELECT id FROM consignors;
--> statement-breakpoint
CREATE TRIGGER consignor_search_texts_insert AFTER INSERT ON consignors BEGIN
  INSERT INTO consignor_search_texts (consignor_id) VALUES (new.id);
END;
--> statement-breakpoint
CREATE TRIGGER consignor_search_texts_update AFTER UPDATE OF name, phone, email ON consignors
WHEN (new.name, new.phone, new.email) IS NOT (old.name, old.phone, old.email) BEGIN
  UPDATE consignor_search_texts SET sort_key = NULL, text = NULL WHERE consignor_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER consignor_search_texts_delete AFTER DELETE ON consignors BEGIN
  DELETE FROM consignor_search_texts WHERE consignor_id = old.id;
END;
