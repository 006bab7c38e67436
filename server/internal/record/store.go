package record

import (
	"fmt"

	"gorm.io/gorm"

	"bobbin/server/internal/account"
)

// Each statement covers several tables, because a round trip costs more than its lookups.
// bench/put_project.sql repeats both.

const readStateSQL = `
SELECT records.version, deleted, size_bytes, client_updated_at, mutations.version AS mutation_version
FROM records LEFT JOIN mutations
    ON (mutations.owner_id, mutations.kind, record_id, mutations.id) = (records.owner_id, records.kind, records.id, $4)
WHERE records.owner_id = $1 AND records.kind = $2 AND records.id = $3`

const writeRecordSQL = `
WITH updated_account AS (
    UPDATE accounts SET version = $4, manifest_bytes = $11 WHERE id = $1
), inserted_mutation AS (
    INSERT INTO mutations (owner_id, kind, record_id, id, version, created_at)
    SELECT $1, $2, $3, $12, $4, now() WHERE NOT $5
)
INSERT INTO records (owner_id, kind, id, version, deleted, title, client_updated_at, document, media_keys, size_bytes)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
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
	if err := tx.Raw(readStateSQL, recordKey.OwnerID, recordKey.Kind, recordKey.ID, mutationID).Find(&state).Error; err != nil {
		return recordState{}, fmt.Errorf("read record state: %w", err)
	}
	return state, nil
}

// writeRecord replaces stored with updated at the next version of a locked account, and returns
// that version. The lock is held until the commit, so versions become visible in order and a pull
// skips none. A tombstone has no mutationID.
func writeRecord(tx *gorm.DB, owner account.Account, stored recordState, updated Record, mutationID string) (int64, error) {
	version, sizeBytes := owner.Version+1, updated.countBytes()
	manifestBytes := owner.ManifestBytes + sizeBytes - stored.SizeBytes
	err := tx.Exec(writeRecordSQL,
		updated.OwnerID, updated.Kind, updated.ID, version, updated.Deleted,
		updated.Title, updated.ClientUpdatedAt, updated.Document, updated.MediaKeys, sizeBytes,
		manifestBytes, mutationID,
	).Error
	if err != nil {
		return 0, fmt.Errorf("write version %d: %w", version, err)
	}
	return version, nil
}
