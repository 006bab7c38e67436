package record

import (
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"bobbin/server/internal/account"
)

// Each statement covers several tables, because a round trip costs more than its lookups.
// bench/put_project.sql repeats both.

const readStateSQL = `
SELECT records.version, deleted, size_bytes, client_updated_at, mutations.version AS mutation_version
FROM records LEFT JOIN mutations
    ON (mutations.owner_id, mutations.kind, record_id, mutations.id) = (records.owner_id, records.kind, records.id, @MutationID)
WHERE records.owner_id = @OwnerID AND records.kind = @Kind AND records.id = @ID`

const writeRecordSQL = `
WITH updated_account AS (
    UPDATE accounts SET version = @Version, manifest_bytes = @ManifestBytes WHERE id = @OwnerID
), inserted_mutation AS (
    INSERT INTO mutations (owner_id, kind, record_id, id, version, created_at)
    SELECT @OwnerID, @Kind, @ID, @MutationID, @Version, now() WHERE NOT @Deleted
)
INSERT INTO records (owner_id, kind, id, version, deleted, title, client_updated_at, document, media_keys, size_bytes)
VALUES (@OwnerID, @Kind, @ID, @Version, @Deleted, @Title, @ClientUpdatedAt, @Document, @MediaKeys, @SizeBytes)
ON CONFLICT (owner_id, kind, id) DO UPDATE SET
    version = excluded.version, deleted = excluded.deleted, title = excluded.title,
    client_updated_at = excluded.client_updated_at, document = excluded.document,
    media_keys = excluded.media_keys, size_bytes = excluded.size_bytes`

// recordState is what a write needs of the stored record. It is zero if the record does not exist.
type recordState struct {
	Version         int64
	Deleted         bool
	SizeBytes       int64
	ClientUpdatedAt string
	// MutationVersion is the version that the requested mutation has produced, or 0.
	MutationVersion int64
}

func readState(tx *gorm.DB, recordKey Key, mutationID string) (recordState, error) {
	var state recordState
	if err := tx.Raw(readStateSQL, recordKey, sql.Named("MutationID", mutationID)).Find(&state).Error; err != nil {
		return recordState{}, fmt.Errorf("read record state: %w", err)
	}
	return state, nil
}

// writeRecord replaces stored with updated at the next version of a locked account, and returns
// that version. The lock is held until the commit, so versions become visible in order and a pull
// skips none. A tombstone has no mutationID.
func writeRecord(tx *gorm.DB, owner account.Account, stored recordState, updated Record, mutationID string) (int64, error) {
	updated.Version = owner.Version + 1
	err := tx.Exec(writeRecordSQL, updated,
		sql.Named("MutationID", mutationID),
		sql.Named("SizeBytes", updated.countBytes()),
		sql.Named("ManifestBytes", owner.ManifestBytes+updated.countBytes()-stored.SizeBytes),
	).Error
	if err != nil {
		return 0, fmt.Errorf("write version %d: %w", updated.Version, err)
	}
	return updated.Version, nil
}
