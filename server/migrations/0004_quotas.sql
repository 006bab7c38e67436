-- released_at is NULL while a record refers to the item. It lies in the future for an upload that
-- waits for its record.
ALTER TABLE media RENAME unreferenced_since TO released_at;

ALTER TABLE records ADD size_bytes bigint NOT NULL DEFAULT 0;
UPDATE records SET size_bytes = 512 + coalesce(length(document), 0) + 64 * cardinality(media_keys);

ALTER TABLE accounts ADD manifest_bytes bigint NOT NULL DEFAULT 0;
UPDATE accounts SET manifest_bytes = (SELECT coalesce(sum(size_bytes), 0) FROM records WHERE owner_id = accounts.id);
