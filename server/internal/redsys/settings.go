package redsys

import (
	"errors"
	"net"
	"net/url"

	"cabas/internal/config"
)

// Settings identify the group's terminal. docs/payments.md describes each variable.
type Settings struct {
	BankURL      string `mapstructure:"REDSYS_URL" validate:"required_with=MerchantCode Terminal SecretKey,omitempty,http_url"`
	MerchantCode string `mapstructure:"REDSYS_MERCHANT_CODE" validate:"required_with=BankURL,omitempty,number,max=9"`
	Terminal     string `mapstructure:"REDSYS_TERMINAL" validate:"required_with=BankURL,omitempty,number,max=3"`
	SecretKey    string `mapstructure:"REDSYS_SECRET_KEY" validate:"required_with=BankURL,omitempty,base64,len=32"`
}

// LoadGateway builds the gateway from the environment. It returns nil if none of the settings is set, and
// an error if only some are.
func LoadGateway(publicURL string) (*Gateway, error) {
	var settings Settings
	if err := config.Decode(&settings, nil); err != nil || settings == (Settings{}) {
		return nil, err
	}
	return NewGateway(settings, publicURL)
}

// checkBankURL requires TLS, which is all that authenticates the answer to a status query.
func checkBankURL(bankURL string) error {
	parsed, err := url.Parse(bankURL)
	if err != nil || (parsed.Scheme != "https" && !net.ParseIP(parsed.Hostname()).IsLoopback()) {
		return errors.New("invalid configuration: REDSYS_URL must use https unless its host is a loopback address")
	}
	return nil
}
