// Package i18n translates the server's messages. Each feature has its own files in locales/.
package i18n

import (
	"embed"
	"io/fs"
	"log/slog"
	"sync"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/pelletier/go-toml/v2"
	"github.com/spf13/cast"
	"golang.org/x/text/language"
)

// Language is a supported language's code.
type Language string

const (
	English Language = "en"
	Spanish Language = "es"
)

// Params are a message's template values. "Count" selects the plural form.
// Templates format them with {{money .Cents}} and {{date .Date}}.
type Params = map[string]any

//go:embed locales/*.toml
var localeFiles embed.FS

var (
	matcher   = language.NewMatcher([]language.Tag{language.English, language.Spanish})
	getBundle = sync.OnceValue(loadBundle)
)

// ParseLanguage picks the supported language that best matches an Accept-Language header.
func ParseLanguage(acceptLanguage string) Language {
	_, index := language.MatchStrings(matcher, acceptLanguage)
	return []Language{English, Spanish}[index]
}

// Translate renders the message messageID. An unknown id is logged and returned as it is.
func (l Language) Translate(messageID string, params Params) string {
	config := &goi18n.LocalizeConfig{MessageID: messageID, TemplateData: params, Funcs: l.getTemplateFuncs()}
	if count, ok := params["Count"]; ok {
		config.PluralCount = cast.ToInt(count)
	}
	text, err := goi18n.NewLocalizer(getBundle(), string(l)).Localize(config)
	if text == "" {
		slog.Error("translation failed", "message_id", messageID, "language", l, "error", err)
		return messageID
	}
	return text
}

// loadBundle panics on failure, because the files are embedded and tested.
func loadBundle() *goi18n.Bundle {
	bundle := goi18n.NewBundle(language.English)
	bundle.RegisterUnmarshalFunc("toml", toml.Unmarshal)
	paths, err := fs.Glob(localeFiles, "locales/*.toml")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(localeFiles, path); err != nil {
			panic(err)
		}
	}
	return bundle
}
