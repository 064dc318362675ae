-- Every table has a host_id, the server's device id, because two servers may share one database.
CREATE TABLE pairings (
    key_id        uuid PRIMARY KEY,
    host_id       uuid NOT NULL,
    -- Players declare their own id, so it is not unique.
    player_id     uuid NOT NULL,
    player_name   text NOT NULL,
    player_kind   text NOT NULL,
    -- Encrypted with the key file in the server's data directory.
    sealed_secret bytea NOT NULL,
    paired_at     timestamptz NOT NULL,
    last_seen_at  timestamptz NOT NULL
);
