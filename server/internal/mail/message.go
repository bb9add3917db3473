// Package mail renders branded messages and sends them over SMTP.
package mail

import (
	"context"
	"embed"
	htmltemplate "html/template"
	texttemplate "text/template"

	"cabas/internal/i18n"
)

// Mailer sends one message. It returns nil only if the server accepted it.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// Message is a mail's translated content, from which both the HTML and the text part are rendered.
type Message struct {
	To          string
	Language    i18n.Language
	Subject     string
	Paragraphs  []string
	Sections    []Section
	ActionLabel string
	ActionURL   string
	Footnote    string
}

// Section is a titled block of lines, such as an address or a list of items.
type Section struct {
	Title string
	Lines []string
	Items []Item
}

// Item is an entry of a list. Its Details may be empty.
type Item struct {
	Name    string
	Details string
}

//go:embed templates
var templateFiles embed.FS

var (
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.gohtml"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt"))
)

// Sender is a Mailer together with the base of the links that mail carries.
type Sender struct {
	Mailer
	PublicURL string
}
