package app_test

import (
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/spf13/cast"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

// operation is one route of the contract.
type operation struct {
	*openapi3.Operation
	method, path string
	roles        []string
}

// sampleRequest is a request that satisfies its operation's schema, until a test changes it.
type sampleRequest struct {
	method, pathTemplate string
	parameters           map[string]any
	body                 map[string]any
}

// idsByName maps a parameter's or property's name to the id to use for it.
type idsByName = map[string]uuid.UUID

// One of these satisfies each string schema of the contract.
var sampleStrings = []string{
	"Primary 4", "sample@cabas.example", "08021", "17:00", "2027-10", "2027-10-01", "2027-10-01T10:00:00Z",
	"600555101", "https://sample.example", "en",
}

func listOperations(t *testing.T) []operation {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for _, path := range slices.Sorted(maps.Keys(contract.Paths.Map())) {
		definitions := contract.Paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(definitions)) {
			roles := cast.ToStringSlice(definitions[method].Extensions["x-roles"])
			operations = append(operations, operation{definitions[method], method, path, roles})
		}
	}
	return operations
}

func (o operation) String() string { return o.method + " " + o.path }

func (o operation) isAllowedFor(role api.Role) bool { return slices.Contains(o.roles, string(role)) }

func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content.Get("application/json") == nil {
		return nil
	}
	return o.RequestBody.Value.Content.Get("application/json").Schema.Value
}

// buildSample fills what is required, and each optional parameter that ids names.
func (o operation) buildSample(ids idsByName) sampleRequest {
	request := sampleRequest{method: o.method, pathTemplate: o.path, parameters: map[string]any{}}
	for _, reference := range o.Parameters {
		parameter := reference.Value
		if _, hasID := ids[parameter.Name]; parameter.Required || hasID {
			request.parameters[parameter.Name] = buildSampleValue(parameter.Schema.Value, parameter.Name, ids)
		}
	}
	if schema := o.getBodySchema(); schema != nil {
		request.body = buildSampleValue(schema, "", ids).(map[string]any)
	}
	return request
}

func buildSampleValue(schema *openapi3.Schema, name string, ids idsByName) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return ids[name].String()
	case schema.Type.Is("string"):
		index := slices.IndexFunc(sampleStrings, func(sample string) bool { return schema.VisitJSON(sample) == nil })
		return sampleStrings[max(index, 0)]
	case schema.Type.Is("integer"):
		return max(cast.ToInt(schema.Min), 1)
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("array"):
		return []any{buildSampleValue(schema.Items.Value, strings.TrimSuffix(name, "s"), ids)}
	}
	object := map[string]any{}
	for _, part := range schema.AllOf {
		maps.Copy(object, buildSampleValue(part.Value, name, ids).(map[string]any))
	}
	for _, property := range schema.Required {
		object[property] = buildSampleValue(schema.Properties[property].Value, property, ids)
	}
	return object
}

func (r sampleRequest) buildPath() string {
	path, query := r.pathTemplate, url.Values{}
	for name, value := range r.parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(cast.ToString(value)), 1)
		} else {
			query.Set(name, cast.ToString(value))
		}
	}
	return path + "?" + query.Encode()
}

func (r sampleRequest) sendAs(client *apptest.Client) apptest.Response {
	if r.body == nil {
		return client.SendJSON(r.method, r.buildPath(), nil)
	}
	return client.SendJSON(r.method, r.buildPath(), r.body)
}
