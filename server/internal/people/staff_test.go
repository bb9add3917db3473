package people_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

func demoteToShop(f *apptest.Fixture, caller, target *apptest.Client) apptest.Response {
	return caller.Put("/admin/staff/"+target.ID.String(), api.StaffUserInput{
		FullName: target.FullName, Email: target.Email, Role: api.StaffRoleShop, SchoolID: &f.School.ID,
	})
}

func TestLastAdminCannotBeDeactivated(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Put(getAccountPath(f.Admin.ID)+"/deactivation", nil).RequireError(http.StatusConflict, "last_administrator")
}

func TestAdminWithoutPasswordDoesNotReplaceTheLastAdmin(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateAccount(api.RoleAdmin, nil)

	demoteToShop(f, f.Admin, f.Admin).RequireError(http.StatusConflict, "last_administrator")
}

func TestSimultaneousRemovalsLeaveOneAdmin(t *testing.T) {
	f := apptest.NewFixture(t)
	admins := []*apptest.Client{f.Admin, f.CreateAccount(api.RoleAdmin, nil)}

	for range 10 {
		f.Exec(`UPDATE accounts SET role = 'admin', school_id = NULL, deactivated_at = NULL, password_hash = 'hash'
			WHERE role <> 'parent'`)
		apptest.RunConcurrently(2, func(index int) apptest.Response {
			if index == 0 {
				return demoteToShop(f, admins[0], admins[0])
			}
			return admins[1].Put(getAccountPath(admins[1].ID)+"/deactivation", nil)
		})

		require.Equal(t, 1, f.CountRows("accounts WHERE role = 'admin' AND deactivated_at IS NULL"))
	}
}

func TestRoleChangeEndsSessions(t *testing.T) {
	f := apptest.NewFixture(t)
	setPassword(f, f.Admin.ID)
	otherAdmin := f.CreateAccount(api.RoleAdmin, nil)
	otherAdmin.AccessToken = otherAdmin.GetAccessToken()

	demoteToShop(f, f.Admin, otherAdmin).RequireSuccess()

	otherAdmin.Get("/schools").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRenameKeepsSessions(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Admin.AccessToken = f.Admin.GetAccessToken()

	input := api.StaffUserInput{FullName: "Carmen", Email: f.Admin.Email, Role: api.StaffRoleAdmin}
	f.Admin.Put("/admin/staff/"+f.Admin.ID.String(), input).RequireSuccess()

	assert.Equal(t, "Carmen", apptest.DecodeItems[api.AdminAccount](f.Admin.Get("/admin/staff"))[0].FullName)
}

func TestParentCannotBeMadeStaff(t *testing.T) {
	f := apptest.NewFixture(t)

	demoteToShop(f, f.Admin, f.Parent.Client).RequireError(http.StatusNotFound, "not_found")
}
