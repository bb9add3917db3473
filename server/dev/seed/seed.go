// Package seed fills a development database with sample data, through the same functions as the API.
package seed

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/payment"
)

// seeder holds what earlier steps created, by name.
type seeder struct {
	tx        *gorm.DB
	gateway   payment.Gateway
	schools   map[string]uuid.UUID
	suppliers map[string]uuid.UUID
	products  map[string]api.AdminProduct
	// accounts is keyed by the local part of the email, such as "parent2".
	accounts map[string]uuid.UUID
	// pupils is keyed by full name.
	pupils map[string]uuid.UUID
	// imageNames is keyed by product id.
	imageNames map[uuid.UUID]string
}

// EnsureSeeded seeds a database that has no school yet, in one transaction.
func EnsureSeeded(db *gorm.DB, gateway payment.Gateway) error {
	return runSteps(db, gateway, (*seeder).seedRecords, (*seeder).seedImages)
}

func runSteps(db *gorm.DB, gateway payment.Gateway, steps ...func(*seeder) error) error {
	isSeeded := false
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Exec(`SELECT pg_advisory_xact_lock(hashtext('seed'))`).Error; err != nil {
			return err
		}
		isSeeded, err = database.ScanOne[bool](tx.Raw(`SELECT EXISTS (SELECT FROM schools)`))
		if err != nil || isSeeded {
			return err
		}
		s := &seeder{
			tx: tx, gateway: gateway,
			schools: map[string]uuid.UUID{}, suppliers: map[string]uuid.UUID{}, products: map[string]api.AdminProduct{},
			accounts: map[string]uuid.UUID{}, pupils: map[string]uuid.UUID{}, imageNames: map[uuid.UUID]string{},
		}
		for _, step := range steps {
			if err := step(s); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil || isSeeded {
		return err
	}
	return discardMail(db)
}

func (s *seeder) seedRecords() error {
	for _, step := range []func() error{
		s.seedSchools,
		s.seedSuppliers,
		s.seedBooks,
		s.seedSuppliesAndUniforms,
		s.seedLogins,
		s.seedFamilies,
		s.seedOrders,
		s.seedReturns,
		s.seedActivities,
		s.seedShop,
		s.seedAlerts,
		s.seedAccountStatuses,
	} {
		if err := step(); err != nil {
			return err
		}
	}
	return nil
}

// rewindClock returns the transaction with its clock set back by dayCount days.
func (s *seeder) rewindClock(dayCount int) *gorm.DB {
	return s.tx.Session(&gorm.Session{NowFunc: func() time.Time { return s.tx.NowFunc().AddDate(0, 0, -dayCount) }})
}

// discardMail drops the mail of the seeded past, so that the mail catcher starts empty. It follows the
// commit, which is when a transaction's jobs are inserted.
func discardMail(db *gorm.DB) error {
	return db.Exec(`
		DELETE FROM river_job WHERE kind LIKE 'mail%';
		UPDATE supplier_notices SET sent_at = created_at`).Error
}
