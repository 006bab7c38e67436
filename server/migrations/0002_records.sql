CREATE TABLE records (
    owner_id          uuid    NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind              text    NOT NULL CHECK (kind IN ('project', 'film')),
    id                uuid    NOT NULL,
    version           bigint  NOT NULL,
    deleted           boolean NOT NULL,
    title             text    NOT NULL,
    client_updated_at text    NOT NULL,
    document          bytea,
    media_keys        text[]  NOT NULL,
    PRIMARY KEY (owner_id, kind, id),
    UNIQUE (owner_id, kind, version)
);

CREATE TABLE mutations (
    owner_id   uuid        NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind       text        NOT NULL,
    record_id  uuid        NOT NULL,
    id         text        NOT NULL,
    version    bigint      NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, kind, record_id, id)
);

CREATE TABLE sync_epoch_seed (value uuid NOT NULL);
INSERT INTO sync_epoch_seed VALUES (gen_random_uuid());

-- Restoring a dump recreates the table (tableoid) and its row (xmin), which changes the epoch.
-- A physical restore keeps both, so the operator updates the row; see docs/server.md.
CREATE VIEW sync_epoch AS
SELECT md5(concat_ws(':', value, tableoid, xmin)) AS epoch FROM sync_epoch_seed;
