package testserver

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
)

// SignIn signs in with a normalized contact.
func (server *Server) SignIn(t testing.TB, contact string) *Client {
	t.Helper()
	client := server.NewClient()
	client.Post(t, "/auth/request-code", Fields{"contact": contact}).RequireStatus(t, http.StatusNoContent)
	session := Decode[openapi.Session](t, client.Post(t, "/auth/verify", Fields{"contact": contact, "code": server.Codes.GetCode(contact)}))
	client.Token, client.User = session.Token, session.User
	return client
}

// CreateUser signs in and registers a new user.
func (server *Server) CreateUser(t testing.TB, role openapi.Role, displayName string) *Client {
	t.Helper()
	client := server.SignIn(t, fmt.Sprintf("user%d@pitkaki.test", fixtureCount.Add(1)))
	client.User = Decode[openapi.User](t, client.Post(t, "/me/registration", Fields{"role": role, "displayName": displayName}))
	return client
}

// CreateMotorist returns a new motorist with no vehicle.
func (server *Server) CreateMotorist(t testing.TB) *Client {
	t.Helper()
	return server.CreateUser(t, openapi.RoleMotorist, "Mei Lin Tan")
}

// GetActor returns the actor of client's session, for a test that calls a service directly.
func (server *Server) GetActor(t testing.TB, client *Client) model.Actor {
	t.Helper()
	actor, err := server.Accounts.Authenticate(t.Context(), client.Token)
	require.NoError(t, err)
	return actor
}

// DeleteAccount deletes the client's account.
func (client *Client) DeleteAccount(t testing.TB) {
	t.Helper()
	client.Delete(t, "/me").RequireStatus(t, http.StatusNoContent)
}
