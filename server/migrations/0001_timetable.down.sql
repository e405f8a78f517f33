DROP TABLE import_state, artifacts, parent_assignments, continuations, transfer_rules, booking_rules,
    shapes, services, trips, patterns, lines, stops, feeds;
