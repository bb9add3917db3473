package fulfilment

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/alert"
	"cabas/internal/family"
	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/mail"
	"cabas/internal/order"
)

type mailNoticeArgs struct {
	NoticeID uuid.UUID `json:"noticeId"`
}

func (mailNoticeArgs) Kind() string { return "mail_supplier_notice" }

// RegisterJobs adds the package's job handlers.
func RegisterJobs(registry *jobs.Registry, sender mail.Sender) {
	jobs.AddHandler(registry, func(db *gorm.DB, args mailNoticeArgs) error {
		return mailNotice(db, sender, args.NoticeID)
	})
}

func mailNotice(db *gorm.DB, sender mail.Sender, noticeID uuid.UUID) error {
	notice, err := getNotice(db, noticeID)
	if err != nil || notice.IsSent {
		return err
	}
	if len(notice.OpenLines) == 0 {
		return recordNoticeSent(db, notice)
	}
	token, err := createLink(db, notice.ID)
	if err != nil {
		return err
	}
	if err := sender.Send(db.Statement.Context, composeNoticeMail(notice, sender.PublicURL+"/supplier/"+token)); err != nil {
		return errors.Join(err, db.Transaction(func(tx *gorm.DB) error {
			params := i18n.Params{"SupplierName": notice.SupplierName, "OrderNumber": notice.OrderNumber}
			return alert.Raise(tx, alert.KindNoticeFailed, notice.ID, params)
		}))
	}
	return recordNoticeSent(db, notice)
}

func composeNoticeMail(notice Notice, linkURL string) mail.Message {
	translate := func(part string) string {
		return notice.Language.Translate("mail.notice."+part, i18n.Params{
			"Number": notice.Number, "OrderNumber": notice.OrderNumber, "SupplierName": notice.SupplierName,
		})
	}
	items := make([]string, len(notice.OpenLines))
	for index, line := range notice.OpenLines {
		items[index] = line.Describe()
	}
	return mail.Message{
		To:         notice.NoticeEmail,
		Language:   notice.Language,
		Subject:    translate("subject"),
		Paragraphs: []string{translate("body")},
		Sections: []mail.Section{
			{Title: translate("items"), Lines: items},
			{Title: translate("recipient"), Lines: family.FormatAddress(notice.Address)},
		},
		ActionLabel: translate("action"),
		ActionURL:   linkURL,
		Footnote:    translate("footnote"),
	}
}

func recordNoticeSent(db *gorm.DB, notice Notice) error {
	return db.Transaction(func(tx *gorm.DB) error {
		locked, err := order.Lock(tx, notice.OrderID)
		if err != nil {
			return err
		}
		transition := order.Transition{LineIDs: notice.listOpenLineIDs(), Status: api.OrderStatusSentToSupplier}
		if _, err := order.ApplyTransition(tx, locked, transition); err != nil {
			return err
		}
		// A supplier who has already consumed the mailed link may be owed another mail for the lines left.
		err = tx.Exec(`
			UPDATE supplier_notices SET sent_at = ?
			WHERE id = ? AND EXISTS (SELECT FROM supplier_links WHERE notice_id = supplier_notices.id)`,
			tx.NowFunc(), notice.ID).Error
		if err != nil {
			return err
		}
		return alert.Resolve(tx, alert.KindNoticeFailed, notice.ID)
	})
}
