package account_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/testserver"
)

type fields = testserver.Fields

const (
	emailAddress = "mei.lin@example.com"
	phoneNumber  = "+6591234567"
	// wrongCode has seven digits, so it never equals a generated code.
	wrongCode = "0000000"
)

func postCodeRequest(t *testing.T, server *testserver.Server, contact string) testserver.Response {
	t.Helper()
	return server.NewClient().Post(t, "/auth/request-code", fields{"contact": contact})
}

// requestCode returns the sign-in code sent to the normalized contact.
func requestCode(t *testing.T, server *testserver.Server, contact string) string {
	t.Helper()
	postCodeRequest(t, server, contact).RequireStatus(t, http.StatusNoContent)
	return server.Codes.GetCode(contact)
}

func verifyCode(t *testing.T, server *testserver.Server, contact, code string) testserver.Response {
	t.Helper()
	return server.NewClient().Post(t, "/auth/verify", fields{"contact": contact, "code": code})
}

// requestContactCode returns the contact-change code sent to the normalized contact.
func requestContactCode(t *testing.T, server *testserver.Server, client *testserver.Client, contact string) string {
	t.Helper()
	client.Post(t, "/me/contact/request-code", fields{"contact": contact}).RequireStatus(t, http.StatusNoContent)
	return server.Codes.GetCode(contact)
}

func changeContact(t *testing.T, server *testserver.Server, client *testserver.Client, contact string) testserver.Response {
	t.Helper()
	return client.Post(t, "/me/contact/verify", fields{"contact": contact, "code": requestContactCode(t, server, client, contact)})
}

// requireRetryAfter requires status 429 and returns Retry-After in seconds.
func requireRetryAfter(t *testing.T, response testserver.Response) int {
	t.Helper()
	response.RequireStatus(t, http.StatusTooManyRequests)
	seconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	return seconds
}

func requireSignedOut(t *testing.T, client *testserver.Client) {
	t.Helper()
	require.Equal(t, "signed_out", client.Get(t, "/me").RequireError(t, http.StatusUnauthorized).Code)
}

// listTablesContaining returns each table that has text, in any letter case, in any column of any row.
func listTablesContaining(t *testing.T, server *testserver.Server, text string) []string {
	t.Helper()
	var tables, matchingTables []string
	require.NoError(t, server.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tables).Error)
	require.Contains(t, tables, "users")
	for _, table := range tables {
		if server.CountRows(t, table, "strpos(lower(CAST("+table+".* AS text)), lower(?)) > 0", text) > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

// runConcurrently calls send callCount times at once and counts the responses by status.
func runConcurrently(t *testing.T, callCount int, send func() testserver.Response) map[int]int {
	t.Helper()
	statuses := make(chan int, callCount)
	for range callCount {
		go func() {
			status := 0
			defer func() { statuses <- status }()
			status = send().Status
		}()
	}
	countByStatus := map[int]int{}
	for range callCount {
		countByStatus[<-statuses]++
	}
	return countByStatus
}
