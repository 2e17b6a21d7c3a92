INSERT INTO change_counts (status, change_count)
VALUES ('pending', 0), ('accepted', 0), ('conflict', 0), ('rejected', 0);

CREATE TRIGGER change_counts_insert AFTER INSERT ON pending_changes BEGIN
  UPDATE change_counts SET change_count = change_count + 1 WHERE status = new.status;
END;

CREATE TRIGGER change_counts_update AFTER UPDATE OF status ON pending_changes BEGIN
  UPDATE change_counts SET change_count = change_count - 1 WHERE status = old.status;
  UPDATE change_counts SET change_count = change_count + 1 WHERE status = new.status;
END;

CREATE TRIGGER change_counts_delete AFTER DELETE ON pending_changes BEGIN
  UPDATE change_counts SET change_count = change_count - 1 WHERE status = old.status;
END;
