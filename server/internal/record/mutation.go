package record

import (
	"context"
	"time"
)

// A row of mutations holds the result of an applied Edit. Without it, a retry would conflict with
// its own write.
const (
	mutationRetention = 30 * 24 * time.Hour
	// maxMutationsPerAccount is above what an app that uploads every 20 s writes in mutationRetention.
	maxMutationsPerAccount = 200_000
)

const deleteExpiredMutationsSQL = `
DELETE FROM mutations USING accounts
WHERE accounts.id = owner_id AND (mutations.created_at < ? OR mutations.version <= accounts.version - ?)`

// DeleteExpiredMutations deletes the mutations past mutationRetention or maxMutationsPerAccount.
func (s *Service) DeleteExpiredMutations(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec(deleteExpiredMutationsSQL, time.Now().Add(-mutationRetention), maxMutationsPerAccount).Error
}
