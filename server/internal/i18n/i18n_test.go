package i18n

import (
	"io/fs"
	"testing"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/pelletier/go-toml/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func listMessageIDs(t *testing.T, language Language) []string {
	paths, err := fs.Glob(localeFiles, "locales/*."+string(language)+".toml")
	require.NoError(t, err)
	var messageIDs []string
	for _, path := range paths {
		content, err := localeFiles.ReadFile(path)
		require.NoError(t, err)
		file, err := goi18n.ParseMessageFileBytes(content, path, map[string]goi18n.UnmarshalFunc{"toml": toml.Unmarshal})
		require.NoError(t, err, path)
		for _, message := range file.Messages {
			messageIDs = append(messageIDs, message.ID)
		}
	}
	return messageIDs
}

func TestSpanishHasEveryEnglishMessage(t *testing.T) {
	assert.ElementsMatch(t, listMessageIDs(t, English), listMessageIDs(t, Spanish))
}

func TestNoMessageIsDefinedTwice(t *testing.T) {
	isDefined := map[string]bool{}
	for _, messageID := range listMessageIDs(t, English) {
		assert.False(t, isDefined[messageID], messageID)
		isDefined[messageID] = true
	}
}

func TestMoneyFollowsTheLanguage(t *testing.T) {
	assert.Equal(t, "€12,345.60", English.FormatMoney(1234560))
	assert.Equal(t, "12.345,60\u00a0€", Spanish.FormatMoney(1234560))
}
