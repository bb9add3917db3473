package people_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

func getAccountPath(accountID uuid.UUID) string { return "/admin/accounts/" + accountID.String() }

func setPassword(f *apptest.Fixture, accountID uuid.UUID) {
	f.Exec(`UPDATE accounts SET password_hash = 'hash' WHERE id = ?`, accountID)
}

func inviteSchool(f *apptest.Fixture, query string) int {
	response := f.Admin.Post("/admin/schools/"+f.School.ID.String()+"/invitations"+query, nil)
	return apptest.Decode[api.SchoolInvitationResult](response).InvitedCount
}

func TestCreateParentLinksTheGivenPupil(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Post("/admin/parents?pupilId="+f.Pupil.ID.String(), api.ParentInput{FullName: "Ana Ruiz", Email: "ana@example.com"}).
		RequireSuccess()

	parents := apptest.DecodeItems[api.AdminAccount](f.Admin.Get("/admin/parents?status=invited&search=ana"))
	require.Len(t, parents, 1)
	assert.Equal(t, "Lucía Ferrer", parents[0].Pupils[0].FullName)
}

func TestCreateParentForUnknownPupilCreatesNothing(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Post("/admin/parents?pupilId="+uuid.NewString(), api.ParentInput{FullName: "Ana", Email: "ana@example.com"}).
		RequireError(http.StatusNotFound, "not_found")

	assert.Zero(t, f.CountRows("accounts WHERE email = 'ana@example.com'"))
}

func TestNewEmailMovesAnOpenInvitation(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Admin.Post(getAccountPath(f.Parent.ID)+"/invitation", nil).RequireSuccess()
	previousToken := f.GetLastMail(f.Parent.Email).GetLinkPath()[len("/password/"):]

	f.Admin.Put("/admin/parents/"+f.Parent.ID.String(), api.ParentInput{FullName: "Elena", Email: "Elena@example.com"}).
		RequireSuccess()

	assert.Len(t, f.ListMail("elena@example.com"), 1)
	response := f.NewClient().Post("/auth/password", apptest.JSON{"token": previousToken, "password": "long-enough-password"})
	assert.Contains(t, string(response.Body), "password_link_invalid")
}

func TestUpdateParentRejectsTakenEmail(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Put("/admin/parents/"+f.Parent.ID.String(), api.ParentInput{FullName: "Elena", Email: f.OtherParent.Email}).
		RequireError(http.StatusConflict, "email_taken")
}

func TestReactivationDoesNotRestoreEndedSessions(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.AccessToken = f.Parent.GetAccessToken()

	f.Admin.Put(getAccountPath(f.Parent.ID)+"/deactivation", nil).RequireSuccess()
	f.Admin.Delete(getAccountPath(f.Parent.ID) + "/deactivation").RequireSuccess()

	f.Parent.Get("/pupils").RequireError(http.StatusUnauthorized, "unauthenticated")
	f.Parent.AccessToken = ""
	f.Parent.Get("/pupils").RequireSuccess()
}

func TestInviteRejectsAccountWithPassword(t *testing.T) {
	f := apptest.NewFixture(t)
	setPassword(f, f.Parent.ID)

	f.Admin.Post(getAccountPath(f.Parent.ID)+"/invitation", nil).RequireError(http.StatusConflict, "account_not_invitable")
}

func TestSimultaneousSchoolInvitationsMailEachNewParentOnce(t *testing.T) {
	f := apptest.NewFixture(t)
	setPassword(f, f.OtherParent.ID)

	invitedCounts := apptest.RunConcurrently(3, func(int) int { return inviteSchool(f, "") })

	assert.ElementsMatch(t, []int{1, 0, 0}, invitedCounts)
	assert.Len(t, f.ListMail(f.Parent.Email), 1)
}

func TestSchoolReminderWaitsOneDay(t *testing.T) {
	f := apptest.NewFixture(t)
	inviteSchool(f, "")
	require.Zero(t, inviteSchool(f, "?isReminder=true"))

	f.AdvanceClock(25 * time.Hour)

	assert.Equal(t, 2, inviteSchool(f, "?isReminder=true"))
}

func TestSchoolInvitationsCountParentsByStatus(t *testing.T) {
	f := apptest.NewFixture(t)
	setPassword(f, f.Parent.ID)

	summaries := apptest.DecodeItems[api.SchoolInvitationSummary](f.Admin.Get("/admin/school-invitations"))

	assert.Equal(t, []api.SchoolInvitationSummary{
		{SchoolID: f.School.ID, SchoolName: "Monteverde", ActiveCount: 1, NotInvitedCount: 1},
	}, summaries)
}
