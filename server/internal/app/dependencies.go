package app

import (
	"errors"
	"fmt"

	"github.com/redis/go-redis/v9"

	"bobbin/server/internal/auth"
	"bobbin/server/internal/config"
	"bobbin/server/internal/events"
	"bobbin/server/internal/jobs"
	"bobbin/server/internal/mail"
	"bobbin/server/internal/media"
	"bobbin/server/internal/s3"
)

// Dependencies are the external services, other than PostgreSQL, that an entry point provides.
type Dependencies struct {
	Queue   jobs.Queue
	Bus     events.Bus
	Objects media.ObjectStore
	Mailer  auth.Mailer
}

// OpenDependencies returns clients for Redis, S3 and SMTP, and the function that closes them.
// The clients connect on demand, so an instance can start during an outage of any of the three.
func OpenDependencies(settings config.Production) (Dependencies, func() error, error) {
	objects, err := s3.NewStore(settings.S3)
	if err != nil {
		return Dependencies{}, nil, err
	}
	mailer, err := mail.NewMailer(settings.SMTP)
	if err != nil {
		return Dependencies{}, nil, err
	}
	redisOptions, err := redis.ParseURL(settings.Redis.URL)
	if err != nil {
		return Dependencies{}, nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	redisClient := redis.NewClient(redisOptions)
	queue := jobs.NewRedisQueue(redisClient, settings.Redis.Namespace)
	bus := events.NewRedisBus(redisClient, settings.Redis.Namespace+":changes")

	closeClients := func() error { return errors.Join(bus.Close(), redisClient.Close()) }
	return Dependencies{Queue: queue, Bus: bus, Objects: objects, Mailer: mailer}, closeClients, nil
}
