package auth

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/linktoken"
)

// LinkPurpose selects a password link's lifetime and the messages mail.<purpose>.*.
type LinkPurpose string

const (
	PurposeInvitation LinkPurpose = "invitation"
	PurposeReset      LinkPurpose = "reset"
)

var linkLifetimes = map[LinkPurpose]time.Duration{
	PurposeInvitation: 7 * 24 * time.Hour,
	PurposeReset:      time.Hour,
}

// The job creates the token, so that no token is stored in clear in the job table.
type mailLinkArgs struct {
	AccountID uuid.UUID   `json:"accountId"`
	Purpose   LinkPurpose `json:"purpose"`
	// Language overrides the account's language, if set.
	Language i18n.Language `json:"language,omitempty"`
}

func (mailLinkArgs) Kind() string { return "mail_password_link" }

// SendInvitations queues an invitation for each account. Several go on the low-priority queue.
func SendInvitations(tx *gorm.DB, accountIDs ...uuid.UUID) error {
	err := tx.Exec(`UPDATE accounts SET invited_at = ? WHERE id = ANY(?)`, tx.NowFunc(), pq.Array(accountIDs)).Error
	if err != nil {
		return err
	}
	mailJobs := make([]mailLinkArgs, len(accountIDs))
	for index, accountID := range accountIDs {
		mailJobs[index] = mailLinkArgs{AccountID: accountID, Purpose: PurposeInvitation}
	}
	if len(mailJobs) > 1 {
		return jobs.EnqueueWithOptions(tx, &river.InsertOpts{Queue: jobs.BulkQueue}, mailJobs...)
	}
	return jobs.Enqueue(tx, mailJobs...)
}

// RequestPasswordReset queues a reset link for the attempt's email, in the attempt's language.
func RequestPasswordReset(db *gorm.DB, attempt Attempt) error {
	if err := resetLimit.countAttempt(db, attempt); err != nil {
		return err
	}
	account, err := findActiveAccount(db, attempt.Email)
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		return jobs.Enqueue(tx, mailLinkArgs{AccountID: account.ID, Purpose: PurposeReset, Language: attempt.Language})
	})
}

// CreatePasswordLink stores a new link and returns its URL.
func CreatePasswordLink(db *gorm.DB, publicURL string, accountID uuid.UUID, purpose LinkPurpose) (string, error) {
	token := linktoken.Generate()
	err := db.Exec(`INSERT INTO password_links (token_hash, account_id, expires_at) VALUES (?, ?, ?)`,
		linktoken.Hash(token), accountID, db.NowFunc().Add(linkLifetimes[purpose])).Error
	return publicURL + "/password/" + token, err
}
