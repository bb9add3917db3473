package htmlpages

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/family"
	"cabas/internal/fulfilment"
	"cabas/internal/i18n"
)

func registerSupplierPages(group *gin.RouterGroup, db *gorm.DB) {
	group.Match(readMethods, "/supplier/:token", func(c *gin.Context) {
		showShipmentForm(c, db.WithContext(c.Request.Context()), nil)
	})
	group.POST("/supplier/:token", func(c *gin.Context) {
		submitShipment(c, db.WithContext(c.Request.Context()))
	})
}

func showShipmentForm(c *gin.Context, db *gorm.DB, formError error) {
	notice, err := fulfilment.FindNoticeByLink(db, c.Param("token"))
	if err != nil {
		renderError(c, err)
		return
	}
	checkedLineIDs := map[string]bool{}
	for _, line := range notice.OpenLines {
		checkedLineIDs[line.ID.String()] = formError == nil
	}
	for _, lineID := range c.PostFormArray("lineId") {
		checkedLineIDs[lineID] = true
	}
	renderPage(c, "shipment.gohtml", Page{
		Language: notice.Language,
		Title:    notice.Language.Translate("page.shipment.title", i18n.Params{"OrderNumber": notice.OrderNumber}),
		Data: gin.H{
			"Notice":         notice,
			"AddressLines":   family.FormatAddress(notice.Address),
			"CheckedLineIDs": checkedLineIDs,
			"Tracking":       c.PostForm("tracking"),
		},
	}, formError)
}

func submitShipment(c *gin.Context, db *gorm.DB) {
	shipment := fulfilment.Shipment{Tracking: c.PostForm("tracking")}
	for _, value := range c.PostFormArray("lineId") {
		lineID, err := uuid.Parse(value)
		if err != nil {
			showShipmentForm(c, db, apperror.Invalid("line_not_open"))
			return
		}
		shipment.LineIDs = append(shipment.LineIDs, lineID)
	}
	remainingCount, err := fulfilment.ConfirmShipment(db, c.Param("token"), shipment)
	if err != nil {
		showShipmentForm(c, db, err)
		return
	}
	language := getLanguage(c)
	body := language.Translate("page.shipment.confirmed_body", nil)
	if remainingCount > 0 {
		body += " " + language.Translate("page.shipment.lines_remaining", i18n.Params{"Count": remainingCount})
	}
	title := language.Translate("page.shipment.confirmed_title", nil)
	renderPage(c, "message.gohtml", Page{Language: language, Title: title, Data: message{Body: body}}, nil)
}
