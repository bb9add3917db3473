// Package realtime tells open apps that data changed. An event names API paths and carries no data.
package realtime

import (
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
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
	audiences := make([]Audience, len(accountIDs))
	for index, accountID := range accountIDs {
		audiences[index] = Audience("account:" + accountID.String())
	}
	return audiences
}

// ToSchoolStaff returns the audience of one school's shop staff.
func ToSchoolStaff(schoolID uuid.UUID) []Audience {
	return []Audience{Audience("staff:" + schoolID.String())}
}

// ToSchoolParents returns the audience of the parents who have a pupil at one school.
// Its events are coalesced to one every schoolEventInterval.
func ToSchoolParents(schoolID uuid.UUID) []Audience {
	return []Audience{Audience(schoolParentsPrefix + schoolID.String())}
}

// Publish announces, when tx commits, that the responses under each of apiPaths are stale.
func Publish(tx *gorm.DB, audiences []Audience, apiPaths ...string) error {
	if len(audiences) == 0 {
		return nil
	}
	return tx.Exec(`SELECT pg_notify(?, audience || ' ' || ?) FROM unnest(CAST(? AS text[])) audience`,
		channel, strings.Join(apiPaths, " "), pq.Array(audiences)).Error
}

// PublishAccountChange announces a change to an account or its sessions. It closes the sockets of ended sessions.
func PublishAccountChange(tx *gorm.DB, accountID uuid.UUID) error {
	return Publish(tx, ToAccounts(accountID), accountPath)
}
