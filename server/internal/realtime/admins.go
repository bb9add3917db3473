package realtime

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// PublishToAdmins tells every administrator that apiPaths are stale.
func PublishToAdmins(tx *gorm.DB, apiPaths ...string) error {
	return Publish(tx, []Audience{AdminAudience}, apiPaths...)
}

// PublishToSchools tells the schools' parents and staff, and every administrator, that apiPaths are stale.
func PublishToSchools(tx *gorm.DB, schoolIDs []uuid.UUID, apiPaths ...string) error {
	audiences := []Audience{AdminAudience}
	for _, schoolID := range schoolIDs {
		audiences = append(audiences, ToSchoolParents(schoolID)...)
		audiences = append(audiences, ToSchoolStaff(schoolID)...)
	}
	return Publish(tx, audiences, apiPaths...)
}
