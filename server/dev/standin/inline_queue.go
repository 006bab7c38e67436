package standin

import (
	"context"
	"log/slog"

	"bobbin/server/internal/jobs"
)

// InlineQueue implements jobs.Queue by running each job once, inside Enqueue. A sign-in code is
// therefore available as soon as its request returns.
type InlineQueue struct {
	handlers map[jobs.Type]jobs.Handler
}

// Start runs each scheduled job once.
func (q *InlineQueue) Start(handlers map[jobs.Type]jobs.Handler) error {
	q.handlers = handlers
	for jobType := range handlers {
		if jobType.Schedule != "" {
			q.runJob(jobType, "")
		}
	}
	return nil
}

// Enqueue runs the job. As with a real queue, its failure does not reach the caller.
func (q *InlineQueue) Enqueue(_ context.Context, jobType jobs.Type, payload string) error {
	q.runJob(jobType, payload)
	return nil
}

// Stop does nothing, because no job outlives its Enqueue.
func (q *InlineQueue) Stop() {}

// Ping always succeeds.
func (q *InlineQueue) Ping(context.Context) error { return nil }

func (q *InlineQueue) runJob(jobType jobs.Type, payload string) {
	ctx, cancel := context.WithTimeout(context.Background(), jobType.Timeout)
	defer cancel()
	if err := q.handlers[jobType](ctx, payload); err != nil {
		slog.Error("job failed", "job", jobType.Name, "error", err)
	}
}
