package gateway_test

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/gateway"
	"pitkaki/server/internal/notification"
)

func startPushGateway(t *testing.T, timeout time.Duration, handler http.HandlerFunc) (*gateway.PushSender, *httptest.Server) {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	sender, err := gateway.NewPushSender(server.URL, "secret", timeout)
	require.NoError(t, err)
	return sender, server
}

func TestPushSenderPostsDocumentedJSON(t *testing.T) {
	var authorization string
	var body []byte
	sender, _ := startPushGateway(t, time.Minute, func(_ http.ResponseWriter, request *http.Request) {
		authorization = request.Header.Get("Authorization")
		body, _ = io.ReadAll(request.Body)
	})

	err := sender.Send(t.Context(), notification.Push{
		Token: "device", Platform: "ios", Title: "Ready", Body: "换油 done", Data: map[string]string{"subjectType": "job"},
	})

	require.NoError(t, err)
	assert.Equal(t, "Bearer secret", authorization)
	assert.JSONEq(t, `{"token":"device","platform":"ios","title":"Ready","body":"换油 done","data":{"subjectType":"job"}}`, string(body))
}

func TestPushSenderClassifiesStatusCodes(t *testing.T) {
	for statusCode, expected := range map[int]struct{ isNotDelivered, isTokenRejected bool }{
		http.StatusGone:                {isTokenRejected: true},
		http.StatusTooManyRequests:     {isNotDelivered: true},
		http.StatusServiceUnavailable:  {isNotDelivered: true},
		http.StatusNotFound:            {},
		http.StatusInternalServerError: {},
		http.StatusGatewayTimeout:      {},
	} {
		t.Run(strconv.Itoa(statusCode), func(t *testing.T) {
			sender, _ := startPushGateway(t, time.Minute, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(statusCode) })

			err := sender.Send(t.Context(), notification.Push{})

			require.Error(t, err)
			assert.Equal(t, expected.isNotDelivered, errors.Is(err, notification.ErrNotDelivered))
			assert.Equal(t, expected.isTokenRejected, errors.Is(err, notification.ErrTokenRejected))
		})
	}
}

func TestPushToStoppedGatewayIsNotDelivered(t *testing.T) {
	sender, server := startPushGateway(t, time.Minute, func(http.ResponseWriter, *http.Request) {})
	server.Close()

	assert.ErrorIs(t, sender.Send(t.Context(), notification.Push{}), notification.ErrNotDelivered)
}

func TestPushToStalledGatewayTimesOutWithUnknownResult(t *testing.T) {
	sender, _ := startPushGateway(t, 200*time.Millisecond, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })

	err := sender.Send(t.Context(), notification.Push{})

	require.Error(t, err)
	assert.NotErrorIs(t, err, notification.ErrNotDelivered)
}
