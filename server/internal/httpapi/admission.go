package httpapi

import (
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/spf13/cast"
	"golang.org/x/sync/semaphore"

	"cabas/internal/apperror"
	"cabas/internal/auth"
)

const (
	callerKey  = "caller"
	publicRole = "public"
	// maxConcurrentRequests applies to each operation apart, so that one that waits on the bank delays no other.
	maxConcurrentRequests = 128
)

var errForbidden = apperror.New(http.StatusForbidden, "forbidden")

// operation is a route of the contract with the roles that its x-roles declares.
type operation struct {
	route *routers.Route
	roles []string
	// requestQueue admits a rush in its order of arrival. A request that waits there holds little memory.
	requestQueue *semaphore.Weighted
}

// indexOperations keys the contract's operations by method and Gin route pattern.
func indexOperations(contract *openapi3.T) map[string]operation {
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[method+" "+toGinPattern.Replace(path)] = operation{
				route:        &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				roles:        cast.ToStringSlice(definition.Extensions["x-roles"]),
				requestQueue: semaphore.NewWeighted(maxConcurrentRequests),
			}
		}
	}
	return operations
}

// serveOperation runs the rest of the handler chain if it admits the request.
func (h *Handler) serveOperation(c *gin.Context, target operation) error {
	// The body is read before queueing, so that a slow connection delays no other request.
	if err := bufferJSONBody(c, target.route); err != nil {
		return err
	}
	if !slices.Contains(target.roles, publicRole) {
		if err := target.requestQueue.Acquire(c.Request.Context(), 1); err != nil {
			return err
		}
		defer target.requestQueue.Release(1)
		if err := h.authorizeCaller(c, target.roles); err != nil {
			return err
		}
	}
	if err := validateRequest(c, target.route); err != nil {
		return err
	}
	c.Next()
	return nil
}

// authorizeCaller refuses a caller whose role is not in roles. An operation without roles admits nobody.
func (h *Handler) authorizeCaller(c *gin.Context, roles []string) error {
	accessToken := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	caller, err := auth.Authenticate(h.getDB(c), h.SigningKey, accessToken)
	if err != nil {
		return err
	}
	if !slices.Contains(roles, string(caller.Role)) {
		return errForbidden
	}
	c.Set(callerKey, caller)
	return nil
}
