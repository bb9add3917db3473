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
)

const linkLifetime = 30 * 24 * time.Hour

// ErrLinkInvalid refuses an unknown, consumed or expired supplier link.
var ErrLinkInvalid = apperror.New(http.StatusGone, "supplier_link_invalid")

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
	return getNotice(db, noticeID)
}

func createLink(db *gorm.DB, noticeID uuid.UUID) (string, error) {
	token := linktoken.Generate()
	return token, db.Exec(`INSERT INTO supplier_links (token_hash, notice_id, expires_at) VALUES (?, ?, ?)`,
		linktoken.Hash(token), noticeID, db.NowFunc().Add(linkLifetime)).Error
}

// consumeLinks invalidates every link of a notice.
func consumeLinks(tx *gorm.DB, noticeID uuid.UUID) error {
	return tx.Exec(`DELETE FROM supplier_links WHERE notice_id = ?`, noticeID).Error
}
