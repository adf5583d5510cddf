package testserver

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// ExecSQL runs a statement as the operator would.
func (server *Server) ExecSQL(t testing.TB, statement string, arguments ...any) {
	t.Helper()
	require.NoError(t, server.DB.Exec(statement, arguments...).Error)
}

// CountRows counts the rows of table that match condition.
func (server *Server) CountRows(t testing.TB, table, condition string, arguments ...any) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, server.DB.Table(table).Where(condition, arguments...).Count(&rowCount).Error)
	return int(rowCount)
}

// WaitForRowCount waits until expectedCount rows of table match condition.
func (server *Server) WaitForRowCount(t testing.TB, expectedCount int, table, condition string, arguments ...any) {
	t.Helper()
	hasExpectedCount := func() bool { return server.CountRows(t, table, condition, arguments...) == expectedCount }
	require.Eventually(t, hasExpectedCount, 30*time.Second, 10*time.Millisecond,
		"expected %d rows in %s where %s", expectedCount, table, condition)
}

// WaitForLockWaiters waits until expectedCount of this server's statements are blocked on a lock.
func (server *Server) WaitForLockWaiters(t testing.TB, expectedCount int) {
	t.Helper()
	server.WaitForRowCount(t, expectedCount, "pg_stat_activity", "datname = current_database() AND wait_event_type = 'Lock'")
}
