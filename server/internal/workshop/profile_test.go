package workshop_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

type fields = testserver.Fields

func buildProfileBody(overrides ...fields) fields {
	return testserver.MergeFields(fields{
		"name": "Sin Ming Motors", "address": "10 Sin Ming Drive", "lat": 1.355, "lng": 103.84, "services": []string{"brakes"},
	}, overrides)
}

func saveProfile(t *testing.T, client *testserver.Client, overrides ...fields) openapi.Workshop {
	t.Helper()
	return testserver.Decode[openapi.Workshop](t, client.Put(t, "/me/workshop", buildProfileBody(overrides...)))
}

func getProfile(t *testing.T, client *testserver.Client, id uuid.UUID) openapi.Workshop {
	t.Helper()
	return testserver.Decode[openapi.Workshop](t, client.Get(t, "/workshops/"+id.String()))
}

func getUser(t *testing.T, client *testserver.Client) openapi.User {
	t.Helper()
	return testserver.Decode[openapi.User](t, client.Get(t, "/me"))
}

func TestNewWorkshopIsUnapprovedAndServesAllAreas(t *testing.T) {
	user := testserver.Start(t).CreateUser(t, openapi.RoleWorkshop, "Ravi Kumar")

	workshop := saveProfile(t, user)

	assert.Equal(t, openapi.Workshop{
		ID: workshop.ID, Name: "Sin Ming Motors", Address: "10 Sin Ming Drive", Lat: 1.355, Lng: 103.84,
		Services: []string{"brakes"}, Areas: catalog.ListAreaIDs(), OpeningHours: []openapi.OpeningHours{},
		StarCounts: &[]int{0, 0, 0, 0, 0},
	}, workshop)
}

func TestCreatorOwnsWorkshop(t *testing.T) {
	owner := testserver.Start(t).CreateUnapprovedWorkshop(t)

	assert.True(t, getUser(t, owner).IsWorkshopOwner)
}

func TestConcurrentFirstSavesCreateOneWorkshop(t *testing.T) {
	server := testserver.Start(t)
	user := server.CreateUser(t, openapi.RoleWorkshop, "Ravi Kumar")

	var calls sync.WaitGroup
	for range 3 {
		calls.Go(func() { saveProfile(t, user) })
	}
	calls.Wait()

	assert.Equal(t, 1, server.CountRows(t, "workshops", "true"))
}

func TestSaveKeepsApproval(t *testing.T) {
	owner := testserver.Start(t).CreateWorkshop(t)

	assert.True(t, saveProfile(t, owner).Approved)
}

func TestApprovalAndRatingAreNotWritable(t *testing.T) {
	owner := testserver.Start(t).CreateUnapprovedWorkshop(t)

	response := owner.Put(t, "/me/workshop", buildProfileBody(fields{"approved": true, "ratingAvg": 5}))

	assert.Equal(t, map[string]string{
		"approved": "This field cannot be set.", "ratingAvg": "This field cannot be set.",
	}, response.RequireFieldErrors(t))
}

func TestSaveStoresCanonicalValues(t *testing.T) {
	owner := testserver.Start(t).CreateWorkshop(t)
	monday := openapi.OpeningHours{Weekday: 1, OpensAt: "09:00", ClosesAt: "18:00"}
	saturday := openapi.OpeningHours{Weekday: 6, OpensAt: "09:00", ClosesAt: "13:00"}

	workshop := saveProfile(t, owner, fields{
		"services": []string{"towing", "brakes", "towing"}, "phone": "+65 6123-4567", "openingHours": []any{saturday, monday},
	})

	assert.Equal(t, []string{"brakes", "towing"}, workshop.Services)
	assert.Equal(t, new("+6561234567"), workshop.Phone)
	assert.Equal(t, []openapi.OpeningHours{monday, saturday}, workshop.OpeningHours)
}

func TestSaveClearsPhoneAndOpeningHours(t *testing.T) {
	hours := []fields{{"weekday": 1, "opensAt": "09:00", "closesAt": "18:00"}}
	owner := testserver.Start(t).CreateWorkshop(t, fields{"phone": "61234567", "openingHours": hours})

	workshop := saveProfile(t, owner, fields{"phone": ""})

	assert.Nil(t, workshop.Phone)
	assert.Empty(t, workshop.OpeningHours)
}

func TestEveryInvalidProfileFieldHasItsOwnMessage(t *testing.T) {
	owner := testserver.Start(t).CreateWorkshop(t)

	response := owner.Put(t, "/me/workshop", buildProfileBody(fields{
		"services": []string{"not-sure"}, "areas": []string{"anywhere"}, "phone": "12345",
		"openingHours": []fields{{"weekday": 1, "opensAt": "18:00", "closesAt": "09:00"}},
	}))

	assert.Equal(t, map[string]string{
		"services":     "Choose services from the list.",
		"areas":        "Choose areas from the list.",
		"phone":        "Enter an 8-digit Singapore number, such as 6123 4567.",
		"openingHours": "Closing time must be after opening time.",
	}, response.RequireFieldErrors(t))
}

func TestRepeatedWeekdayIsRefused(t *testing.T) {
	owner := testserver.Start(t).CreateWorkshop(t)
	monday := fields{"weekday": 1, "opensAt": "09:00", "closesAt": "18:00"}

	response := owner.Put(t, "/me/workshop", buildProfileBody(fields{"openingHours": []fields{monday, monday}}))

	assert.Equal(t, "Give each day one set of hours.", response.RequireFieldErrors(t)["openingHours"])
}

func TestMapPinMustBeInSingapore(t *testing.T) {
	owner := testserver.Start(t).CreateWorkshop(t)

	response := owner.Put(t, "/me/workshop", buildProfileBody(fields{"lat": 3.139}))

	assert.Equal(t, "Choose a location in Singapore.", response.RequireFieldErrors(t)["lat"])
}

func TestMotoristCannotCreateWorkshop(t *testing.T) {
	motorist := testserver.Start(t).CreateMotorist(t)

	motorist.Put(t, "/me/workshop", buildProfileBody()).RequireStatus(t, http.StatusForbidden)
}

func TestMotoristSeesApprovedWorkshop(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t, fields{"name": "Ubi Auto"})

	assert.Equal(t, "Ubi Auto", getProfile(t, server.CreateMotorist(t), owner.WorkshopID()).Name)
}

func TestUnapprovedWorkshopIsHiddenFromMotorists(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateUnapprovedWorkshop(t)

	response := server.CreateMotorist(t).Get(t, "/workshops/"+owner.WorkshopID().String())

	response.RequireStatus(t, http.StatusNotFound)
}

func TestMotoristStillSeesBookedWorkshopThatLostApproval(t *testing.T) {
	server := testserver.Start(t)
	motorist, owner := server.CreateMotorist(t), server.CreateWorkshop(t)
	testserver.CreateJob(t, motorist, owner)

	server.RevokeApproval(t, owner)

	assert.False(t, getProfile(t, motorist, owner.WorkshopID()).Approved)
}
