package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/realtime"
)

// SocketAuthorizer implements realtime.Authorizer with the sessions of the HTTP API.
type SocketAuthorizer struct {
	DB         *gorm.DB
	SigningKey SigningKey
}

func (a SocketAuthorizer) Authenticate(ctx context.Context, accessToken string) (realtime.Session, error) {
	caller, err := Authenticate(a.DB.WithContext(ctx), a.SigningKey, accessToken)
	return realtime.Session{ID: caller.SessionID, AccountID: caller.AccountID}, err
}

func (a SocketAuthorizer) ListAudiences(ctx context.Context, session realtime.Session) ([]realtime.Audience, error) {
	db := a.DB.WithContext(ctx)
	caller, err := findCaller(db, session.ID)
	if err != nil {
		return nil, err
	}
	audiences := realtime.ToAccounts(caller.AccountID)
	switch caller.Role {
	case api.RoleAdmin:
		return append(audiences, realtime.AdminAudience), nil
	case api.RoleShop:
		return append(audiences, realtime.ToSchoolStaff(caller.SchoolID)...), nil
	}
	pupils, err := database.ScanAll[struct {
		ID, SchoolID uuid.UUID
		Archived     bool
	}](db.Raw(`
		SELECT pupils.id, pupils.school_id, pupils.archived
		FROM pupil_parents JOIN pupils ON pupils.id = pupil_parents.pupil_id
		WHERE pupil_parents.parent_id = ?`, caller.AccountID))
	for _, pupil := range pupils {
		audiences = append(audiences, realtime.ToPupilParents(pupil.ID)...)
		if !pupil.Archived {
			audiences = append(audiences, realtime.ToSchoolParents(pupil.SchoolID)...)
		}
	}
	return audiences, err
}
