package seed

import (
	"crypto/rand"
	"embed"
	"fmt"
	"maps"
	"slices"
	"strings"

	"cabas/api"
	"cabas/internal/booklist"
	"cabas/internal/catalogue"
	"cabas/internal/i18n"
	"cabas/internal/licence"
)

//go:embed images
var imageFiles embed.FS

const (
	codesPerPool = 120
	// bookWithEmptyPool shows "licence pending" when it is bought.
	bookWithEmptyPool = "English Workbook 4"
)

var (
	primaryYears = []string{"Primary 1", "Primary 2", "Primary 3", "Primary 4", "Primary 5", "Primary 6"}
	esoYears     = []string{"ESO 1", "ESO 2", "ESO 3", "ESO 4"}
	garmentSizes = []string{"6", "8", "10", "12", "14", "16"}
)

var subjects = []struct {
	title, cover, summary  string
	priceCents             int
	hasLicence, isRequired bool
}{
	{"Mathematics", "maths", "Three term books with problem-solving workshops.", 3850, true, true},
	{"Natural Science", "science", "Living things, matter and energy, with an experiment in every unit.", 3290, true, true},
	{"Social Science", "society", "Geography and history, with a pull-out atlas.", 3120, false, true},
	{"English Explorer", "english", "Pupil's book with songs, stories and audio.", 2995, true, true},
	{"Lengua", "lengua", "Reading, grammar and spelling in Spanish.", 3620, true, true},
	{"Music", "music", "Songbook and listening guide.", 2240, false, false},
	{"English Workbook", "workbook", "Extra practice for home, with online exercises.", 1875, true, false},
}

func (s *seeder) seedSuppliers() error {
	for _, input := range []api.SupplierInput{
		{Name: "Distribuciones Atlas", HandlesReturns: true, ReturnAddress: new("Polígono Can Salvatella, nave 12, 08210 Barberà del Vallès")},
		{Name: "Papelería Central"},
		{Name: "Textil Norte", HandlesReturns: true, ReturnAddress: new("Calle de la Industria 48, 26006 Logroño")},
	} {
		input.NoticeEmail = "orders@" + formatSlug(input.Name) + ".example"
		created, err := catalogue.CreateSupplier(s.tx, input, i18n.English)
		if err != nil {
			return err
		}
		s.suppliers[input.Name] = created.ID
	}
	return nil
}

func (s *seeder) seedBooks() error {
	for yearIndex, yearGroup := range slices.Concat(primaryYears, esoYears) {
		for subjectIndex, subject := range subjects {
			input := api.ProductInput{
				Area:        api.AreaBook,
				Name:        subject.title + " " + strings.TrimPrefix(yearGroup, "Primary "),
				Description: subject.summary,
				SKU:         new(fmt.Sprintf("97884000%02d%03d", subjectIndex, yearIndex)),
				PriceCents:  subject.priceCents + (yearIndex-3)*60,
				YearGroups:  []string{yearGroup},
				HasLicence:  subject.hasLicence,
			}
			if subject.hasLicence {
				input.ClassroomURL = new("https://classroom.example/books/" + formatSlug(input.Name))
			}
			if err := s.createProduct(input, "Distribuciones Atlas", subject.cover+"-"+formatSlug(yearGroup)); err != nil {
				return err
			}
			if err := s.addToBookLists(s.products[input.Name], yearGroup, subject.isRequired); err != nil {
				return err
			}
		}
	}
	return s.createProduct(api.ProductInput{
		Area: api.AreaBook, Name: "School dictionary", PriceCents: 1690,
		Description: "Over 20,000 entries with examples, for every year.",
	}, "Distribuciones Atlas", "dictionary")
}

func (s *seeder) seedSuppliesAndUniforms() error {
	supplies := map[string]api.ProductInput{
		"supply-pack":  {Name: "Primary class pack", PriceCents: 1800, MinQty: new(2), YearGroups: primaryYears, Description: "12 items: pencils, colours, glue, scissors and exercise books."},
		"binder-pack":  {Name: "Ring binder pack", PriceCents: 1150, MinQty: new(3), YearGroups: esoYears, Description: "An A4 binder with dividers and 100 squared sheets."},
		"notebook":     {Name: "Spiral notebook A4", PriceCents: 295, Description: "80 squared sheets with a hard cover."},
		"pencils":      {Name: "Colouring pencils", PriceCents: 640, Description: "12 break-resistant colours."},
		"calculator":   {Name: "Scientific calculator", PriceCents: 1895, Description: "The model used in class, allowed in exams."},
		"geometry-set": {Name: "Geometry set", PriceCents: 520, Description: "Ruler, set squares and protractor."},
		"watercolours": {Name: "Watercolour box", PriceCents: 775, Description: "Eight washable colours and a brush."},
		"bottle":       {Name: "Steel water bottle", PriceCents: 1200, Description: "500 ml, leak-proof, with the school crest."},
		"backpack":     {Name: "School backpack", PriceCents: 3400, Description: "22 litres, padded back, reflective straps."},
	}
	uniforms := map[string]api.ProductInput{
		"polo":         {Name: "Short-sleeve polo", PriceCents: 1650, Variants: garmentSizes, Description: "Cotton piqué with the embroidered crest."},
		"jumper":       {Name: "V-neck jumper", PriceCents: 2990, Variants: garmentSizes, Description: "Cotton knit with the school crest. Machine washable."},
		"skirt":        {Name: "Tartan skirt", PriceCents: 2700, Variants: garmentSizes, Description: "Pleated, with an adjustable waist."},
		"trousers":     {Name: "Grey trousers", PriceCents: 2495, Variants: garmentSizes, Description: "Reinforced knees and an adjustable waist."},
		"track-jacket": {Name: "Track jacket", PriceCents: 3150, Variants: garmentSizes, Description: "For PE days. Full zip and two pockets."},
		"shorts":       {Name: "Sports shorts", PriceCents: 1350, Variants: garmentSizes, Description: "Quick-drying, with a drawstring."},
		"socks":        {Name: "Knee socks", PriceCents: 690, Variants: []string{"S", "M", "L"}, Description: "Two pairs in combed cotton."},
	}
	for image, input := range supplies {
		input.Area, input.SKU = api.AreaSupply, new("PC-"+strings.ToUpper(image))
		if err := s.createProduct(input, "Papelería Central", image); err != nil {
			return err
		}
	}
	for image, input := range uniforms {
		input.Area, input.SKU = api.AreaUniform, new("TN-"+strings.ToUpper(image))
		if err := s.createProduct(input, "Textil Norte", image); err != nil {
			return err
		}
	}
	return nil
}

// createProduct adds a product for every school, with its codes if it has a licence.
func (s *seeder) createProduct(input api.ProductInput, supplierName, imageName string) error {
	input.SupplierID = s.suppliers[supplierName]
	input.SchoolIDs = slices.Collect(maps.Values(s.schools))
	product, err := catalogue.CreateProduct(s.tx, input)
	if err != nil {
		return fmt.Errorf("create product name=%q: %w", input.Name, err)
	}
	s.products[product.Name], s.imageNames[product.ID] = product, imageName

	if product.HasLicence && product.Name != bookWithEmptyPool {
		_, err = licence.AddCodes(s.rewindClock(60), product.ID, generateCodes())
	}
	return err
}

func (s *seeder) seedImages() error {
	for productID, imageName := range s.imageNames {
		image, err := imageFiles.ReadFile("images/" + imageName + ".png")
		if err != nil {
			return err
		}
		if err := catalogue.SetProductImage(s.tx, productID, image); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) addToBookLists(book api.AdminProduct, yearGroup string, isRequired bool) error {
	for _, schoolID := range book.SchoolIDs {
		input := api.BookListEntryInput{SchoolID: schoolID, YearGroup: yearGroup, ProductID: book.ID, Required: isRequired}
		if _, err := booklist.CreateEntry(s.tx, input); err != nil {
			return err
		}
	}
	return nil
}

func generateCodes() []string {
	codes := make([]string, codesPerPool)
	for index := range codes {
		text := rand.Text()
		codes[index] = text[:4] + "-" + text[4:8] + "-" + text[8:12]
	}
	return codes
}
