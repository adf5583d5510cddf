package account_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/app"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/testserver"
)

// toleranceSeconds covers the real time that passes during a test, since the fake clock keeps running.
const toleranceSeconds = 10

func withAddressLimit(maxCount int) testserver.Option {
	return func(settings *config.Config, _ *app.Dependencies) { settings.CodeLimits.PerAddressPerHour = maxCount }
}

func withSMSLimit(maxCount int) testserver.Option {
	return func(settings *config.Config, _ *app.Dependencies) { settings.CodeLimits.SMSPerDay = maxCount }
}

func TestContactWaitsThirtySecondsBetweenCodes(t *testing.T) {
	server := testserver.Start(t)
	requestCode(t, server, emailAddress)

	retrySeconds := requireRetryAfter(t, postCodeRequest(t, server, emailAddress))

	assert.InDelta(t, 30, retrySeconds, toleranceSeconds)
}

func TestRefusedRequestKeepsPendingCodeValid(t *testing.T) {
	server := testserver.Start(t)
	code := requestCode(t, server, emailAddress)

	requireRetryAfter(t, postCodeRequest(t, server, emailAddress))

	verifyCode(t, server, emailAddress, code).RequireStatus(t, http.StatusOK)
}

func TestContactGetsFiveCodesAnHour(t *testing.T) {
	server := testserver.Start(t)
	for range 5 {
		requestCode(t, server, emailAddress)
		server.Clock.Advance(time.Minute)
	}

	retrySeconds := requireRetryAfter(t, postCodeRequest(t, server, emailAddress))

	assert.InDelta(t, 55*60, retrySeconds, toleranceSeconds)
}

func TestRetryAfterCoversLimitThatLiftsLast(t *testing.T) {
	server := testserver.Start(t, func(settings *config.Config, _ *app.Dependencies) {
		settings.CodeLimits.PerContactPerHour, settings.CodeLimits.ResendInterval = 2, 10*time.Minute
	})
	requestCode(t, server, emailAddress)
	server.Clock.Advance(58 * time.Minute)
	requestCode(t, server, emailAddress)

	server.Clock.Advance(time.Duration(requireRetryAfter(t, postCodeRequest(t, server, emailAddress))) * time.Second)

	postCodeRequest(t, server, emailAddress).RequireStatus(t, http.StatusNoContent)
}

func TestConcurrentRequestsSendOneCode(t *testing.T) {
	server := testserver.Start(t)

	countByStatus := runConcurrently(t, 4, func() testserver.Response { return postCodeRequest(t, server, emailAddress) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusTooManyRequests: 3}, countByStatus)
}

func TestAddressLimitCountsEveryContact(t *testing.T) {
	server := testserver.Start(t, withAddressLimit(3))
	for index := range 3 {
		requestCode(t, server, fmt.Sprintf("user%d@example.com", index))
	}

	retrySeconds := requireRetryAfter(t, postCodeRequest(t, server, emailAddress))

	assert.InDelta(t, 3600, retrySeconds, toleranceSeconds)
}

func TestAddressLimitCountsIPv6NetworkAsOneAddress(t *testing.T) {
	accounts := testserver.Start(t, withAddressLimit(1)).Accounts
	require.NoError(t, accounts.RequestSignInCode(t.Context(), "first@example.com", "2001:db8:0:1::1"))

	assert.EqualError(t, accounts.RequestSignInCode(t.Context(), "second@example.com", "2001:db8:0:1::2"), "rate_limited")
	assert.NoError(t, accounts.RequestSignInCode(t.Context(), "second@example.com", "2001:db8:0:2::1"))
}

func TestDailySMSCapCountsEveryNumber(t *testing.T) {
	server := testserver.Start(t, withSMSLimit(1))
	requestCode(t, server, "+6581234567")

	retrySeconds := requireRetryAfter(t, postCodeRequest(t, server, phoneNumber))

	assert.InDelta(t, 24*3600, retrySeconds, toleranceSeconds)
}

func TestDailySMSCapLeavesEmailAvailable(t *testing.T) {
	server := testserver.Start(t, withSMSLimit(1))
	requestCode(t, server, phoneNumber)

	postCodeRequest(t, server, emailAddress).RequireStatus(t, http.StatusNoContent)
}

func TestSMSCapOfZeroSendsNoSMS(t *testing.T) {
	server := testserver.Start(t, withSMSLimit(0))

	postCodeRequest(t, server, phoneNumber).RequireStatus(t, http.StatusTooManyRequests)
}

func TestContactChangeSharesSignInLimits(t *testing.T) {
	server := testserver.Start(t)
	requestCode(t, server, phoneNumber)

	response := server.CreateMotorist(t).Post(t, "/me/contact/request-code", fields{"contact": phoneNumber})

	response.RequireStatus(t, http.StatusTooManyRequests)
}
