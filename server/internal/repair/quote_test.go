package repair_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func TestMotoristReadsEachQuoteAsItWasSent(t *testing.T) {
	f := startFixture(t)
	f.ExecSQL(t, "UPDATE workshops SET rating_avg = 4.7, rating_count = 3")
	detailedQuote := f.createQuote(t, fields{
		"note": "换油 included", "partsGrade": "oem", "warrantyMonths": 6, "earliestDropOffDate": "2027-03-10",
		"breakdown": fields{"partsCents": 15000, "labourCents": 10000, "feesCents": 0},
	})
	plainQuote := f.CreateWorkshop(t).CreateQuote(t, detailedQuote.RequestID)

	assert.Equal(t, &openapi.PriceBreakdown{PartsCents: 15000, LabourCents: 10000}, detailedQuote.Breakdown)
	assert.Equal(t, []openapi.Quote{plainQuote, detailedQuote}, listQuotes(t, f.motorist, detailedQuote.RequestID))
}

func TestRequestWithoutQuotesHasEmptyList(t *testing.T) {
	f := startFixture(t)

	assert.Empty(t, listQuotes(t, f.motorist, f.motorist.CreateRequest(t).ID))
}

func TestWorkshopCannotReadOtherWorkshopsQuotes(t *testing.T) {
	f := startFixture(t)

	assert.Empty(t, listQuotes(t, f.CreateWorkshop(t), f.createQuote(t).RequestID))
}

func TestPendingQuoteOfWorkshopThatLostApprovalIsHidden(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)

	f.RevokeApproval(t, f.workshop)

	assert.Empty(t, listQuotes(t, f.motorist, quote.RequestID))
}

func TestInvalidQuoteNamesItsField(t *testing.T) {
	f := startFixture(t)
	request := f.motorist.CreateRequest(t)

	for field, value := range map[string]any{"priceCents": 99, "estHours": 721, "validUntil": "2027-03-07", "earliestDropOffDate": "2028-03-07"} {
		assert.Contains(t, f.workshop.PostQuote(t, request.ID, fields{field: value}).RequireFieldErrors(t), field)
	}
}

func TestBreakdownMustAddUpToPrice(t *testing.T) {
	f := startFixture(t)

	response := f.workshop.PostQuote(t, f.motorist.CreateRequest(t).ID,
		fields{"breakdown": fields{"partsCents": 15000, "labourCents": 10000, "feesCents": 1}})

	assert.Equal(t, "Parts, labour and fees add up to S$250.01, but the price is S$250.", response.RequireFieldErrors(t)["breakdown"])
}

func TestValidUntilDefaultsToRequestsExpiryDateInSingapore(t *testing.T) {
	f := startFixture(t)
	f.Clock.Set(buildMarchTime(9, 0, 30))

	assert.Equal(t, "2027-03-16", f.createQuote(t).ValidUntil.String())
}

func TestUnapprovedWorkshopCannotQuote(t *testing.T) {
	f := startFixture(t)
	f.RevokeApproval(t, f.workshop)

	f.workshop.PostQuote(t, f.motorist.CreateRequest(t).ID).RequireStatus(t, http.StatusForbidden)
}

func TestAreasDoNotLimitWhoMayQuote(t *testing.T) {
	f := startFixture(t, fields{"areas": []string{"tampines"}})

	f.workshop.PostQuote(t, f.motorist.CreateRequest(t, fields{"area": "bishan"}).ID).RequireStatus(t, http.StatusCreated)
}

func TestWorkshopHoldsOnePendingQuotePerRequest(t *testing.T) {
	f := startFixture(t)

	assertConflict(t, f.workshop.PostQuote(t, f.createQuote(t).RequestID), "quote_exists")
}

func TestRepeatedQuoteIDReturnsSameQuoteAndNotifiesOnce(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t, fields{"id": uuid.New()})

	assert.Equal(t, quote, f.workshop.CreateQuote(t, quote.RequestID, fields{"id": quote.ID}))
	assert.Equal(t, []string{"New quote: S$250: Sin Ming Auto can do the work on SGX1234A in about 24 hours."},
		f.listNotificationTexts(t, f.motorist, "quote_received"))
}

func TestAnotherWorkshopsQuoteIDRevealsNothing(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)

	f.CreateWorkshop(t).PostQuote(t, quote.RequestID, fields{"id": quote.ID}).RequireStatus(t, http.StatusNotFound)
}

func TestQuoteIsValidThroughItsLastDay(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t, fields{"validUntil": "2027-03-09"})

	f.Clock.Set(buildMarchTime(9, 23, 58))
	assert.False(t, listQuotes(t, f.motorist, quote.RequestID)[0].IsExpired)

	f.Clock.Set(buildMarchTime(10, 0, 0))
	assert.True(t, listQuotes(t, f.motorist, quote.RequestID)[0].IsExpired)
}

func TestNewQuoteReplacesExpiredOne(t *testing.T) {
	f := startFixture(t)
	requestID := f.createQuote(t, fields{"validUntil": "2027-03-08"}).RequestID
	f.Clock.Advance(day)

	newQuote := f.workshop.CreateQuote(t, requestID)

	assert.Equal(t, []openapi.Quote{newQuote}, listQuotes(t, f.motorist, requestID))
	assert.Equal(t, &newQuote, f.workshop.GetRequest(t, requestID).OwnQuote)
}

func TestWorkshopQuotesAtMostTenTimesPerRequest(t *testing.T) {
	f := startFixture(t)
	request := f.motorist.CreateRequest(t)
	for range 10 {
		f.workshop.Post(t, formatQuotePath(f.workshop.CreateQuote(t, request.ID).ID)+"/withdraw", nil).RequireStatus(t, http.StatusOK)
	}

	assertConflict(t, f.workshop.PostQuote(t, request.ID), "quote_limit")
}

func TestRequestTakesAtMostFiftyPendingQuotes(t *testing.T) {
	f := startFixture(t)
	request := f.motorist.CreateRequest(t)
	f.ExecSQL(t, `WITH competitors AS (
			INSERT INTO workshops (name, address, lat, lng, services, areas, approved)
			SELECT 'Competitor', 'Ubi Road', 1.33, 103.9, '{}', '{}', true FROM generate_series(1, 49) RETURNING id
		)
		INSERT INTO quotes (request_id, workshop_id, price_cents, est_hours, valid_until)
		SELECT ?, id, 100, 1, '2027-03-15' FROM competitors`, request.ID)
	f.workshop.CreateQuote(t, request.ID)

	assertConflict(t, f.CreateWorkshop(t).PostQuote(t, request.ID), "quote_limit")
}

func TestWorkshopQuotesFilterByCategory(t *testing.T) {
	f := startFixture(t)
	f.createQuote(t)
	engineQuote := f.workshop.CreateQuote(t, f.motorist.CreateRequest(t, fields{"category": "engine"}).ID)

	assert.Equal(t, []uuid.UUID{engineQuote.ID}, listIDs(t, f.workshop, "/quotes?category=engine"))
}

func TestOnlyAcceptedQuoteNamesJob(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	f.workshop.CreateQuote(t, f.motorist.CreateRequest(t).ID)

	quotes := testserver.Decode[openapi.QuotePage](t, f.workshop.Get(t, "/quotes")).Items

	assert.Nil(t, quotes[0].Request.JobID)
	assert.Equal(t, &job.ID, quotes[1].Request.JobID)
}
