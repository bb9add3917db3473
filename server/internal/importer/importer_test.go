package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

func TestEveryTemplateColumnIsRecognisedInBothLanguages(t *testing.T) {
	for kind, layout := range templates {
		for _, language := range []i18n.Language{i18n.English, i18n.Spanish} {
			template, err := WriteTemplate(kind, language)
			require.NoError(t, err)
			workbook, err := excelize.OpenReader(template)
			require.NoError(t, err)
			require.NoError(t, workbook.SetCellStr("Sheet1", "A2", "007"))
			filled, err := workbook.WriteToBuffer()
			require.NoError(t, err)

			table, err := spreadsheet.Read(spreadsheet.File{Data: filled.Bytes()}, layout)

			require.NoError(t, err, kind)
			assert.True(t, table.HasHeader, kind)
			assert.Empty(t, table.IgnoredColumns, kind)
		}
	}
}
