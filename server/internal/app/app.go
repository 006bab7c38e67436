// Package app assembles the server from its configuration and dependencies.
package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"gorm.io/gorm"

	"bobbin/server/internal/api"
	"bobbin/server/internal/auth"
	"bobbin/server/internal/config"
	"bobbin/server/internal/database"
	"bobbin/server/internal/jobs"
	"bobbin/server/internal/media"
	"bobbin/server/internal/record"
	"bobbin/server/migrations"
)

// App is a started server instance.
type App struct {
	Router http.Handler

	sockets       *api.SocketServer
	queue         jobs.Queue
	closeDatabase func() error
}

// Start connects to PostgreSQL, migrates it and starts the background jobs.
func Start(settings config.Application, dependencies Dependencies) (_ *App, err error) {
	db, closeDatabase, err := database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	defer func() {
		if err != nil {
			err = errors.Join(err, closeDatabase())
		}
	}()
	if err := migrations.Apply(db); err != nil {
		return nil, fmt.Errorf("migrate database: %w", err)
	}
	handler := newHandler(db, settings, dependencies)
	router, err := api.NewRouter(handler, settings)
	if err != nil {
		return nil, err
	}
	if err := dependencies.Queue.Start(newJobHandlers(handler.Auth, handler.Records, handler.Media)); err != nil {
		return nil, fmt.Errorf("start job queue: %w", err)
	}
	return &App{Router: router, sockets: handler.Sockets, queue: dependencies.Queue, closeDatabase: closeDatabase}, nil
}

// Close closes the sockets, stops the jobs and closes the database. Call it after Serve returns.
func (a *App) Close() error {
	a.sockets.Close()
	a.queue.Stop()
	return a.closeDatabase()
}

func newHandler(db *gorm.DB, settings config.Application, dependencies Dependencies) *api.Handler {
	authService := &auth.Service{
		DB:               db,
		Queue:            dependencies.Queue,
		Bus:              dependencies.Bus,
		Mailer:           dependencies.Mailer,
		TokenSecret:      []byte(settings.TokenSecret),
		CodeSecret:       []byte(settings.CodeSecret),
		HourlyCodesPerIP: settings.HourlyCodesPerIP,
	}
	mediaService := &media.Service{
		DB:            db,
		Objects:       dependencies.Objects,
		QuotaBytes:    settings.QuotaBytes,
		MaxMediaBytes: settings.MaxMediaBytes,
	}
	return &api.Handler{
		Auth:    authService,
		Records: &record.Service{DB: db, Bus: dependencies.Bus, Media: mediaService, ManifestQuotaBytes: settings.ManifestQuotaBytes},
		Media:   mediaService,
		Sockets: api.NewSocketServer(authService, dependencies.Bus),
		Probes: api.Probes{
			Database:    func(ctx context.Context) error { return database.Ping(ctx, db) },
			Redis:       dependencies.Queue.Ping,
			ObjectStore: dependencies.Objects.Ping,
		},
	}
}

func newJobHandlers(authService *auth.Service, recordService *record.Service, mediaService *media.Service) map[jobs.Type]jobs.Handler {
	return map[jobs.Type]jobs.Handler{
		jobs.SendCode:     authService.SendCode,
		jobs.EraseObjects: func(ctx context.Context, _ string) error { return mediaService.EraseOrphanedObjects(ctx) },
		jobs.CollectMedia: func(ctx context.Context, _ string) error { return mediaService.CollectUnreferenced(ctx) },
		jobs.ExpireRows: func(ctx context.Context, _ string) error {
			return errors.Join(authService.DeleteExpiredRows(ctx), recordService.DeleteExpiredMutations(ctx))
		},
	}
}
