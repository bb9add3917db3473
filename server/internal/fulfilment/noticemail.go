package fulfilment

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/alert"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/i18n"
	"cabas/internal/linktoken"
	"cabas/internal/mail"
	"cabas/internal/order"
	"cabas/internal/realtime"
)

type mailNoticeArgs struct {
	NoticeID uuid.UUID `json:"noticeId"`
}

func (mailNoticeArgs) Kind() string { return "mail_supplier_notice" }

// Translate renders a message in the supplier's language, with the notice's numbers and names.
func (notice Notice) Translate(messageID string) string {
	return notice.Language.Translate(messageID, i18n.Params{
		"Number": notice.Number, "OrderNumber": notice.OrderNumber, "SupplierName": notice.SupplierName,
		"Return": notice.Return,
	})
}

// ListSections returns what the notice's mail and page show besides its lines.
func (notice Notice) ListSections() []mail.Section {
	if notice.Kind == NoticeShipment {
		return []mail.Section{{Title: notice.Translate("mail.notice.recipient"), Lines: family.FormatAddress(notice.Address)}}
	}
	if notice.Return == nil {
		return nil
	}
	sections := []mail.Section{
		{Title: notice.Translate("mail.notice.request"), Lines: []string{
			notice.Translate("mail.notice.return_kind." + string(notice.Return.Kind)),
			notice.Translate("mail.notice.return_method." + string(notice.Return.Method)),
		}},
		{Title: notice.Translate("mail.notice.reason"), Lines: []string{notice.Return.Reason}},
	}
	if notice.Return.PickupAddress != nil && notice.hasLink() {
		sections = append(sections, mail.Section{
			Title: notice.Translate("mail.notice.pickup_address"), Lines: family.FormatAddress(*notice.Return.PickupAddress),
		})
	}
	return sections
}

func mailNotice(db *gorm.DB, sender mail.Sender, noticeID uuid.UUID) error {
	notice, err := getNotice(db, noticeID)
	if err != nil || notice.IsSent {
		return err
	}
	if notice.isObsolete() {
		return recordNoticeSent(db, notice, "")
	}
	message, token := composeNoticeMail(notice), ""
	if notice.hasLink() {
		if token, err = createLink(db, notice.ID); err != nil {
			return err
		}
		message.ActionLabel = notice.Translate("mail.notice." + string(notice.Kind) + ".action")
		message.ActionURL = sender.PublicURL + "/supplier/" + token
		message.Footnote = notice.Translate("mail.notice.footnote")
	}
	if err := sender.Send(db.Statement.Context, message); err != nil {
		return errors.Join(err, db.Transaction(func(tx *gorm.DB) error {
			params := i18n.Params{"SupplierName": notice.SupplierName, "OrderNumber": notice.OrderNumber}
			return alert.Raise(tx, alert.KindNoticeFailed, notice.ID, params)
		}))
	}
	return recordNoticeSent(db, notice, token)
}

func composeNoticeMail(notice Notice) mail.Message {
	items := mail.Section{Title: notice.Translate("mail.notice.items")}
	for _, line := range notice.Lines {
		name := fmt.Sprintf("%d × %s", line.Qty, line.Name)
		items.Items = append(items.Items, mail.Item{Name: name, Details: notice.DescribeDetails(line)})
	}
	return mail.Message{
		To:         notice.NoticeEmail,
		Language:   notice.Language,
		Subject:    notice.Translate("mail.notice." + string(notice.Kind) + ".subject"),
		Paragraphs: []string{notice.Translate("mail.notice." + string(notice.Kind) + ".body")},
		Sections:   append([]mail.Section{items}, notice.ListSections()...),
	}
}

// recordNoticeSent takes the token of the mailed link, or "" if there was none.
func recordNoticeSent(db *gorm.DB, notice Notice, token string) error {
	return db.Transaction(func(tx *gorm.DB) error {
		locked, err := order.Lock(tx, notice.OrderID)
		if err != nil {
			return err
		}
		if notice.Kind == NoticeShipment {
			transition := order.Transition{LineIDs: notice.listLineIDs(), Status: api.OrderStatusSentToSupplier}
			if _, err := order.ApplyTransition(tx, locked, transition); err != nil {
				return err
			}
		}
		// A supplier who has already consumed the mailed link may be owed another mail for the lines left.
		err = tx.Exec(`
			UPDATE supplier_notices SET sent_at = @now
			WHERE id = @id AND (NOT @hasLink OR EXISTS (SELECT FROM supplier_links WHERE token_hash = @tokenHash))`,
			database.Args{"now": tx.NowFunc(), "id": notice.ID, "hasLink": token != "", "tokenHash": linktoken.Hash(token)}).Error
		if err != nil {
			return err
		}
		if err := realtime.PublishToAdmins(tx, "/admin/orders"); err != nil {
			return err
		}
		return alert.Resolve(tx, alert.KindNoticeFailed, notice.ID)
	})
}
