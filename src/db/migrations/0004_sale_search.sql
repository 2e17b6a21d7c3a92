CREATE INDEX sales_number_sequence ON sales (substr(number, -6));

CREATE VIRTUAL TABLE sale_line_search USING fts5(
  title_snapshot, brand_snapshot, sku_snapshot,
  content = 'sale_lines',
  tokenize = 'trigram remove_diacritics 1'
);

-- One rebuild after the first sync is cheaper than indexing each pulled row.
CREATE TRIGGER sale_line_search_rebuild AFTER UPDATE OF is_first_sync_complete ON device_settings
WHEN new.is_first_sync_complete AND NOT old.is_first_sync_complete BEGIN
  INSERT INTO sale_line_search (sale_line_search) VALUES ('rebuild');
END;

CREATE TRIGGER sale_line_search_insert AFTER INSERT ON sale_lines
WHEN (SELECT is_first_sync_complete FROM device_settings) BEGIN
  INSERT INTO sale_line_search (rowid, title_snapshot, brand_snapshot, sku_snapshot)
  VALUES (new.rowid, new.title_snapshot, new.brand_snapshot, new.sku_snapshot);
END;

CREATE TRIGGER sale_line_search_update AFTER UPDATE ON sale_lines
WHEN (SELECT is_first_sync_complete FROM device_settings)
  AND (old.title_snapshot, old.brand_snapshot, old.sku_snapshot)
    IS NOT (new.title_snapshot, new.brand_snapshot, new.sku_snapshot) BEGIN
  INSERT INTO sale_line_search (sale_line_search, rowid, title_snapshot, brand_snapshot, sku_snapshot)
  VALUES ('delete', old.rowid, old.title_snapshot, old.brand_snapshot, old.sku_snapshot);
  INSERT INTO sale_line_search (rowid, title_snapshot, brand_snapshot, sku_snapshot)
  VALUES (new.rowid, new.title_snapshot, new.brand_snapshot, new.sku_snapshot);
END;

CREATE TRIGGER sale_line_search_delete AFTER DELETE ON sale_lines
WHEN (SELECT is_first_sync_complete FROM device_settings) BEGIN
  INSERT INTO sale_line_search (sale_line_search, rowid, title_snapshot, brand_snapshot, sku_snapshot)
  VALUES ('delete', old.rowid, old.title_snapshot, old.brand_snapshot, old.sku_snapshot);
END;
