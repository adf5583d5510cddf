package account_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

const plate = "SJB8812K"

// history is a motorist and a workshop owner who have used every feature that stores personal data.
type history struct {
	server             *testserver.Server
	motorist, workshop *testserver.Client
	vehicle            openapi.Vehicle
	thread             openapi.Thread
	// jobs holds a collected, a cancelled, a ready and a booked job.
	jobs []openapi.Job
	// motoristData and workshopData list each side's personal values, with the id of each upload.
	motoristData, workshopData []string
}

func createHistory(t *testing.T) *history {
	t.Helper()
	server := testserver.Start(t)
	h := &history{server: server, motorist: server.CreateMotorist(t), workshop: server.CreateWorkshop(t, fields{"phone": "8765 4321"})}
	h.motoristData = []string{"Mei Lin", *h.motorist.User.Email, "91234567", plate, "motorist text", "103.84321", h.motorist.RegisterPushToken(t)}
	h.workshop.Put(t, "/me", fields{"displayName": "Ah Seng"}).RequireStatus(t, http.StatusOK)
	h.workshopData = []string{"Ah Seng", *h.workshop.User.Email, "87654321", "workshop text", h.workshop.RegisterPushToken(t)}
	changeContact(t, server, h.motorist, phoneNumber).RequireStatus(t, http.StatusOK)
	changeContact(t, server, h.workshop, "+6587654321").RequireStatus(t, http.StatusOK)
	roadTaxExpiry := calendar.ToDate(server.Clock.Now()).AddDate(0, 0, 7)
	h.vehicle = h.motorist.CreateVehicle(t, fields{"plate": plate, "roadTaxExpiry": roadTaxExpiry.Format(time.DateOnly)})
	require.NoError(t, server.Reminders.SendReminders(t.Context()))

	h.motorist.Put(t, driverProfilePath, fields{"licenceValidity": "motorist text: licence"}).RequireStatus(t, http.StatusOK)
	h.motorist.Put(t, "/favourites/"+h.workshop.WorkshopID().String(), nil).RequireStatus(t, http.StatusNoContent)
	record := fields{"date": "2020-01-01", "workDone": "motorist text: record"}
	h.motorist.Post(t, fmt.Sprintf("/vehicles/%s/service-records", h.vehicle.ID), record).RequireStatus(t, http.StatusCreated)
	uploadPhoto(t, h.motorist, &h.motoristData)
	h.createJobs(t)

	openRequest := h.createRequest(t)
	h.workshop.CreateQuote(t, openRequest.ID)
	h.thread = h.motorist.OpenThread(t, fields{"workshopId": h.workshop.WorkshopID(), "requestId": openRequest.ID})
	h.motorist.ConnectSocket(t).SendMessage(t, h.thread.ID, "motorist text: message", fields{"photoUrl": uploadPhoto(t, h.motorist, &h.motoristData)})
	h.workshop.ConnectSocket(t).SendMessage(t, h.thread.ID, "workshop text: message", fields{"photoUrl": uploadPhoto(t, h.workshop, &h.workshopData)})

	report := fields{"subjectType": "workshop", "subjectId": h.workshop.WorkshopID(), "reason": "other", "details": "motorist text: report"}
	h.motorist.Post(t, "/reports", report).RequireStatus(t, http.StatusCreated)
	report = fields{"subjectType": "request", "subjectId": openRequest.ID, "reason": "other", "details": "workshop text: report"}
	h.workshop.Post(t, "/reports", report).RequireStatus(t, http.StatusCreated)
	testserver.Decode[openapi.Block](t, h.motorist.Post(t, "/blocks", fields{"partyId": server.CreateWorkshop(t).WorkshopID()}))
	return h
}

func (h *history) createRequest(t *testing.T) openapi.RepairRequest {
	t.Helper()
	return h.motorist.CreateRequest(t, fields{
		"vehicleId": h.vehicle.ID, "description": "motorist text: request", "lat": 1.35, "lng": 103.84321,
		"photoUrls": []string{uploadPhoto(t, h.motorist, &h.motoristData)},
	})
}

func (h *history) createJobs(t *testing.T) {
	t.Helper()
	for range 4 {
		h.jobs = append(h.jobs, h.motorist.AcceptQuote(t, h.workshop.CreateQuote(t, h.createRequest(t).ID).ID))
	}
	collectedJob, cancelledJob, readyJob := h.jobs[0], h.jobs[1], h.jobs[2]
	changeOrder := fields{"description": "Brake fluid", "priceCents": 8000, "photoUrl": uploadPhoto(t, h.workshop, &h.workshopData)}
	h.workshop.Post(t, fmt.Sprintf("/jobs/%s/change-orders", collectedJob.ID), changeOrder).RequireStatus(t, http.StatusCreated)
	h.workshop.MoveJob(t, collectedJob.ID, openapi.JobStatusInProgress, openapi.JobStatusReady, openapi.JobStatusCollected)
	rating := fields{"stars": 4, "comment": "motorist text: rating"}
	testserver.Decode[any](t, h.motorist.Post(t, fmt.Sprintf("/jobs/%s/rating", collectedJob.ID), rating))
	cancellation := fields{"status": "cancelled", "reason": "motorist text: reason"}
	h.motorist.Post(t, fmt.Sprintf("/jobs/%s/status", cancelledJob.ID), cancellation).RequireStatus(t, http.StatusOK)
	h.workshop.MoveJob(t, readyJob.ID, openapi.JobStatusInProgress, openapi.JobStatusReady)
}

// uploadPhoto returns the URL of a new upload, and appends its id to personalData.
func uploadPhoto(t *testing.T, client *testserver.Client, personalData *[]string) string {
	t.Helper()
	url := client.UploadPhoto(t)
	*personalData = append(*personalData, strings.TrimPrefix(url, "/uploads/"))
	return url
}
