CREATE TABLE plugin_states (
    host_id uuid NOT NULL,
    -- The SHA-256 of content, in hexadecimal.
    hash    text NOT NULL,
    content bytea NOT NULL,
    PRIMARY KEY (host_id, hash)
);

CREATE TABLE state_references (
    host_id    uuid NOT NULL,
    device_id  uuid NOT NULL,
    plugin_id  text NOT NULL,
    slot       text NOT NULL,
    -- A slot also keeps its previous generation, for a player that missed the reply to its last save.
    is_current boolean NOT NULL,
    hash       text NOT NULL,
    PRIMARY KEY (host_id, device_id, plugin_id, slot, is_current, hash),
    FOREIGN KEY (host_id, hash) REFERENCES plugin_states
);

CREATE INDEX state_references_by_hash ON state_references (host_id, hash);
