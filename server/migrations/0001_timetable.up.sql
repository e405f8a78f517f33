-- One imported GTFS archive. A network has several while an older one serves the dates before a newer one.
CREATE TABLE feeds (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    network_id  text NOT NULL,
    valid_from  date NOT NULL,
    valid_until date NOT NULL,
    imported_at timestamptz NOT NULL
);

-- Each table below stores one slice of timetable.Schedule. A column named *_index or *_indexes
-- refers to the row_index of another row of the same feed, and -1 refers to none.

CREATE TABLE stops (
    feed_id       bigint NOT NULL REFERENCES feeds ON DELETE CASCADE,
    row_index     integer NOT NULL,
    id            text NOT NULL,
    parent_index  integer NOT NULL,
    name          text NOT NULL,
    code          text NOT NULL,
    platform_code text NOT NULL,
    lat           double precision NOT NULL,
    lon           double precision NOT NULL,
    wheelchair    smallint NOT NULL, -- as in GTFS
    PRIMARY KEY (feed_id, row_index)
);

CREATE TABLE lines (
    feed_id     bigint NOT NULL REFERENCES feeds ON DELETE CASCADE,
    row_index   integer NOT NULL,
    id          text NOT NULL,
    short_name  text NOT NULL,
    long_name   text NOT NULL,
    mode        smallint NOT NULL, -- 0 bus, 1 train
    colour      text NOT NULL,
    text_colour text NOT NULL,
    PRIMARY KEY (feed_id, row_index)
);

CREATE TABLE patterns (
    feed_id                bigint NOT NULL REFERENCES feeds ON DELETE CASCADE,
    row_index              integer NOT NULL,
    id                     text NOT NULL,
    line_index             integer NOT NULL,
    mode                   smallint NOT NULL,
    direction              smallint NOT NULL,
    headsign               text NOT NULL,
    shape_index            integer NOT NULL,
    -- One element for each call.
    stop_indexes           integer[] NOT NULL,
    stop_sequences         integer[] NOT NULL,
    can_board              boolean[] NOT NULL,
    can_alight             boolean[] NOT NULL,
    boarding_rule_indexes  integer[] NOT NULL,
    alighting_rule_indexes integer[] NOT NULL,
    shape_point_indexes    integer[] NOT NULL,
    call_headsigns         text[] NOT NULL,
    -- One element for each call of each time profile, profile after profile.
    arrival_offsets        integer[] NOT NULL,
    departure_offsets      integer[] NOT NULL,
    PRIMARY KEY (feed_id, row_index)
);

CREATE TABLE trips (
    feed_id       bigint NOT NULL REFERENCES feeds ON DELETE CASCADE,
    row_index     integer NOT NULL,
    id            text NOT NULL,
    pattern_index integer NOT NULL,
    service_index integer NOT NULL,
    profile_index integer NOT NULL,
    start_time    integer NOT NULL, -- seconds after noon minus 12 h
    wheelchair    smallint NOT NULL,
    PRIMARY KEY (feed_id, row_index)
);

CREATE TABLE services (
    feed_id   bigint NOT NULL REFERENCES feeds ON DELETE CASCADE,
    row_index integer NOT NULL,
    dates     integer[] NOT NULL, -- days since 1970-01-01
    PRIMARY KEY (feed_id, row_index)
);

CREATE TABLE shapes (
    feed_id   bigint NOT NULL REFERENCES feeds ON DELETE CASCADE,
    row_index integer NOT NULL,
    lats      double precision[] NOT NULL,
    lons      double precision[] NOT NULL,
    PRIMARY KEY (feed_id, row_index)
);

CREATE TABLE booking_rules (
    feed_id      bigint NOT NULL REFERENCES feeds ON DELETE CASCADE,
    row_index    integer NOT NULL,
    message      text NOT NULL,
    phone_number text NOT NULL,
    url          text NOT NULL,
    min_notice   interval NOT NULL,
    has_last_day boolean NOT NULL,
    last_day     integer NOT NULL,
    last_time    integer NOT NULL,
    PRIMARY KEY (feed_id, row_index)
);

CREATE TABLE transfer_rules (
    feed_id         bigint NOT NULL REFERENCES feeds ON DELETE CASCADE,
    row_index       integer NOT NULL,
    from_stop_index integer NOT NULL,
    to_stop_index   integer NOT NULL,
    from_line_index integer NOT NULL,
    to_line_index   integer NOT NULL,
    from_trip_index integer NOT NULL,
    to_trip_index   integer NOT NULL,
    min_seconds     integer NOT NULL,
    is_forbidden    boolean NOT NULL,
    PRIMARY KEY (feed_id, row_index)
);

CREATE TABLE continuations (
    feed_id         bigint NOT NULL REFERENCES feeds ON DELETE CASCADE,
    row_index       integer NOT NULL,
    from_trip_index integer NOT NULL,
    to_trip_index   integer NOT NULL,
    service_index   integer NOT NULL,
    PRIMARY KEY (feed_id, row_index)
);

-- The parent stops generated for feeds that have none. Riders' favorites hold parent_id, so these rows
-- outlive the feeds and are the only timetable data that an import cannot rebuild.
CREATE TABLE parent_assignments (
    network_id    text NOT NULL,
    platform_id   text NOT NULL,
    platform_name text NOT NULL,
    lat           double precision NOT NULL,
    lon           double precision NOT NULL,
    parent_id     text NOT NULL,
    PRIMARY KEY (network_id, platform_id)
);

-- Compiled address index, places and street graph.
CREATE TABLE artifacts (
    name           text PRIMARY KEY,
    format_version integer NOT NULL,
    content        bytea NOT NULL
);
-- Compression would slow down the start-up of a replica.
ALTER TABLE artifacts ALTER COLUMN content SET STORAGE EXTERNAL;

CREATE TABLE import_state (
    is_only_row           boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    -- Incremented by each import that stores something. Replicas poll it.
    revision              bigint NOT NULL,
    last_scheduled_run_at timestamptz NOT NULL
);
INSERT INTO import_state (revision, last_scheduled_run_at) VALUES (0, 'epoch');
