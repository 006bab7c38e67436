CREATE TABLE media (
    owner_id           uuid   NOT NULL REFERENCES accounts ON DELETE CASCADE,
    media_key          text   NOT NULL,
    object_name        text   NOT NULL,
    size_bytes         bigint NOT NULL,
    unreferenced_since timestamptz,
    PRIMARY KEY (owner_id, media_key)
);

-- Every object in the store is named by a row of media or of orphaned_objects, so neither a crash
-- nor an outage of Redis or S3 can leak one.
CREATE TABLE orphaned_objects (
    name        text        PRIMARY KEY,
    erase_after timestamptz NOT NULL
);

CREATE FUNCTION orphan_media_object() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO orphaned_objects (name, erase_after) VALUES (OLD.object_name, now());
    RETURN NULL;
END
$$;

-- A trigger also covers the rows that an account's deletion cascades to.
CREATE TRIGGER orphan_media_object AFTER DELETE ON media
FOR EACH ROW EXECUTE FUNCTION orphan_media_object();
