package receipt

import (
	"bytes"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"cabas/internal/i18n"
)

func TestVATIsRoundedOnceForEachRate(t *testing.T) {
	totals := sumVAT([]pupilSection{
		{Lines: []line{{Qty: 7, UnitCents: 2390, VATRate: 21}, {Qty: 1, UnitCents: 3850, VATRate: 4}}},
		{Lines: []line{{Qty: 3, UnitCents: 2390, VATRate: 21}}},
	})

	assert.Equal(t, []vatTotal{{rate: 4, netCents: 3702, vatCents: 148}, {rate: 21, netCents: 19752, vatCents: 4148}}, totals)
}

func TestOnlyConfirmedRefundsAreSubtracted(t *testing.T) {
	refundedAt := time.Date(2027, time.October, 4, 23, 30, 0, 0, time.UTC)
	r := renderer{language: i18n.Spanish, location: time.FixedZone("CEST", 7200), data: receipt{
		TotalCents: 5000,
		Refunds: []refund{
			{PupilName: "Lucía", AmountCents: 1650, RefundedAt: &refundedAt},
			{PupilName: "Hugo", AmountCents: 1000},
		},
	}}

	content := r.buildRefundTable()

	assert.Equal(t, "Lucía · Reembolsado el 5 de octubre de 2027", content.rows[0].caption)
	assert.Equal(t, "Hugo · Reembolso en curso", content.rows[1].caption)
	assert.Equal(t, "33,50\u00a0€", content.totals[1].amount)
}

func TestLongOrderBreaksIntoPages(t *testing.T) {
	lines := slices.Repeat([]line{{Name: "Notebook", Qty: 1}}, 200)

	content, err := renderReceipt(receipt{Pupils: []pupilSection{{Name: "Lucía", Lines: lines}}}, i18n.English, time.UTC)

	require.NoError(t, err)
	assert.Equal(t, 9, bytes.Count(content, []byte("/Type /Page\n")))
}

func TestSanitizingKeepsNamesAndDropsEmoji(t *testing.T) {
	for text, expected := range map[string]string{
		"Luci\u0301a 👩🏽\u200d🎓 Muñoz": "Lucía Muñoz",
		"Polo ❤\ufe0f\n\tazul":        "Polo azul",
		"3.º (B) \\ Bic™ 90°":         "3.º (B) \\ Bic™ 90°",
	} {
		assert.Equal(t, expected, sanitizeText(text))
	}
}

func TestAnyTextRenders(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := strings.Repeat(rapid.StringN(0, 40, -1).Draw(t, "text"), rapid.IntRange(1, 5).Draw(t, "repeatCount"))
		data := receipt{BuyerName: text, Pupils: []pupilSection{{Name: text, Lines: []line{{Name: text}}}}}

		_, err := renderReceipt(data, i18n.English, time.UTC)

		require.NoError(t, err)
	})
}
