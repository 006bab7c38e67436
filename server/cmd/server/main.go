// Command server is the production entry point. docs/server.md describes its configuration.
package main

import (
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"

	"bobbin/server/internal/app"
	"bobbin/server/internal/config"
)

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err := runServer(); err != nil {
		slog.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer() error {
	settings, err := config.Load[config.Production](env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies, closeDependencies, err := app.OpenDependencies(settings)
	if err != nil {
		return err
	}
	defer closeDependencies()
	instance, err := app.Start(settings.Application, dependencies)
	if err != nil {
		return err
	}
	defer instance.Close()
	return app.ServeUntilSignal(settings.ListenAddress, instance.Router)
}
