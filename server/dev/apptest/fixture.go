package apptest

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/fakegateway"
	"cabas/internal/auth"
	"cabas/internal/i18n"
)

// YearGroup is the year group of the fixture's pupils and book list.
const YearGroup = "Primary 4"

// Fixture is a server with one school, one supplier, an administrator and one family.
type Fixture struct {
	*Server
	Family
	Admin    *Client
	School   api.School
	Supplier api.Supplier
}

// Family is a pupil with two parents, each with an address.
type Family struct {
	Parent      *Parent
	OtherParent *Parent
	Pupil       api.Pupil
}

// Parent is a signed-in parent.
type Parent struct {
	*Client
	AddressID uuid.UUID
}

// NewFixture starts a server for a parallel test.
func NewFixture(t *testing.T) *Fixture {
	t.Helper()
	t.Parallel()
	return Populate(Start(t))
}

// Populate creates the fixture's records on server.
func Populate(server *Server) *Fixture {
	server.T.Helper()
	f := &Fixture{Server: server, Admin: server.CreateAccount(api.RoleAdmin, nil)}
	f.School = f.CreateSchool("Monteverde")
	f.Supplier = f.CreateSupplier("Atlas")
	f.Family = f.CreateFamily("Lucía Ferrer")
	return f
}

// CreateAccount adds an account without mailing it, and returns its client.
func (s *Server) CreateAccount(role api.Role, schoolID *uuid.UUID) *Client {
	s.T.Helper()
	account, err := auth.CreateAccount(s.DB, auth.NewAccount{
		Role: role, FullName: "Test " + string(role), Email: uuid.NewString() + "@cabas.example",
		Phone: new("600 555 101"), SchoolID: schoolID, Language: i18n.English,
	})
	require.NoError(s.T, err)
	return &Client{Account: account, server: s}
}

// CreateSchool adds a school with a shop.
func (f *Fixture) CreateSchool(name string) api.School {
	return Decode[api.School](f.Admin.Post("/admin/schools", api.SchoolInput{Name: name, ShopEnabled: true}))
}

// CreateSupplier adds a supplier that handles returns.
func (f *Fixture) CreateSupplier(name string) api.Supplier {
	return Decode[api.Supplier](f.Admin.Post("/admin/suppliers", api.SupplierInput{
		Name: name, NoticeEmail: strings.ToLower(name) + "@supplier.example", HandlesReturns: true,
	}))
}

// CreateFamily adds a pupil at the fixture's school, with two parents.
func (f *Fixture) CreateFamily(pupilName string) Family {
	family := Family{Parent: f.createParent("Calle del Olmo 14"), OtherParent: f.createParent("Avenida del Mar 2")}
	family.Pupil = Decode[api.Pupil](f.Admin.Post("/admin/pupils", api.PupilInput{
		FullName: pupilName, SchoolID: f.School.ID, YearGroup: YearGroup,
		ParentIDs: []uuid.UUID{family.Parent.ID, family.OtherParent.ID},
	}))
	return family
}

func (f *Fixture) createParent(street string) *Parent {
	client := f.CreateAccount(api.RoleParent, nil)
	address := api.Address{Line1: street, City: "Barcelona", Postcode: "08021", Province: "Barcelona"}
	return &Parent{Client: client, AddressID: Decode[api.SavedAddress](client.Post("/me/addresses", address)).ID}
}

// CreateProduct adds a product, by default of the fixture's supplier and school.
func (f *Fixture) CreateProduct(input api.ProductInput) api.AdminProduct {
	f.T.Helper()
	if input.SupplierID == uuid.Nil {
		input.SupplierID = f.Supplier.ID
	}
	if input.SchoolIDs == nil {
		input.SchoolIDs = []uuid.UUID{f.School.ID}
	}
	return Decode[api.AdminProduct](f.Admin.Post("/admin/products", input))
}

// CreateBook adds a required, licensed book at 3850 cents, whose pool holds codeCount codes.
func (f *Fixture) CreateBook(name string, codeCount int) api.AdminProduct {
	f.T.Helper()
	book := f.CreateProduct(api.ProductInput{
		Area: api.AreaBook, Name: name, PriceCents: 3850, HasLicence: true, ClassroomURL: new("https://classroom.example/book"),
	})
	entry := api.BookListEntryInput{SchoolID: f.School.ID, YearGroup: YearGroup, ProductID: book.ID, Required: true}
	f.Admin.Post("/admin/book-list-entries", entry).RequireSuccess()
	if codeCount > 0 {
		var file []byte
		for index := range codeCount {
			file = fmt.Appendf(file, "CODE-%d\n", index+1)
		}
		f.ImportCodes(book, string(file)).RequireSuccess()
	}
	return book
}

// CreateUniform adds a garment at 1650 cents in sizes S, M and L.
func (f *Fixture) CreateUniform(name string) api.AdminProduct {
	return f.CreateProduct(api.ProductInput{Area: api.AreaUniform, Name: name, PriceCents: 1650, Variants: []string{"S", "M", "L"}})
}

// ImportCodes uploads a licence code file.
func (f *Fixture) ImportCodes(book api.AdminProduct, content string) Response {
	return f.Admin.Upload("/admin/products/"+book.ID.String()+"/licence-imports", []byte(content))
}

// GetPool returns a book's code counts.
func (f *Fixture) GetPool(book api.AdminProduct) api.LicencePool {
	return Decode[api.LicencePool](f.Admin.Get("/admin/products/" + book.ID.String() + "/licence-pool"))
}

// NewLine returns a cart line for the family's pupil, in the product's first variant.
func (f Family) NewLine(product api.AdminProduct, qty int) api.CartLine {
	line := api.CartLine{ProductID: product.ID, PupilID: f.Pupil.ID, Qty: qty, ExpectedUnitCents: &product.PriceCents}
	if len(product.Variants) > 0 {
		line.Variant = product.Variants[0]
	}
	return line
}

// NewCheckout returns a request with a new key that the fake gateway approves.
func (p *Parent) NewCheckout(lines ...api.CartLine) api.CheckoutRequest {
	request := api.CheckoutRequest{
		IdempotencyKey: uuid.NewString(), AddressID: p.AddressID, PaymentToken: fakegateway.TokenApproved, Lines: lines,
	}
	for _, line := range lines {
		request.ExpectedTotalCents += line.Qty * *line.ExpectedUnitCents
	}
	return request
}

// SubmitCheckout sends a checkout that must not be refused.
func (p *Parent) SubmitCheckout(request api.CheckoutRequest) api.CheckoutResult {
	p.server.T.Helper()
	return Decode[api.CheckoutResult](p.Post("/checkout", request))
}

// PlaceOrder pays for lines and returns the order.
func (p *Parent) PlaceOrder(lines ...api.CartLine) api.Order {
	p.server.T.Helper()
	result := p.SubmitCheckout(p.NewCheckout(lines...))
	require.NotNil(p.server.T, result.OrderID, "result: %+v", result)
	return p.GetOrder(*result.OrderID)
}

// GetOrder returns one of the parent's orders.
func (p *Parent) GetOrder(orderID uuid.UUID) api.Order {
	p.server.T.Helper()
	return Decode[api.Order](p.Get("/orders/" + orderID.String()))
}

// ListLicences returns the licences of the parent's pupils.
func (p *Parent) ListLicences() []api.Licence {
	p.server.T.Helper()
	return DecodeItems[api.Licence](p.Get("/licences"))
}
