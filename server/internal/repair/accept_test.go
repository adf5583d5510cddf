package repair_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
)

func TestAcceptQuoteBooksJobAndDeclinesOtherQuotes(t *testing.T) {
	f := startFixture(t)
	chosenQuote := f.createQuote(t)
	otherWorkshop := f.CreateWorkshop(t)
	otherWorkshop.CreateQuote(t, chosenQuote.RequestID)

	job := f.motorist.AcceptQuote(t, chosenQuote.ID)

	request := f.motorist.GetRequest(t, chosenQuote.RequestID)
	assert.Equal(t, openapi.RequestStatusAccepted, request.Status)
	assert.Equal(t, &openapi.JobReference{ID: job.ID, Status: booked, WorkshopName: "Sin Ming Auto", AgreedTotalCents: 25000}, request.Job)
	assert.Equal(t, openapi.QuoteStatusAccepted, listQuotes(t, f.workshop, request.ID)[0].Status)
	assert.Equal(t, openapi.QuoteStatusDeclined, listQuotes(t, otherWorkshop, request.ID)[0].Status)
}

func TestRepeatedAcceptReturnsSameJobAndNotifiesOnce(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)

	assert.Equal(t, job, f.motorist.AcceptQuote(t, job.QuoteID))
	assert.Equal(t, []string{"Your S$250 quote was accepted: Brakes for SGX1234A. Arrange the drop-off in chat."},
		f.listNotificationTexts(t, f.workshop, "quote_accepted"))
}

func TestExpiredQuoteCannotBeAccepted(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t, fields{"validUntil": "2027-03-08"})
	f.Clock.Advance(day)

	assertConflict(t, f.motorist.Post(t, formatQuotePath(quote.ID)+"/accept", nil), "quote_expired")
}

func TestQuoteOfWorkshopThatLostApprovalCannotBeAccepted(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)
	f.RevokeApproval(t, f.workshop)

	assertConflict(t, f.motorist.Post(t, formatQuotePath(quote.ID)+"/accept", nil), "workshop_unapproved")
	assert.Empty(t, listQuotes(t, f.motorist, quote.RequestID))
}

func TestWorkshopThatLostApprovalCanFinishItsJob(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	f.RevokeApproval(t, f.workshop)

	assert.Equal(t, collected, f.workshop.MoveJob(t, job.ID, inProgress, ready, collected).Status)
}
