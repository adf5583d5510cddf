package testserver

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
)

var fixtureCount atomic.Int64

// MergeFields returns defaults with each of overrides applied.
func MergeFields(defaults Fields, overrides []Fields) Fields {
	for _, override := range overrides {
		maps.Copy(defaults, override)
	}
	return defaults
}

// NewClient returns a signed-out client.
func (server *Server) NewClient() *Client { return &Client{BaseURL: server.URL} }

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

// WorkshopID returns the id of the client's workshop.
func (client *Client) WorkshopID() uuid.UUID { return *client.User.WorkshopID }

// CreateVehicle adds a vehicle with a new plate.
func (client *Client) CreateVehicle(t testing.TB, overrides ...Fields) openapi.Vehicle {
	t.Helper()
	plate := fmt.Sprintf("SKA%dT", fixtureCount.Add(1)%10000)
	body := MergeFields(Fields{"plate": plate, "make": "Toyota", "model": "Corolla", "year": 2019, "mileageKm": 82000}, overrides)
	return Decode[openapi.Vehicle](t, client.Post(t, "/vehicles", body))
}

// UploadFile posts content as the file part.
func (client *Client) UploadFile(t testing.TB, content []byte) Response {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return client.SendBytes(t, http.MethodPost, "/uploads", writer.FormDataContentType(), body.Bytes())
}

// UploadPhoto uploads a small JPEG and returns its URL.
func (client *Client) UploadPhoto(t testing.TB) string {
	t.Helper()
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	return Decode[openapi.Upload](t, client.UploadFile(t, photo.Bytes())).URL
}
