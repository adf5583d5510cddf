package httpapi_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/app"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/testserver"
)

// cancelBlockedCall calls GET /hotlines, and disconnects once its query is waiting for a lock that lasts until the test ends.
func cancelBlockedCall(t *testing.T, server *testserver.Server) {
	t.Helper()
	tx := server.DB.Begin()
	t.Cleanup(func() { tx.Rollback() })
	require.NoError(t, tx.Exec("LOCK hotlines").Error)
	ctx, cancel := context.WithCancel(t.Context())
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, server.URL+"/hotlines", nil)
	require.NoError(t, err)

	var call sync.WaitGroup
	call.Go(func() {
		_, err := http.DefaultClient.Do(request) //nolint:bodyclose // A cancelled call has no response.
		assert.ErrorIs(t, err, context.Canceled)
	})
	server.WaitForLockWaiters(t, 1)
	cancel()
	call.Wait()
}

func TestCancelledCallIsLoggedAs499AndNotAsError(t *testing.T) {
	var log testserver.LogRecorder
	server := testserver.Start(t, log.RecordLog)

	cancelBlockedCall(t, server)

	require.Eventually(t, func() bool { return strings.Contains(log.String(), "route=/hotlines") }, 30*time.Second, 10*time.Millisecond)
	assert.Regexp(t, `level=INFO .* route=/hotlines status=499 `, log.String())
}

type panickingMailSender struct{}

func (panickingMailSender) SendMail(context.Context, string, string, string) error {
	panic("sender bug")
}

func TestPanicTextReachesOnlyTheLog(t *testing.T) {
	var log testserver.LogRecorder
	server := testserver.Start(t, log.RecordLog, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Mail = panickingMailSender{}
	})

	response := server.NewClient().Post(t, "/auth/request-code", fields{"contact": "caller@pitkaki.test"})

	assert.Equal(t, "internal", response.RequireError(t, http.StatusInternalServerError).Code)
	assert.NotContains(t, string(response.Body), "sender bug")
	assert.Regexp(t, `level=ERROR .* status=500 .*sender bug`, log.String())
}
