package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/app"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func TestFirstSignInCreatesUserWithoutRole(t *testing.T) {
	user := testserver.Start(t).SignIn(t, emailAddress).User

	assert.Equal(t, openapi.User{ID: user.ID, Email: new(emailAddress), NotifyNewRequests: true, CreatedAt: user.CreatedAt}, user)
}

func TestEverySpellingOfContactReachesOneAccount(t *testing.T) {
	for contact, spellings := range map[string][]string{
		phoneNumber:  {"9123 4567", "+65 9123-4567", "6591234567"},
		emailAddress: {" Mei.Lin@Example.com ", "MEI.LIN@EXAMPLE.COM"},
	} {
		t.Run(contact, func(t *testing.T) {
			server := testserver.Start(t, testserver.WithoutResendInterval)
			expectedID := server.SignIn(t, contact).User.ID

			for _, spelling := range spellings {
				postCodeRequest(t, server, spelling).RequireStatus(t, http.StatusNoContent)
				session := testserver.Decode[openapi.Session](t, verifyCode(t, server, spelling, server.Codes.GetCode(contact)))

				assert.Equal(t, expectedID, session.User.ID, spelling)
			}
		})
	}
}

func TestPastedCodeWithSpacesSignsIn(t *testing.T) {
	server := testserver.Start(t)
	code := requestCode(t, server, emailAddress)

	response := verifyCode(t, server, emailAddress, " "+code[:3]+" "+code[3:]+" ")

	response.RequireStatus(t, http.StatusOK)
}

func TestCodeKeepsItsLeadingZero(t *testing.T) {
	server := testserver.Start(t, testserver.WithoutResendInterval, func(settings *config.Config, _ *app.Dependencies) {
		settings.CodeLimits.PerContactPerHour, settings.CodeLimits.PerAddressPerHour = 1000, 1000
	})
	code := requestCode(t, server, emailAddress)
	for code[0] != '0' {
		code = requestCode(t, server, emailAddress)
	}

	response := verifyCode(t, server, emailAddress, code)

	response.RequireStatus(t, http.StatusOK)
}

func TestWrongCodeIsRefusedBesideItsField(t *testing.T) {
	server := testserver.Start(t)
	requestCode(t, server, emailAddress)

	refusal := verifyCode(t, server, emailAddress, wrongCode).RequireError(t, http.StatusUnauthorized)

	assert.Equal(t, "invalid_code", refusal.Code)
	assert.Contains(t, *refusal.Fields, "code")
}

func TestCodeLastsTenMinutes(t *testing.T) {
	server := testserver.Start(t)
	emailCode, phoneCode := requestCode(t, server, emailAddress), requestCode(t, server, phoneNumber)

	server.Clock.Advance(9 * time.Minute)
	verifyCode(t, server, emailAddress, emailCode).RequireStatus(t, http.StatusOK)
	server.Clock.Advance(time.Minute)
	verifyCode(t, server, phoneNumber, phoneCode).RequireStatus(t, http.StatusUnauthorized)
}

func TestCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	server := testserver.Start(t)
	code := requestCode(t, server, emailAddress)

	countByStatus := runConcurrently(t, 4, func() testserver.Response { return verifyCode(t, server, emailAddress, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, countByStatus)
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	server := testserver.Start(t, testserver.WithoutResendInterval)
	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		code := requestCode(t, server, emailAddress)
		for range failureCount {
			verifyCode(t, server, emailAddress, wrongCode)
		}

		verifyCode(t, server, emailAddress, code).RequireStatus(t, expectedStatus)
	}
}

func TestNewCodeReplacesOldCode(t *testing.T) {
	server := testserver.Start(t, testserver.WithoutResendInterval)
	oldCode := requestCode(t, server, emailAddress)

	newCode := requestCode(t, server, emailAddress)

	verifyCode(t, server, emailAddress, oldCode).RequireStatus(t, http.StatusUnauthorized)
	verifyCode(t, server, emailAddress, newCode).RequireStatus(t, http.StatusOK)
}

func TestCodeOfAnotherContactIsRefused(t *testing.T) {
	server := testserver.Start(t)
	requestCode(t, server, emailAddress)

	response := verifyCode(t, server, emailAddress, requestCode(t, server, phoneNumber))

	response.RequireStatus(t, http.StatusUnauthorized)
}

func TestSuspendedUserCannotSignIn(t *testing.T) {
	server := testserver.Start(t, testserver.WithoutResendInterval)
	server.ExecSQL(t, "UPDATE users SET suspended_at = now() WHERE id = ?", server.SignIn(t, emailAddress).User.ID)

	response := verifyCode(t, server, emailAddress, requestCode(t, server, emailAddress))

	assert.Equal(t, "suspended", response.RequireError(t, http.StatusForbidden).Code)
}

func TestFixedLineNumberIsRefusedBesideItsField(t *testing.T) {
	response := postCodeRequest(t, testserver.Start(t), "6123 4567")

	assert.Contains(t, response.RequireFieldErrors(t)["contact"], "starts with 8 or 9")
}

func withoutSMS(_ *config.Config, dependencies *app.Dependencies) { dependencies.SMS = nil }

func TestSMSCodeIsUnavailableWithoutGateway(t *testing.T) {
	response := postCodeRequest(t, testserver.Start(t, withoutSMS), phoneNumber)

	assert.Equal(t, "sms_unavailable", response.RequireError(t, http.StatusServiceUnavailable).Code)
}

func TestCatalogOmitsSMSWithoutGateway(t *testing.T) {
	response := testserver.Start(t, withoutSMS).NewClient().Get(t, "/catalog")

	assert.False(t, testserver.Decode[openapi.Catalog](t, response).Providers.Sms)
}
