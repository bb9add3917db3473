package family

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/realtime"
)

// maxAddressCount bounds a list that is returned whole.
const maxAddressCount = 50

var errTooManyAddresses = apperror.Conflict("too_many_addresses").WithParams(i18n.Params{"Limit": maxAddressCount})

// CreateAddress adds a delivery address. A parent's first address becomes the default.
func CreateAddress(db *gorm.DB, parentID uuid.UUID, input api.Address) (address api.SavedAddress, err error) {
	err = changeAddresses(db, parentID, func(tx *gorm.DB) error {
		addressCount, err := database.ScanOne[int](tx.Raw(`SELECT count(*) FROM addresses WHERE parent_id = ?`, parentID))
		if err != nil {
			return err
		}
		if addressCount >= maxAddressCount {
			return errTooManyAddresses
		}
		args := buildAddressArgs(parentID, uuid.New(), input)
		args["isDefault"], args["now"] = addressCount == 0, tx.NowFunc()
		address, err = database.ScanOne[api.SavedAddress](tx.Raw(`
			INSERT INTO addresses
				(id, parent_id, line1, line2, city, postcode, province, recipient_name, phone, is_default, created_at)
			VALUES (@id, @parentID, @line1, nullif(btrim(@line2), ''), @city, @postcode, @province,
				btrim(@recipientName), @phone, @isDefault, @now)
			RETURNING *`, args))
		return err
	})
	return address, err
}

// UpdateAddress replaces one of a parent's addresses.
func UpdateAddress(db *gorm.DB, parentID, addressID uuid.UUID, input api.Address) (address api.SavedAddress, err error) {
	err = changeAddresses(db, parentID, func(tx *gorm.DB) error {
		address, err = database.ScanOne[api.SavedAddress](tx.Raw(`
			UPDATE addresses SET line1 = @line1, line2 = nullif(btrim(@line2), ''), city = @city, postcode = @postcode,
				province = @province, recipient_name = btrim(@recipientName), phone = @phone
			WHERE id = @id AND parent_id = @parentID RETURNING *`, buildAddressArgs(parentID, addressID, input)))
		return err
	})
	return address, err
}

// DeleteAddress removes one of a parent's addresses. If it was the default, the oldest remaining one succeeds it.
func DeleteAddress(db *gorm.DB, parentID, addressID uuid.UUID) error {
	return changeAddresses(db, parentID, func(tx *gorm.DB) error {
		err := database.RequireRows(tx.Exec(`DELETE FROM addresses WHERE id = ? AND parent_id = ?`, addressID, parentID))
		if err != nil {
			return err
		}
		return tx.Exec(`
			UPDATE addresses SET is_default = true
			WHERE id = (SELECT id FROM addresses WHERE parent_id = ? ORDER BY is_default DESC, created_at LIMIT 1)`,
			parentID).Error
	})
}

// SetDefaultAddress makes one of a parent's addresses the default.
func SetDefaultAddress(db *gorm.DB, parentID, addressID uuid.UUID) error {
	return changeAddresses(db, parentID, func(tx *gorm.DB) error {
		// addresses_default_key is checked row by row, so the old default is cleared first.
		if err := tx.Exec(`UPDATE addresses SET is_default = false WHERE parent_id = ?`, parentID).Error; err != nil {
			return err
		}
		return database.RequireRows(tx.Exec(
			`UPDATE addresses SET is_default = true WHERE id = ? AND parent_id = ?`, addressID, parentID))
	})
}

// changeAddresses runs change under the parent's lock, which keeps exactly one address the default.
func changeAddresses(db *gorm.DB, parentID uuid.UUID, change func(tx *gorm.DB) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec(`SELECT FROM accounts WHERE id = ? FOR NO KEY UPDATE`, parentID).Error; err != nil {
			return err
		}
		if err := change(tx); err != nil {
			return err
		}
		return realtime.Publish(tx, realtime.ToAccounts(parentID), "/me/addresses")
	})
}

func buildAddressArgs(parentID, addressID uuid.UUID, input api.Address) database.Args {
	return database.Args{
		"id": addressID, "parentID": parentID, "line1": strings.TrimSpace(input.Line1), "line2": input.Line2,
		"city": strings.TrimSpace(input.City), "postcode": input.Postcode, "province": strings.TrimSpace(input.Province),
		"recipientName": input.RecipientName, "phone": input.Phone,
	}
}

// ListAddresses returns a parent's addresses, the default first.
func ListAddresses(db *gorm.DB, parentID uuid.UUID) ([]api.SavedAddress, error) {
	return database.ScanAll[api.SavedAddress](db.Raw(
		`SELECT * FROM addresses WHERE parent_id = ? ORDER BY is_default DESC, created_at`, parentID))
}

// GetDeliveryAddress returns one of a parent's addresses, with the parent's name and phone where the
// address has none of its own.
func GetDeliveryAddress(db *gorm.DB, parentID, addressID uuid.UUID) (api.Address, error) {
	return database.ScanOne[api.Address](db.Raw(`
		SELECT line1, line2, city, postcode, province,
			coalesce(addresses.recipient_name, accounts.full_name) AS recipient_name,
			coalesce(addresses.phone, accounts.phone) AS phone
		FROM addresses JOIN accounts ON accounts.id = addresses.parent_id
		WHERE addresses.id = ? AND addresses.parent_id = ?`, addressID, parentID))
}

// FormatAddress returns the lines of a parcel label.
func FormatAddress(address api.Address) []string {
	locality := address.Postcode + " " + address.City + " (" + address.Province + ")"
	var lines []string
	for _, line := range []*string{address.RecipientName, &address.Line1, address.Line2, &locality, address.Phone} {
		if line != nil {
			lines = append(lines, *line)
		}
	}
	return lines
}
