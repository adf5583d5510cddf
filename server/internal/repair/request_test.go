package repair_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func buildRequestBody(vehicleID uuid.UUID, overrides ...fields) fields {
	return testserver.MergeFields(fields{"vehicleId": vehicleID, "category": "engine", "description": "Stalls when cold.", "area": "bishan"}, overrides)
}

func TestInvalidRequestNamesItsField(t *testing.T) {
	f := startFixture(t)
	vehicle := f.motorist.CreateVehicle(t)
	foreignPhotoURL := f.workshop.UploadPhoto(t)

	for field, value := range map[string]any{
		"description": "Noise", "category": "wings", "area": "johor", "lat": 1.35, "photoUrls": []string{foreignPhotoURL},
	} {
		response := f.motorist.Post(t, "/requests", buildRequestBody(vehicle.ID, fields{field: value}))

		assert.Contains(t, response.RequireFieldErrors(t), field)
	}
	assert.Empty(t, listIDs(t, f.motorist, "/requests"))
}

func TestRepeatedRequestIDReturnsSameRequest(t *testing.T) {
	f := startFixture(t)
	body := fields{"id": uuid.New(), "vehicleId": f.motorist.CreateVehicle(t).ID}
	firstRequest := f.motorist.CreateRequest(t, body)

	assert.Equal(t, firstRequest, f.motorist.CreateRequest(t, body))
}

func TestAnotherMotoristsRequestIDRevealsNothing(t *testing.T) {
	f := startFixture(t)
	request := f.motorist.CreateRequest(t)
	other := f.CreateMotorist(t)

	response := other.Post(t, "/requests", buildRequestBody(other.CreateVehicle(t).ID, fields{"id": request.ID}))

	response.RequireStatus(t, http.StatusNotFound)
}

// createTenRequests returns the body that it posted.
func (f fixture) createTenRequests(t *testing.T) fields {
	t.Helper()
	body := buildRequestBody(f.motorist.CreateVehicle(t).ID)
	for range 10 {
		f.motorist.CreateRequest(t, body)
	}
	return body
}

func TestMotoristHasAtMostTenOpenRequests(t *testing.T) {
	f := startFixture(t)
	body := f.createTenRequests(t)

	assertConflict(t, f.motorist.Post(t, "/requests", body), "request_limit")
}

func TestExpiredRequestsDoNotCountAsOpen(t *testing.T) {
	f := startFixture(t)
	body := f.createTenRequests(t)

	f.Clock.Advance(requestLifetime)

	f.motorist.Post(t, "/requests", body).RequireStatus(t, http.StatusCreated)
}

func TestCancelRequestDeclinesPendingQuotesOnce(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)

	for range 2 {
		f.motorist.Post(t, formatRequestPath(quote.RequestID)+"/cancel", nil).RequireStatus(t, http.StatusOK)
	}

	assert.Equal(t, openapi.QuoteStatusDeclined, listQuotes(t, f.workshop, quote.RequestID)[0].Status)
	assert.Equal(t, []string{"Your S$250 quote was not taken up: Brakes · Bishan. The motorist cancelled the request."},
		f.listNotificationTexts(t, f.workshop, "quote_declined"))
}

func TestRequestIsExpiredInEveryReadWithoutSweep(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)

	f.Clock.Set(f.motorist.GetRequest(t, quote.RequestID).ExpiresAt)

	assert.Equal(t, openapi.RequestStatusExpired, f.motorist.GetRequest(t, quote.RequestID).Status)
	assert.Equal(t, openapi.QuoteStatusDeclined, listQuotes(t, f.motorist, quote.RequestID)[0].Status)
	assert.Empty(t, listIDs(t, f.motorist, "/requests?group=open"))
	assert.Empty(t, listIDs(t, f.CreateWorkshop(t), "/open-requests"))
	assert.Empty(t, listIDs(t, f.workshop, "/quotes?status=pending"))
	assert.Equal(t, []uuid.UUID{quote.ID}, listIDs(t, f.workshop, "/quotes?status=declined"))
	assert.Zero(t, getDashboard(t, f.workshop).PendingQuoteCount)
}

func TestRequestIsExpiredInEveryWriteWithoutSweep(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)

	f.Clock.Advance(requestLifetime)

	assertConflict(t, f.motorist.Post(t, formatQuotePath(quote.ID)+"/accept", nil), "request_expired")
	assertConflict(t, f.motorist.Post(t, formatRequestPath(quote.RequestID)+"/cancel", nil), "request_expired")
	assertConflict(t, f.workshop.Post(t, formatQuotePath(quote.ID)+"/withdraw", nil), "request_expired")
	assertConflict(t, f.CreateWorkshop(t).PostQuote(t, quote.RequestID), "request_expired")
}

func TestEachRequestIsInExactlyOneGroup(t *testing.T) {
	f := startFixture(t)
	expiredRequest := f.motorist.CreateRequest(t)
	f.Clock.Advance(requestLifetime)
	collectedJob := testserver.CreateCollectedJob(t, f.motorist, f.workshop)
	activeJob := f.createJob(t)
	openRequest := f.motorist.CreateRequest(t)

	assert.Equal(t, []uuid.UUID{openRequest.ID}, listIDs(t, f.motorist, "/requests?group=open"))
	assert.Equal(t, []uuid.UUID{activeJob.RequestID}, listIDs(t, f.motorist, "/requests?group=active"))
	assert.Equal(t, []uuid.UUID{collectedJob.RequestID, expiredRequest.ID}, listIDs(t, f.motorist, "/requests?group=closed"))
}

func TestRequestCountsOnlyAcceptableQuotesWhileOpen(t *testing.T) {
	f := startFixture(t)
	requestID := f.createQuote(t, fields{"priceCents": 1000}).RequestID
	f.RevokeApproval(t, f.workshop)
	f.CreateWorkshop(t).CreateQuote(t, requestID, fields{"priceCents": 2000, "validUntil": "2027-03-08"})
	f.CreateWorkshop(t).CreateQuote(t, requestID, fields{"priceCents": 3000})
	f.Clock.Advance(day)

	request := f.motorist.GetRequest(t, requestID)

	assert.Equal(t, new(1), request.QuoteCount)
	assert.Equal(t, new(3000), request.LowestPriceCents)
}

func TestOpenRequestsAreThoseInServedAreasOrAnywhere(t *testing.T) {
	f := startFixture(t, fields{"areas": []string{"bishan"}})
	localRequest := f.motorist.CreateRequest(t, fields{"area": "bishan"})
	f.motorist.CreateRequest(t, fields{"area": "tampines"})
	anywhereRequest := f.motorist.CreateRequest(t, fields{"area": "anywhere"})

	assert.Equal(t, []uuid.UUID{anywhereRequest.ID, localRequest.ID}, listIDs(t, f.workshop, "/open-requests"))
}

func TestQuotedRequestLeavesOpenRequestsUntilWithdrawal(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)
	assert.Empty(t, listIDs(t, f.workshop, "/open-requests"))

	f.workshop.Post(t, formatQuotePath(quote.ID)+"/withdraw", nil).RequireStatus(t, http.StatusOK)

	assert.Equal(t, []uuid.UUID{quote.RequestID}, listIDs(t, f.workshop, "/open-requests"))
}

func TestListsContinueFromCursor(t *testing.T) {
	f := startFixture(t)
	for range 3 {
		testserver.CreateJob(t, f.motorist, f.workshop)
	}

	for path, client := range map[string]*testserver.Client{"/requests": f.motorist, "/quotes": f.workshop, "/jobs": f.workshop} {
		firstPage := testserver.Decode[struct{ NextCursor string }](t, client.Get(t, path+"?limit=2"))

		assert.Equal(t, listIDs(t, client, path)[2:], listIDs(t, client, path+"?cursor="+firstPage.NextCursor), path)
	}
}
