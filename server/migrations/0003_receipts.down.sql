DROP TABLE deletion_receipts;
ALTER TABLE deletion_requests DROP COLUMN has_receipt;
