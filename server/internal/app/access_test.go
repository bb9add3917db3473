package app_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/lib/pq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/dev/apptest"
	"cabas/internal/database"
)

func TestEveryRouteAdmitsOnlyItsRoles(t *testing.T) {
	f := apptest.NewFixture(t)
	clients := []*apptest.Client{f.Parent.Client, f.CreateShopStaff(f.School).Client, f.Admin}

	for _, target := range listOperations(t) {
		require.NotEmpty(t, target.roles, target)
		if slices.Contains(target.roles, "public") {
			continue
		}
		request := target.buildSample(nil)
		assert.Equal(t, http.StatusUnauthorized, request.sendAs(f.NewClient()).Status, target)
		for _, client := range clients {
			if !target.isAllowedFor(client.Role) {
				assert.Equal(t, http.StatusForbidden, request.sendAs(client).Status, "%s as role=%s", target, client.Role)
			}
		}
	}
}

func TestRoutesUnderARolesPrefixAdmitNoOtherRole(t *testing.T) {
	for _, target := range listOperations(t) {
		for prefix, role := range map[string]string{"/admin/": "admin", "/staff/": "shop"} {
			if strings.HasPrefix(target.path, prefix) {
				assert.Equal(t, []string{role}, target.roles, target)
			}
		}
	}
}

// walkAsOutsiders sends every route the records' ids, as another family's parent and another school's staff.
func walkAsOutsiders(t *testing.T, r records, checkResponse func(operation, apptest.Response)) {
	outsiders := []*apptest.Client{
		r.CreateFamily("Hugo García").Parent.Client,
		r.CreateShopStaff(r.CreateSchool("La Ribera")).Client,
	}
	for _, target := range listOperations(t) {
		for _, outsider := range outsiders {
			if target.isAllowedFor(outsider.Role) {
				for _, request := range r.listSamples(target, r.privateIDs) {
					checkResponse(target, request.sendAs(outsider))
				}
			}
		}
	}
}

func TestNoRouteShowsAnOutsiderPrivateData(t *testing.T) {
	r := createRecords(t)
	secrets := []string{r.Pupil.FullName, r.Parent.Email, "CODE-1"}
	for _, id := range r.privateIDs {
		secrets = append(secrets, id.String())
	}

	walkAsOutsiders(t, r, func(target operation, response apptest.Response) {
		assert.Less(t, response.Status, http.StatusInternalServerError, target)
		assert.NotEqual(t, "application/pdf", response.Header.Get("Content-Type"), target)
		for _, secret := range secrets {
			assert.NotContains(t, string(response.Body), secret, target)
		}
	})
}

func TestNoRouteLetsAnOutsiderChangePrivateData(t *testing.T) {
	r := createRecords(t)
	readPrivateRows := func() (rows []string) {
		for _, table := range privateTables {
			tableRows, err := database.ScanAll[string](r.DB.Raw(
				"SELECT CAST(row AS text) FROM "+table+" row WHERE id = ANY(?) ORDER BY id", pq.Array(r.privateIDs)))
			require.NoError(t, err)
			rows = append(rows, tableRows...)
		}
		return rows
	}
	rowsBefore := readPrivateRows()

	walkAsOutsiders(t, r, func(operation, apptest.Response) {})

	assert.Equal(t, rowsBefore, readPrivateRows())
	assert.Equal(t, 1, r.CountRows("return_requests"))
	assert.Zero(t, r.CountRows("owned_marks"))
}
