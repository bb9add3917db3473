package receipt

import (
	"strconv"
	"time"

	"cabas/internal/family"
	"cabas/internal/i18n"
)

const (
	logoSize     = 40.0
	detailsWidth = 230.0
)

type renderer struct {
	*document
	data     receipt
	language i18n.Language
	location *time.Location
}

func renderReceipt(data receipt, language i18n.Language, location *time.Location) ([]byte, error) {
	r := renderer{data: data, language: language, location: location}
	var err error
	if r.document, err = newDocument(r.translate("title", nil) + " " + data.Number); err != nil {
		return nil, err
	}
	r.drawHeader()
	for _, pupil := range data.Pupils {
		r.drawTable(r.buildPupilTable(pupil))
	}
	r.drawTable(r.buildVATTable())
	r.drawTable(r.buildRefundTable())
	r.drawFooters()
	return r.encodePDF()
}

func (r renderer) drawHeader() {
	r.drawLogo(logoSize)
	r.drawText("Cabás", titleStyle, marginLeft+logoSize+12, r.y+6)
	r.drawRightAligned(r.translate("title", nil), titleStyle, marginRight, r.y-4)
	r.drawRightAligned(r.translate("order", i18n.Params{"Number": r.data.Number}), bodyStyle, marginRight, r.y+26)
	r.y += logoSize + 28
	r.y = max(
		r.drawDetails(textLeft, "payment", []string{
			r.data.BuyerName,
			r.translate("paid_on", i18n.Params{"Date": r.formatDate(r.data.CreatedAt)}),
			r.translate("reference", i18n.Params{"PaymentRef": r.data.PaymentRef}),
		}),
		r.drawDetails(textRight-detailsWidth, "delivery", family.FormatAddress(r.data.AddressSnapshot)),
	)
}

// drawDetails returns the y below the block.
func (r renderer) drawDetails(left float64, headingName string, details []string) float64 {
	top := r.drawLines([]string{r.translate(headingName, nil)}, strongStyle, left, r.y)
	for _, detail := range details {
		top = r.drawLines(r.wrapText(detail, bodyStyle, detailsWidth), bodyStyle, left, top)
	}
	return top
}

func (r renderer) buildPupilTable(pupil pupilSection) table {
	content := table{title: pupil.Name, header: r.buildHeader("item", "quantity", "unit_price", "vat", "amount")}
	subtotalCents := 0
	for _, paid := range pupil.Lines {
		subtotalCents += paid.Qty * paid.UnitCents
		content.rows = append(content.rows, row{label: r.formatItem(paid.Name, paid.Variant), values: []string{
			strconv.Itoa(paid.Qty), r.language.FormatMoney(paid.UnitCents), r.formatRate(paid.VATRate),
			r.language.FormatMoney(paid.Qty * paid.UnitCents),
		}})
	}
	content.totals = []total{r.buildTotal("subtotal", subtotalCents, strongStyle)}
	return content
}

func (r renderer) buildVATTable() table {
	content := table{
		title:  r.translate("vat_summary", nil),
		header: r.buildHeader("vat_rate", "net", "vat", "amount"),
		totals: []total{r.buildTotal("total_paid", r.data.TotalCents, totalStyle)},
	}
	for _, sum := range sumVAT(r.data.Pupils) {
		content.rows = append(content.rows, row{label: r.formatRate(sum.rate), values: []string{
			r.language.FormatMoney(sum.netCents), r.language.FormatMoney(sum.vatCents),
			r.language.FormatMoney(sum.netCents + sum.vatCents),
		}})
	}
	return content
}

// buildRefundTable lists every refund, and subtracts only the confirmed ones.
func (r renderer) buildRefundTable() table {
	content := table{title: r.translate("refunds", nil), header: r.buildHeader("item", "quantity", "amount")}
	refundedCents := 0
	for _, listed := range r.data.Refunds {
		status := r.translate("refund_in_progress", nil)
		if listed.RefundedAt != nil {
			status = r.translate("refunded_on", i18n.Params{"Date": r.formatDate(*listed.RefundedAt)})
			refundedCents += listed.AmountCents
		}
		content.rows = append(content.rows, row{
			label:   r.formatItem(listed.Name, listed.Variant),
			caption: listed.PupilName + " · " + status,
			values:  []string{strconv.Itoa(listed.Qty), r.language.FormatMoney(listed.AmountCents)},
		})
	}
	if refundedCents > 0 {
		content.totals = []total{
			r.buildTotal("total_refunded", refundedCents, strongStyle),
			r.buildTotal("balance", r.data.TotalCents-refundedCents, strongStyle),
		}
	}
	return content
}

func (r renderer) drawFooters() {
	pageCount := r.pdf.GetNumberOfPages()
	for page := 1; page <= pageCount; page++ {
		r.recordError(r.pdf.SetPage(page))
		r.drawText(r.translate("footnote", nil), captionStyle, marginLeft, footerTop)
		params := i18n.Params{"Number": r.data.Number, "Page": page, "PageCount": pageCount}
		r.drawRightAligned(r.translate("page_number", params), captionStyle, marginRight, footerTop)
	}
}

func (r renderer) buildHeader(labelName string, valueNames ...string) row {
	header := row{label: r.translate(labelName, nil)}
	for _, name := range valueNames {
		header.values = append(header.values, r.translate(name, nil))
	}
	return header
}

func (r renderer) buildTotal(labelName string, amountCents int, style textStyle) total {
	return total{label: r.translate(labelName, nil), amount: r.language.FormatMoney(amountCents), style: style}
}

func (r renderer) formatItem(name, variant string) string {
	if variant == "" {
		return name
	}
	return r.translate("item_with_size", i18n.Params{"Name": name, "Variant": variant})
}

func (r renderer) formatRate(rate int) string {
	return r.translate("percentage", i18n.Params{"Rate": rate})
}

func (r renderer) formatDate(instant time.Time) string {
	local := instant.In(r.location)
	return r.translate("date", i18n.Params{"Date": local.Format(time.DateOnly), "Year": local.Year()})
}

func (r renderer) translate(name string, params i18n.Params) string {
	return r.language.Translate("receipt."+name, params)
}
