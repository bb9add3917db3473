package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"cabas/api"
	"cabas/dev/apptest"
)

func TestInvalidInputNamesEachField(t *testing.T) {
	f := apptest.NewFixture(t)

	refusal := f.Parent.Post("/me/addresses", apptest.JSON{"line1": "Calle 1", "postcode": "123", "province": "Soria"}).
		RequireError(http.StatusUnprocessableEntity, "invalid_input")

	assert.Equal(t, map[string]string{"city": "This is required.", "postcode": "This isn't valid."}, refusal.Fields)
}

func TestMalformedJSONIsRejected(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Parent.Send(http.MethodPost, "/checkout", "application/json", []byte(`{"lines": [`)).
		RequireError(http.StatusUnprocessableEntity, "malformed_request")
}

func TestNULCharacterIsRejected(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Post("/admin/schools", api.SchoolInput{Name: "Monte\x00verde"}).RequireError(http.StatusUnprocessableEntity, "invalid_text")
}

func TestOversizedBodyNamesTheLimit(t *testing.T) {
	f := apptest.NewFixture(t)

	refusal := f.Admin.Post("/admin/schools", api.SchoolInput{Name: strings.Repeat("a", 1<<20)}).
		RequireError(http.StatusRequestEntityTooLarge, "request_too_large")

	assert.Contains(t, refusal.Message, "1 MB")
}

func TestQuantityPastItsLimitNamesTheLimit(t *testing.T) {
	f := apptest.NewFixture(t)

	refusal := f.Parent.Post("/checkout", f.Parent.NewCheckout(f.NewLine(f.CreateUniform("Polo"), 100))).
		RequireError(http.StatusUnprocessableEntity, "limit_exceeded")

	assert.Contains(t, refusal.Message, "99")
}

func TestUnknownReferenceCreatesNothing(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Post("/admin/pupils", api.PupilInput{
		FullName: "Hugo", SchoolID: f.School.ID, YearGroup: apptest.YearGroup, ParentIDs: []uuid.UUID{uuid.New()},
	}).RequireError(http.StatusUnprocessableEntity, "invalid_input")

	assert.Zero(t, f.CountRows("pupils WHERE full_name = 'Hugo'"))
}

func TestMessagesFollowAcceptLanguage(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.Language = "es-ES,es;q=0.9"

	refusal := f.Parent.Get("/admin/year-groups").RequireError(http.StatusForbidden, "forbidden")

	assert.Equal(t, "Tu cuenta no puede hacer eso.", refusal.Message)
}
