package receipt

const (
	cellPadding  = 10.0
	rowPadding   = 6.0
	sectionGap   = 20.0
	columnWidth  = 62.0
	textLeft     = marginLeft + cellPadding
	textRight    = marginRight - cellPadding
	totalsLeft   = 320.0
	headerHeight = 24.0
)

var (
	titleStyle   = textStyle{boldFont, 22, foregroundColor}
	totalStyle   = textStyle{boldFont, 13, foregroundColor}
	headingStyle = textStyle{boldFont, 11, brandColor}
	strongStyle  = textStyle{boldFont, 10, foregroundColor}
	bodyStyle    = textStyle{regularFont, 10, foregroundColor}
	captionStyle = textStyle{regularFont, 8.5, mutedColor}
)

// row is a label that wraps, an optional caption below it, and values in right-aligned columns.
type row struct {
	label, caption string
	values         []string
}

type table struct {
	title  string
	header row
	rows   []row
	totals []total
}

type total struct {
	label, amount string
	style         textStyle
}

// drawTable repeats the title and header on each page, and keeps the totals with the last row.
func (d *document) drawTable(content table) {
	titleLines := d.wrapText(content.title, headingStyle, textRight-textLeft)
	labelWidth := textRight - textLeft - columnWidth*float64(len(content.header.values))
	d.y += sectionGap
	for index, current := range content.rows {
		labelLines := d.wrapText(current.label, bodyStyle, labelWidth)
		captionLines := d.wrapText(current.caption, captionStyle, labelWidth)
		rowHeight := 2*rowPadding + float64(max(len(labelLines), 1))*bodyStyle.getLineHeight() +
			float64(len(captionLines))*captionStyle.getLineHeight()
		requiredHeight := rowHeight
		if index == 0 {
			requiredHeight += measureTitle(titleLines) + headerHeight
		}
		if index == len(content.rows)-1 {
			requiredHeight += measureTotals(content.totals)
		}
		if isNewPage := d.reserveHeight(requiredHeight); isNewPage || index == 0 {
			d.drawTableHead(titleLines, content.header)
		}
		captionTop := d.drawLines(labelLines, bodyStyle, textLeft, d.y+rowPadding)
		d.drawLines(captionLines, captionStyle, textLeft, captionTop)
		d.drawValues(current.values, bodyStyle, d.y+rowPadding)
		d.drawRule(rowHeight)
	}
	for _, current := range content.totals {
		d.drawText(current.label, current.style, totalsLeft, d.y+rowPadding)
		d.drawRightAligned(current.amount, current.style, textRight, d.y+rowPadding)
		d.y += rowPadding + current.style.getLineHeight()
	}
}

func (d *document) drawTableHead(titleLines []string, header row) {
	d.fillBand(brandSubtleColor, d.y, measureTitle(titleLines))
	d.drawLines(titleLines, headingStyle, textLeft, d.y+rowPadding)
	d.y += measureTitle(titleLines)
	d.drawText(header.label, captionStyle, textLeft, d.y+rowPadding)
	d.drawValues(header.values, captionStyle, d.y+rowPadding)
	d.drawRule(headerHeight)
}

func (d *document) drawValues(values []string, style textStyle, top float64) {
	for index, value := range values {
		d.drawRightAligned(value, style, textRight-columnWidth*float64(len(values)-1-index), top)
	}
}

// drawRule moves down by rowHeight and underlines the row.
func (d *document) drawRule(rowHeight float64) {
	d.y += rowHeight
	d.fillBand(borderColor, d.y, 0.5)
}

func measureTitle(titleLines []string) float64 {
	return 2*rowPadding + float64(len(titleLines))*headingStyle.getLineHeight()
}

func measureTotals(totals []total) (height float64) {
	for _, current := range totals {
		height += rowPadding + current.style.getLineHeight()
	}
	return height
}
