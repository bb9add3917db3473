package seed

import (
	"fmt"
	"strings"

	"cabas/api"
	"cabas/internal/catalogue"
	"cabas/internal/i18n"
	"cabas/internal/school"
)

var schoolNames = []string{
	"Monteverde", "La Ribera", "San Telmo", "El Pinar", "Miramar", "Los Olivos", "Santa Clara", "Valdeluz",
}

// schoolWithoutShop has shopEnabled false.
const schoolWithoutShop = "Valdeluz"

func (s *seeder) seedSchools() error {
	for index, name := range schoolNames {
		created, err := school.Create(s.tx, api.SchoolInput{
			Name:        name,
			ShopEnabled: name != schoolWithoutShop,
			Phone:       new(fmt.Sprintf("930 555 01%d", index)),
			Email:       new("office@" + formatSlug(name) + ".example"),
		})
		if err != nil {
			return err
		}
		s.schools[name] = created.ID
	}
	return nil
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

var slugReplacer = strings.NewReplacer(" ", "-", "á", "a", "é", "e", "í", "i", "ó", "o", "ú", "u", "ñ", "n")

func formatSlug(name string) string {
	return slugReplacer.Replace(strings.ToLower(name))
}
