package htmlpages

import (
	"html/template"
	"net/url"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"cabas/internal/auth"
)

const appScheme = "cabas://"

func registerPasswordPages(group *gin.RouterGroup, db *gorm.DB) {
	group.Match(readMethods, "/password/:token", func(c *gin.Context) {
		showPasswordForm(c, db.WithContext(c.Request.Context()), nil)
	})
	group.POST("/password/:token", func(c *gin.Context) {
		submitPassword(c, db.WithContext(c.Request.Context()))
	})
}

func showPasswordForm(c *gin.Context, db *gorm.DB, formError error) {
	account, err := auth.FindPasswordLinkAccount(db, c.Param("token"))
	if err != nil {
		renderError(c, err)
		return
	}
	language := getLanguage(c)
	renderPage(c, "password.gohtml", Page{
		Language: language,
		Title:    language.Translate("page.password.title", nil),
		Data:     gin.H{"Email": account.Email, "AppURL": buildAppURL("password/" + url.PathEscape(c.Param("token")))},
	}, formError)
}

func submitPassword(c *gin.Context, db *gorm.DB) {
	account, err := auth.SetPassword(db, c.Param("token"), c.PostForm("password"))
	if err != nil {
		showPasswordForm(c, db, err)
		return
	}
	appPath := "sign-in?email=" + url.QueryEscape(account.Email)
	renderAppLink(c, iconSuccess, "page.password.saved_title", "page.password.saved_body", appPath)
}

// renderAppLink sends a page with a sentence and an "Open in the app" button.
func renderAppLink(c *gin.Context, icon messageIcon, titleID, bodyID, escapedAppPath string) {
	language := getLanguage(c)
	renderPage(c, "message.gohtml", Page{
		Language: language,
		Title:    language.Translate(titleID, nil),
		Data: message{
			Icon:        icon,
			Body:        language.Translate(bodyID, nil),
			ActionLabel: language.Translate("page.open_app", nil),
			ActionURL:   buildAppURL(escapedAppPath),
		},
	}, nil)
}

// buildAppURL returns a deep link, marked as safe because html/template rejects unknown schemes.
func buildAppURL(escapedPath string) template.URL {
	return template.URL(appScheme + escapedPath)
}
