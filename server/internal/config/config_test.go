package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres:///pitkaki",
		"JWT_SECRET":   "a-secret-of-at-least-32-characters",
		"SMTP_URL":     "smtp://127.0.0.1:2525",
	}
}

func TestLoadNamesEachMissingRequiredSetting(t *testing.T) {
	for name := range buildEnvironment() {
		environment := buildEnvironment()
		delete(environment, name)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadRefusesShortSecret(t *testing.T) {
	environment := buildEnvironment()
	environment["JWT_SECRET"] = "short"

	_, err := config.Load(environment)

	assert.ErrorContains(t, err, "JWT_SECRET has 5 bytes")
}
