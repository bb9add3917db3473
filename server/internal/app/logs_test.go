package app_test

import (
	"log/slog"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

// captureLog replaces the process's logger, so its test must not be parallel.
func captureLog(t *testing.T) (readLog func() string) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	previousLogger := slog.Default()
	slog.SetDefault(slog.New(slog.NewJSONHandler(logFile, nil)))
	t.Cleanup(func() { slog.SetDefault(previousLogger) })
	return func() string {
		content, err := os.ReadFile(logFile.Name())
		require.NoError(t, err)
		return string(content)
	}
}

func TestLogHoldsNoSecretOrAddress(t *testing.T) {
	readLog := captureLog(t)
	f := apptest.Populate(apptest.Start(t))
	const password = "correct horse battery"

	f.NewClient().Post("/auth/reset", apptest.JSON{"email": f.Parent.Email}).RequireSuccess()
	linkPath := f.GetLastMail(f.Parent.Email).GetLinkPath()
	f.NewClient().Get(linkPath).RequireSuccess()
	session := apptest.Decode[api.Session](
		f.NewClient().Post("/auth/password", apptest.JSON{"token": path.Base(linkPath), "password": password}))
	f.NewClient().Post("/auth/login", apptest.JSON{"password": password})
	f.Mail.IsDown.Store(true)
	book := f.CreateBook("Mathematics 4", 1)
	f.Parent.PlaceOrder(f.NewLine(book, 1))
	f.WaitForJobs()
	f.Exec(`ALTER TABLE licence_codes ADD CHECK (false) NOT VALID; ALTER TABLE addresses ADD CHECK (false) NOT VALID`)
	f.ImportCodes(book, "CODE-2").RequireError(http.StatusInternalServerError, "internal")
	f.Parent.Post("/me/addresses", api.Address{Line1: "Calle del Olmo 15", City: "Soria", Postcode: "42001", Province: "Soria"}).
		RequireError(http.StatusInternalServerError, "internal")

	logText := readLog()
	require.Contains(t, logText, "request failed")
	require.Contains(t, logText, "job failed")
	for _, secret := range []string{
		password, path.Base(linkPath), session.AccessToken, session.RefreshToken, "CODE-", "Calle del Olmo", f.Parent.Email,
	} {
		assert.NotContains(t, logText, secret)
	}
}

func TestResponseCarriesTheIDOfItsLogLine(t *testing.T) {
	readLog := captureLog(t)

	requestID := apptest.Start(t).NewClient().Get("/readyz").RequireSuccess().Header.Get("X-Request-Id")

	assert.Contains(t, readLog(), `"request_id":"`+requestID+`"`)
}
