// Package apptest runs the whole server for a test: its own database, job workers, a local SMTP catcher
// and the fake gateway.
package apptest

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cabas/dev/devclock"
	"cabas/dev/fakegateway"
	"cabas/internal/app"
	"cabas/internal/config"
	"cabas/internal/database"
	"cabas/internal/mail"
	"cabas/internal/payment"
)

// poolSize keeps parallel tests within PostgreSQL's default of 100 connections.
const poolSize = 5

const waitTimeout = 60 * time.Second

func init() { slog.SetLogLoggerLevel(slog.LevelError) }

// Server is a running server.
type Server struct {
	*app.App
	T       testing.TB
	URL     string
	Clock   *devclock.Clock
	Gateway *fakegateway.Gateway
	Mail    *MailCatcher
}

// Start runs a server on an empty database until the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	return StartWithGateway(t, func(fake *fakegateway.Gateway) payment.Gateway { return fake })
}

// StartWithGateway is Start with the gateway that chooseGateway returns, such as a wrapper of the fake.
func StartWithGateway(t testing.TB, chooseGateway func(fake *fakegateway.Gateway) payment.Gateway) *Server {
	t.Helper()
	httpServer := httptest.NewUnstartedServer(nil)
	server := &Server{T: t, URL: "http://" + httpServer.Listener.Addr().String(), Clock: &devclock.Clock{}, Mail: StartMailCatcher(t)}

	settings, err := config.Load(map[string]any{"DATABASE_URL": "unused", "DEFAULT_LANGUAGE": "en"})
	require.NoError(t, err)
	settings.DatabaseURL, settings.DatabasePoolSize, settings.PublicURL = CreateDatabase(t), poolSize, server.URL
	settings.SMTPHost, settings.SMTPPort, settings.SMTPSecurity = "127.0.0.1", server.Mail.Port, "none"
	settings.MailFrom = "store@cabas.example"

	server.Gateway, err = fakegateway.Open(t.Context(), settings.DatabaseURL, server.URL)
	require.NoError(t, err)
	mailer, err := mail.NewSMTPMailer(settings)
	require.NoError(t, err)
	server.App, err = app.New(t.Context(), settings, app.Dependencies{
		Gateway: chooseGateway(server.Gateway), Mailer: mailer, GetNow: server.Clock.Now,
	})
	require.NoError(t, err)
	server.Gateway.RegisterRoutes(server.Router, server.DB)
	require.NoError(t, server.StartWorkers(t.Context()))

	httpServer.Config.Handler = server.Router
	httpServer.Start()
	t.Cleanup(func() {
		httpServer.Close()
		require.NoError(t, server.Close(context.Background()))
		require.NoError(t, server.Gateway.Close())
	})
	return server
}

// SetClock moves the clock and runs the deadline checks. Clients stay signed in.
func (s *Server) SetClock(now time.Time) {
	s.T.Helper()
	s.Clock.Set(now)
	require.NoError(s.T, s.Jobs.CheckDeadlines(s.T.Context()))
}

// AdvanceClock is SetClock relative to the current time.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.T.Helper()
	s.SetClock(s.Clock.Now().Add(duration))
}

// WaitForJobs returns once every queued job has run at least once.
func (s *Server) WaitForJobs() {
	s.T.Helper()
	s.waitUntilNoJobs(`state = 'running' OR (state = 'available' AND attempt = 0)`)
}

// RetryJobs runs the failed jobs again without their backoff, and returns once they have succeeded.
func (s *Server) RetryJobs() {
	s.T.Helper()
	s.Exec(`UPDATE river_job SET state = 'available', scheduled_at = now() WHERE state IN ('retryable', 'available')`)
	s.waitUntilNoJobs(`state IN ('running', 'available')`)
}

func (s *Server) waitUntilNoJobs(condition string) {
	s.T.Helper()
	require.Eventually(s.T, func() bool { return s.CountRows("river_job WHERE "+condition) == 0 },
		waitTimeout, 20*time.Millisecond, "jobs remain with %s", condition)
}

// Exec runs a statement, to set up a state that no route reaches.
func (s *Server) Exec(statement string, args ...any) {
	s.T.Helper()
	require.NoError(s.T, s.DB.Exec(statement, args...).Error)
}

// CountRows counts the rows of a FROM clause, such as "orders WHERE status = 'paid'".
func (s *Server) CountRows(fromClause string, args ...any) int {
	s.T.Helper()
	rowCount, err := database.ScanOne[int](s.DB.Raw("SELECT count(*) FROM "+fromClause, args...))
	require.NoError(s.T, err)
	return rowCount
}

// ListCharges returns the fake gateway's ledger.
func (s *Server) ListCharges() []fakegateway.LedgerEntry {
	s.T.Helper()
	entries, err := s.Gateway.ListLedger(s.T.Context())
	require.NoError(s.T, err)
	return entries
}

// RunConcurrently calls run count times at once and returns the results by index.
func RunConcurrently[Result any](count int, run func(index int) Result) []Result {
	results := make([]Result, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = run(index) })
	}
	group.Wait()
	return results
}
