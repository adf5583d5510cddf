package repair

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/model"
)

// The outer join yields one row of NULLs for an accessible request with no quotes, and no row for an inaccessible one.
const requestQuotesSQL = `SELECT requests.status, requests.expires_at,
		quotes.id, quotes.workshop_id, quotes.price_cents, quotes.est_hours, quotes.note, quotes.valid_until,
		quotes.parts_cents, quotes.labour_cents, quotes.fees_cents, quotes.parts_grade, quotes.warranty_months,
		quotes.earliest_drop_off_date, quotes.status, quotes.created_at,
		workshops.name, workshops.address, workshops.lat, workshops.lng, workshops.rating_avg, workshops.rating_count
	FROM requests
	LEFT JOIN (quotes JOIN workshops ON workshops.id = quotes.workshop_id) ON quotes.request_id = requests.id AND %s
	WHERE requests.id = ? AND %s
	ORDER BY quotes.created_at DESC, quotes.id DESC`

// ListRequestQuotes returns a request's quotes, newest first. A workshop gets only its own. The motorist
// gets all but withdrawn quotes and the pending quotes of workshops that have lost approval.
//
// This is the most frequent read, so it makes one query and scans without reflection on structs.
func (service *Service) ListRequestQuotes(ctx context.Context, actor model.Actor, requestID uuid.UUID) ([]QuoteView, error) {
	if err := requireParty(actor); err != nil {
		return nil, err
	}
	now := service.clock.Now()
	quoteCondition, arguments := "quotes.workshop_id = ?", []any{actor.WorkshopID, requestID}
	if actor.Role == model.RoleMotorist {
		quoteCondition, arguments = "quotes.status <> 'withdrawn' AND (quotes.status <> 'pending' OR workshops.approved)", []any{requestID}
	}
	accessCondition, accessArguments := buildRequestAccessCondition(actor, now)
	statement := fmt.Sprintf(requestQuotesSQL, quoteCondition, accessCondition)
	rows, err := service.db.WithContext(ctx).Raw(statement, append(arguments, accessArguments...)...).Rows()
	if err != nil {
		return nil, fmt.Errorf("query quotes of request %s: %w", requestID, err)
	}
	defer rows.Close()

	views, err := scanQuoteViews(rows, requestID)
	switch {
	case err != nil:
		return nil, fmt.Errorf("scan quotes of request %s: %w", requestID, err)
	case len(views) == 0:
		return nil, apperror.NotFound("request")
	case views[0].ID == uuid.Nil:
		return nil, nil
	}
	for index := range views {
		views[index].prepareForViewer(actor, now)
	}
	return views, nil
}

func scanQuoteViews(rows *sql.Rows, requestID uuid.UUID) ([]QuoteView, error) {
	var views []QuoteView
	// Scan allocates a new value for each pointer field, so copies of view share nothing.
	view := QuoteView{Quote: model.Quote{RequestID: requestID}}
	workshop := &view.Workshop
	targets := []any{
		&view.Request.Status, &view.Request.ExpiresAt,
		&view.ID, &view.WorkshopID, allowNull(&view.PriceCents), allowNull(&view.EstHours), allowNull(&view.Note), allowNull(&view.ValidUntil),
		&view.PartsCents, &view.LabourCents, &view.FeesCents, &view.PartsGrade, &view.WarrantyMonths,
		&view.EarliestDropOffDate, allowNull(&view.Status), allowNull(&view.CreatedAt),
		allowNull(&workshop.Name), allowNull(&workshop.Address), allowNull(&workshop.Lat), allowNull(&workshop.Lng),
		&workshop.RatingAvg, allowNull(&workshop.RatingCount),
	}
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return nil, err
		}
		workshop.ID = view.WorkshopID
		views = append(views, view)
	}
	return views, rows.Err()
}

// allowNull returns a scanner that stores NULL in target as the zero value.
func allowNull[Value any](target *Value) sql.Scanner { return &nullScanner[Value]{target: target} }

type nullScanner[Value any] struct {
	target   *Value
	nullable sql.Null[Value]
}

func (scanner *nullScanner[Value]) Scan(source any) error {
	err := scanner.nullable.Scan(source)
	*scanner.target = scanner.nullable.V
	return err
}
