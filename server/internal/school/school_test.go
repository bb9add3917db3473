package school_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"cabas/api"
	"cabas/dev/apptest"
)

func TestUpdateSchoolStoresClosedShop(t *testing.T) {
	f := apptest.NewFixture(t)
	path := "/admin/schools/" + f.School.ID.String()

	f.Admin.Put(path, api.SchoolInput{Name: "Monteverde"}).RequireSuccess()

	assert.False(t, apptest.Decode[api.School](f.Admin.Get(path)).ShopEnabled)
}

func TestSchoolInUseCannotBeDeleted(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Delete("/admin/schools/"+f.School.ID.String()).RequireError(http.StatusConflict, "school_in_use")
}

func TestUnusedSchoolIsDeleted(t *testing.T) {
	f := apptest.NewFixture(t)
	path := "/admin/schools/" + f.CreateSchool("La Ribera").ID.String()

	f.Admin.Delete(path).RequireSuccess()

	f.Admin.Get(path).RequireError(http.StatusNotFound, "not_found")
}
