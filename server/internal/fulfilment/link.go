package fulfilment

import (
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/linktoken"
	"cabas/internal/order"
)

const linkLifetime = 30 * 24 * time.Hour

// ErrLinkInvalid refuses an unknown, consumed or expired supplier link.
var ErrLinkInvalid = apperror.New(http.StatusGone, "supplier_link_invalid")

var errNoticeObsolete = apperror.New(http.StatusGone, "supplier_notice_obsolete")

// FindNoticeByLink returns the notice of a valid link, without consuming the link.
func FindNoticeByLink(db *gorm.DB, token string) (Notice, error) {
	noticeID, err := database.ScanOne[uuid.UUID](db.Raw(
		`SELECT notice_id FROM supplier_links WHERE token_hash = ? AND expires_at > ?`, linktoken.Hash(token), db.NowFunc()))
	if errors.Is(err, apperror.ErrNotFound) {
		return Notice{}, ErrLinkInvalid
	}
	if err != nil {
		return Notice{}, err
	}
	notice, err := getNotice(db, noticeID)
	if err == nil && notice.isObsolete() {
		return Notice{}, errNoticeObsolete
	}
	return notice, err
}

// AnswerNotice runs answer in a transaction, under the order's lock, if token is a valid link to a notice
// of the expected kind.
func AnswerNotice(db *gorm.DB, token string, expectedKind NoticeKind, answer func(*gorm.DB, order.Locked, Notice) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		notice, err := FindNoticeByLink(tx, token)
		if err != nil {
			return err
		}
		if notice.Kind != expectedKind {
			return apperror.Invalid("malformed_request")
		}
		locked, err := lockOrder(tx, notice.OrderID)
		if err != nil {
			return err
		}
		// The link may have been consumed, or a line cancelled, before the lock was granted.
		if notice, err = FindNoticeByLink(tx, token); err != nil {
			return err
		}
		return answer(tx, locked, notice)
	})
}

// ConsumeLinks invalidates every link of a notice.
func ConsumeLinks(tx *gorm.DB, noticeID uuid.UUID) error {
	return tx.Exec(`DELETE FROM supplier_links WHERE notice_id = ?`, noticeID).Error
}

func createLink(db *gorm.DB, noticeID uuid.UUID) (string, error) {
	token := linktoken.Generate()
	return token, db.Exec(`INSERT INTO supplier_links (token_hash, notice_id, expires_at) VALUES (?, ?, ?)`,
		linktoken.Hash(token), noticeID, db.NowFunc().Add(linkLifetime)).Error
}
