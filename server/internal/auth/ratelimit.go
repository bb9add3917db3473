package auth

import (
	"net/http"
	"time"

	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/database"
)

// rateLimit counts attempts in fixed windows, in the database so that all replicas share the count.
type rateLimit struct {
	name          string
	window        time.Duration
	maxPerEmail   int
	maxPerAddress int
}

// The per-address limits leave room for a whole school behind one address.
var (
	failedSignInLimit = rateLimit{name: "sign_in", window: 15 * time.Minute, maxPerEmail: 10, maxPerAddress: 1000}
	resetLimit        = rateLimit{name: "reset", window: time.Hour, maxPerEmail: 5, maxPerAddress: 500}
)

// countAttempt refuses an attempt past the limit. Counting and checking are one statement, so that parallel
// attempts cannot exceed the limit.
func (limit rateLimit) countAttempt(db *gorm.DB, attempt Attempt) error {
	isExceeded, err := database.ScanOne[bool](db.Raw(`
		WITH counted AS (
			INSERT INTO rate_limit_counters AS counters (key, attempt_count, expires_at)
			VALUES (@emailKey, 1, @expiresAt), (@addressKey, 1, @expiresAt)
			ON CONFLICT (key) DO UPDATE SET
				attempt_count = CASE WHEN counters.expires_at > @now THEN counters.attempt_count + 1 ELSE 1 END,
				expires_at = CASE WHEN counters.expires_at > @now THEN counters.expires_at ELSE excluded.expires_at END
			RETURNING key, attempt_count
		)
		SELECT bool_or(
			(key = @emailKey AND attempt_count > @maxPerEmail) OR (key = @addressKey AND attempt_count > @maxPerAddress))
		FROM counted`, limit.buildArgs(db, attempt)))
	if err == nil && isExceeded {
		return apperror.New(http.StatusTooManyRequests, "too_many_attempts")
	}
	return err
}

// discountAttempt takes back a counted attempt. It locks the email's row first, as countAttempt does.
func (limit rateLimit) discountAttempt(db *gorm.DB, attempt Attempt) error {
	return db.Exec(`
		UPDATE rate_limit_counters SET attempt_count = attempt_count - 1 WHERE key IN (
			SELECT key FROM rate_limit_counters WHERE key IN (@emailKey, @addressKey)
			ORDER BY key = @addressKey FOR NO KEY UPDATE
		)`, limit.buildArgs(db, attempt)).Error
}

func (limit rateLimit) buildArgs(db *gorm.DB, attempt Attempt) database.Args {
	now := db.NowFunc()
	return database.Args{
		"emailKey":      limit.name + ":email:" + NormalizeEmail(attempt.Email),
		"addressKey":    limit.name + ":address:" + attempt.ClientAddress,
		"maxPerEmail":   limit.maxPerEmail,
		"maxPerAddress": limit.maxPerAddress,
		"now":           now,
		"expiresAt":     now.Add(limit.window),
	}
}
