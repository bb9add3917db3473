// Command fakebank serves the stand-in for a Redsys terminal, so that the production binary can take a
// payment locally. It reads HTTP_ADDRESS and the server's own REDSYS_* credentials.
package main

import (
	"fmt"
	"net/http"
	"os"

	"cabas/dev/fakebank"
	"cabas/internal/config"
)

func main() {
	fmt.Fprintln(os.Stderr, runBank())
	os.Exit(1)
}

// runBank returns only on failure.
func runBank() error {
	var settings struct {
		HTTPAddress string            `mapstructure:"HTTP_ADDRESS"`
		Terminal    fakebank.Terminal `mapstructure:",squash"`
	}
	if err := config.Decode(&settings, map[string]any{"HTTP_ADDRESS": "127.0.0.1:8090"}); err != nil {
		return err
	}
	bank := &fakebank.Bank{Terminal: settings.Terminal}
	return http.ListenAndServe(settings.HTTPAddress, bank.NewHandler())
}
