// Package config declares and validates the environment variables. docs/server.md describes them.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Application is the configuration that every entry point needs.
type Application struct {
	DatabaseURL            string   `env:"DATABASE_URL" validate:"required"`
	DatabaseMaxConnections int      `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20" validate:"min=1"`
	TokenSecret            string   `env:"TOKEN_SECRET" validate:"required,min=32"`
	CodeSecret             string   `env:"CODE_SECRET" validate:"required,min=32"`
	AllowedOrigins         []string `env:"ALLOWED_ORIGINS" validate:"dive,http_url"`
	TrustedProxies         []string `env:"TRUSTED_PROXIES" validate:"dive,ip|cidr"`
	QuotaBytes             int64    `env:"QUOTA_BYTES" envDefault:"10737418240" validate:"min=1"`
	ManifestQuotaBytes     int64    `env:"MANIFEST_QUOTA_BYTES" envDefault:"268435456" validate:"min=1"`
	MaxMediaBytes          int64    `env:"MAX_MEDIA_BYTES" envDefault:"2147483648" validate:"min=1"`
	HourlyCodesPerIP       int      `env:"HOURLY_CODES_PER_IP" envDefault:"60" validate:"min=1"`
}

// Production adds the external services of cmd/server.
type Production struct {
	Application   Application
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	Redis         Redis
	S3            S3
	SMTP          SMTP
}

// Redis configures the job queue and the notifications between instances.
type Redis struct {
	URL       string `env:"REDIS_URL" validate:"required,url"`
	Namespace string `env:"REDIS_NAMESPACE" envDefault:"bobbin"`
}

// S3 configures the media store.
type S3 struct {
	Endpoint  string `env:"S3_ENDPOINT" validate:"required,http_url"`
	Region    string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket    string `env:"S3_BUCKET" validate:"required"`
	AccessKey string `env:"S3_ACCESS_KEY" validate:"required"`
	SecretKey string `env:"S3_SECRET_KEY" validate:"required"`
}

// SMTP configures the relay that delivers sign-in codes.
type SMTP struct {
	Host     string `env:"SMTP_HOST" validate:"required"`
	Port     int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls" validate:"oneof=starttls tls none"`
	Username string `env:"SMTP_USERNAME" validate:"required_with=Password"`
	Password string `env:"SMTP_PASSWORD" validate:"required_with=Username"`
	From     string `env:"SMTP_FROM" validate:"required,email"`
}

// Load parses variables into a T. The error names every invalid variable and contains no secret.
func Load[T any](variables map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: variables})
	if err != nil {
		return settings, err
	}
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("env") })
	err = validate.Struct(settings)
	if violations, ok := errors.AsType[validator.ValidationErrors](err); ok {
		return settings, describeViolations(violations)
	}
	return settings, err
}

func describeViolations(violations validator.ValidationErrors) error {
	var descriptions []string
	for _, violation := range violations {
		rule := strings.TrimSuffix(violation.Tag()+"="+violation.Param(), "=")
		descriptions = append(descriptions, fmt.Sprintf("%s (%s)", violation.Field(), rule))
	}
	return fmt.Errorf("invalid environment variables: %s", strings.Join(descriptions, ", "))
}
