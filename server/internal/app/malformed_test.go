package app_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

var (
	malformedBodies     = []string{"", "{", "null", "[]", `"text"`}
	malformedProperties = []any{nil, -1, 1e18, 1.5, "", "a\x00b", strings.Repeat("x", 3000), []any{nil}, map[string]any{}}
	malformedParameters = []string{"-1", "99999999999999999999", "a\x00b", "\xff", "%'\\", "0000-00-00", uuid.Nil.String()}
)

func TestNoRouteFailsOnAMalformedBody(t *testing.T) {
	r := createRecords(t)

	for _, target := range listOperations(t) {
		if target.RequestBody == nil {
			continue
		}
		client, request := r.getClient(target), target.buildSample(r.ids)
		for _, body := range malformedBodies {
			response := client.Send(target.method, request.buildPath(), "application/json", []byte(body))
			assert.Less(t, response.Status, http.StatusInternalServerError, "%s with body=%q", target, body)
		}
		for _, property := range slices.Collect(maps.Keys(request.body)) {
			for _, value := range malformedProperties {
				request = target.buildSample(r.ids)
				request.body[property] = value
				assert.Less(t, request.sendAs(client).Status, http.StatusInternalServerError, "%s with %s=%.20v", target, property, value)
			}
		}
	}
}

func TestNoRouteFailsOnAMalformedParameter(t *testing.T) {
	r := createRecords(t)

	for _, target := range listOperations(t) {
		for _, parameter := range target.Parameters {
			for _, value := range malformedParameters {
				request := target.buildSample(r.ids)
				request.parameters[parameter.Value.Name] = value
				status := request.sendAs(r.getClient(target)).Status
				assert.Less(t, status, http.StatusInternalServerError, "%s with %s=%q", target, parameter.Value.Name, value)
			}
		}
	}
}

func TestNoRouteFailsOnAnIDOfAnyKind(t *testing.T) {
	r := createRecords(t)
	var pathIDs []uuid.UUID
	for _, fromClause := range slices.Concat(privateTables,
		[]string{"products", "schools", "suppliers", "activities", "payments", "supplier_notices", "accounts WHERE role = 'shop'"}) {
		pathIDs = append(pathIDs, listIDs(t, r.Fixture, fromClause)[0])
	}

	for _, target := range listOperations(t) {
		for _, request := range r.listSamples(target, pathIDs) {
			status := request.sendAs(r.getClient(target)).Status
			assert.Less(t, status, http.StatusInternalServerError, "%s %s", target.method, request.buildPath())
		}
	}
}
