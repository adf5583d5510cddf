// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Database holds the settings that every command needs.
type Database struct {
	URL      string `env:"DATABASE_URL,required,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// CodeLimits bounds how often sign-in codes are sent.
type CodeLimits struct {
	ResendInterval    time.Duration `env:"CODE_RESEND_INTERVAL" envDefault:"30s"`
	PerContactPerHour int           `env:"CODES_PER_CONTACT_PER_HOUR" envDefault:"5"`
	PerAddressPerHour int           `env:"CODES_PER_ADDRESS_PER_HOUR" envDefault:"100"`
	SMSPerDay         int           `env:"SMS_CODES_PER_DAY" envDefault:"5000"`
}

// Gateways holds the addresses of the operator's SMS and push gateways. An empty URL disables its feature.
type Gateways struct {
	SMSURL    string        `env:"SMS_GATEWAY_URL"`
	SMSToken  string        `env:"SMS_GATEWAY_TOKEN"`
	PushURL   string        `env:"PUSH_GATEWAY_URL"`
	PushToken string        `env:"PUSH_GATEWAY_TOKEN"`
	Timeout   time.Duration `env:"GATEWAY_TIMEOUT" envDefault:"10s"`
}

// Identity holds the national identity provider's settings. An empty IssuerURL disables the import.
type Identity struct {
	IssuerURL string `env:"IDENTITY_ISSUER_URL"`
	ClientID  string `env:"IDENTITY_CLIENT_ID"`
	// RedirectURL is the public address of GET /identity/callback.
	RedirectURL string `env:"IDENTITY_REDIRECT_URL"`
	// PrivateKeys is a JSON Web Key Set with one "sig" key and one "enc" key.
	PrivateKeys string `env:"IDENTITY_PRIVATE_KEYS"`
	// ReturnURLPrefixes lists the links that an import may return to.
	ReturnURLPrefixes []string `env:"IDENTITY_RETURN_URL_PREFIXES" envDefault:"pitkaki://"`
}

// Config holds every setting of the serve command.
type Config struct {
	Database   Database
	CodeLimits CodeLimits
	Gateways   Gateways
	Identity   Identity

	HTTPAddress     string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress  string   `env:"METRICS_ADDRESS"`
	TrustedProxies  []string `env:"TRUSTED_PROXIES"`
	WritesPerMinute int      `env:"WRITES_PER_MINUTE" envDefault:"600"`
	JWTSecret       string   `env:"JWT_SECRET,required,notEmpty"`
	SMTPURL         string   `env:"SMTP_URL,required,notEmpty"`
	MailFrom        string   `env:"MAIL_FROM" envDefault:"Pitkaki <no-reply@pitkaki.sg>"`
	UploadBucketURL string   `env:"UPLOAD_BUCKET_URL" envDefault:"file://./uploads?create_dir=true&no_tmp_dir=true"`
}

// Load reads a Config from environment. A nil environment means the process's own.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	if len(config.JWTSecret) < minSecretLength {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes; it needs at least %d", len(config.JWTSecret), minSecretLength)
	}
	return config, nil
}

// LoadDatabase reads only the database settings from the process's environment.
func LoadDatabase() (Database, error) {
	settings, err := env.ParseAs[Database]()
	if err != nil {
		return Database{}, fmt.Errorf("read settings: %w", err)
	}
	return settings, nil
}
