DROP TABLE deletion_receipts;
ALTER TABLE deletion_requests DROP COLUMN needs_receipt;
