// Package licence holds the pools of codes and the licence of each paid book unit.
package licence

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/internal/alert"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/notification"
)

type fillPendingArgs struct {
	ProductID uuid.UUID `json:"productId"`
}

func (fillPendingArgs) Kind() string { return "fill_pending_licences" }

// claimCodesClause continues a WITH list whose `units` has id, product_id and created_at. It claims a free code
// for each unit, oldest first, and lists the units that got one in `claims`.
const claimCodesClause = `
	free_codes AS (
		SELECT codes.id, demand.product_id, row_number() OVER (PARTITION BY demand.product_id ORDER BY codes.id) AS rank
		FROM (SELECT product_id, count(*) AS unit_count FROM units GROUP BY product_id) demand,
		LATERAL (
			SELECT id FROM licence_codes WHERE product_id = demand.product_id AND status = 'free'
			ORDER BY product_id, id LIMIT demand.unit_count FOR NO KEY UPDATE SKIP LOCKED
		) codes
	), claims AS (
		SELECT ranked_units.id, free_codes.id AS code_id
		FROM (SELECT *, row_number() OVER (PARTITION BY product_id ORDER BY created_at, id) AS rank FROM units) ranked_units
		JOIN free_codes USING (product_id, rank)
	), claimed AS (
		UPDATE licence_codes SET status = 'assigned', assigned_at = @now WHERE id = ANY(ARRAY(SELECT code_id FROM claims))
	)`

// RegisterJobs adds the package's job handlers.
func RegisterJobs(registry *jobs.Registry) {
	jobs.AddHandler(registry, func(db *gorm.DB, args fillPendingArgs) error {
		return db.Transaction(func(tx *gorm.DB) error {
			if err := LockPool(tx, args.ProductID); err != nil {
				return err
			}
			return FillPending(tx, args.ProductID)
		})
	})
}

// LockPool takes a product's pool lock exclusively, which waits for settlements in progress.
func LockPool(tx *gorm.DB, productID uuid.UUID) error {
	return tx.Exec(`SELECT pg_advisory_xact_lock(uuid_hash_extended(?, 0))`, productID).Error
}

// LockOrderPools takes, shared, the pool lock of every licensed book in an order.
func LockOrderPools(tx *gorm.DB, orderID uuid.UUID) error {
	return tx.Exec(`
		SELECT pg_advisory_xact_lock_shared(uuid_hash_extended(id, 0)) FROM (
			SELECT id FROM products
			WHERE has_licence AND id IN (SELECT product_id FROM order_lines WHERE order_id = ?) ORDER BY id
		) pools`, orderID).Error
}

// IssueForOrder creates a licence for each licensed unit of a paid order and gives it a free code, if
// there is one. The caller holds LockOrderPools.
func IssueForOrder(tx *gorm.DB, orderID uuid.UUID) error {
	fillJobs, err := database.ScanAll[fillPendingArgs](tx.Raw(`
		WITH units AS (
			SELECT gen_random_uuid() AS id, lines.id AS order_line_id, lines.product_id, lines.pupil_id,
				CAST(@now AS timestamptz) AS created_at
			FROM order_lines lines JOIN products ON products.id = lines.product_id, generate_series(1, lines.qty)
			WHERE lines.order_id = @orderID AND products.has_licence
		), `+claimCodesClause+`, issued AS (
			INSERT INTO licences (id, order_line_id, product_id, pupil_id, created_at, code_id)
			SELECT * FROM units LEFT JOIN claims USING (id)
			RETURNING product_id, code_id
		)
		SELECT DISTINCT product_id FROM issued WHERE code_id IS NULL`,
		database.Args{"orderID": orderID, "now": tx.NowFunc()}))
	if err != nil {
		return err
	}
	// A unit may be pending only because another settlement held the last code and then rolled back.
	// The job looks again under the exclusive lock, and raises the alert if the pool is really empty.
	return jobs.Enqueue(tx, fillJobs...)
}

// FillPending gives a product's free codes to its pending units, oldest payment first, and updates the
// product's alert. The caller holds LockPool.
func FillPending(tx *gorm.DB, productID uuid.UUID) error {
	assignedIDs, err := database.ScanAll[uuid.UUID](tx.Raw(`
		WITH units AS (
			SELECT id, product_id, created_at FROM licences
			WHERE product_id = @productID AND code_id IS NULL AND voided_at IS NULL
		), `+claimCodesClause+`
		UPDATE licences SET code_id = claims.code_id FROM claims WHERE licences.id = claims.id
		RETURNING licences.id`, database.Args{"productID": productID, "now": tx.NowFunc()}))
	if err != nil {
		return err
	}
	pool, err := database.ScanOne[struct {
		ProductName  string
		PendingCount int
	}](tx.Raw(`
		SELECT name AS product_name,
			(SELECT count(*) FROM licences WHERE product_id = products.id AND code_id IS NULL AND voided_at IS NULL) AS pending_count
		FROM products WHERE id = ?`, productID))
	if err != nil {
		return err
	}
	if err := notifyAssigned(tx, assignedIDs, pool.ProductName); err != nil {
		return err
	}
	if pool.PendingCount == 0 {
		return alert.Resolve(tx, alert.KindLicencesPending, productID)
	}
	params := i18n.Params{"Count": pool.PendingCount, "ProductName": pool.ProductName}
	return alert.Raise(tx, alert.KindLicencesPending, productID, params)
}

func notifyAssigned(tx *gorm.DB, licenceIDs []uuid.UUID, productName string) error {
	pupils, err := database.ScanAll[family.Pupil](tx.Raw(`
		SELECT id, full_name FROM pupils WHERE id IN (SELECT pupil_id FROM licences WHERE id = ANY(?))`,
		pq.Array(licenceIDs)))
	if err != nil {
		return err
	}
	pupilIDs := make([]uuid.UUID, len(pupils))
	notifications := make([]notification.Notification, len(pupils))
	for index, pupil := range pupils {
		pupilIDs[index] = pupil.ID
		notifications[index] = notification.Notification{
			PupilID:  pupil.ID,
			Category: notification.CategoryLicences,
			Kind:     "licence_ready",
			Params:   i18n.Params{"PupilName": pupil.FullName, "ProductName": productName},
			AppPath:  "/licences?pupilId=" + pupil.ID.String(),
		}
	}
	if err := notification.Send(tx, notifications...); err != nil {
		return err
	}
	return family.PublishToParents(tx, pupilIDs, "/pupils", "/licences")
}
