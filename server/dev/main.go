// Command dev runs the server on loopback with stand-ins for Redis, S3 and SMTP.
package main

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"os"

	"github.com/caarlos0/env/v11"

	"bobbin/server/dev/standin"
	"bobbin/server/internal/app"
	"bobbin/server/internal/config"
	"bobbin/server/internal/events"
)

type developmentSettings struct {
	Application    config.Application
	Port           int    `env:"PORT" envDefault:"8080" validate:"min=0,max=65535"`
	MediaDirectory string `env:"MEDIA_DIRECTORY,expand" envDefault:"${HOME}/.cache/bobbin/media"`
}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "development server failed:", err)
		os.Exit(1)
	}
}

func loadSettings() (developmentSettings, error) {
	variables := map[string]string{
		"DATABASE_URL":    "postgres://localhost:5432/bobbin?sslmode=disable",
		"ALLOWED_ORIGINS": "http://localhost:8082,http://127.0.0.1:8082",
		// Constant secrets keep sessions valid across restarts.
		"TOKEN_SECRET": "development-token-secret-not-for-production",
		"CODE_SECRET":  "development-code-secret-not-for-production",
		// All clients share the loopback address, and test suites sign in many accounts.
		"HOURLY_CODES_PER_IP": "10000",
	}
	maps.Copy(variables, env.ToMap(os.Environ()))
	return config.Load[developmentSettings](variables)
}

func runServer() error {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	if err := ensureDatabase(context.Background(), settings.Application.DatabaseURL); err != nil {
		return fmt.Errorf("prepare the PostgreSQL database of DATABASE_URL: %w", err)
	}
	objects, err := standin.NewDiskStore(settings.MediaDirectory)
	if err != nil {
		return err
	}
	codes := &codeMailbox{allowedOrigins: settings.Application.AllowedOrigins}
	instance, err := app.Start(settings.Application, app.Dependencies{
		Queue:   &standin.InlineQueue{},
		Bus:     events.NewHub(),
		Objects: objects,
		Mailer:  codes,
	})
	if err != nil {
		return err
	}
	defer instance.Close()

	mux := http.NewServeMux()
	mux.Handle("GET /dev/verification-code", codes)
	mux.Handle("/", instance.Router)
	return app.ServeUntilSignal(fmt.Sprintf("127.0.0.1:%d", settings.Port), mux)
}
