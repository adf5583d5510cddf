package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/testserver"
)

func TestSweepRemovesExpiredRows(t *testing.T) {
	server := testserver.Start(t)
	server.CreateMotorist(t)
	requestCode(t, server, emailAddress)
	server.Clock.Advance(401 * day)

	require.NoError(t, server.Accounts.DeleteExpiredRows(t.Context()))

	for _, table := range []string{"sessions", "sign_in_codes", "code_requests"} {
		assert.Zero(t, server.CountRows(t, table, "true"), table)
	}
}

func TestSweepKeepsRowsStillInUse(t *testing.T) {
	server := testserver.Start(t)
	server.SignIn(t, phoneNumber)
	server.Clock.Advance(23 * time.Hour)
	requestCode(t, server, emailAddress)

	require.NoError(t, server.Accounts.DeleteExpiredRows(t.Context()))

	for table, expectedCount := range map[string]int{"sessions": 1, "sign_in_codes": 1, "code_requests": 2} {
		assert.Equal(t, expectedCount, server.CountRows(t, table, "true"), table)
	}
}
