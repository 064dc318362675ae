CREATE TABLE plugin_bundles (
    host_id     uuid NOT NULL,
    -- The program that scanned the bundle.
    source      text NOT NULL CHECK (source IN ('server', 'helper')),
    -- A file name need not be valid UTF-8.
    path        bytea NOT NULL,
    format      text NOT NULL,
    fingerprint text NOT NULL,
    is_denied   boolean NOT NULL,
    -- The usable plugins, as an array of plugin.Descriptor.
    plugins     json NOT NULL,
    -- Why the bundle, or one of its plugins, is not usable. Empty if all are.
    failure     text NOT NULL,
    PRIMARY KEY (host_id, source, path)
);
