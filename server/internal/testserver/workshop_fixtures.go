package testserver

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"pitkaki/server/internal/openapi"
)

// CreateUnapprovedWorkshop returns the owner of a new workshop.
func (server *Server) CreateUnapprovedWorkshop(t testing.TB, overrides ...Fields) *Client {
	t.Helper()
	owner := server.CreateUser(t, openapi.RoleWorkshop, "Ravi Kumar")
	body := MergeFields(Fields{
		"name":     fmt.Sprintf("Workshop %d", fixtureCount.Add(1)),
		"address":  "10 Sin Ming Drive",
		"lat":      1.355,
		"lng":      103.84,
		"services": []string{"brakes", "servicing"},
	}, overrides)
	workshop := Decode[openapi.Workshop](t, owner.Put(t, "/me/workshop", body))
	owner.User.WorkshopID = &workshop.ID
	return owner
}

// CreateWorkshop returns the owner of a new, approved workshop.
func (server *Server) CreateWorkshop(t testing.TB, overrides ...Fields) *Client {
	t.Helper()
	owner := server.CreateUnapprovedWorkshop(t, overrides...)
	server.ExecSQL(t, "UPDATE workshops SET approved = true WHERE id = ?", owner.WorkshopID())
	return owner
}

// RevokeApproval clears the approval of member's workshop, as the operator would.
func (server *Server) RevokeApproval(t testing.TB, member *Client) {
	t.Helper()
	server.ExecSQL(t, "UPDATE workshops SET approved = false WHERE id = ?", member.WorkshopID())
}

// CreateColleague returns a new user who has joined the workshop of owner.
func (server *Server) CreateColleague(t testing.TB, owner *Client) *Client {
	t.Helper()
	colleague := server.CreateUser(t, openapi.RoleWorkshop, "Siti Aminah")
	colleague.JoinWorkshop(t, owner.CreateInvitationCode(t)).RequireStatus(t, http.StatusOK)
	colleague.User.WorkshopID = owner.User.WorkshopID
	return colleague
}

// CreateInvitationCode returns a new code for the client's workshop.
func (client *Client) CreateInvitationCode(t testing.TB) string {
	t.Helper()
	return Decode[openapi.Invitation](t, client.Post(t, "/me/workshop/invitations", nil)).Code
}

// JoinWorkshop posts an invitation code.
func (client *Client) JoinWorkshop(t testing.TB, code string) Response {
	t.Helper()
	return client.Post(t, "/me/workshop/join", Fields{"code": code})
}

// WorkshopID returns the id of the client's workshop.
func (client *Client) WorkshopID() uuid.UUID { return *client.User.WorkshopID }
