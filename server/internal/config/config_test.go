package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/internal/config"
)

var requiredSettings = map[string]any{"DATABASE_URL": "postgres://localhost/cabas"}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_POOL_SIZE": "3",
		"DEFAULT_LANGUAGE":   "fr",
		"PUBLIC_URL":         "store.example",
		"SMTP_PORT":          "smtp",
		"TIME_ZONE":          "Madrid",
		"TRUSTED_PROXIES":    "proxy",
	} {
		t.Run(name, func(t *testing.T) {
			t.Setenv(name, value)

			_, err := config.Load(requiredSettings)

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestTrustedProxiesAreSeparatedByCommas(t *testing.T) {
	t.Setenv("TRUSTED_PROXIES", "192.0.2.1,198.51.100.0/24")

	settings, err := config.Load(requiredSettings)

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.1", "198.51.100.0/24"}, settings.TrustedProxies)
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	t.Setenv("PUBLIC_URL", "https://store.example/")

	settings, err := config.Load(requiredSettings)

	require.NoError(t, err)
	assert.Equal(t, "https://store.example", settings.PublicURL)
}
