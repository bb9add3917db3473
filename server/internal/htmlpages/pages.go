// Package htmlpages serves the pages that mailed links open. They work without JavaScript.
package htmlpages

import (
	"embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"gorm.io/gorm"

	"cabas/internal/brand"
	"cabas/internal/i18n"
	"cabas/internal/middleware"
)

const maxFormBytes = 64 << 10

//go:embed templates
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.gohtml"))

// Mail scanners open links, so these methods never change anything.
var readMethods = []string{http.MethodGet, http.MethodHead}

// Register adds the pages and their assets to router.
func Register(router *gin.Engine, db *gorm.DB) {
	router.GET("/assets/:name", func(c *gin.Context) {
		c.Header("Cache-Control", "public, max-age=3600")
		c.FileFromFS("assets/"+c.Param("name"), http.FS(brand.Assets))
	})
	group := router.Group("", ProtectPage)
	registerNotificationPage(group, db)
	registerPasswordPages(group, db)
	registerSupplierPages(group, db)
}

// ProtectPage limits a form's size, and keeps the token in a page's URL out of caches and referrers.
func ProtectPage(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFormBytes)
	c.Header("Cache-Control", "no-store")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("Content-Security-Policy", "default-src 'self'; frame-ancestors 'none'")
}

// Page is what every template receives.
type Page struct {
	Language i18n.Language
	Title    string
	Subtitle string
	// ErrorMessage is the refusal of the form that was just submitted.
	ErrorMessage string
	Data         any
}

// Translate renders a message that has no parameters.
func (p Page) Translate(messageID string) string { return p.Language.Translate(messageID, nil) }

// messageIcon names one of the drawings in message.gohtml.
type messageIcon string

const (
	iconSuccess messageIcon = "success"
	iconPhone   messageIcon = "phone"
	iconPending messageIcon = "pending"
	iconFailure messageIcon = "failure"
)

// message is the data of message.gohtml: an icon, a sentence and an optional link.
type message struct {
	Icon        messageIcon
	Body        string
	ActionLabel string
	ActionURL   template.URL
}

func getLanguage(c *gin.Context) i18n.Language {
	return i18n.ParseLanguage(c.GetHeader("Accept-Language"))
}

// renderPage sends a template. A non-nil formError sets the status and the page's error message.
func renderPage(c *gin.Context, templateName string, page Page, formError error) {
	status := http.StatusOK
	if formError != nil {
		refusal := middleware.ClassifyError(c, formError)
		status, page.ErrorMessage = refusal.Status, refusal.TranslateMessage(page.Language)
	}
	c.Render(status, render.HTML{Template: templates, Name: templateName, Data: page})
}

// renderError sends a page that holds nothing but err's message.
func renderError(c *gin.Context, err error) {
	language := getLanguage(c)
	page := Page{Language: language, Title: language.Translate("page.error.title", nil), Data: message{Icon: iconFailure}}
	renderPage(c, "message.gohtml", page, err)
}
