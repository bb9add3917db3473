package stock_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/stock"
)

func (f shopFixture) linkBarcode(barcode, variant string) apptest.Response {
	return f.staff.Post("/staff/barcodes", api.Barcode{Barcode: barcode, ProductID: f.polo.ID, Variant: variant})
}

func TestNormalizeBarcode(t *testing.T) {
	for raw, expected := range map[string]string{
		"036000291452":      "0036000291452",
		"0036000291452":     "0036000291452",
		"00036000291452":    "0036000291452",
		"10036000291459":    "10036000291459",
		"8 412345 678905\n": "8412345678905",
		"978-84-000-0000-1": "9788400000001",
		"96385074":          "96385074",
		"tn-polo/10":        "TN-POLO-10",
	} {
		assert.Equal(t, expected, stock.NormalizeBarcode(raw), raw)
	}
}

func TestBarcodeLinkedAsUPCAIsFoundAsEAN13(t *testing.T) {
	f := newShopFixture(t)

	f.linkBarcode("036000291452", "M").RequireSuccess()

	for _, query := range []string{"?barcode=0036000291452", "?search=0036000291452"} {
		items := f.listItems(query)
		require.Len(t, items, 1, query)
		assert.Equal(t, "M", items[0].Variant)
	}
}

func TestUnknownBarcodeMatchesNothing(t *testing.T) {
	assert.Empty(t, newShopFixture(t).listItems("?barcode=8412345678905"))
}

func TestBarcodeBelongsToOneSize(t *testing.T) {
	f := newShopFixture(t)
	f.linkBarcode("8412345678905", "M").RequireSuccess()

	f.linkBarcode("8412345678905", "M").RequireSuccess()
	refusal := f.linkBarcode("8412345678905", "L").RequireError(http.StatusConflict, "barcode_taken")

	assert.Equal(t, "This code already belongs to Polo, size M.", refusal.Message)
}

func TestBlankBarcodeIsRefused(t *testing.T) {
	newShopFixture(t).linkBarcode("  ", "M").RequireError(http.StatusUnprocessableEntity, "barcode_invalid")
}

func TestAdministratorLinksAndUnlinksBarcodes(t *testing.T) {
	f := newShopFixture(t)
	path := "/admin/products/" + f.polo.ID.String() + "/barcodes"
	f.Admin.Post(path, apptest.JSON{"barcode": "polo-l", "variant": "L"}).RequireSuccess()
	f.Admin.Post(path, apptest.JSON{"barcode": "polo-s", "variant": "S"}).RequireSuccess()

	f.Admin.Delete("/admin/barcodes/POLO-L").RequireSuccess()

	expected := []api.Barcode{{Barcode: "POLO-S", ProductID: f.polo.ID, Variant: "S"}}
	assert.Equal(t, expected, apptest.DecodeItems[api.Barcode](f.Admin.Get(path)))
}

func TestAdministratorCannotLinkAnUnknownSize(t *testing.T) {
	f := newShopFixture(t)

	f.Admin.Post("/admin/products/"+f.polo.ID.String()+"/barcodes", apptest.JSON{"barcode": "polo"}).
		RequireError(http.StatusUnprocessableEntity, "invalid_input")
}
