package importer

import (
	"strings"

	"cabas/api"
	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

const (
	// maxListedRowCount caps the row errors, and the notes of each kind. The counts cover every row.
	maxListedRowCount = 100
	// sampleRowCount is the number of new rows shown, by which to check how the file was read.
	sampleRowCount = 3
)

// message is translated only if it is listed. Its text is "import.<id>" in the locale files.
type message struct {
	id     string
	params i18n.Params
}

// outcome is what happens to a valid row. It is ignored if the row's parser has a problem.
type outcome struct {
	kind    api.RowNoteKind
	message message
}

func newCreatedOutcome(details ...string) outcome {
	return outcome{api.RowNoteKindCreated, message{"created", i18n.Params{"Details": strings.Join(details, " · ")}}}
}

func newUpdatedOutcome(name string, changes []string) outcome {
	return outcome{api.RowNoteKindUpdated, message{"updated", i18n.Params{"Name": name, "Changes": strings.Join(changes, ", ")}}}
}

func newUnchangedOutcome(name string) outcome {
	return outcome{api.RowNoteKindDuplicate, message{"unchanged", i18n.Params{"Name": name}}}
}

func newRepeatedOutcome(firstRowNumber int) outcome {
	return outcome{api.RowNoteKindDuplicate, message{"repeated", i18n.Params{"Row": firstRowNumber}}}
}

type report struct {
	result     api.ImportResult
	language   i18n.Language
	noteCounts map[api.RowNoteKind]int
}

func newReport(table spreadsheet.Table, language i18n.Language) *report {
	return &report{language: language, noteCounts: map[api.RowNoteKind]int{}, result: api.ImportResult{
		RowCount:       len(table.Rows),
		RowErrors:      []api.RowError{},
		RowNotes:       []api.RowNote{},
		IgnoredColumns: append([]string{}, table.IgnoredColumns...),
		IgnoredSheets:  append([]string{}, table.IgnoredSheets...),
	}}
}

func (r *report) addRow(row *rowParser, result outcome) {
	if row.problem != nil {
		r.addProblem(row)
		return
	}
	r.addNote(row.Number, result)
	for _, warning := range row.warnings {
		r.addNote(row.Number, outcome{api.RowNoteKindWarning, warning})
	}
	r.result.CreatedCount = r.noteCounts[api.RowNoteKindCreated]
	r.result.UpdatedCount = r.noteCounts[api.RowNoteKindUpdated]
	r.result.DuplicateCount = r.noteCounts[api.RowNoteKindDuplicate]
	r.result.WarningCount = r.noteCounts[api.RowNoteKindWarning]
}

func (r *report) addProblem(row *rowParser) {
	if r.result.ProblemCount++; r.result.ProblemCount > maxListedRowCount {
		return
	}
	rowError := api.RowError{Row: row.Number, Code: row.problem.Code, Message: row.problem.TranslateMessage(r.language)}
	if row.problemColumn != nil {
		rowError.Column = new(row.problemColumn.GetTitle(r.language))
	}
	r.result.RowErrors = append(r.result.RowErrors, rowError)
}

func (r *report) addNote(rowNumber int, note outcome) {
	limit := maxListedRowCount
	if note.kind == api.RowNoteKindCreated {
		limit = sampleRowCount
	}
	if r.noteCounts[note.kind]++; r.noteCounts[note.kind] <= limit {
		text := r.language.Translate("import."+note.message.id, note.message.params)
		r.result.RowNotes = append(r.result.RowNotes, api.RowNote{Row: rowNumber, Kind: note.kind, Message: text})
	}
}
