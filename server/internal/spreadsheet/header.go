package spreadsheet

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"cabas/internal/apperror"
	"cabas/internal/i18n"
)

// Column is one column of a Layout. Its titles match in any case, with or without accents and punctuation.
type Column struct {
	// English and Spanish list the accepted titles. The first of each is used in templates and messages.
	English, Spanish []string
	IsRequired       bool
}

// GetTitle returns the title that templates and messages use.
func (column *Column) GetTitle(language i18n.Language) string {
	if language == i18n.Spanish {
		return column.Spanish[0]
	}
	return column.English[0]
}

// Layout lists the columns to read.
type Layout []*Column

// header says where a file keeps each column of a layout.
type header struct {
	// recordIndex is -1 for a file without a header.
	recordIndex    int
	cellCount      int
	cellIndexes    map[*Column]int
	unknownTitles  []string
	columnsByTitle map[string]*Column
}

// NormalizeKey keeps the lowercase letters and digits of text, without accents.
func NormalizeKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFD.String(text))
}

// HasTitle reports whether text is a title of one of the layout's columns.
func (layout Layout) HasTitle(text string) bool {
	return layout.indexByTitle()[NormalizeKey(text)] != nil
}

func (layout Layout) indexByTitle() map[string]*Column {
	columnsByTitle := map[string]*Column{}
	for _, column := range layout {
		for _, title := range slices.Concat(column.English, column.Spanish) {
			columnsByTitle[NormalizeKey(title)] = column
		}
	}
	return columnsByTitle
}

// findHeader returns the index of the leading record with the most known titles, or -1, and its score.
// Of two records with as many titles the wider wins, since the other is a title such as "Licences".
func (layout Layout) findHeader(records []record) (headerIndex, bestScore int) {
	columnsByTitle := layout.indexByTitle()
	headerIndex = -1
	for index, candidate := range records[:min(len(records), maxTitleRowCount+1)] {
		titleCount := 0
		for _, cell := range candidate.cells {
			if columnsByTitle[NormalizeKey(cell)] != nil {
				titleCount++
			}
		}
		if score := titleCount*maxColumnCount + len(candidate.cells); titleCount > 0 && score > bestScore {
			headerIndex, bestScore = index, score
		}
	}
	return headerIndex, bestScore
}

func (layout Layout) resolveHeader(records []record, language i18n.Language) (header, error) {
	headerIndex, _ := layout.findHeader(records)
	if headerIndex < 0 {
		return layout.inferSingleColumn(records, language)
	}
	titles, rowNumber := records[headerIndex].cells, records[headerIndex].number
	resolved := header{
		recordIndex: headerIndex, cellCount: len(titles),
		cellIndexes: map[*Column]int{}, columnsByTitle: layout.indexByTitle(),
	}
	for cellIndex, title := range titles {
		column := resolved.columnsByTitle[NormalizeKey(title)]
		if firstIndex, isRepeated := resolved.cellIndexes[column]; isRepeated {
			return header{}, apperror.Invalid("column_repeated").WithParams(i18n.Params{
				"Row": rowNumber, "Column": column.GetTitle(language), "First": titles[firstIndex], "Second": title,
			})
		}
		if column != nil {
			resolved.cellIndexes[column] = cellIndex
		} else if title != "" {
			resolved.unknownTitles = append(resolved.unknownTitles, title)
		}
	}
	for _, column := range layout {
		if _, isPresent := resolved.cellIndexes[column]; column.IsRequired && !isPresent {
			return header{}, apperror.Invalid("column_missing").
				WithParams(i18n.Params{"Row": rowNumber, "Column": column.GetTitle(language)})
		}
	}
	return resolved, nil
}

// inferSingleColumn accepts a file without a header if the layout has one column and most records have
// one value, in the same column.
func (layout Layout) inferSingleColumn(records []record, language i18n.Language) (header, error) {
	recordCounts := make([]int, maxColumnCount)
	for _, candidate := range records {
		lastIndex := len(candidate.cells) - 1
		if !slices.ContainsFunc(candidate.cells[:lastIndex], func(cell string) bool { return cell != "" }) {
			recordCounts[lastIndex]++
		}
	}
	highestCount := slices.Max(recordCounts)
	if len(layout) > 1 || highestCount*2 < len(records) {
		return header{}, apperror.Invalid("header_missing").WithParams(i18n.Params{"Column": layout[0].GetTitle(language)})
	}
	cellIndex := slices.Index(recordCounts, highestCount)
	return header{
		recordIndex: -1, cellCount: cellIndex + 1,
		cellIndexes: map[*Column]int{layout[0]: cellIndex}, columnsByTitle: layout.indexByTitle(),
	}, nil
}

// isRepeatedBy reports whether candidate is the header again, as in files that were joined.
func (h header) isRepeatedBy(candidate record) bool {
	for column, cellIndex := range h.cellIndexes {
		if cellIndex >= len(candidate.cells) || h.columnsByTitle[NormalizeKey(candidate.cells[cellIndex])] != column {
			return false
		}
	}
	return true
}
