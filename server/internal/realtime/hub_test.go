package realtime_test

import (
	"context"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/app"
	"cabas/internal/auth"
	"cabas/internal/realtime"
)

func publishEvent(f *apptest.Fixture, audiences []realtime.Audience, apiPath string) {
	require.NoError(f.T, realtime.Publish(f.DB, audiences, apiPath))
}

func markOwned(f *apptest.Fixture, book api.AdminProduct) {
	f.Parent.Put("/pupils/"+f.Pupil.ID.String()+"/owned-marks/"+book.ID.String(), nil).RequireSuccess()
}

func startReplica(f *apptest.Fixture) (serverURL string) {
	replica, err := app.New(f.T.Context(), f.Config, app.Dependencies{GetNow: f.Clock.Now})
	require.NoError(f.T, err)
	require.NoError(f.T, replica.StartWorkers(f.T.Context()))
	httpServer := httptest.NewServer(replica.Router)
	f.T.Cleanup(func() {
		httpServer.Close()
		require.NoError(f.T, replica.Close(context.Background()))
	})
	return httpServer.URL
}

func TestMarkReachesTheOtherParentOnAnotherReplica(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 0)
	socket := f.OtherParent.DialSocket(startReplica(f))
	socket.RequireReady()

	markOwned(f, book)

	assert.Contains(t, socket.DrainPaths(), "/pupils")
}

func TestEachRoleReceivesOnlyItsAudiences(t *testing.T) {
	f := apptest.NewFixture(t)
	otherSchool := f.CreateSchool("Miramar")
	adminSocket, parentSocket := f.Admin.OpenSocket(), f.Parent.OpenSocket()
	staffSocket := f.CreateAccount(api.RoleShop, &f.School.ID).OpenSocket()
	otherStaffSocket := f.CreateAccount(api.RoleShop, &otherSchool.ID).OpenSocket()

	publishEvent(f, []realtime.Audience{realtime.AdminAudience}, "/admin/alerts")
	publishEvent(f, realtime.ToSchoolStaff(f.School.ID), "/staff/stock")
	publishEvent(f, realtime.ToSchoolParents(f.School.ID), "/activities")
	publishEvent(f, realtime.ToSchoolParents(otherSchool.ID), "/products")

	assert.Equal(t, []string{"/admin/alerts"}, adminSocket.DrainPaths())
	assert.Equal(t, []string{"/staff/stock"}, staffSocket.DrainPaths())
	assert.Equal(t, []string{"/activities"}, parentSocket.DrainPaths())
	assert.Empty(t, otherStaffSocket.DrainPaths())
}

func TestRolledBackEventIsNotDelivered(t *testing.T) {
	f := apptest.NewFixture(t)
	socket := f.Parent.OpenSocket()
	tx := f.DB.Begin()
	require.NoError(t, realtime.Publish(tx, realtime.ToAccounts(f.Parent.ID), "/orders"))

	require.NoError(t, tx.Rollback().Error)

	assert.NotContains(t, socket.DrainPaths(), "/orders")
}

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.AccessToken = "invalid"

	assert.Equal(t, realtime.CloseUnauthenticated, f.Parent.DialSocket(f.URL).WaitForClose())
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	f := apptest.NewFixture(t)
	otherSessionSocket := f.Parent.OpenSocket()
	f.Parent.AccessToken = f.Parent.GetAccessToken()
	socket := f.Parent.OpenSocket()

	f.Parent.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
	assert.Contains(t, otherSessionSocket.DrainPaths(), "/me")
}

func TestEndAllSessionsClosesTheAccountsSockets(t *testing.T) {
	f := apptest.NewFixture(t)
	socket := f.Admin.OpenSocket()

	require.NoError(t, auth.EndAllSessions(f.DB, f.Admin.ID))

	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestLinkingAPupilAddsTheSchoolAudience(t *testing.T) {
	f := apptest.NewFixture(t)
	parent := f.CreateAccount(api.RoleParent, nil)
	socket := parent.OpenSocket()
	f.Admin.Post("/admin/pupils", api.PupilInput{
		FullName: "Pau Vidal", SchoolID: f.School.ID, YearGroup: apptest.YearGroup, ParentIDs: []uuid.UUID{parent.ID},
	}).RequireSuccess()
	socket.WaitForPath("/pupils")

	publishEvent(f, realtime.ToSchoolParents(f.School.ID), "/activities")

	assert.Contains(t, socket.DrainPaths(), "/activities")
}

func TestUnlinkingAPupilRemovesTheSchoolAudience(t *testing.T) {
	f := apptest.NewFixture(t)
	socket := f.Parent.OpenSocket()
	f.Exec(`DELETE FROM pupil_parents WHERE parent_id = ?`, f.Parent.ID)
	publishEvent(f, realtime.ToAccounts(f.Parent.ID), "/pupils")
	socket.DrainPaths()

	publishEvent(f, realtime.ToSchoolParents(f.School.ID), "/activities")

	assert.Empty(t, socket.DrainPaths())
}

func TestUnlinkedParentHearsNothingAboutThePupil(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 0)
	socket := f.OtherParent.OpenSocket()
	f.Admin.Delete("/admin/pupils/" + f.Pupil.ID.String() + "/parents/" + f.OtherParent.ID.String()).RequireSuccess()
	socket.DrainPaths()

	markOwned(f, book)

	assert.Empty(t, socket.DrainPaths())
}

func TestListenerReconnectionMakesClientsReconnect(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 0)
	socket := f.OtherParent.OpenSocket()

	f.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query = 'listen "live_events"'`)

	require.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
	socket = f.OtherParent.OpenSocket()
	markOwned(f, book)
	assert.Contains(t, socket.DrainPaths(), "/pupils")
}

func TestSocketThatNeverReadsDoesNotDelayOthers(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.OpenSocket()
	socket := f.OtherParent.OpenSocket()
	startedAt := time.Now()

	// 14 MB in total, which exceeds the kernel's socket buffers.
	f.Exec(`SELECT pg_notify('live_events', ? || index) FROM generate_series(1, 2000) index`,
		string(realtime.ToAccounts(f.Parent.ID)[0])+" /"+strings.Repeat("x", 7000))
	socket.DrainPaths()

	assert.Less(t, time.Since(startedAt), 10*time.Second, "a blocked hub would wait for the write timeout")
}
