package notification_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pitkaki/server/dev/fake"
	"pitkaki/server/internal/app"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/notification"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

type fields = testserver.Fields

// pushSenderFunc adapts a function to notification.PushSender.
type pushSenderFunc func(push notification.Push) error

func (send pushSenderFunc) Send(_ context.Context, push notification.Push) error { return send(push) }

// withGateway calls respond for each push, and records the push in server.Pushes when it returns nil.
func withGateway(respond pushSenderFunc) testserver.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) {
		recorder := dependencies.Push.(*fake.PushSender)
		dependencies.Push = pushSenderFunc(func(push notification.Push) error {
			if err := respond(push); err != nil {
				return err
			}
			return recorder.Send(context.Background(), push)
		})
	}
}

func buildNotification(user *testserver.Client, title string) model.Notification {
	return model.Notification{
		UserID: &user.User.ID, Kind: "job_ready", Title: title, Body: "Collect it today.",
		SubjectType: model.SubjectJob, SubjectID: new(uuid.New()),
	}
}

func buildThreadNotification(user *testserver.Client, title string, threadID uuid.UUID) model.Notification {
	return model.Notification{UserID: &user.User.ID, Kind: "message", Title: title, SubjectType: model.SubjectThread, SubjectID: &threadID}
}

func buildWorkshopNotification(workshopID uuid.UUID, kind model.NotificationKind) model.Notification {
	return model.Notification{WorkshopID: &workshopID, Kind: kind, Title: "For all staff", SubjectType: model.SubjectOpenRequests}
}

// createNotifications returns rows with their ids.
func createNotifications(t *testing.T, server *testserver.Server, rows ...model.Notification) []model.Notification {
	t.Helper()
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error { return notification.Create(tx, rows...) }))
	return rows
}

func getInbox(t *testing.T, user *testserver.Client) openapi.NotificationPage {
	t.Helper()
	return testserver.Decode[openapi.NotificationPage](t, user.Get(t, "/notifications"))
}

func listTitles(inbox openapi.NotificationPage) []string {
	var titles []string
	for _, item := range inbox.Items {
		titles = append(titles, item.Title)
	}
	return titles
}

func listTokens(pushes []notification.Push) []string {
	var tokens []string
	for _, push := range pushes {
		tokens = append(tokens, push.Token)
	}
	return tokens
}
