package api

import (
	"context"

	"bobbin/server/internal/record"
)

func (h *Handler) listChanges(ctx context.Context, kind record.Kind, since Version) (record.Page, error) {
	ctx = getRequestContext(ctx)
	return h.Records.ListChanges(ctx, getOwnerID(ctx), kind, since)
}

func (h *Handler) putRecord(ctx context.Context, kind record.Kind, id RecordID, body *PutRecordRequest) (Version, error) {
	ctx = getRequestContext(ctx)
	return h.Records.PutRecord(ctx, getSessionID(ctx), record.Edit{
		Kind:          kind,
		ID:            id,
		RemoteVersion: body.RemoteVersion,
		MutationID:    body.MutationID,
		Content: record.Content{
			Title:           body.Title,
			ClientUpdatedAt: body.UpdatedAt,
			Document:        body.Document,
			MediaKeys:       body.MediaKeys,
		},
	})
}

func (h *Handler) deleteRecord(ctx context.Context, kind record.Kind, id RecordID, remoteVersion Version) error {
	ctx = getRequestContext(ctx)
	return h.Records.DeleteRecord(ctx, record.Key{OwnerID: getOwnerID(ctx), Kind: kind, ID: id}, remoteVersion)
}

func toSyncRecords(records []record.Record) []SyncRecord {
	syncRecords := make([]SyncRecord, len(records))
	for index, stored := range records {
		syncRecords[index] = SyncRecord{
			ID:            stored.ID,
			RemoteVersion: stored.Version,
			Deleted:       stored.Deleted,
			Title:         stored.Title,
			UpdatedAt:     stored.ClientUpdatedAt,
			Document:      stored.Document,
			MediaKeys:     stored.MediaKeys,
		}
	}
	return syncRecords
}
