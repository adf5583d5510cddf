package account_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/app"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/testserver"
)

type failingSMSSender struct{}

func (failingSMSSender) SendSMS(context.Context, string, string) error {
	return errors.New("gateway answered status 502")
}

func withFailingSMS(_ *config.Config, dependencies *app.Dependencies) {
	dependencies.SMS = failingSMSSender{}
}

func TestKnownAndUnknownContactsGetSameReply(t *testing.T) {
	server := testserver.Start(t, testserver.WithoutResendInterval)
	server.SignIn(t, emailAddress)

	knownResponse, unknownResponse := postCodeRequest(t, server, emailAddress), postCodeRequest(t, server, "unknown@example.com")

	assert.Equal(t, knownResponse.Status, unknownResponse.Status)
	assert.Empty(t, knownResponse.Body)
	assert.Empty(t, unknownResponse.Body)
}

func TestPendingCodeStoresNoContactOrAddress(t *testing.T) {
	server := testserver.Start(t)

	requestCode(t, server, emailAddress)

	assert.Empty(t, listTablesContaining(t, server, emailAddress))
	assert.Empty(t, listTablesContaining(t, server, "127.0.0.1"))
}

func TestCodeIsStoredAsHMAC(t *testing.T) {
	server := testserver.Start(t)

	requestCode(t, server, emailAddress)

	assert.Equal(t, 1, server.CountRows(t, "sign_in_codes", "code_hash ~ '^[0-9a-f]{64}$'"))
}

func TestFailedDeliveryAsksForRetry(t *testing.T) {
	response := postCodeRequest(t, testserver.Start(t, withFailingSMS), phoneNumber)

	assert.Equal(t, "code_not_sent", response.RequireError(t, http.StatusServiceUnavailable).Code)
}

func TestLogHoldsNoCodeContactOrToken(t *testing.T) {
	var log testserver.LogRecorder
	server := testserver.Start(t, withFailingSMS, log.RecordLog)

	client := server.SignIn(t, emailAddress)
	postCodeRequest(t, server, phoneNumber).RequireStatus(t, http.StatusServiceUnavailable)

	require.Contains(t, log.String(), "gateway answered status 502")
	for _, secret := range []string{emailAddress, "91234567", client.Token} {
		assert.NotContains(t, log.String(), secret)
	}
	assert.NotRegexp(t, `\b`+server.Codes.GetCode(emailAddress)+`\b`, log.String())
}
