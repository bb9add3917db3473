package school_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/school"
)

func listYearGroupNames(f *apptest.Fixture) []string {
	var names []string
	for _, yearGroup := range apptest.DecodeItems[api.YearGroup](f.Admin.Get("/admin/year-groups")) {
		names = append(names, yearGroup.Name)
	}
	return names
}

func TestNewYearGroupComesLast(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Post("/admin/year-groups", api.YearGroup{Name: " FP 1 "}).RequireSuccess()

	names := listYearGroupNames(f)
	assert.Equal(t, "FP 1", names[len(names)-1])
}

func TestYearGroupNameIsUniqueWithoutCase(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Post("/admin/year-groups", api.YearGroup{Name: "eso 1"}).RequireError(http.StatusConflict, "year_group_taken")
}

func TestRenameYearGroupReachesPupilsListsAndProducts(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateBook("Lengua 4", 0)
	f.CreateProduct(api.ProductInput{Area: api.AreaSupply, Name: "Pack", YearGroups: []string{"ESO 1", "Primary 4"}})

	f.Admin.Patch("/admin/year-groups?name=Primary+4", api.YearGroup{Name: "4º Primaria"}).RequireSuccess()

	pupil := apptest.DecodeItems[api.PupilSummary](f.Parent.Get("/pupils"))[0]
	assert.Equal(t, "4º Primaria", pupil.YearGroup)
	assert.Equal(t, 1, pupil.RequiredCount)
	assert.Equal(t, 1, f.CountRows(`products WHERE year_groups = ARRAY['ESO 1', '4º Primaria']`))
}

func TestRenameYearGroupDoesNotDeadlockWithAPupilChange(t *testing.T) {
	f := apptest.NewFixture(t)
	tx := f.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec(`SELECT FROM pupils FOR NO KEY UPDATE`).Error)
	renameResponse := make(chan apptest.Response, 1)
	go func() {
		renameResponse <- f.Admin.Patch("/admin/year-groups?name=Primary+4", api.YearGroup{Name: "4º Primaria"})
	}()
	require.Eventually(t, func() bool {
		return f.CountRows(`pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`) > 0
	}, 10*time.Second, 10*time.Millisecond)

	// Storing a pupil in a year group takes this lock through the foreign key.
	require.NoError(t, school.LockYearGroups(tx, []string{"Primary 4"}))
	require.NoError(t, tx.Commit().Error)

	(<-renameResponse).RequireSuccess()
}

func TestReorderYearGroupsStoresTheOrder(t *testing.T) {
	f := apptest.NewFixture(t)
	names := listYearGroupNames(f)
	slices.Reverse(names)

	f.Admin.Put("/admin/year-groups/order", api.YearGroupOrder{Names: names}).RequireSuccess()

	assert.Equal(t, names, listYearGroupNames(f))
}

func TestReorderYearGroupsRejectsStaleNames(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Put("/admin/year-groups/order", api.YearGroupOrder{Names: listYearGroupNames(f)[1:]}).
		RequireError(http.StatusConflict, "year_groups_changed")
}

func TestYearGroupInUseCannotBeDeleted(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateProduct(api.ProductInput{Area: api.AreaSupply, Name: "Pack", YearGroups: []string{"ESO 1"}})

	f.Admin.Delete("/admin/year-groups?name=Primary+4").RequireError(http.StatusConflict, "year_group_in_use")
	f.Admin.Delete("/admin/year-groups?name=ESO+1").RequireError(http.StatusConflict, "year_group_in_use")
}

func TestUnusedYearGroupIsDeleted(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Delete("/admin/year-groups?name=ESO+2").RequireSuccess()

	assert.NotContains(t, listYearGroupNames(f), "ESO 2")
}
