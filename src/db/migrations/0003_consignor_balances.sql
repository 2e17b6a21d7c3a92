-- balance_cents = shares of lines that are neither refunded nor in open conflict
--   + adjustments - payouts. An update subtracts the old row and adds the new one.

CREATE TRIGGER sale_lines_balance_insert AFTER INSERT ON sale_lines BEGIN
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  SELECT new.consignor_id, new.consignor_share_cents
  WHERE new.consignor_id IS NOT NULL AND NOT new.refunded AND new.conflict_status IS NOT 'open'
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
END;

CREATE TRIGGER sale_lines_balance_update AFTER UPDATE ON sale_lines BEGIN
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  SELECT old.consignor_id, -old.consignor_share_cents
  WHERE old.consignor_id IS NOT NULL AND NOT old.refunded AND old.conflict_status IS NOT 'open'
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  SELECT new.consignor_id, new.consignor_share_cents
  WHERE new.consignor_id IS NOT NULL AND NOT new.refunded AND new.conflict_status IS NOT 'open'
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
END;

CREATE TRIGGER sale_lines_balance_delete AFTER DELETE ON sale_lines BEGIN
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  SELECT old.consignor_id, -old.consignor_share_cents
  WHERE old.consignor_id IS NOT NULL AND NOT old.refunded AND old.conflict_status IS NOT 'open'
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
END;

CREATE TRIGGER consignor_adjustments_balance_insert AFTER INSERT ON consignor_adjustments BEGIN
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  SELECT new.consignor_id, new.amount_cents
  WHERE new.deleted_at IS NULL
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
END;

CREATE TRIGGER consignor_adjustments_balance_update AFTER UPDATE ON consignor_adjustments BEGIN
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  SELECT old.consignor_id, -old.amount_cents
  WHERE old.deleted_at IS NULL
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  SELECT new.consignor_id, new.amount_cents
  WHERE new.deleted_at IS NULL
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
END;

CREATE TRIGGER consignor_adjustments_balance_delete AFTER DELETE ON consignor_adjustments BEGIN
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  SELECT old.consignor_id, -old.amount_cents
  WHERE old.deleted_at IS NULL
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
END;

CREATE TRIGGER payouts_balance_insert AFTER INSERT ON payouts BEGIN
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  VALUES (new.consignor_id, -new.amount_cents)
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
END;

CREATE TRIGGER payouts_balance_update AFTER UPDATE ON payouts BEGIN
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  VALUES (old.consignor_id, old.amount_cents)
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  VALUES (new.consignor_id, -new.amount_cents)
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
END;

CREATE TRIGGER payouts_balance_delete AFTER DELETE ON payouts BEGIN
  INSERT INTO consignor_balances (consignor_id, balance_cents)
  VALUES (old.consignor_id, old.amount_cents)
  ON CONFLICT (consignor_id) DO UPDATE SET balance_cents = balance_cents + excluded.balance_cents;
END;
