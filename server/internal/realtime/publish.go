// Package realtime tells open apps that data changed. An event names API paths and carries no data.
package realtime

import (
	"context"
	"database/sql"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/database"
)

// channel is the PostgreSQL notification channel. A payload is "<audience> <path> <path>...".
const channel = "live_events"

// An event that names one of these paths makes each receiving socket read its session and audiences again.
const (
	accountPath = "/me"
	pupilsPath  = "/pupils"
)

const schoolParentsPrefix = "parents:"

// Audience identifies the accounts that receive an event.
type Audience string

// AdminAudience is every administrator.
const AdminAudience Audience = "admins"

// ToAccounts returns the audiences of the given accounts.
func ToAccounts(accountIDs ...uuid.UUID) []Audience {
	return buildAudiences("account:", accountIDs...)
}

// ToPupilParents returns the audiences of the parents who are linked to the given pupils.
func ToPupilParents(pupilIDs ...uuid.UUID) []Audience {
	return buildAudiences("pupil:", pupilIDs...)
}

// ToSchoolStaff returns the audience of one school's shop staff.
func ToSchoolStaff(schoolID uuid.UUID) []Audience {
	return buildAudiences("staff:", schoolID)
}

// ToSchoolParents returns the audience of the parents who have a pupil at one school.
// Its events are coalesced to one every schoolEventInterval.
func ToSchoolParents(schoolID uuid.UUID) []Audience {
	return buildAudiences(schoolParentsPrefix, schoolID)
}

func buildAudiences(prefix string, ids ...uuid.UUID) []Audience {
	audiences := make([]Audience, len(ids))
	for index, id := range ids {
		audiences[index] = Audience(prefix + id.String())
	}
	return audiences
}

// Publish announces, when tx commits, that the responses under each of apiPaths are stale.
func Publish(tx *gorm.DB, audiences []Audience, apiPaths ...string) error {
	payloads := make([]string, len(audiences))
	for index, audience := range audiences {
		payloads[index] = string(audience) + " " + strings.Join(apiPaths, " ")
	}
	return eventBatch.Add(tx, payloads...)
}

// PublishAccountChange announces a change to an account or its sessions. It closes the sockets of ended sessions.
func PublishAccountChange(tx *gorm.DB, accountID uuid.UUID) error {
	return Publish(tx, ToAccounts(accountID), accountPath)
}

var eventBatch = &database.Batch[string]{Write: sendEvents}

func sendEvents(ctx context.Context, tx *sql.Tx, payloads []string) error {
	_, err := tx.ExecContext(ctx, `SELECT pg_notify($1, unnest(CAST($2 AS text[])))`, channel, payloads)
	return err
}
