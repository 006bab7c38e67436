package test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bobbin/server/internal/config"
	"bobbin/server/test/harness"
)

func loadProductionSettings(overrides harness.Variables) error {
	variables := harness.Variables{
		"DATABASE_URL":  "postgres://database.example/bobbin",
		"TOKEN_SECRET":  strings.Repeat("t", 32),
		"CODE_SECRET":   strings.Repeat("c", 32),
		"REDIS_URL":     "redis://redis.example",
		"S3_ENDPOINT":   "https://s3.example",
		"S3_BUCKET":     "bobbin",
		"S3_ACCESS_KEY": "access",
		"S3_SECRET_KEY": "secret",
		"SMTP_HOST":     "smtp.example",
		"SMTP_FROM":     "codes@bobbin.example",
	}
	maps.Copy(variables, overrides)
	_, err := config.Load[config.Production](variables)
	return err
}

func TestRequiredVariablesAreSufficient(t *testing.T) {
	assert.NoError(t, loadProductionSettings(nil))
}

func TestEveryMissingVariableIsNamed(t *testing.T) {
	_, err := config.Load[config.Production](harness.Variables{"LISTEN_ADDRESS": ":8080"})

	for _, name := range []string{"DATABASE_URL", "TOKEN_SECRET", "CODE_SECRET", "REDIS_URL", "S3_ENDPOINT", "SMTP_HOST"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidVariableIsNamedWithoutItsValue(t *testing.T) {
	for name, value := range map[string]string{
		"TOKEN_SECRET":    strings.Repeat("t", 31),
		"REDIS_URL":       "redis://user:pass word@redis.example",
		"S3_ENDPOINT":     "s3.example",
		"SMTP_SECURITY":   "opportunistic",
		"TRUSTED_PROXIES": "proxy.example",
		"ALLOWED_ORIGINS": "*",
		"QUOTA_BYTES":     "-5",
	} {
		err := loadProductionSettings(harness.Variables{name: value})
		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), value)
	}
}
