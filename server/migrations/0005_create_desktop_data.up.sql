CREATE TABLE host_settings (
    host_id           uuid PRIMARY KEY,
    -- Empty for the computer's host name.
    name              text NOT NULL,
    prefers_wifi      boolean NOT NULL,
    -- Empty for the system's default output.
    sound_output_name text NOT NULL
);

-- What the desktop window stores: its settings, snapshots and the index of its recordings.
CREATE TABLE window_records (
    host_id uuid NOT NULL,
    -- Both can hold a plugin's text, which may contain NUL.
    key     bytea NOT NULL,
    value   bytea NOT NULL,
    PRIMARY KEY (host_id, key)
);
