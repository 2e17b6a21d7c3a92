-- Items whose search text is out of date, in creation order.
CREATE TABLE item_search_queue (
  created_at text NOT NULL,
  item_id text NOT NULL,
  PRIMARY KEY (created_at, item_id)
) WITHOUT ROWID;

CREATE TRIGGER item_search_queue_item_insert AFTER INSERT ON items BEGIN
  INSERT INTO item_search_queue VALUES (new.created_at, new.id) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER item_search_queue_item_update
AFTER UPDATE OF title, sku, barcode, brand, consignor_id ON items
WHEN (new.title, new.sku, new.barcode, new.brand, new.consignor_id)
  IS NOT (old.title, old.sku, old.barcode, old.brand, old.consignor_id)
BEGIN
  INSERT INTO item_search_queue VALUES (new.created_at, new.id) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER item_search_queue_consignor_insert AFTER INSERT ON consignors BEGIN
  INSERT INTO item_search_queue
  SELECT created_at, id FROM items WHERE consignor_id = new.id ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER item_search_queue_consignor_update AFTER UPDATE OF name ON consignors
WHEN new.name IS NOT old.name
BEGIN
  INSERT INTO item_search_queue
  SELECT created_at, id FROM items WHERE consignor_id = new.id ON CONFLICT DO NOTHING;
END;

-- The queue is drained in creation order, so descending `sequence` lists the newest items first.
CREATE TABLE item_search_texts (
  sequence integer PRIMARY KEY,
  item_id text NOT NULL UNIQUE,
  text text NOT NULL
);

CREATE TRIGGER item_search_texts_item_delete AFTER DELETE ON items BEGIN
  DELETE FROM item_search_queue WHERE created_at = old.created_at AND item_id = old.id;
  DELETE FROM item_search_texts WHERE item_id = old.id;
END;

-- The text is already normalized, so the tokenizer folds nothing.
CREATE VIRTUAL TABLE item_search_index USING fts5(
  text,
  content = item_search_texts,
  content_rowid = sequence,
  columnsize = 0,
  tokenize = 'trigram case_sensitive 1'
);

CREATE TRIGGER item_search_index_insert AFTER INSERT ON item_search_texts BEGIN
  INSERT INTO item_search_index (rowid, text) VALUES (new.sequence, new.text);
END;

CREATE TRIGGER item_search_index_update AFTER UPDATE ON item_search_texts BEGIN
  INSERT INTO item_search_index (item_search_index, rowid, text) VALUES ('delete', old.sequence, old.text);
  INSERT INTO item_search_index (rowid, text) VALUES (new.sequence, new.text);
END;

CREATE TRIGGER item_search_index_delete AFTER DELETE ON item_search_texts BEGIN
  INSERT INTO item_search_index (item_search_index, rowid, text) VALUES ('delete', old.sequence, old.text);
END;
