CREATE TABLE accounts (
    id            uuid        PRIMARY KEY,
    email         text        NOT NULL UNIQUE,
    version       bigint      NOT NULL DEFAULT 0,
    storage_bytes bigint      NOT NULL DEFAULT 0 CHECK (storage_bytes >= 0),
    created_at    timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id         uuid        PRIMARY KEY,
    account_id uuid        NOT NULL REFERENCES accounts ON DELETE CASCADE,
    generation bigint      NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE challenges (
    id             uuid        PRIMARY KEY,
    email          text        NOT NULL,
    client_network text        NOT NULL,
    code_hmac      bytea,
    sent           boolean     NOT NULL,
    used           boolean     NOT NULL,
    failure_count  integer     NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX ON challenges (email, created_at);
CREATE INDEX ON challenges (client_network, created_at);
