package catalogue_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/database"
)

func getAdminPath(product api.AdminProduct) string { return "/admin/products/" + product.ID.String() }

// editProduct sends the product back with the given fields replaced.
func editProduct(f *apptest.Fixture, product api.AdminProduct, changes apptest.JSON) apptest.Response {
	body := apptest.Decode[apptest.JSON](f.Admin.Get(getAdminPath(product)))
	for field, value := range changes {
		body[field] = value
	}
	return f.Admin.Put(getAdminPath(product), body)
}

func encodePNG(t *testing.T) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8))))
	return encoded.Bytes()
}

func TestAdminProductListAppliesEachFilter(t *testing.T) {
	f := apptest.NewFixture(t)
	otherSchool := f.CreateSchool("La Ribera")
	f.CreateBook("Música 4", 0)
	f.CreateProduct(api.ProductInput{Area: api.AreaSupply, Name: "Ruler", SchoolIDs: []uuid.UUID{otherSchool.ID}})
	f.Admin.Put(getAdminPath(f.CreateUniform("Polo"))+"/archival", nil).RequireSuccess()

	for query, expectedName := range map[string]string{
		"search=MUSICA": "Música 4", "area=supply": "Ruler", "archived=true": "Polo",
		"schoolId=" + otherSchool.ID.String(): "Ruler",
	} {
		products := apptest.DecodeItems[api.AdminProduct](f.Admin.Get("/admin/products?" + query))
		require.Len(t, products, 1, query)
		assert.Equal(t, expectedName, products[0].Name)
	}
}

func TestAdminProductListContinuesAfterCursor(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateUniform("Skirt")
	f.CreateUniform("Polo")

	firstPage := apptest.Decode[database.Page[api.AdminProduct]](f.Admin.Get("/admin/products?limit=1"))
	products := apptest.DecodeItems[api.AdminProduct](f.Admin.Get("/admin/products?cursor=" + firstPage.NextCursor.String()))

	require.Len(t, products, 1)
	assert.Equal(t, "Skirt", products[0].Name)
}

func TestUpdateProductStoresZeroValuesAndReplacesSchools(t *testing.T) {
	f := apptest.NewFixture(t)
	schoolIDs := []uuid.UUID{f.CreateSchool("La Ribera").ID}

	updated := apptest.Decode[api.AdminProduct](editProduct(f, f.CreateUniform("Polo"),
		apptest.JSON{"priceCents": 0, "vatRate": 0, "variants": []string{}, "schoolIds": schoolIDs}))

	assert.Zero(t, updated.PriceCents)
	assert.Zero(t, updated.VATRate)
	assert.Empty(t, updated.Variants)
	assert.Equal(t, schoolIDs, updated.SchoolIDs)
}

func TestUpdateProductRejectsEditsThatOtherRecordsDependOn(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 0)
	f.Parent.PlaceOrder(f.NewLine(book, 1))

	for field, changes := range map[string]apptest.JSON{
		"area":       {"area": "supply", "hasLicence": false},
		"hasLicence": {"hasLicence": false},
		"schoolIds":  {"schoolIds": []uuid.UUID{f.CreateSchool("La Ribera").ID}},
	} {
		refusal := editProduct(f, book, changes).RequireError(http.StatusConflict, "product_in_use")
		assert.Contains(t, refusal.Fields, field)
	}
}

func TestRestoredBookReturnsToItsList(t *testing.T) {
	f := apptest.NewFixture(t)
	archivalPath := getAdminPath(f.CreateBook("Mathematics 4", 0)) + "/archival"
	listPath := "/pupils/" + f.Pupil.ID.String() + "/book-list"
	f.Admin.Put(archivalPath, nil).RequireSuccess()
	require.Empty(t, apptest.DecodeItems[api.BookListItem](f.Parent.Get(listPath)))

	f.Admin.Delete(archivalPath).RequireSuccess()

	assert.Len(t, apptest.DecodeItems[api.BookListItem](f.Parent.Get(listPath)), 1)
}

func TestUploadedImageReplacesThePreviousOne(t *testing.T) {
	f := apptest.NewFixture(t)
	path := getAdminPath(f.CreateUniform("Polo"))

	f.Admin.Upload(path+"/image", encodePNG(t)).RequireSuccess()
	f.Admin.Upload(path+"/image", encodePNG(t)).RequireSuccess()

	imageID := apptest.Decode[api.AdminProduct](f.Admin.Get(path)).ImageID
	f.NewClient().Get("/images/" + imageID.String() + "/small").RequireSuccess()
	assert.Equal(t, 1, f.CountRows("product_images"))
}

func TestRemovedImageIsDeleted(t *testing.T) {
	f := apptest.NewFixture(t)
	path := getAdminPath(f.CreateUniform("Polo")) + "/image"
	f.Admin.Upload(path, encodePNG(t)).RequireSuccess()

	f.Admin.Delete(path).RequireSuccess()

	assert.Zero(t, f.CountRows("product_images"))
}

func TestImageUploadRejectsOversizedAndUnreadableFiles(t *testing.T) {
	f := apptest.NewFixture(t)
	path := getAdminPath(f.CreateUniform("Polo")) + "/image"

	f.Admin.Upload(path, make([]byte, 5<<20+1)).RequireError(http.StatusRequestEntityTooLarge, "request_too_large")
	f.Admin.Upload(path, []byte("text")).RequireError(http.StatusUnprocessableEntity, "image_unreadable")
}

func TestEmptyPoolListCountsAssignedAndPendingUnits(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateBook("Lengua 4", 3)
	book := f.CreateBook("Mathematics 4", 1)
	line := f.NewLine(book, 3)
	line.ConfirmDuplicate = true
	f.Parent.PlaceOrder(line)

	pools := apptest.DecodeItems[api.LicencePoolSummary](f.Admin.Get("/admin/licence-pools?isEmpty=true"))

	assert.Equal(t, []api.LicencePoolSummary{{ProductID: book.ID, Name: book.Name, AssignedCount: 1, PendingCount: 2}}, pools)
}

func TestUpdatedSupplierIsFoundByItsNewEmail(t *testing.T) {
	f := apptest.NewFixture(t)

	input := api.SupplierInput{Name: "Atlas", NoticeEmail: "pedidos@atlas.example"}
	f.Admin.Put("/admin/suppliers/"+f.Supplier.ID.String(), input).RequireSuccess()

	suppliers := apptest.DecodeItems[api.Supplier](f.Admin.Get("/admin/suppliers?search=pedidos"))
	require.Len(t, suppliers, 1)
	assert.False(t, suppliers[0].HandlesReturns)
}

func TestOnlyUnusedSupplierCanBeDeleted(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateUniform("Polo")

	f.Admin.Delete("/admin/suppliers/"+f.Supplier.ID.String()).RequireError(http.StatusConflict, "supplier_in_use")
	f.Admin.Delete("/admin/suppliers/" + f.CreateSupplier("Norte").ID.String()).RequireSuccess()
}

func TestRemovedSizeKeepsItsBarcodeOnlyWhileInStock(t *testing.T) {
	f := apptest.NewFixture(t)
	polo := f.CreateUniform("Polo")
	barcodesPath := getAdminPath(polo) + "/barcodes"
	for _, variant := range polo.Variants {
		f.Admin.Post(barcodesPath, apptest.JSON{"barcode": "POLO-" + variant, "variant": variant}).RequireSuccess()
	}
	f.CreateShopStaff(f.School).AddStock(polo, "M", 1)

	editProduct(f, polo, apptest.JSON{"variants": []string{"S"}}).RequireSuccess()

	assert.Equal(t, []api.Barcode{
		{Barcode: "POLO-S", ProductID: polo.ID, Variant: "S"}, {Barcode: "POLO-M", ProductID: polo.ID, Variant: "M"},
	}, apptest.DecodeItems[api.Barcode](f.Admin.Get(barcodesPath)))
}
