package repair

import (
	"fmt"

	"github.com/google/uuid"

	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/notification"
)

var declineReasons = map[model.RequestStatus]string{
	model.RequestAccepted:  "The motorist chose another workshop.",
	model.RequestCancelled: "The motorist cancelled the request.",
	model.RequestExpired:   "The request expired.",
}

// buildRequesterNotification builds a notification that opens request for its motorist.
func buildRequesterNotification(request model.Request, kind model.NotificationKind, title, body string) model.Notification {
	return model.Notification{
		UserID: &request.MotoristID, Kind: kind, Title: title, Body: body, SubjectType: model.SubjectRequest, SubjectID: &request.ID,
	}
}

func buildQuoteReceivedNotification(request model.Request, quote model.Quote, workshop model.Workshop) model.Notification {
	return buildRequesterNotification(request, "quote_received", "New quote: "+formatPrice(quote.PriceCents),
		fmt.Sprintf("%s can do the work on %s in about %s.", workshop.Name, getPlate(request), formatCount(quote.EstHours, "hour")))
}

func buildRequestExpiredNotification(request model.Request) model.Notification {
	return buildRequesterNotification(request, "request_expired", "Your request has expired",
		fmt.Sprintf("%s for %s is no longer open for quotes. Post it again if you still need the work.", getWorkName(request), getPlate(request)))
}

// buildQuoteDeclinedNotification holds nothing that the motorist typed, since the recipient may not see the plate.
func buildQuoteDeclinedNotification(request model.Request, status model.RequestStatus, quote model.Quote) model.Notification {
	return model.Notification{
		WorkshopID: &quote.WorkshopID,
		Kind:       "quote_declined",
		Title:      fmt.Sprintf("Your %s quote was not taken up", formatPrice(quote.PriceCents)),
		Body: fmt.Sprintf("%s · %s. %s",
			getWorkName(request), catalog.GetAreaName(request.Area), declineReasons[status]),
		SubjectType: model.SubjectRequest,
		SubjectID:   &request.ID,
	}
}

func buildNewRequestsNotification(workshopID uuid.UUID, requestCount int) model.Notification {
	return model.Notification{
		WorkshopID:  &workshopID,
		Kind:        notification.KindNewRequests,
		Title:       formatCount(requestCount, "new request") + " in your areas",
		Body:        "Take a look and send a quote.",
		SubjectType: model.SubjectOpenRequests,
	}
}
