package apptest

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/internal/auth"
)

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// JSON is a request body written field by field.
type JSON = map[string]any

// Client calls the server over HTTP, and fails the test if a response breaks the OpenAPI contract.
type Client struct {
	// Account, if set, signs each request in with a session that starts at the clock's current time.
	api.Account
	// AccessToken, if set, is sent in place of such a session.
	AccessToken string
	Language    string
	server      *Server
}

// Response is a finished response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client that is not signed in.
func (s *Server) NewClient() *Client { return &Client{server: s} }

func (c *Client) Get(path string) Response            { return c.SendJSON(http.MethodGet, path, nil) }
func (c *Client) Delete(path string) Response         { return c.SendJSON(http.MethodDelete, path, nil) }
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }
func (c *Client) Put(path string, body any) Response  { return c.SendJSON(http.MethodPut, path, body) }
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.T, err)
	return c.Send(method, path, "application/json", encoded)
}

// PostForm submits an HTML form.
func (c *Client) PostForm(path string, form url.Values) Response {
	return c.Send(http.MethodPost, path, "application/x-www-form-urlencoded", []byte(form.Encode()))
}

// Upload posts content as the multipart field "file".
func (c *Client) Upload(path string, content []byte) Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", "upload")
	require.NoError(c.server.T, err)
	_, err = part.Write(content)
	require.NoError(c.server.T, errors.Join(err, writer.Close()))
	return c.Send(http.MethodPost, path, writer.FormDataContentType(), body.Bytes())
}

// Send sends any request.
func (c *Client) Send(method, path, contentType string, body []byte) Response {
	t := c.server.T
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Accept-Language", c.Language)
	request.Header.Set("Authorization", "Bearer "+c.GetAccessToken())

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, t: t}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	response.checkContract(request)
	return response
}

// GetAccessToken returns the token that the next request would carry.
func (c *Client) GetAccessToken() string {
	if c.AccessToken != "" || c.Email == "" {
		return c.AccessToken
	}
	session, err := auth.StartSession(c.server.DB, c.server.SigningKey, c.Account)
	require.NoError(c.server.T, err)
	return session.AccessToken
}

func (r Response) checkContract(request *http.Request) {
	r.t.Helper()
	router, err := getContractRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return // HTML pages and /dev routes are not in the contract.
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(r.Header.Get("Content-Type"), "json")},
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body)))
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is the expected refusal, and returns its body.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code, "body: %s", r.Body)
	return body
}

// Decode returns the body of a successful response.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}

// DecodeItems returns the items of a successful list response.
func DecodeItems[Item any](response Response) []Item {
	response.t.Helper()
	return Decode[struct{ Items []Item }](response).Items
}
