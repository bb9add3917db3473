package htmlpages

import (
	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"cabas/internal/fulfilment"
)

// noticeView is the data of every template behind a supplier's link.
type noticeView struct {
	fulfilment.Notice
	Token string
	// SuccessMessage acknowledges an answer that leaves the link valid.
	SuccessMessage string
	c              *gin.Context
	hasFormError   bool
}

// lineView is a line with its size, reference and replacement note on one row.
type lineView struct {
	fulfilment.NoticeLine
	Details string
}

// noticeHandler serves a request whose link is valid.
type noticeHandler func(db *gorm.DB, view noticeView)

func registerSupplierPages(group *gin.RouterGroup, db *gorm.DB) {
	requireNotice := func(handle noticeHandler) gin.HandlerFunc {
		return func(c *gin.Context) { loadNotice(c, db.WithContext(c.Request.Context()), handle) }
	}
	group.Match(readMethods, "/supplier/:token", requireNotice(func(_ *gorm.DB, view noticeView) { view.renderForm(nil) }))
	group.Match(readMethods, "/supplier/:token/packing-list", requireNotice(showPackingList))
	group.POST("/supplier/:token", requireNotice(func(db *gorm.DB, view noticeView) {
		if view.Kind == fulfilment.NoticeShipment {
			submitShipmentForm(db, view)
		} else {
			submitReturnForm(db, view)
		}
	}))
}

func loadNotice(c *gin.Context, db *gorm.DB, handle noticeHandler) {
	notice, err := fulfilment.FindNoticeByLink(db, c.Param("token"))
	if err != nil {
		renderError(c, err)
		return
	}
	handle(db, noticeView{Notice: notice, Token: c.Param("token"), c: c})
}

// DescribeLines returns the notice's lines for display.
func (view noticeView) DescribeLines() []lineView {
	lines := make([]lineView, len(view.Lines))
	for index, line := range view.Lines {
		lines[index] = lineView{NoticeLine: line, Details: view.DescribeDetails(line)}
	}
	return lines
}

// GetInput returns what the supplier typed in a form that was refused.
func (view noticeView) GetInput(name string) string {
	if !view.hasFormError {
		return ""
	}
	return view.c.PostForm(name)
}

func (view noticeView) renderForm(formError error) {
	view.hasFormError = formError != nil
	if view.Kind == fulfilment.NoticeShipment {
		renderPage(view.c, "shipment.gohtml", view.buildPage("page.shipment.title"), formError)
		return
	}
	page := view.buildPage("page.return.title")
	page.Subtitle = view.Translate("page.return.order") + " · " + page.Subtitle
	renderPage(view.c, "return.gohtml", page, formError)
}

func (view noticeView) buildPage(titleID string) Page {
	return Page{
		Language: view.Language, Title: view.Translate(titleID), Subtitle: view.Translate("page.supplier.notice"),
		Data: view,
	}
}

// renderRefusal reads the notice again, because a change to it may be the cause of formError.
func (view noticeView) renderRefusal(db *gorm.DB, formError error) {
	loadNotice(view.c, db, func(_ *gorm.DB, current noticeView) { current.renderForm(formError) })
}

func (view noticeView) renderConfirmation(titleID, body string) {
	page := Page{Language: view.Language, Title: view.Translate(titleID), Data: message{Icon: iconSuccess, Body: body}}
	renderPage(view.c, "message.gohtml", page, nil)
}
