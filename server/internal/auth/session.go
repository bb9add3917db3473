package auth

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
)

// Caller is the account behind an authenticated request. SchoolID is set for the shop role only.
type Caller struct {
	AccountID uuid.UUID
	SessionID uuid.UUID
	Role      api.Role
	SchoolID  uuid.UUID
}

// StartSession opens a session for account and issues its first tokens.
func StartSession(db *gorm.DB, key SigningKey, account api.Account) (api.Session, error) {
	claims := tokenClaims{SessionID: uuid.New()}
	err := db.Exec(`INSERT INTO sessions (id, account_id, expires_at) VALUES (?, ?, ?)`,
		claims.SessionID, account.ID, db.NowFunc().Add(refreshTokenLifetime)).Error
	if err != nil {
		return api.Session{}, err
	}
	return issueTokens(db, key, account, claims)
}

// RefreshSession exchanges a refresh token for the next generation. The token stays valid until its
// successor is used, so a lost response signs nobody out.
func RefreshSession(db *gorm.DB, key SigningKey, refreshToken string) (api.Session, error) {
	claims, err := key.parseToken(refreshToken, refreshAudience, db.NowFunc)
	if err != nil {
		return api.Session{}, err
	}
	account, err := database.ScanOne[api.Account](db.Raw(`
		UPDATE sessions SET refresh_generation = @generation, expires_at = @expiresAt
		FROM accounts
		WHERE sessions.id = @sessionID AND sessions.refresh_generation <= @generation
			AND accounts.id = sessions.account_id AND accounts.deactivated_at IS NULL
		RETURNING `+AccountColumns,
		database.Args{
			"sessionID": claims.SessionID, "generation": claims.Generation,
			"expiresAt": db.NowFunc().Add(refreshTokenLifetime),
		}))
	if errors.Is(err, apperror.ErrNotFound) {
		return api.Session{}, ErrUnauthenticated
	}
	if err != nil {
		return api.Session{}, err
	}
	claims.Generation++
	return issueTokens(db, key, account, claims)
}

// Authenticate resolves an access token. It reads the session, so that sign-out and deactivation take
// effect on the next request.
func Authenticate(db *gorm.DB, key SigningKey, accessToken string) (Caller, error) {
	claims, err := key.parseToken(accessToken, accessAudience, db.NowFunc)
	if err != nil {
		return Caller{}, err
	}
	return findCaller(db, claims.SessionID)
}

func findCaller(db *gorm.DB, sessionID uuid.UUID) (Caller, error) {
	caller, err := database.ScanOne[Caller](db.Raw(`
		SELECT sessions.account_id, sessions.id AS session_id, accounts.role, accounts.school_id
		FROM sessions JOIN accounts ON accounts.id = sessions.account_id
		WHERE sessions.id = ? AND accounts.deactivated_at IS NULL`, sessionID))
	if errors.Is(err, apperror.ErrNotFound) {
		return Caller{}, ErrUnauthenticated
	}
	return caller, err
}

// EndSession revokes the caller's tokens and closes their sockets.
func EndSession(db *gorm.DB, caller Caller) error {
	return changeAccount(db, caller.AccountID, `DELETE FROM sessions WHERE id = ?`, caller.SessionID)
}

// EndAllSessions revokes every token of an account and closes its sockets.
func EndAllSessions(tx *gorm.DB, accountID uuid.UUID) error {
	return changeAccount(tx, accountID, `DELETE FROM sessions WHERE account_id = ?`, accountID)
}

func issueTokens(db *gorm.DB, key SigningKey, account api.Account, claims tokenClaims) (api.Session, error) {
	now := db.NowFunc()
	claims.Subject = account.ID.String()
	accessToken, accessErr := key.signToken(claims, accessAudience, now.Add(accessTokenLifetime))
	refreshToken, refreshErr := key.signToken(claims, refreshAudience, now.Add(refreshTokenLifetime))
	session := api.Session{AccessToken: accessToken, RefreshToken: refreshToken, Account: account}
	return session, errors.Join(accessErr, refreshErr)
}
