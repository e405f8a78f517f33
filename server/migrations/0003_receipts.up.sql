-- completed_at now marks the deletion alone, so that one mail can be the receipt of several requests.
-- The default suits a replica of schema version 2, which mails its receipt before it sets completed_at.
ALTER TABLE deletion_requests ADD COLUMN needs_receipt boolean NOT NULL DEFAULT false;
CREATE INDEX ON deletion_requests (requested_at) WHERE needs_receipt;

-- One row for each recent receipt mail, to limit their rate across replicas.
CREATE TABLE deletion_receipts (
    sent_at timestamptz PRIMARY KEY DEFAULT now()
);
