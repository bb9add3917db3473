package seed

import (
	"fmt"
	"strings"

	"cabas/api"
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

var slugReplacer = strings.NewReplacer(" ", "-", "á", "a", "é", "e", "í", "i", "ó", "o", "ú", "u", "ñ", "n")

func formatSlug(name string) string {
	return slugReplacer.Replace(strings.ToLower(name))
}
