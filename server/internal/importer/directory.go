package importer

import (
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

var (
	schoolColumn = &spreadsheet.Column{
		IsRequired: true,
		English:    []string{"School", "School name"},
		Spanish:    []string{"Colegio", "Centro", "Escuela", "Nombre del centro"},
	}
	yearGroupColumn = &spreadsheet.Column{
		IsRequired: true,
		English:    []string{"Year group", "Year", "Grade"},
		Spanish:    []string{"Curso", "Nivel"},
	}

	// ordinalNumber matches the 4 of "4º de Primaria", "4.º", "4to" and "4th", with what is attached to it.
	ordinalNumber = regexp.MustCompile(`(?i)(\d+)(\.?[ºª°]|(st|nd|rd|th|er|ro|do|to|o)\b)?(\s+de\b)?`)
	stageNames    = map[string]string{
		"primaria": "primary", "educacionprimaria": "primary", "ep": "primary", "epo": "primary",
		"infantil": "infant", "educacioninfantil": "infant", "ei": "infant",
		"secundaria": "eso", "bach": "bachillerato",
	}
)

// namedRecord is a school, a supplier or a year group, which has no id.
type namedRecord struct {
	ID   uuid.UUID
	Name string
}

// directory finds records by the name that a file gives them.
type directory struct {
	records      []namedRecord
	recordsByKey map[string][]namedRecord
	buildKey     func(name string) string
	unknownCode  string
}

func loadSchools(tx *gorm.DB) (directory, error) {
	return loadDirectory(tx.Raw(`SELECT id, name FROM schools ORDER BY name`), spreadsheet.NormalizeKey, "cell_unknown_school")
}

func loadSuppliers(tx *gorm.DB) (directory, error) {
	return loadDirectory(tx.Raw(`SELECT id, name FROM suppliers`), spreadsheet.NormalizeKey, "cell_unknown_supplier")
}

func loadYearGroups(tx *gorm.DB) (directory, error) {
	return loadDirectory(tx.Raw(`SELECT name FROM year_groups ORDER BY position`), buildYearGroupKey, "cell_unknown_year_group")
}

func loadDirectory(query *gorm.DB, buildKey func(string) string, unknownCode string) (directory, error) {
	records, err := database.ScanAll[namedRecord](query)
	recordsByKey := map[string][]namedRecord{}
	for _, record := range records {
		key := buildKey(record.Name)
		recordsByKey[key] = append(recordsByKey[key], record)
	}
	return directory{records: records, recordsByKey: recordsByKey, buildKey: buildKey, unknownCode: unknownCode}, err
}

// buildYearGroupKey gives "Primary 4", "Primaria 4" and "4º de Primaria" the same key.
func buildYearGroupKey(name string) string {
	stage := spreadsheet.NormalizeKey(ordinalNumber.ReplaceAllString(name, ""))
	if englishName, ok := stageNames[stage]; ok {
		stage = englishName
	}
	for _, match := range ordinalNumber.FindAllStringSubmatch(name, -1) {
		stage += " " + match[1]
	}
	return stage
}

// readRecord returns the record that a cell names.
func (p *rowParser) readRecord(column *spreadsheet.Column, source directory) namedRecord {
	if name := p.readCell(column); name != "" {
		return p.findRecord(column, source, name)
	}
	return namedRecord{}
}

// readRecords returns the records that a cell lists, in the directory's order. "All" stands for every record.
func (p *rowParser) readRecords(column *spreadsheet.Column, source directory) (records []namedRecord, isAll bool) {
	cell := p.readCell(column)
	if slices.Contains([]string{"all", "todos", "todas"}, strings.ToLower(cell)) {
		return source.records, true
	}
	names := p.readList(column)
	if len(names) > 1 && len(source.recordsByKey[source.buildKey(cell)]) > 0 {
		names = []string{cell} // The comma is part of one name.
	}
	isListed := map[namedRecord]bool{}
	for _, name := range names {
		isListed[p.findRecord(column, source, name)] = true
	}
	return slices.DeleteFunc(slices.Clone(source.records), func(record namedRecord) bool { return !isListed[record] }), false
}

func (p *rowParser) findRecord(column *spreadsheet.Column, source directory, name string) namedRecord {
	switch matches := source.recordsByKey[source.buildKey(name)]; len(matches) {
	case 0:
		p.reject(column, source.unknownCode, i18n.Params{"Value": name})
	case 1:
		return matches[0]
	default:
		p.reject(column, "cell_ambiguous_name", i18n.Params{"Value": name})
	}
	return namedRecord{}
}

func (d directory) listNames() []string {
	names := make([]string, len(d.records))
	for index, record := range d.records {
		names[index] = record.Name
	}
	return names
}

// joinNames returns the names of the records with the given ids, in the directory's order.
func (d directory) joinNames(ids ...uuid.UUID) string {
	var names []string
	for _, record := range d.records {
		if slices.Contains(ids, record.ID) {
			names = append(names, record.Name)
		}
	}
	return strings.Join(names, ", ")
}
