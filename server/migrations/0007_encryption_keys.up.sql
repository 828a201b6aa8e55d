-- Every key with which a server has started, so that a later start can detect a lost key.
CREATE TABLE encryption_keys (
    id          integer PRIMARY KEY,
    fingerprint bytea NOT NULL
);
