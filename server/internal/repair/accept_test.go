package repair_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
)

func TestAcceptQuoteBooksJob(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)

	job := f.motorist.AcceptQuote(t, quote.ID)

	request := f.motorist.GetRequest(t, quote.RequestID)
	assert.Equal(t, openapi.RequestStatusAccepted, request.Status)
	assert.Equal(t, &openapi.JobReference{ID: job.ID, Status: booked, WorkshopName: "Sin Ming Auto", AgreedTotalCents: 25000}, request.Job)
}

func TestAcceptQuoteDeclinesOnlyOtherQuotes(t *testing.T) {
	f := startFixture(t)
	chosenQuote := f.createQuote(t)
	otherWorkshop := f.CreateWorkshop(t)
	otherWorkshop.CreateQuote(t, chosenQuote.RequestID)

	f.motorist.AcceptQuote(t, chosenQuote.ID)

	assert.Equal(t, openapi.QuoteStatusAccepted, listQuotes(t, f.workshop, chosenQuote.RequestID)[0].Status)
	assert.Equal(t, openapi.QuoteStatusDeclined, listQuotes(t, otherWorkshop, chosenQuote.RequestID)[0].Status)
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
}

func TestWorkshopThatLostApprovalCanFinishItsJob(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	f.RevokeApproval(t, f.workshop)

	assert.Equal(t, collected, f.workshop.MoveJob(t, job.ID, inProgress, ready, collected).Status)
}
