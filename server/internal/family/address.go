package family

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// CreateAddress adds a delivery address. A parent's first address becomes the default.
func CreateAddress(db *gorm.DB, parentID uuid.UUID, input api.Address) (address api.SavedAddress, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		// The lock keeps two simultaneous first addresses from both becoming the default.
		if err := tx.Exec(`SELECT FROM accounts WHERE id = ? FOR NO KEY UPDATE`, parentID).Error; err != nil {
			return err
		}
		address, err = database.ScanOne[api.SavedAddress](tx.Raw(`
			INSERT INTO addresses
				(parent_id, line1, line2, city, postcode, province, recipient_name, phone, is_default, created_at)
			VALUES (@parentID, @line1, nullif(btrim(@line2), ''), @city, @postcode, @province, btrim(@recipientName),
				@phone, NOT EXISTS (SELECT FROM addresses WHERE parent_id = @parentID), @now)
			RETURNING *`,
			database.Args{
				"parentID": parentID, "line1": strings.TrimSpace(input.Line1), "line2": input.Line2,
				"city": strings.TrimSpace(input.City), "postcode": input.Postcode,
				"province": strings.TrimSpace(input.Province), "recipientName": input.RecipientName,
				"phone": input.Phone, "now": tx.NowFunc(),
			}))
		return err
	})
	return address, err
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
