package vehicle

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// HistoryPage is one page of a vehicle's records. YearSpendCents covers the last 12 months of all pages.
type HistoryPage struct {
	database.Page[model.ServiceRecord]
	YearSpendCents int
}

// ListRecords returns the records of one of the actor's vehicles, latest service date first.
func (service *Service) ListRecords(ctx context.Context, actor model.Actor, vehicleID uuid.UUID, pageRequest database.PageRequest) (HistoryPage, error) {
	if _, err := service.GetVehicle(ctx, actor, vehicleID); err != nil {
		return HistoryPage{}, err
	}
	db := service.db.WithContext(ctx)
	page, err := database.FindNewestFirst(db.Where("vehicle_id = ?", vehicleID), pageRequest, "date", "id", getRecordKey)
	if err != nil {
		return HistoryPage{}, err
	}
	history := HistoryPage{Page: page}
	yearAgo := calendar.AddMonths(calendar.ToDate(service.clock.Now()), -12)
	err = db.Model(&model.ServiceRecord{}).Select("coalesce(sum(price_cents), 0)").
		Where("vehicle_id = ? AND date > ?", vehicleID, yearAgo).Scan(&history.YearSpendCents).Error
	if err != nil {
		return HistoryPage{}, fmt.Errorf("sum prices of vehicle %s: %w", vehicleID, err)
	}
	return history, nil
}

// GetRecord returns a record of one of the actor's vehicles.
func (service *Service) GetRecord(ctx context.Context, actor model.Actor, id uuid.UUID) (model.ServiceRecord, error) {
	if err := actor.RequireMotorist(); err != nil {
		return model.ServiceRecord{}, err
	}
	return takeOwnRecord(service.db.WithContext(ctx), actor, id)
}

func takeOwnRecord(db *gorm.DB, actor model.Actor, id uuid.UUID) (model.ServiceRecord, error) {
	query := db.Where("id = ? AND vehicle_id IN (SELECT id FROM vehicles WHERE owner_id = ?)", id, actor.UserID)
	return database.TakeRow[model.ServiceRecord](query, "entry")
}

func getRecordKey(record model.ServiceRecord) database.TimeKey {
	return database.TimeKey{Time: record.Date, ID: record.ID}
}
