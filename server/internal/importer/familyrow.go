package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"cabas/api"
	"cabas/internal/auth"
	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

const (
	maxExternalIDLength = 50
	maxEmailLength      = 254
)

var (
	pupilIDColumn = &spreadsheet.Column{
		IsRequired: true,
		English:    []string{"Pupil ID", "Student ID", "External ID", "Pupil external ID", "Pupil number", "ID"},
		Spanish:    []string{"ID del alumno", "ID alumno", "Código del alumno", "Código alumno", "NIA", "Expediente", "Nº expediente"},
	}
	pupilNameColumn = &spreadsheet.Column{
		IsRequired: true,
		English:    []string{"Pupil name", "Pupil", "Student name", "Student", "Name", "Full name", "First name"},
		Spanish:    []string{"Nombre del alumno", "Nombre alumno", "Alumno", "Alumno/a", "Nombre", "Nombre y apellidos", "Nombre completo"},
	}
	pupilSurnameColumn = &spreadsheet.Column{
		English: []string{"Pupil surname", "Surname", "Surnames", "Last name"},
		Spanish: []string{"Apellidos del alumno", "Apellidos alumno", "Apellidos", "Apellido", "Primer apellido", "Apellido 1"},
	}
	pupilSecondSurnameColumn = &spreadsheet.Column{
		English: []string{"Second surname"},
		Spanish: []string{"Segundo apellido", "Apellido 2"},
	}
	firstParentColumns = newParentColumns(
		[]string{"Parent 1", "Parent", "Guardian 1", "Guardian", "Mother", "Mother's"}, []string{"tutor 1", "tutor", "madre"})
	secondParentColumns = newParentColumns(
		[]string{"Parent 2", "Guardian 2", "Father", "Father's"}, []string{"tutor 2", "padre"})

	familyTemplate = spreadsheet.Layout{
		pupilIDColumn, pupilNameColumn, schoolColumn, yearGroupColumn,
		firstParentColumns.name, firstParentColumns.email, firstParentColumns.phone,
		secondParentColumns.name, secondParentColumns.email, secondParentColumns.phone,
	}
	familyLayout = slices.Concat(familyTemplate, spreadsheet.Layout{
		pupilSurnameColumn, pupilSecondSurnameColumn, firstParentColumns.surname, secondParentColumns.surname,
	})

	// phonePattern is the contract's Phone.
	phonePattern = regexp.MustCompile(`^\+?[0-9][0-9 ().-]{5,19}$`)
)

type parentColumns struct{ name, surname, email, phone *spreadsheet.Column }

// newParentColumns combines each word for a parent with each word for a detail: "Parent 1 email".
func newParentColumns(englishRoles, spanishRoles []string) parentColumns {
	newColumn := func(englishFormats, spanishFormats []string) *spreadsheet.Column {
		return &spreadsheet.Column{English: formatTitles(englishFormats, englishRoles), Spanish: formatTitles(spanishFormats, spanishRoles)}
	}
	return parentColumns{
		name: newColumn([]string{"%s name", "%s", "%s full name", "%s first name"},
			[]string{"Nombre %s", "%s", "Nombre del %s", "Nombre de la %s"}),
		surname: newColumn([]string{"%s surname", "%s last name"},
			[]string{"Apellidos %s", "Apellidos del %s", "Apellidos de la %s"}),
		email: newColumn([]string{"%s email", "Email %s"},
			[]string{"Correo %s", "Correo del %s", "Correo de la %s", "Correo electrónico %s", "Email %s", "Email del %s", "Email de la %s"}),
		phone: newColumn([]string{"%s phone", "Phone %s", "%s mobile"},
			[]string{"Teléfono %s", "Teléfono del %s", "Teléfono de la %s", "Móvil %s"}),
	}
}

func formatTitles(formats, roles []string) []string {
	var titles []string
	for _, format := range formats {
		for _, role := range roles {
			titles = append(titles, fmt.Sprintf(format, role))
		}
	}
	return titles
}

// parentRow is a parent as a row describes them. The JSON names are the accounts table's columns.
type parentRow struct {
	ID       uuid.UUID     `json:"id"`
	Email    string        `json:"email"`
	FullName string        `json:"full_name"`
	Phone    string        `json:"phone"`
	Language i18n.Language `json:"language"`
	columns  parentColumns
}

// readParents returns the row's parents who have an email, each once.
func (p *rowParser) readParents() []parentRow {
	var parents []parentRow
	for _, columns := range []parentColumns{firstParentColumns, secondParentColumns} {
		parent := parentRow{
			FullName: p.readName(columns.name, columns.surname),
			Email:    p.limitLength(columns.email, auth.NormalizeEmail(p.readCell(columns.email)), maxEmailLength),
			Phone:    strings.Join(strings.Fields(p.readCell(columns.phone)), " "),
			Language: p.language,
			columns:  columns,
		}
		switch {
		case parent.Email == "" && parent.FullName == "":
		case parent.Email == "":
			p.warn("parent_without_email", i18n.Params{"Name": parent.FullName})
		case api.ValidateEmail(parent.Email) != nil:
			p.reject(columns.email, "cell_not_email", nil)
		case parent.Phone != "" && !phonePattern.MatchString(parent.Phone):
			p.reject(columns.phone, "cell_not_phone", nil)
		case len(parents) > 0 && parents[0].Email == parent.Email:
			p.warn("parents_share_email", i18n.Params{"Email": parent.Email})
		default:
			parents = append(parents, parent)
		}
	}
	return parents
}
