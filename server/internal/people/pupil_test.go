package people_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/database"
)

func getPupilPath(f *apptest.Fixture) string { return "/admin/pupils/" + f.Pupil.ID.String() }

func getLinkPath(f *apptest.Fixture, parentID uuid.UUID) string {
	return getPupilPath(f) + "/parents/" + parentID.String()
}

func createPupil(f *apptest.Fixture, input api.PupilInput) {
	if input.SchoolID == uuid.Nil {
		input.SchoolID = f.School.ID
	}
	input.YearGroup, input.ParentIDs = "ESO 1", []uuid.UUID{}
	f.Admin.Post("/admin/pupils", input).RequireSuccess()
}

func listPupilNames(f *apptest.Fixture, query string) []string {
	names := []string{}
	for _, pupil := range apptest.DecodeItems[api.AdminPupil](f.Admin.Get("/admin/pupils?" + query)) {
		names = append(names, pupil.FullName)
	}
	return names
}

func TestListPupilsAppliesEachFilter(t *testing.T) {
	f := apptest.NewFixture(t)
	otherSchool := f.CreateSchool("La Ribera")
	createPupil(f, api.PupilInput{FullName: "Iñaki Muñoz", SchoolID: otherSchool.ID, ExternalID: new("A-17")})

	for query, expectedNames := range map[string][]string{
		"search=":                             {"Iñaki Muñoz", "Lucía Ferrer"},
		"search=MUNOZ+inaki":                  {"Iñaki Muñoz"},
		"search=A-17":                         {"Iñaki Muñoz"},
		"search=A-17&yearGroup=Primary+4":     {},
		"search=lucia&hasLeft=true":           {},
		"search=" + url.QueryEscape("%"):      {},
		"schoolId=" + otherSchool.ID.String(): {"Iñaki Muñoz"},
		"yearGroup=Primary+4":                 {"Lucía Ferrer"},
		"hasNoParent=true":                    {"Iñaki Muñoz"},
	} {
		assert.Equal(t, expectedNames, listPupilNames(f, query), query)
	}
}

func TestListPupilsPagesThroughEqualNames(t *testing.T) {
	f := apptest.NewFixture(t)
	createPupil(f, api.PupilInput{FullName: "Lucía Ferrer"})

	firstPage := apptest.Decode[database.Page[api.AdminPupil]](f.Admin.Get("/admin/pupils?limit=1"))
	lastPage := apptest.Decode[database.Page[api.AdminPupil]](
		f.Admin.Get("/admin/pupils?limit=1&cursor=" + firstPage.NextCursor.String()))

	require.Len(t, lastPage.Items, 1)
	assert.NotEqual(t, firstPage.Items[0].ID, lastPage.Items[0].ID)
	assert.Nil(t, lastPage.NextCursor)
}

func TestUpdatedPupilReachesTheParent(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Put(getPupilPath(f), api.PupilChange{FullName: "Lucía Soler", SchoolID: f.School.ID, YearGroup: "ESO 1"}).
		RequireSuccess()

	pupil := apptest.DecodeItems[api.PupilSummary](f.Parent.Get("/pupils"))[0]
	assert.Equal(t, "Lucía Soler", pupil.FullName)
	assert.Equal(t, "ESO 1", pupil.YearGroup)
}

func TestUpdatePupilRejectsTakenExternalID(t *testing.T) {
	f := apptest.NewFixture(t)
	createPupil(f, api.PupilInput{FullName: "Hugo", ExternalID: new("A-17")})

	change := api.PupilChange{FullName: "Lucía", SchoolID: f.School.ID, YearGroup: "ESO 1", ExternalID: new(" A-17 ")}

	f.Admin.Put(getPupilPath(f), change).RequireError(http.StatusConflict, "external_id_taken")
}

func TestUnlinkEndsAccessAndRecordsTheRemoval(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Delete(getLinkPath(f, f.Parent.ID)).RequireSuccess()

	f.Parent.Get("/pupils/"+f.Pupil.ID.String()+"/book-list").RequireError(http.StatusNotFound, "not_found")
	assert.Equal(t, 1, f.CountRows("removed_parent_links WHERE parent_id = ?", f.Parent.ID))
}

func TestLinkRestoresAccessAndClearsTheRemoval(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Admin.Delete(getLinkPath(f, f.Parent.ID)).RequireSuccess()

	f.Admin.Put(getLinkPath(f, f.Parent.ID), nil).RequireSuccess()

	assert.Len(t, apptest.DecodeItems[api.PupilSummary](f.Parent.Get("/pupils")), 1)
	assert.Zero(t, f.CountRows("removed_parent_links"))
}

func TestLinkRejectsStaffAccount(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Put(getLinkPath(f, f.Admin.ID), nil).RequireError(http.StatusNotFound, "not_found")
}

func TestPupilWhoLeftMovesToTheLeaversList(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Put(getPupilPath(f)+"/departure", nil).RequireSuccess()

	assert.Empty(t, apptest.DecodeItems[api.PupilSummary](f.Parent.Get("/pupils")))
	assert.Empty(t, listPupilNames(f, ""))
	assert.Equal(t, []string{"Lucía Ferrer"}, listPupilNames(f, "hasLeft=true"))
}

func TestReadmittedPupilReturnsToTheParent(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Admin.Put(getPupilPath(f)+"/departure", nil).RequireSuccess()

	f.Admin.Delete(getPupilPath(f) + "/departure").RequireSuccess()

	assert.Len(t, apptest.DecodeItems[api.PupilSummary](f.Parent.Get("/pupils")), 1)
}

func TestUnlinkTellsTheParentsOpenApp(t *testing.T) {
	f := apptest.NewFixture(t)
	socket := f.Parent.OpenSocket()

	f.Admin.Delete(getLinkPath(f, f.Parent.ID)).RequireSuccess()

	assert.Subset(t, socket.DrainPaths(), []string{"/pupils", "/licences", "/enrolments"})
}
