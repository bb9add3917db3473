package htmlpages

import (
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/notification"
)

// registerNotificationPage adds the target of a notification mail's button, because mail clients strip deep
// links. The destination comes from the stored notification, never from the URL, and the page needs no
// sign-in, so it shows none of the notification's text.
func registerNotificationPage(group *gin.RouterGroup, db *gorm.DB) {
	group.Match(readMethods, "/open/:notificationId", func(c *gin.Context) {
		notificationID, err := uuid.Parse(c.Param("notificationId"))
		if err != nil {
			renderError(c, apperror.ErrNotFound)
			return
		}
		appPath, err := notification.GetAppPath(db.WithContext(c.Request.Context()), notificationID)
		if err != nil {
			renderError(c, err)
			return
		}
		appPath = strings.TrimPrefix(appPath, "/")
		renderAppLink(c, iconPhone, "page.notification.title", "page.notification.body", appPath)
	})
}
