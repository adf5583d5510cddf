package workshop

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const minTrackRecordJobCount = 5

// TrackRecord counts a workshop's collected jobs.
type TrackRecord struct {
	JobCount int
	// BilledAsQuotedCount counts final prices of at most the accepted quote, without change orders.
	BilledAsQuotedCount int
	// OnTimeCount counts jobs that were ready within the agreed hours. A revised estimate does not move that deadline.
	OnTimeCount int
}

// The join repeats what every job's quote satisfies, so that the index quotes_track_record applies.
const trackRecordQuery = `SELECT count(*) AS job_count,
		count(*) FILTER (WHERE jobs.final_price_cents <= quotes.price_cents) AS billed_as_quoted_count,
		count(*) FILTER (WHERE jobs.ready_at <= jobs.started_at + make_interval(hours => jobs.agreed_hours)) AS on_time_count
	FROM jobs
	JOIN quotes ON quotes.id = jobs.quote_id AND quotes.workshop_id = jobs.workshop_id AND quotes.status = 'accepted'
	WHERE jobs.workshop_id = ? AND jobs.status = 'collected'`

// calculateTrackRecord returns nil below minTrackRecordJobCount.
func calculateTrackRecord(db *gorm.DB, workshopID uuid.UUID) (*TrackRecord, error) {
	var record TrackRecord
	if err := db.Raw(trackRecordQuery, workshopID).Scan(&record).Error; err != nil {
		return nil, fmt.Errorf("count collected jobs of workshop %s: %w", workshopID, err)
	}
	if record.JobCount < minTrackRecordJobCount {
		return nil, nil
	}
	return &record, nil
}
