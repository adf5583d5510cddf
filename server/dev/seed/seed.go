// Package seed fills an empty development database with invented people, workshops and repairs.
// It calls the real API with the clock set back, so every row obeys the product's rules.
package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"time"

	"pitkaki/server/dev/fake"
	"pitkaki/server/internal/app"
	"pitkaki/server/internal/calendar"
)

// The test logins.
const (
	MotoristEmail           = "motorist@pitkaki.test"
	WorkshopEmail           = "workshop@pitkaki.test"
	StaffEmail              = "mechanic@pitkaki.test"
	UnapprovedWorkshopEmail = "new-workshop@pitkaki.test"
)

const day = 24 * time.Hour

// fields is a JSON object.
type fields map[string]any

// seeder keeps the first error and skips every later step, so that the scenarios read as plain lists.
type seeder struct {
	ctx       context.Context
	instance  *app.App
	clock     *fake.Clock
	codes     *fake.CodeSender
	startedAt time.Time
	err       error
}

type user struct {
	seeder     *seeder
	token      string
	workshopID any
}

// Run seeds the database of instance, unless it already has a user.
func Run(ctx context.Context, instance *app.App, clock *fake.Clock, codes *fake.CodeSender) error {
	var userCount int64
	if err := instance.DB.WithContext(ctx).Table("users").Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	s := &seeder{ctx: ctx, instance: instance, clock: clock, codes: codes, startedAt: clock.Now()}
	defer clock.Reset()

	s.setTimeAgo(365 * day)
	workshops := s.createWorkshops()
	customers := s.createCustomers()
	s.createReputations(workshops, customers)
	s.createWorkshopDay(workshops, customers)
	s.createMotorist(workshops)

	s.execSQL("UPDATE notifications SET read_at = created_at WHERE created_at < ?", s.startedAt.Add(-day))
	s.execSQL("INSERT INTO hotlines (category, label, number) VALUES ('valet', 'Test valet (does not connect)', '0000 0000')")
	if s.err != nil {
		return fmt.Errorf("seed the database (start again with `npm run dev -- --reset`): %w", s.err)
	}
	return nil
}

func (s *seeder) setTimeAgo(age time.Duration) { s.clock.Set(s.startedAt.Add(-age)) }

// formatDate returns the Singapore date dayOffset days from today.
func (s *seeder) formatDate(dayOffset int) string {
	return calendar.ToDate(s.startedAt).AddDate(0, 0, dayOffset).Format(time.DateOnly)
}

func (s *seeder) execSQL(statement string, arguments ...any) {
	if s.err == nil {
		s.err = s.instance.DB.WithContext(s.ctx).Exec(statement, arguments...).Error
	}
}

func (s *seeder) createUser(email, role, displayName string) *user {
	account := &user{seeder: s}
	account.post(fields{"contact": email}, "/auth/request-code")
	account.token, _ = account.post(fields{"contact": email, "code": s.codes.GetCode(email)}, "/auth/verify")["token"].(string)
	account.post(fields{"role": role, "displayName": displayName}, "/me/registration")
	return account
}

func (account *user) post(body fields, pathFormat string, ids ...any) fields {
	return account.call(http.MethodPost, body, fmt.Sprintf(pathFormat, ids...))
}

func (account *user) put(body fields, pathFormat string, ids ...any) fields {
	return account.call(http.MethodPut, body, fmt.Sprintf(pathFormat, ids...))
}

func (account *user) call(method string, body fields, path string) fields {
	s := account.seeder
	if s.err != nil {
		return nil
	}
	content, err := json.Marshal(body)
	if err != nil {
		s.err = err
		return nil
	}
	request := httptest.NewRequestWithContext(s.ctx, method, path, bytes.NewReader(content))
	request.Header.Set("Authorization", "Bearer "+account.token)
	response := httptest.NewRecorder()
	s.instance.Router.ServeHTTP(response, request)

	var result fields
	if response.Code >= http.StatusBadRequest {
		s.err = fmt.Errorf("%s %s gave %d: %s", method, path, response.Code, response.Body)
	} else if response.Body.Len() > 0 {
		s.err = json.Unmarshal(response.Body.Bytes(), &result)
	}
	return result
}
