package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/contract"
	"pitkaki/server/internal/openapi"
)

// Fields is a JSON request body.
type Fields map[string]any

// Client calls the API as one user, and checks every response against the contract.
type Client struct {
	BaseURL string
	Token   string
	User    openapi.User
}

// Response is a completed call.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Without keep-alive, no idle connection delays the server's shutdown.
var httpClient = &http.Client{
	Transport:     &http.Transport{DisableKeepAlives: true},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	apiContract, err := contract.Load()
	if err != nil {
		return nil, err
	}
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	return gorillamux.NewRouter(apiContract.Document)
})

// NewClient returns a signed-out client.
func (server *Server) NewClient() *Client { return &Client{BaseURL: server.URL} }

// Get calls GET path.
func (client *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return client.SendJSON(t, http.MethodGet, path, nil)
}

// Post calls POST path with body, which may be nil.
func (client *Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	return client.SendJSON(t, http.MethodPost, path, body)
}

// Put calls PUT path with body, which may be nil.
func (client *Client) Put(t testing.TB, path string, body any) Response {
	t.Helper()
	return client.SendJSON(t, http.MethodPut, path, body)
}

// Delete calls DELETE path.
func (client *Client) Delete(t testing.TB, path string) Response {
	t.Helper()
	return client.SendJSON(t, http.MethodDelete, path, nil)
}

// SendJSON calls path with body encoded as JSON, or with no body when it is nil.
func (client *Client) SendJSON(t testing.TB, method, path string, body any) Response {
	t.Helper()
	var content []byte
	if body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	return client.SendBytes(t, method, path, "application/json", content)
}

// SendBytes calls path with content as the body.
func (client *Client) SendBytes(t testing.TB, method, path, contentType string, content []byte) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, client.BaseURL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	validateResponse(t, request, response)
	return response
}

func validateResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	require.NoError(t, err, "%s %s is not in the contract", request.Method, request.URL.Path)
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	}))
}

// Decode requires a 2xx response and returns its body.
func Decode[Body any](t testing.TB, response Response) Body {
	t.Helper()
	require.Equal(t, 2, response.Status/100, "status %d: %s", response.Status, response.Body)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails the test unless the status is expectedStatus.
func (response Response) RequireStatus(t testing.TB, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %s", response.Body)
}

// RequireError requires expectedStatus and returns the error body.
func (response Response) RequireError(t testing.TB, expectedStatus int) openapi.ErrorResponse {
	t.Helper()
	response.RequireStatus(t, expectedStatus)
	var body openapi.ErrorResponse
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireFieldErrors requires status 422 and returns the message of each field.
func (response Response) RequireFieldErrors(t testing.TB) map[string]string {
	t.Helper()
	fields := response.RequireError(t, http.StatusUnprocessableEntity).Fields
	require.NotNil(t, fields)
	return *fields
}
