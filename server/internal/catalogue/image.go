package catalogue

import (
	"bytes"
	"cmp"
	"image"
	"image/color"
	"sync"

	"github.com/google/uuid"
	"github.com/kovidgoyal/imaging"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

const (
	maxImageMegapixels = 25
	smallImagePixels   = 400
	largeImagePixels   = 1000
	jpegQuality        = 85
)

var errImageUnreadable = apperror.Invalid("image_unreadable")

// Decoding one image can take 200 MB, so only one is resized at a time.
var resizeMutex sync.Mutex

type productImage struct {
	ID        uuid.UUID
	SmallJPEG []byte
	LargeJPEG []byte
}

// SetProductImage resizes an uploaded image and stores it under a new id.
func SetProductImage(db *gorm.DB, productID uuid.UUID, data []byte) error {
	resized, err := resizeImage(data)
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&resized).Error; err != nil {
			return err
		}
		return replaceImage(tx, productID, &resized.ID)
	})
}

// RemoveProductImage deletes a product's image, if it has one.
func RemoveProductImage(db *gorm.DB, productID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error { return replaceImage(tx, productID, nil) })
}

// GetImage returns the JPEG data of one size of an image.
func GetImage(db *gorm.DB, imageID uuid.UUID, size api.ImageSize) ([]byte, error) {
	row, err := database.ScanOne[struct{ Data []byte }](db.Raw(`
		SELECT CASE WHEN ? THEN large_jpeg ELSE small_jpeg END AS data FROM product_images WHERE id = ?`,
		size == api.ImageSizeLarge, imageID))
	return row.Data, err
}

// replaceImage points a product at imageID and deletes its previous image.
func replaceImage(tx *gorm.DB, productID uuid.UUID, imageID *uuid.UUID) error {
	previous, err := database.ScanOne[struct{ ImageID *uuid.UUID }](tx.Raw(
		`SELECT image_id FROM products WHERE id = ? FOR NO KEY UPDATE`, productID))
	if err != nil {
		return err
	}
	if err := tx.Exec(`UPDATE products SET image_id = ? WHERE id = ?`, imageID, productID).Error; err != nil {
		return err
	}
	if err := tx.Exec(`DELETE FROM product_images WHERE id = ?`, previous.ImageID).Error; err != nil {
		return err
	}
	return publishProductChange(tx, productID)
}

func resizeImage(data []byte) (productImage, error) {
	dimensions, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return productImage{}, errImageUnreadable
	}
	if dimensions.Width*dimensions.Height > maxImageMegapixels*1_000_000 {
		return productImage{}, apperror.Invalid("image_too_large").WithParams(i18n.Params{"MaxMegapixels": maxImageMegapixels})
	}

	resizeMutex.Lock()
	defer resizeMutex.Unlock()
	original, err := imaging.Decode(bytes.NewReader(data), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return productImage{}, errImageUnreadable
	}
	// JPEG has no transparency.
	large := imaging.PasteOntoBackground(
		imaging.Fit(original, largeImagePixels, largeImagePixels, imaging.CatmullRom), color.White)
	small := imaging.Fit(large, smallImagePixels, smallImagePixels, imaging.CatmullRom)

	var smallJPEG, largeJPEG bytes.Buffer
	err = cmp.Or(
		imaging.Encode(&smallJPEG, small, imaging.JPEG, imaging.JPEGQuality(jpegQuality)),
		imaging.Encode(&largeJPEG, large, imaging.JPEG, imaging.JPEGQuality(jpegQuality)),
	)
	return productImage{ID: uuid.New(), SmallJPEG: smallJPEG.Bytes(), LargeJPEG: largeJPEG.Bytes()}, err
}
