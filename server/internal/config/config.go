// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"maps"
	"reflect"
	"strings"
	"time"
	_ "time/tzdata" // The binary must resolve TIME_ZONE on hosts without a zone database.

	"github.com/go-playground/validator/v10"
	"github.com/spf13/viper"

	"cabas/internal/i18n"
)

// Config holds the validated settings. docs/configuration.md describes each variable.
type Config struct {
	DatabaseURL      string        `mapstructure:"DATABASE_URL" validate:"required"`
	DatabasePoolSize int           `mapstructure:"DATABASE_POOL_SIZE" validate:"min=4"`
	HTTPAddress      string        `mapstructure:"HTTP_ADDRESS" validate:"required"`
	PublicURL        string        `mapstructure:"PUBLIC_URL" validate:"required,http_url"`
	TrustedProxies   []string      `mapstructure:"TRUSTED_PROXIES" validate:"dive,cidr|ip"`
	TimeZone         string        `mapstructure:"TIME_ZONE" validate:"required,timezone"`
	DefaultLanguage  i18n.Language `mapstructure:"DEFAULT_LANGUAGE" validate:"oneof=es en"`
	SMTPHost         string        `mapstructure:"SMTP_HOST" validate:"required"`
	SMTPPort         int           `mapstructure:"SMTP_PORT" validate:"min=1,max=65535"`
	SMTPSecurity     string        `mapstructure:"SMTP_SECURITY" validate:"oneof=starttls tls none"`
	SMTPUsername     string        `mapstructure:"SMTP_USERNAME"`
	SMTPPassword     string        `mapstructure:"SMTP_PASSWORD"`
	MailFrom         string        `mapstructure:"MAIL_FROM" validate:"omitempty,email"`
	PrivacyURL       string        `mapstructure:"PRIVACY_URL" validate:"omitempty,http_url"`
	TermsURL         string        `mapstructure:"TERMS_URL" validate:"omitempty,http_url"`

	Location *time.Location `mapstructure:"-" validate:"-"`
}

var productionDefaults = map[string]any{
	"DATABASE_POOL_SIZE": 20,
	"HTTP_ADDRESS":       ":8080",
	"PUBLIC_URL":         "http://localhost:8080",
	"TIME_ZONE":          "Europe/Madrid",
	"DEFAULT_LANGUAGE":   "es",
	"SMTP_HOST":          "localhost",
	"SMTP_PORT":          587,
	"SMTP_SECURITY":      "starttls",
}

// Load reads the environment. defaultOverrides replaces production defaults, by variable name.
func Load(defaultOverrides map[string]any) (Config, error) {
	defaults := maps.Clone(productionDefaults)
	maps.Copy(defaults, defaultOverrides)

	var config Config
	if err := Decode(&config, defaults); err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	location, err := time.LoadLocation(config.TimeZone)
	config.Location = location
	return config, err
}

// Decode fills the struct that target points to from the variables that its mapstructure tags name,
// and checks its validate tags.
func Decode(target any, defaults map[string]any) error {
	settings := viper.NewWithOptions(viper.ExperimentalBindStruct())
	settings.AutomaticEnv()
	for name, value := range defaults {
		settings.SetDefault(name, value)
	}
	if err := settings.Unmarshal(target); err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}

	err := validator.New(validator.WithRequiredStructEnabled(), withVariableNames).Struct(target)
	if fieldErrors, ok := errors.AsType[validator.ValidationErrors](err); ok {
		problems := make([]string, len(fieldErrors))
		for index, fieldError := range fieldErrors {
			rule := strings.TrimSpace(fieldError.Tag() + " " + fieldError.Param())
			problems[index] = fmt.Sprintf("%s fails rule %q", fieldError.Field(), rule)
		}
		return fmt.Errorf("invalid configuration: %s", strings.Join(problems, "; "))
	}
	return err
}

func withVariableNames(validate *validator.Validate) {
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		return field.Tag.Get("mapstructure")
	})
}
