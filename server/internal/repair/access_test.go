package repair_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func (f fixture) createDetailedRequest(t *testing.T) openapi.RepairRequest {
	t.Helper()
	return f.motorist.CreateRequest(t, fields{"photoUrls": []string{f.motorist.UploadPhoto(t)}, "lat": 1.35, "lng": 103.85})
}

// buildPublicRequest returns the part of request that every workshop may see.
func buildPublicRequest(request openapi.RepairRequest) openapi.RepairRequest {
	return openapi.RepairRequest{
		ID: request.ID, Status: request.Status, CreatedAt: request.CreatedAt, ExpiresAt: request.ExpiresAt,
		Category: request.Category, CategoryName: request.CategoryName, Description: request.Description,
		Area: request.Area, AreaName: request.AreaName, PhotoUrls: []string{},
		Vehicle: openapi.VehicleSnapshot{Make: new("Toyota"), Model: new("Corolla"), Year: new(2019)},
	}
}

func assertOpenRequestView(t *testing.T, workshop *testserver.Client, expectedRequest openapi.RepairRequest) {
	t.Helper()
	assert.Equal(t, expectedRequest, workshop.GetRequest(t, expectedRequest.ID))
	assert.Equal(t, []openapi.RepairRequest{expectedRequest}, workshop.ListOpenRequests(t))
}

func TestUnapprovedWorkshopSeesOnlyProblemAndVehicleType(t *testing.T) {
	f := startFixture(t)
	request := f.createDetailedRequest(t)
	f.workshop.CreateQuote(t, request.ID)

	assertOpenRequestView(t, f.CreateUnapprovedWorkshop(t), buildPublicRequest(request))
}

func TestApprovedWorkshopAlsoSeesPhotosMileageAndQuoteCount(t *testing.T) {
	f := startFixture(t)
	request := f.createDetailedRequest(t)
	f.workshop.CreateQuote(t, request.ID)

	expectedRequest := buildPublicRequest(request)
	expectedRequest.PhotoUrls, expectedRequest.Vehicle.MileageKm, expectedRequest.QuoteCount = request.PhotoUrls, new(82000), new(1)
	assertOpenRequestView(t, f.CreateWorkshop(t), expectedRequest)
}

func TestWorkshopSeesMotoristNameOnceTheyShareThread(t *testing.T) {
	f := startFixture(t)
	requestID := f.createQuote(t).RequestID
	assert.Nil(t, f.workshop.GetRequest(t, requestID).MotoristName)

	f.motorist.OpenThread(t, fields{"requestId": requestID, "workshopId": f.workshop.WorkshopID()})

	assert.Equal(t, new("Mei Lin Tan"), f.workshop.GetRequest(t, requestID).MotoristName)
	assert.Nil(t, f.CreateWorkshop(t).GetRequest(t, requestID).MotoristName)
}

func TestThreadThatTheMotoristCannotSeeGivesNoName(t *testing.T) {
	f := startFixture(t)
	requestID := f.motorist.CreateRequest(t).ID

	f.workshop.OpenThread(t, fields{"requestId": requestID})

	assert.Nil(t, f.workshop.GetRequest(t, requestID).MotoristName)
}

func TestAcceptedWorkshopSeesPlateButNoCoordinates(t *testing.T) {
	f := startFixture(t)
	request := f.createDetailedRequest(t)
	f.motorist.AcceptQuote(t, f.workshop.CreateQuote(t, request.ID).ID)

	actualRequest := f.workshop.GetRequest(t, request.ID)

	assert.Equal(t, request.Vehicle, actualRequest.Vehicle)
	assert.Nil(t, actualRequest.Lat)
	assert.Nil(t, actualRequest.Lng)
}

func TestWorkshopSeesPhoneOnlyWhileJobIsActive(t *testing.T) {
	f := startFixture(t)
	f.ExecSQL(t, "UPDATE users SET phone = '+6591234567' WHERE id = ?", f.motorist.User.ID)
	job := f.createJob(t, inProgress, ready)
	assert.Equal(t, new("+6591234567"), job.MotoristPhone)

	f.workshop.MoveJob(t, job.ID, collected)

	assert.NotContains(t, string(f.workshop.Get(t, formatJobPath(job.ID)).Body), "91234567")
	assert.NotContains(t, string(f.workshop.Get(t, "/jobs").Body), "91234567")
}

func TestDeclinedWorkshopLearnsNothingOfPlatePhotosOrWinner(t *testing.T) {
	f := startFixture(t)
	request := f.createDetailedRequest(t)
	declinedWorkshop := f.CreateWorkshop(t)
	declinedWorkshop.CreateQuote(t, request.ID)
	job := f.motorist.AcceptQuote(t, f.workshop.CreateQuote(t, request.ID, fields{"priceCents": 19999}).ID)

	for _, path := range []string{formatRequestPath(request.ID), formatRequestPath(request.ID) + "/quotes", "/quotes", "/notifications"} {
		response := declinedWorkshop.Get(t, path)

		response.RequireStatus(t, http.StatusOK)
		for _, secret := range []string{*request.Vehicle.Plate, request.PhotoUrls[0], job.ID.String(), "Sin Ming Auto", "Mei Lin", ":19999"} {
			assert.NotContains(t, string(response.Body), secret, path)
		}
	}
}

func TestClosedRequestIsHiddenFromWorkshopThatDidNotQuote(t *testing.T) {
	f := startFixture(t)
	requestID := f.createJob(t).RequestID
	other := f.CreateWorkshop(t)

	other.Get(t, formatRequestPath(requestID)).RequireStatus(t, http.StatusNotFound)
	other.Get(t, formatRequestPath(requestID)+"/quotes").RequireStatus(t, http.StatusNotFound)
}

type call struct {
	method string
	path   string
	body   any
}

// createRoleCalls returns the calls on the fixture's rows that only its motorist, only its workshop, or either may make.
func (f fixture) createRoleCalls(t *testing.T) (motoristCalls, workshopCalls, partyCalls []call) {
	t.Helper()
	job := f.createJob(t)
	changeOrderID := f.createChangeOrder(t, job.ID).ID
	motoristCalls = []call{
		{http.MethodPost, "/requests", buildRequestBody(*job.VehicleID)},
		{http.MethodPost, formatRequestPath(job.RequestID) + "/cancel", nil},
		{http.MethodPost, formatQuotePath(job.QuoteID) + "/accept", nil},
		{http.MethodPost, formatChangeOrderPath(changeOrderID) + "/approve", nil},
		{http.MethodPost, formatChangeOrderPath(changeOrderID) + "/decline", nil},
		{http.MethodPost, formatJobPath(job.ID) + "/rating", fields{"stars": 5}},
	}
	workshopCalls = []call{
		{http.MethodPost, formatQuotePath(job.QuoteID) + "/withdraw", nil},
		{http.MethodPost, formatChangeOrderPath(changeOrderID) + "/withdraw", nil},
		{http.MethodPost, formatJobPath(job.ID) + "/change-orders", fields{"description": "Wipers", "priceCents": 3000}},
		{http.MethodPost, formatJobPath(job.ID) + "/delay", fields{"readyAt": buildMarchTime(20, 9, 0), "reason": "Parts"}},
		{http.MethodPost, formatJobPath(job.ID) + "/status", fields{"status": inProgress}},
		{http.MethodPost, formatJobPath(job.ID) + "/status", fields{"status": ready}},
	}
	partyCalls = []call{
		{http.MethodGet, formatRequestPath(job.RequestID), nil},
		{http.MethodGet, formatRequestPath(job.RequestID) + "/quotes", nil},
		{http.MethodGet, formatJobPath(job.ID), nil},
		{http.MethodPut, formatJobPath(job.ID) + "/drop-off", fields{}},
		{http.MethodPost, formatJobPath(job.ID) + "/status", fields{"status": cancelled}},
	}
	return motoristCalls, workshopCalls, partyCalls
}

func assertStatuses(t *testing.T, client *testserver.Client, expectedStatus int, calls ...[]call) {
	t.Helper()
	for _, call := range slices.Concat(calls...) {
		assert.Equal(t, expectedStatus, client.SendJSON(t, call.method, call.path, call.body).Status, "%v", call)
	}
}

func TestSomeoneElsesRowIsNotFound(t *testing.T) {
	f := startFixture(t)
	motoristCalls, workshopCalls, partyCalls := f.createRoleCalls(t)

	assertStatuses(t, f.CreateMotorist(t), http.StatusNotFound, motoristCalls, partyCalls)
	assertStatuses(t, f.CreateWorkshop(t), http.StatusNotFound, workshopCalls, partyCalls)
}

func TestWrongRoleIsForbidden(t *testing.T) {
	f := startFixture(t)
	motoristCalls, workshopCalls, _ := f.createRoleCalls(t)

	assertStatuses(t, f.workshop, http.StatusForbidden, motoristCalls, []call{{http.MethodGet, "/requests", nil}})
	assertStatuses(t, f.motorist, http.StatusForbidden, workshopCalls,
		[]call{{http.MethodGet, "/open-requests", nil}, {http.MethodGet, "/quotes", nil}, {http.MethodGet, "/dashboard", nil}})
}

func TestListsHoldOnlyOwnRows(t *testing.T) {
	f := startFixture(t)
	f.createJob(t)
	otherMotorist, otherWorkshop := f.CreateMotorist(t), f.CreateWorkshop(t)

	assert.Empty(t, listIDs(t, otherMotorist, "/requests?group=closed"))
	assert.Empty(t, listIDs(t, otherMotorist, "/requests"))
	assert.Empty(t, listIDs(t, otherMotorist, "/jobs"))
	assert.Empty(t, listIDs(t, otherWorkshop, "/quotes"))
	assert.Empty(t, listIDs(t, otherWorkshop, "/jobs"))
}
