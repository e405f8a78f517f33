CREATE TABLE diagnostic_reports (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    install_id  uuid NOT NULL,
    error_name  text NOT NULL,
    stack       text NOT NULL,
    app_version text NOT NULL,
    platform    text NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON diagnostic_reports (install_id);
CREATE INDEX ON diagnostic_reports (received_at);

-- The durable queue of deletions. Redis holds only the id of a pending row.
CREATE TABLE deletion_requests (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    install_id           uuid NOT NULL UNIQUE,
    requested_at         timestamptz NOT NULL DEFAULT now(),
    deleted_report_count integer NOT NULL DEFAULT 0,
    -- Set once the reports are deleted and the receipt is sent.
    completed_at         timestamptz
);
CREATE INDEX ON deletion_requests (requested_at) WHERE completed_at IS NULL;
