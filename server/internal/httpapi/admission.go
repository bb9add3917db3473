package httpapi

import (
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/spf13/cast"

	"cabas/internal/apperror"
	"cabas/internal/auth"
)

const (
	callerKey  = "caller"
	publicRole = "public"
)

var errForbidden = apperror.New(http.StatusForbidden, "forbidden")

// operation is a route of the contract with the roles that its x-roles declares.
type operation struct {
	route *routers.Route
	roles []string
}

// indexOperations keys the contract's operations by method and Gin route pattern.
func indexOperations(contract *openapi3.T) map[string]operation {
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[method+" "+toGinPattern.Replace(path)] = operation{
				route: &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				roles: cast.ToStringSlice(definition.Extensions["x-roles"]),
			}
		}
	}
	return operations
}

// admitRequest checks the caller's role, then the input. An operation without roles admits nobody.
func (h *Handler) admitRequest(c *gin.Context, target operation) error {
	if !slices.Contains(target.roles, publicRole) {
		accessToken := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		caller, err := auth.Authenticate(h.getDB(c), h.SigningKey, accessToken)
		if err != nil {
			return err
		}
		if !slices.Contains(target.roles, string(caller.Role)) {
			return errForbidden
		}
		c.Set(callerKey, caller)
	}
	return validateRequest(c, target.route)
}
