DROP TABLE deletion_requests, diagnostic_reports;
