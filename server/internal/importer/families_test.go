package importer_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

const (
	familyHeader = "Pupil ID;Pupil name;School;Year group;Parent 1 name;Parent 1 email;Parent 2 name;Parent 2 email\n"
	hugoRow      = "007;Hugo Romero;Monteverde;Primary 1;Ana Romero;ana@family.example;Raúl Romero;raul@family.example\n"
)

// importFile uploads content to /admin/imports/<target>, where target may carry a query.
func importFile(f *apptest.Fixture, target, content string) api.ImportResult {
	f.T.Helper()
	return apptest.Decode[api.ImportResult](f.Admin.Upload("/admin/imports/"+target, []byte(content)))
}

func TestSiblingsShareTheirParentsAccount(t *testing.T) {
	f := apptest.NewFixture(t)

	result := importFile(f, "families", familyHeader+hugoRow+"008;Sofía Romero;monteverde;2º de ESO;Ana Romero; ANA@Family.example\n")

	assert.Equal(t, 2, result.CreatedCount)
	assert.Equal(t, 2, f.CountRows("pupil_parents JOIN accounts ON id = parent_id WHERE email = 'ana@family.example'"))
	assert.Equal(t, 1, f.CountRows("pupils WHERE external_id = '008' AND year_group = 'ESO 2'"))
}

func TestFamilyImportSendsNoInvitation(t *testing.T) {
	f := apptest.NewFixture(t)
	jobCount := f.CountRows("river_job WHERE kind LIKE 'mail%'")

	importFile(f, "families", familyHeader+hugoRow)

	assert.Equal(t, jobCount, f.CountRows("river_job WHERE kind LIKE 'mail%'"))
}

func TestFamilyPreviewMatchesTheImportAndStoresNothing(t *testing.T) {
	f := apptest.NewFixture(t)

	preview := importFile(f, "families?dryRun=true", familyHeader+hugoRow)

	assert.Zero(t, f.CountRows("pupils WHERE external_id = '007'"))
	assert.Equal(t, preview, importFile(f, "families", familyHeader+hugoRow))
}

func TestRepeatedFamilyImportChangesNothing(t *testing.T) {
	f := apptest.NewFixture(t)
	content := familyHeader + hugoRow + "008;Sofía Romero;Monteverde;ESO 2;Ana M. Romero;ana@family.example\n"
	importFile(f, "families", content)

	assert.Equal(t, 2, importFile(f, "families", content).DuplicateCount)
}

func TestPupilsMatchOnIDAndNeverOnName(t *testing.T) {
	f := apptest.NewFixture(t)
	importFile(f, "families", familyHeader+hugoRow)

	result := importFile(f, "families", familyHeader+"007;Hugo Romero;Monteverde;Primary 2\n009;Hugo Romero;Monteverde;Primary 1\n")

	assert.Equal(t, []int{1, 1}, []int{result.CreatedCount, result.UpdatedCount})
	assert.Equal(t, "Hugo Romero · Year group: Primary 1 → Primary 2", result.RowNotes[0].Message)
}

func TestOneRowForEachParentLinksBoth(t *testing.T) {
	f := apptest.NewFixture(t)

	importFile(f, "families", "NIA;Nombre;Apellidos;Centro;Curso;Tutor;Correo del tutor\n"+
		"007;Hugo;Romero;Monteverde;1º Primaria;Ana;ana@family.example\n"+
		"007;Hugo;Romero;Monteverde;1º Primaria;Raúl;raul@family.example\n")

	assert.Equal(t, 2, f.CountRows("pupil_parents JOIN pupils ON id = pupil_id WHERE full_name = 'Hugo Romero'"))
}

func TestImportNeverRestoresARemovedLink(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Exec(`UPDATE pupils SET external_id = '001'`)
	f.Admin.Delete("/admin/pupils/" + f.Pupil.ID.String() + "/parents/" + f.Parent.ID.String()).RequireSuccess()

	result := importFile(f, "families", familyHeader+"001;Lucía Ferrer;Monteverde;Primary 4;;"+f.Parent.Email+"\n")

	assert.Equal(t, 1, result.WarningCount)
	assert.Empty(t, apptest.DecodeItems[api.PupilSummary](f.Parent.Get("/pupils")))
}

func TestImportKeepsTheNameOfAParentWithAPassword(t *testing.T) {
	f := apptest.NewFixture(t)
	importFile(f, "families", familyHeader+hugoRow)
	f.Exec(`UPDATE accounts SET full_name = 'Ana Vidal', password_hash = 'set' WHERE email = 'ana@family.example'`)

	importFile(f, "families", familyHeader+hugoRow)

	assert.Equal(t, 1, f.CountRows("accounts WHERE full_name = 'Ana Vidal'"))
}

func TestInvalidFamilyRowNamesItsColumnAndTheOthersAreImported(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Exec(`UPDATE pupils SET external_id = '001', archived = true`)
	for row, expected := range map[string]string{
		";Leo;Monteverde;ESO 1":                         "Pupil ID cell_required",
		"001;Lucía Ferrer;Monteverde;Primary 4":         "Pupil ID pupil_row_archived",
		"007;Leo;Monteverde;ESO 1":                      "Pupil ID row_conflict",
		"010;Leo;Atlantis;ESO 1":                        "School cell_unknown_school",
		"010;Leo;Monteverde;ESO 9":                      "Year group cell_unknown_year_group",
		"010;Leo;Monteverde;ESO 1;Eva;eva@family":       "Parent 1 email cell_not_email",
		"010;Leo;Monteverde;ESO 1;;eva@family.example":  "Parent 1 name cell_required",
		"010;Leo;Monteverde;ESO 1;Eva;" + f.Admin.Email: "Parent 1 email cell_staff_email",
	} {
		result := importFile(f, "families?dryRun=true", familyHeader+hugoRow+row)

		require.Len(t, result.RowErrors, 1, row)
		assert.Equal(t, expected, *result.RowErrors[0].Column+" "+result.RowErrors[0].Code)
		assert.Equal(t, 1, result.CreatedCount, row)
	}
}

func TestWindowsEncodingIsRefusedAtItsRowThenReadOnceChosen(t *testing.T) {
	f := apptest.NewFixture(t)
	var content strings.Builder
	content.WriteString(familyHeader)
	for rowNumber := 2; rowNumber < 500; rowNumber++ {
		fmt.Fprintf(&content, "%d;Hugo Romero;Monteverde;ESO 1\n", rowNumber)
	}
	windowsFile := content.String() + "500;I\xf1aki Mu\xf1oz;Monteverde;ESO 1\n"

	refusal := f.Admin.Upload("/admin/imports/families", []byte(windowsFile)).
		RequireError(http.StatusUnprocessableEntity, "encoding_unreadable")
	importFile(f, "families?encoding=windows-1252", windowsFile)
	importFile(f, "families", familyHeader+"501;Iñaki Muñoz;Monteverde;ESO 1\n")

	assert.Contains(t, refusal.Message, "Row 500")
	assert.Equal(t, 2, f.CountRows("pupils WHERE full_name = 'Iñaki Muñoz'"))
}

func TestConcurrentImportsOfOneFileCreateEachPupilOnce(t *testing.T) {
	f := apptest.NewFixture(t)

	createdCounts := apptest.RunConcurrently(3, func(int) int { return importFile(f, "families", familyHeader+hugoRow).CreatedCount })

	assert.ElementsMatch(t, []int{1, 0, 0}, createdCounts)
}

func TestImportedSchoolChangeEndsEnrolments(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateSchool("Miramar")
	f.EnrolInRunningActivity()
	f.Exec(`UPDATE pupils SET external_id = '001'`)
	require.Equal(t, 1, f.CountRows("enrolments WHERE status = 'active'"))

	importFile(f, "families", familyHeader+"001;Lucía Ferrer;Miramar;Primary 4\n")

	assert.Zero(t, f.CountRows("enrolments WHERE status = 'active'"))
}
