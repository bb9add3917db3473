package auth

import (
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/linktoken"
)

const (
	accessAudience       = "access"
	refreshAudience      = "refresh"
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 60 * 24 * time.Hour
)

// ErrUnauthenticated refuses a missing, invalid, expired or revoked token.
var ErrUnauthenticated = apperror.New(http.StatusUnauthorized, "unauthenticated")

// SigningKey signs and verifies access and refresh tokens.
type SigningKey []byte

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID  uuid.UUID `json:"sid"`
	Generation int       `json:"gen,omitempty"`
}

// LoadSigningKey returns the key that all replicas share, creating it on the first call.
func LoadSigningKey(db *gorm.DB) (SigningKey, error) {
	secret, err := database.ScanOne[string](db.Raw(`
		INSERT INTO signing_keys (secret) VALUES (?)
		ON CONFLICT (id) DO UPDATE SET secret = signing_keys.secret RETURNING secret`, linktoken.Generate()))
	if err != nil {
		return nil, fmt.Errorf("load signing key: %w", err)
	}
	return SigningKey(secret), nil
}

func (key SigningKey) signToken(claims tokenClaims, audience string, expiresAt time.Time) (string, error) {
	claims.ID = uuid.NewString()
	claims.Audience = jwt.ClaimStrings{audience}
	claims.ExpiresAt = jwt.NewNumericDate(expiresAt)
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(key))
}

func (key SigningKey) parseToken(token, audience string, getNow func() time.Time) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(key), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(getNow),
	)
	if err != nil {
		return tokenClaims{}, ErrUnauthenticated
	}
	return claims, nil
}
