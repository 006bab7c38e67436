package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount     = 10
	enqueueTimeout  = 3 * time.Second
	pollInterval    = 250 * time.Millisecond
	firstRetryDelay = 3 * time.Second
)

// RedisQueue is the Queue that all instances share.
type RedisQueue struct {
	redis     *redis.Client
	name      string
	client    *asynq.Client
	workers   *asynq.Server
	scheduler *asynq.Scheduler
}

// NewRedisQueue returns the queue called name. The caller closes redisClient after Stop.
func NewRedisQueue(redisClient *redis.Client, name string) *RedisQueue {
	return &RedisQueue{
		redis:  redisClient,
		name:   name,
		client: asynq.NewClientFromRedisClient(redisClient),
		workers: asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:              workerCount,
			Queues:                   map[string]int{name: 1},
			TaskCheckInterval:        pollInterval,
			DelayedTaskCheckInterval: time.Second,
			RetryDelayFunc:           getRetryDelay,
			Logger:                   asynqLogger{},
			LogLevel:                 asynq.WarnLevel,
		}),
		scheduler: asynq.NewSchedulerFromRedisClient(redisClient, &asynq.SchedulerOpts{
			Logger:   asynqLogger{},
			LogLevel: asynq.WarnLevel,
		}),
	}
}

// Enqueue stores a job for any instance to run.
func (q *RedisQueue) Enqueue(ctx context.Context, jobType Type, payload string) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, q.newTask(jobType, payload)); err != nil {
		return fmt.Errorf("enqueue %s: %w: %w", jobType.Name, ErrQueueUnavailable, err)
	}
	return nil
}

// Start runs the workers and the schedules in the background.
func (q *RedisQueue) Start(handlers map[Type]Handler) error {
	mux := asynq.NewServeMux()
	for jobType, handler := range handlers {
		mux.Handle(jobType.Name, adaptHandler(handler))
		if jobType.Schedule == "" {
			continue
		}
		// Every instance has a scheduler; Unique drops the copies while the first is pending.
		_, err := q.scheduler.Register(jobType.Schedule, q.newTask(jobType, ""), asynq.Unique(jobType.Timeout))
		if err != nil {
			return fmt.Errorf("schedule %s: %w", jobType.Name, err)
		}
	}
	if err := q.workers.Start(mux); err != nil {
		return err
	}
	return q.scheduler.Start()
}

// Stop waits briefly for running jobs and returns the unfinished ones to the queue.
func (q *RedisQueue) Stop() {
	q.scheduler.Shutdown()
	q.workers.Shutdown()
}

// Ping returns an error unless Redis answers.
func (q *RedisQueue) Ping(ctx context.Context) error {
	return q.redis.Ping(ctx).Err()
}

func (q *RedisQueue) newTask(jobType Type, payload string) *asynq.Task {
	return asynq.NewTask(jobType.Name, []byte(payload),
		asynq.Queue(q.name), asynq.MaxRetry(jobType.MaxRetries), asynq.Timeout(jobType.Timeout))
}

func adaptHandler(handler Handler) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		err := handler(ctx, string(task.Payload()))
		if errors.Is(err, ErrObsolete) {
			return asynq.RevokeTask
		}
		if err != nil {
			slog.Error("job failed", "job", task.Type(), "error", err)
		}
		return err
	}
}

// getRetryDelay returns 3 s, 24 s, 81 s and so on: a user is waiting for the first retry of a code.
func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	attempt := time.Duration(retryCount + 1)
	return firstRetryDelay * attempt * attempt * attempt
}
