package notification_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/notification"
)

// sendNotifications sends the parent "Order 1 confirmed" to "Order <count> confirmed", in that order.
func sendNotifications(f *apptest.Fixture, count int) {
	for index := range count {
		number := strconv.Itoa(index + 1)
		require.NoError(f.T, f.DB.Transaction(func(tx *gorm.DB) error {
			return notification.Send(tx, notification.Notification{
				AccountID: f.Parent.ID, Category: notification.CategoryOrders, Kind: "order_paid",
				Params: i18n.Params{"Number": number, "TotalCents": 3850}, AppPath: "/orders/" + number,
			})
		}))
	}
}

func listInbox(parent *apptest.Parent) []api.Notification {
	return apptest.DecodeItems[api.Notification](parent.Get("/notifications"))
}

func listReadFlags(parent *apptest.Parent) (flags []bool) {
	for _, item := range listInbox(parent) {
		flags = append(flags, item.IsRead)
	}
	return flags
}

func buildReadPath(item api.Notification) string {
	return "/notifications/" + item.ID.String() + "/read"
}

func muteCategories(parent *apptest.Parent, categories ...string) {
	parent.Patch("/me/mail-settings", apptest.JSON{"mutedMailCategories": append([]string{}, categories...)}).RequireSuccess()
}

func TestInboxPagesNewestFirst(t *testing.T) {
	f := apptest.NewFixture(t)
	sendNotifications(f, 3)

	firstPage := apptest.Decode[database.Page[api.Notification]](f.Parent.Get("/notifications?limit=2"))
	lastItems := apptest.DecodeItems[api.Notification](f.Parent.Get("/notifications?cursor=" + firstPage.NextCursor.String()))

	var appPaths []string
	for _, item := range append(firstPage.Items, lastItems...) {
		appPaths = append(appPaths, item.AppPath)
	}
	assert.Equal(t, []string{"/orders/3", "/orders/2", "/orders/1"}, appPaths)
}

func TestInboxFollowsTheRequestLanguage(t *testing.T) {
	f := apptest.NewFixture(t)
	sendNotifications(f, 1)
	f.Parent.Language = "es"

	assert.Contains(t, listInbox(f.Parent)[0].Body, "38,50")
}

func TestMarkReadChangesOneNotification(t *testing.T) {
	f := apptest.NewFixture(t)
	sendNotifications(f, 3)

	f.Parent.Post(buildReadPath(listInbox(f.Parent)[1]), nil).RequireSuccess()

	assert.Equal(t, []bool{false, true, false}, listReadFlags(f.Parent))
	assert.JSONEq(t, `{"unreadCount": 2}`, string(f.Parent.Get("/notifications/unread-count").Body))
}

func TestMarkReadWithIncludeOlderKeepsNewerOnesUnread(t *testing.T) {
	f := apptest.NewFixture(t)
	sendNotifications(f, 3)

	f.Parent.Post(buildReadPath(listInbox(f.Parent)[1])+"?includeOlder=true", nil).RequireSuccess()

	assert.Equal(t, []bool{false, true, true}, listReadFlags(f.Parent))
}

func TestOtherParentCannotMarkANotificationRead(t *testing.T) {
	f := apptest.NewFixture(t)
	sendNotifications(f, 1)

	f.OtherParent.Post(buildReadPath(listInbox(f.Parent)[0]), nil).RequireError(http.StatusNotFound, "not_found")
}

func TestMutedCategoryReachesTheInboxButNotMail(t *testing.T) {
	f := apptest.NewFixture(t)
	muteCategories(f.Parent, "orders")

	sendNotifications(f, 1)

	assert.Len(t, listInbox(f.Parent), 1)
	assert.Empty(t, f.ListMail(f.Parent.Email))
}

func TestMutingOtherCategoriesKeepsMail(t *testing.T) {
	f := apptest.NewFixture(t)
	muteCategories(f.Parent, "licences", "activities")

	sendNotifications(f, 1)

	assert.Len(t, f.ListMail(f.Parent.Email), 1)
}

func TestUnmutingRestoresMail(t *testing.T) {
	f := apptest.NewFixture(t)
	muteCategories(f.Parent, "orders")
	muteCategories(f.Parent)

	sendNotifications(f, 1)

	assert.Len(t, f.ListMail(f.Parent.Email), 1)
}

func TestMailFollowsTheAccountLanguage(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.Patch("/me/mail-settings", apptest.JSON{"language": "es"}).RequireSuccess()

	sendNotifications(f, 1)

	assert.Contains(t, f.GetLastMail(f.Parent.Email).Text, "Ver los detalles")
}

func TestMailButtonOpensAPageWithOnlyTheStoredDeepLink(t *testing.T) {
	f := apptest.NewFixture(t)
	sendNotifications(f, 1)

	page := string(f.NewClient().Get(f.GetLastMail(f.Parent.Email).GetLinkPath() + "?path=//other.example").Body)

	assert.Contains(t, page, `href="cabas://orders/1"`)
	assert.NotContains(t, page, "other.example")
	assert.NotContains(t, page, "38.50")
}

func TestUnknownNotificationPageIsNotFound(t *testing.T) {
	f := apptest.NewFixture(t)

	assert.Equal(t, http.StatusNotFound, f.NewClient().Get("/open/"+uuid.NewString()).Status)
	assert.Equal(t, http.StatusNotFound, f.NewClient().Get("/open/other.example").Status)
}
