package htmlpages

import (
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/returns"
)

func submitReturnForm(db *gorm.DB, view noticeView) {
	action := view.c.PostForm("action")
	var err error
	switch action {
	case "approve":
		err = returns.ApproveByLink(db, view.Token, view.c.PostForm("instructions"))
	case "reject":
		err = returns.RejectByLink(db, view.Token, view.c.PostForm("reason"))
	case "receive":
		err = returns.ReceiveByLink(db, view.Token)
	default:
		err = apperror.Invalid("malformed_request")
	}
	if err != nil {
		view.renderRefusal(db, err)
		return
	}
	view.renderConfirmation("page.return."+action+"_done_title", view.Translate("page.return."+action+"_done_body"))
}
