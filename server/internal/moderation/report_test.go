package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func postReport(t *testing.T, reporter *testserver.Client, subjectType string, subjectID uuid.UUID) testserver.Response {
	t.Helper()
	return reporter.Post(t, "/reports", fields{"subjectType": subjectType, "subjectId": subjectID, "reason": "spam"})
}

func TestWorkshopReportsOpenRequest(t *testing.T) {
	server := testserver.Start(t)
	request := server.CreateMotorist(t).CreateRequest(t)

	postReport(t, server.CreateWorkshop(t), "request", request.ID).RequireStatus(t, http.StatusCreated)

	assert.Equal(t, 1, server.CountRows(t, "reports", "subject_id = ? AND reason = 'spam'", request.ID))
}

func TestMotoristCannotReportAnotherMotoristsRequest(t *testing.T) {
	server := testserver.Start(t)
	request := server.CreateMotorist(t).CreateRequest(t)

	postReport(t, server.CreateMotorist(t), "request", request.ID).RequireStatus(t, http.StatusNotFound)
}

func TestOnlyThreadsPartiesReportItsMessage(t *testing.T) {
	server := testserver.Start(t)
	motorist, workshop := server.CreateMotorist(t), server.CreateWorkshop(t)
	thread := motorist.OpenThread(t, fields{"workshopId": workshop.WorkshopID()})
	message := workshop.ConnectSocket(t).SendMessage(t, thread.ID, "Rude message")

	postReport(t, motorist, "message", message.ID).RequireStatus(t, http.StatusCreated)
	postReport(t, server.CreateMotorist(t), "message", message.ID).RequireStatus(t, http.StatusNotFound)
	postReport(t, server.CreateWorkshop(t), "message", message.ID).RequireStatus(t, http.StatusNotFound)
}

func TestReportOfUnknownSubjectIsNotFound(t *testing.T) {
	motorist := testserver.Start(t).CreateMotorist(t)

	for _, subjectType := range []string{"message", "request", "review", "workshop"} {
		postReport(t, motorist, subjectType, uuid.New()).RequireStatus(t, http.StatusNotFound)
	}
}

func TestSecondReportReopensTheFirst(t *testing.T) {
	server := testserver.Start(t)
	motorist, workshopID := server.CreateMotorist(t), server.CreateWorkshop(t).WorkshopID()
	firstReport := testserver.Decode[openapi.Report](t, postReport(t, motorist, "workshop", workshopID))
	server.ExecSQL(t, "UPDATE reports SET resolved_at = now()")

	secondReport := testserver.Decode[openapi.Report](t, postReport(t, motorist, "workshop", workshopID))

	assert.Equal(t, firstReport.ID, secondReport.ID)
	assert.Equal(t, 1, server.CountRows(t, "reports", "resolved_at IS NULL"))
}
