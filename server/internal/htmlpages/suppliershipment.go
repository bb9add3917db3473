package htmlpages

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/fulfilment"
	"cabas/internal/i18n"
)

const unavailableAction = "unavailable"

// IsLineChecked keeps the supplier's choice in a refused shipment form. Otherwise every line is checked.
func (view noticeView) IsLineChecked(lineID uuid.UUID) bool {
	return !view.hasFormError || view.GetInput("action") == unavailableAction ||
		slices.Contains(view.c.PostFormArray("lineId"), lineID.String())
}

func showPackingList(_ *gorm.DB, view noticeView) {
	if view.Kind != fulfilment.NoticeShipment {
		renderError(view.c, apperror.ErrNotFound)
		return
	}
	renderPage(view.c, "packinglist.gohtml", view.buildPage("page.packing_list.title"), nil)
}

func submitShipmentForm(db *gorm.DB, view noticeView) {
	var lineIDs []uuid.UUID
	for _, value := range view.c.PostFormArray("lineId") {
		lineID, err := uuid.Parse(value)
		if err != nil {
			view.renderForm(fulfilment.ErrLineNotOpen)
			return
		}
		lineIDs = append(lineIDs, lineID)
	}
	if view.c.PostForm("action") == unavailableAction {
		submitUnavailableLines(db, view, lineIDs)
	} else {
		submitShippedLines(db, view, lineIDs)
	}
}

func submitShippedLines(db *gorm.DB, view noticeView, lineIDs []uuid.UUID) {
	shipment := fulfilment.Shipment{LineIDs: lineIDs, Tracking: view.c.PostForm("tracking")}
	remainingCount, err := fulfilment.ConfirmShipment(db, view.Token, shipment)
	if err != nil {
		view.renderRefusal(db, err)
		return
	}
	body := view.Translate("page.shipment.confirmed_body")
	if remainingCount > 0 {
		body += " " + view.Language.Translate("page.shipment.lines_remaining", i18n.Params{"Count": remainingCount})
	}
	view.renderConfirmation("page.shipment.confirmed_title", body)
}

func submitUnavailableLines(db *gorm.DB, view noticeView, lineIDs []uuid.UUID) {
	remainingCount, err := fulfilment.MarkUnavailable(db, view.Token, lineIDs)
	body := view.Translate("page.shipment.unavailable_body")
	switch {
	case err != nil:
		view.renderRefusal(db, err)
	case remainingCount == 0:
		view.renderConfirmation("page.shipment.unavailable_title", body)
	default:
		loadNotice(view.c, db, func(_ *gorm.DB, current noticeView) {
			current.SuccessMessage = body
			current.renderForm(nil)
		})
	}
}
