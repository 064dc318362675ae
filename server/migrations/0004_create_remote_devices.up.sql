-- The devices that this server plays.
CREATE TABLE remote_devices (
    host_id   uuid NOT NULL,
    device_id uuid NOT NULL,
    name      text NOT NULL,
    kind      text NOT NULL,
    -- An array of remote.knownAddress. They find the device where multicast does not.
    addresses json NOT NULL,
    PRIMARY KEY (host_id, device_id)
);

CREATE TABLE remote_keys (
    host_id       uuid NOT NULL,
    key_id        uuid NOT NULL,
    device_id     uuid NOT NULL,
    -- Encrypted with the key file in the server's data directory.
    sealed_secret bytea NOT NULL,
    paired_at     timestamptz NOT NULL,
    PRIMARY KEY (host_id, key_id),
    FOREIGN KEY (host_id, device_id) REFERENCES remote_devices ON DELETE CASCADE
);
