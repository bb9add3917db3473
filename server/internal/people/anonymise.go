package people

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/i18n"
	"cabas/internal/realtime"
)

// The order lines of each kind of subject, as subqueries on @id.
const (
	parentLineIDs = `SELECT id FROM order_lines WHERE order_id IN (SELECT id FROM orders WHERE parent_id = @id)`
	pupilLineIDs  = `SELECT id FROM order_lines WHERE pupil_id = @id`
)

// A table that gains a parent's personal data needs a statement here.
var parentErasures = []string{
	`DELETE FROM rate_limit_counters WHERE split_part(key, ':email:', 2) = (SELECT email FROM accounts WHERE id = @id)`,
	`UPDATE accounts SET full_name = @placeholder, email = id || CAST(@emailSuffix AS text), phone = NULL,
		password_hash = NULL, deactivated_at = coalesce(deactivated_at, @now), anonymised_at = @now
	WHERE id = @id`,
	`DELETE FROM addresses WHERE parent_id = @id`,
	`DELETE FROM notifications WHERE account_id = @id`,
	`DELETE FROM pupil_parents WHERE parent_id = @id`,
	`DELETE FROM removed_parent_links WHERE parent_id = @id`,
	`UPDATE orders SET address_snapshot = @erasedAddress WHERE parent_id = @id`,
	`UPDATE order_lines SET tracking = NULL WHERE id IN (` + parentLineIDs + `)`,
	`UPDATE return_requests SET pickup_address = @erasedAddress
	WHERE method = 'pickup' AND order_line_id IN (` + parentLineIDs + `)`,
}

// A table that gains a pupil's personal data needs a statement here.
var pupilErasures = []string{
	// A reply about an order may name the pupil.
	`UPDATE notifications SET params = jsonb_set(params, '{Reply}', '"-"')
	WHERE params ->> 'Reply' <> '' AND account_id IN (
		SELECT parent_id FROM orders JOIN order_lines ON order_lines.order_id = orders.id WHERE pupil_id = @id
	)`,
	// A notification may hold an earlier spelling of the name, so only those that name a sibling stay.
	`DELETE FROM notifications
	WHERE account_id IN (
		SELECT parent_id FROM pupil_parents WHERE pupil_id = @id
		UNION SELECT parent_id FROM removed_parent_links WHERE pupil_id = @id
	) AND params ->> 'PupilName' IS NOT NULL AND params ->> 'PupilName' NOT IN (
		SELECT full_name FROM pupils JOIN pupil_parents ON pupil_parents.pupil_id = pupils.id
		WHERE pupil_parents.parent_id = notifications.account_id AND pupils.id <> @id
	)`,
	`UPDATE pupils SET full_name = @placeholder, external_id = NULL, anonymised_at = @now WHERE id = @id`,
	`DELETE FROM owned_marks WHERE pupil_id = @id`,
	`DELETE FROM pupil_parents WHERE pupil_id = @id`,
	`DELETE FROM removed_parent_links WHERE pupil_id = @id`,
}

const (
	// The reserved domain .invalid never receives mail.
	anonymisedEmailSuffix = "@anonymised.invalid"
	// erasedAddress is still a valid api.Address.
	erasedAddress = `{"line1": "-", "city": "-", "postcode": "00000", "province": "-"}`
)

// AnonymiseParent erases a parent's personal data for good. Orders keep their lines and amounts.
func AnonymiseParent(db *gorm.DB, parentID uuid.UUID, language i18n.Language) error {
	return db.Transaction(func(tx *gorm.DB) error {
		// A checkout holds its pupils' locks, so no order appears after the check for open ones.
		err := tx.Exec(`
			SELECT FROM pupils WHERE id IN (SELECT pupil_id FROM pupil_parents WHERE parent_id = ?)
			ORDER BY id FOR NO KEY UPDATE`, parentID).Error
		if err != nil {
			return err
		}
		return changeAccount(tx, parentID, func(tx *gorm.DB, account api.AdminAccount) error {
			if account.Role != api.RoleParent {
				return apperror.ErrNotFound
			}
			if err := revokeAccess(tx, parentID); err != nil {
				return err
			}
			return eraseData(tx, parentID, parentLineIDs, parentErasures, language.Translate("anonymised.parent", nil))
		})
	})
}

// AnonymisePupil marks a pupil as left and erases the personal data for good. Orders keep their lines
// and amounts.
func AnonymisePupil(db *gorm.DB, pupilID uuid.UUID, language i18n.Language) error {
	return changePupil(db, pupilID, func(tx *gorm.DB, _ family.Pupil) error {
		if err := archivePupil(tx, pupilID); err != nil {
			return err
		}
		if err := family.PublishToParents(tx, []uuid.UUID{pupilID}, "/orders", "/notifications"); err != nil {
			return err
		}
		return eraseData(tx, pupilID, pupilLineIDs, pupilErasures, language.Translate("anonymised.pupil", nil))
	})
}

// eraseData runs statements, unless a supplier or the shop still needs the data for one of the lines.
func eraseData(tx *gorm.DB, subjectID uuid.UUID, lineIDsQuery string, statements []string, placeholder string) error {
	args := database.Args{
		"id": subjectID, "placeholder": placeholder, "now": tx.NowFunc(),
		"emailSuffix": anonymisedEmailSuffix, "erasedAddress": erasedAddress,
	}
	// Returns and problems are opened under their order's lock.
	err := tx.Exec(`
		SELECT FROM orders WHERE id IN (SELECT order_id FROM order_lines WHERE id IN (`+lineIDsQuery+`))
		ORDER BY id FOR NO KEY UPDATE`, args).Error
	if err != nil {
		return err
	}
	hasOpenLines, err := database.ScanOne[bool](tx.Raw(`
		WITH lines AS (`+lineIDsQuery+`)
		SELECT EXISTS (
			SELECT FROM order_lines JOIN lines USING (id) WHERE line_status NOT IN ('delivered', 'cancelled')
			UNION ALL
			SELECT FROM return_requests JOIN lines ON lines.id = order_line_id
			WHERE status IN ('requested', 'approved', 'received')
			UNION ALL
			SELECT FROM order_problems JOIN lines ON lines.id = order_line_id WHERE status = 'open'
		)`, args))
	if err != nil {
		return err
	}
	if hasOpenLines {
		return apperror.Conflict("open_orders_remain")
	}
	// Free text may mention either the parent or the pupil.
	freeTextErasures := []string{
		`UPDATE return_requests SET reason = '-', reply = NULL WHERE order_line_id IN (` + lineIDsQuery + `)`,
		`UPDATE order_problems SET description = '', reply = NULL WHERE order_line_id IN (` + lineIDsQuery + `)`,
	}
	for _, statement := range slices.Concat(statements, freeTextErasures) {
		if err := tx.Exec(statement, args).Error; err != nil {
			return err
		}
	}
	return realtime.PublishToAdmins(tx, "/admin")
}
