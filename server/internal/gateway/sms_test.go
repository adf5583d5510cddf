package gateway_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/gateway"
)

func sendSMSThrough(t *testing.T, timeout time.Duration, handler http.HandlerFunc) error {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	sender, err := gateway.NewSMSSender(server.URL+"/sms?key=url-secret", "gateway-token", timeout)
	require.NoError(t, err)
	return sender.SendSMS(t.Context(), "+6591234567", "042917 is your code.")
}

func TestSMSIsPostedAsJSONWithBearerToken(t *testing.T) {
	var authorization string
	var body []byte

	err := sendSMSThrough(t, time.Minute, func(_ http.ResponseWriter, request *http.Request) {
		authorization = request.Header.Get("Authorization")
		body, _ = io.ReadAll(request.Body)
	})

	require.NoError(t, err)
	assert.Equal(t, "Bearer gateway-token", authorization)
	assert.JSONEq(t, `{"to": "+6591234567", "body": "042917 is your code."}`, string(body))
}

func TestSMSRefusalReportsStatusWithoutResponseBody(t *testing.T) {
	err := sendSMSThrough(t, time.Minute, func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, "cannot reach +6591234567", http.StatusBadGateway)
	})

	assert.EqualError(t, err, "gateway answered status 502")
}

func TestSMSRedirectIsNotFollowed(t *testing.T) {
	err := sendSMSThrough(t, time.Minute, func(writer http.ResponseWriter, request *http.Request) {
		http.Redirect(writer, request, "/moved", http.StatusTemporaryRedirect)
	})

	assert.EqualError(t, err, "gateway answered status 307")
}

func TestStalledSMSGatewayTimesOutWithoutRevealingURL(t *testing.T) {
	err := sendSMSThrough(t, 50*time.Millisecond, func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	})

	require.ErrorContains(t, err, "Timeout exceeded")
	assert.NotContains(t, err.Error(), "url-secret")
}

func TestSMSGatewayURLNeedsHTTPSchemeAndHost(t *testing.T) {
	for _, url := range []string{"", "127.0.0.1/sms", "ftp://127.0.0.1", "https://"} {
		_, err := gateway.NewSMSSender(url, "", time.Second)

		assert.ErrorContains(t, err, "SMS_GATEWAY_URL", url)
	}
}
