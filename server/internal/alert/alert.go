// Package alert keeps the list of problems that wait for an administrator.
package alert

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/realtime"
)

// Kind selects the messages alert.<kind>.title and alert.<kind>.body, and says what the subject is.
type Kind string

const (
	// KindLicencesPending has a product as its subject.
	KindLicencesPending Kind = "licences_pending"
	// KindNoticeFailed has a supplier notice as its subject.
	KindNoticeFailed Kind = "notice_failed"
	// KindPaymentUnresolved has a payment as its subject.
	KindPaymentUnresolved Kind = "payment_unresolved"
)

// Raise opens an alert and mails it to every administrator. If the subject already has an open alert of
// this kind, only its params change.
func Raise(tx *gorm.DB, kind Kind, subjectID uuid.UUID, params i18n.Params) error {
	encodedParams, err := json.Marshal(params)
	if err != nil {
		return err
	}
	mailJobs, err := database.ScanAll[mailArgs](tx.Raw(`
		WITH raised AS (
			INSERT INTO alerts (id, kind, subject_id, params, created_at)
			VALUES (@id, @kind, @subjectID, @params, @now)
			ON CONFLICT (kind, subject_id) WHERE resolved_at IS NULL DO UPDATE SET params = excluded.params
			RETURNING id
		)
		SELECT raised.id AS alert_id, accounts.id AS account_id FROM raised, accounts
		WHERE raised.id = @id AND accounts.role = 'admin' AND accounts.deactivated_at IS NULL`,
		database.Args{
			"id": uuid.New(), "kind": kind, "subjectID": subjectID,
			"params": string(encodedParams), "now": tx.NowFunc(),
		}))
	if err != nil {
		return err
	}
	if err := jobs.Enqueue(tx, mailJobs...); err != nil {
		return err
	}
	return publishChange(tx)
}

// Resolve closes the subject's open alert of this kind, if it has one.
func Resolve(tx *gorm.DB, kind Kind, subjectID uuid.UUID) error {
	result := tx.Exec(`UPDATE alerts SET resolved_at = ? WHERE kind = ? AND subject_id = ? AND resolved_at IS NULL`,
		tx.NowFunc(), kind, subjectID)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return publishChange(tx)
}

// publishChange includes the orders, which show the alerts of their notices and refunds.
func publishChange(tx *gorm.DB) error {
	return realtime.PublishToAdmins(tx, "/admin/alerts", "/admin/orders")
}
