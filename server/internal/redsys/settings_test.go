package redsys_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/internal/redsys"
)

var validSettings = map[string]string{
	"REDSYS_URL":           "https://bank.example",
	"REDSYS_MERCHANT_CODE": terminal.MerchantCode,
	"REDSYS_TERMINAL":      terminal.Number,
	"REDSYS_SECRET_KEY":    terminal.SecretKey,
}

func setValidSettings(t *testing.T) {
	for name, value := range validSettings {
		t.Setenv(name, value)
	}
}

func TestNoSettingsGiveNoGateway(t *testing.T) {
	for name := range validSettings {
		t.Setenv(name, "")
	}

	gateway, err := redsys.LoadGateway("https://store.example")

	require.NoError(t, err)
	assert.Nil(t, gateway)
}

func TestAllSettingsGiveAGateway(t *testing.T) {
	setValidSettings(t)

	gateway, err := redsys.LoadGateway("https://store.example")

	require.NoError(t, err)
	assert.NotNil(t, gateway)
}

func TestMissingSettingIsNamed(t *testing.T) {
	for name := range validSettings {
		t.Run(name, func(t *testing.T) {
			setValidSettings(t)
			t.Setenv(name, "")

			_, err := redsys.LoadGateway("https://store.example")

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestBankURLRequiresTLS(t *testing.T) {
	setValidSettings(t)
	t.Setenv("REDSYS_URL", "http://bank.example")

	_, err := redsys.LoadGateway("https://store.example")

	assert.ErrorContains(t, err, "REDSYS_URL must use https")
}
