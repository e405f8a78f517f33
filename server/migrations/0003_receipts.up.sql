-- completed_at now marks the deletion alone, so that one mail can be the receipt of several requests.
ALTER TABLE deletion_requests ADD COLUMN has_receipt boolean NOT NULL DEFAULT false;
UPDATE deletion_requests SET has_receipt = true WHERE completed_at IS NOT NULL;
CREATE INDEX ON deletion_requests (requested_at) WHERE NOT has_receipt;

-- One row for each recent receipt mail, to limit their rate across replicas.
CREATE TABLE deletion_receipts (
    sent_at timestamptz PRIMARY KEY DEFAULT now()
);
