package activity

import (
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/i18n"
	"cabas/internal/notification"
	"cabas/internal/realtime"
)

// subject is the pupil and activity that a notification is about.
type subject struct {
	PupilID      uuid.UUID
	PupilName    string
	ActivityName string
}

// notifyParents sends a notification of one kind to both parents of each subject's pupil.
func notifyParents(tx *gorm.DB, kind string, params i18n.Params, subjects ...subject) error {
	if len(subjects) == 0 {
		return nil
	}
	notifications := make([]notification.Notification, len(subjects))
	pupilIDs := make([]uuid.UUID, len(subjects))
	for index, subject := range subjects {
		pupilIDs[index] = subject.PupilID
		notifications[index] = notification.Notification{
			PupilID:  subject.PupilID,
			Category: notification.CategoryActivities,
			Kind:     kind,
			Params:   i18n.Params{"PupilName": subject.PupilName, "ActivityName": subject.ActivityName},
			AppPath:  "/activities?view=enrolments&pupilId=" + subject.PupilID.String(),
		}
		maps.Copy(notifications[index].Params, params)
	}
	if err := notification.Send(tx, notifications...); err != nil {
		return err
	}
	return publishEnrolments(tx, pupilIDs)
}

func publishEnrolments(tx *gorm.DB, pupilIDs []uuid.UUID) error {
	return family.PublishToParents(tx, pupilIDs, "/enrolments", "/waiting-list")
}

// publishCapacity announces that the activities of some schools changed. PostgreSQL delivers repeated
// events of one transaction once.
func publishCapacity(tx *gorm.DB, schoolIDs ...uuid.UUID) error {
	audiences := []realtime.Audience{realtime.AdminAudience}
	for _, schoolID := range schoolIDs {
		audiences = append(audiences, realtime.ToSchoolParents(schoolID)...)
	}
	return realtime.Publish(tx, audiences, "/activities", "/waiting-list", "/admin/activities", "/admin/activity-statement")
}

// scanSubjects runs a statement that returns pupil_id and activity_id, and adds their names.
func scanSubjects(tx *gorm.DB, statement string, args database.Args) ([]subject, error) {
	return database.ScanAll[subject](tx.Raw(`
		WITH affected AS (`+statement+`)
		SELECT affected.pupil_id, pupils.full_name AS pupil_name, activities.name AS activity_name
		FROM affected
		JOIN pupils ON pupils.id = affected.pupil_id
		JOIN activities ON activities.id = affected.activity_id`, args))
}
