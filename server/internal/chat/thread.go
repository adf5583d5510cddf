package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// ThreadDetail is a thread with its parties and request, as one viewer may see it.
type ThreadDetail struct {
	model.Thread
	// JobID is set when this thread's workshop has the request's job.
	JobID              *uuid.UUID
	MotoristName       string
	IsMotoristDeleted  bool
	WorkshopName       string
	IsWorkshopApproved bool
	IsWorkshopUnlisted bool
	// Category and Vehicle are set for a job thread.
	Category    *string
	Vehicle     model.VehicleSnapshot `gorm:"embedded;embeddedPrefix:vehicle_"`
	LastMessage *model.Message        `gorm:"-"`
}

// UnreadCounts holds the number of unread messages in each kind of thread.
type UnreadCounts struct{ Job, General int }

// ListThreads returns the actor's threads by latest message. A nil kind means both kinds.
func (service *Service) ListThreads(
	ctx context.Context, actor model.Actor, kind *model.ThreadKind, pageRequest database.PageRequest,
) (database.Page[ThreadDetail], error) {
	if err := actor.RequireRegistered(); err != nil {
		return database.Page[ThreadDetail]{}, err
	}
	db := service.db.WithContext(ctx)
	query := selectThreadDetails(db, actor).Where("threads.hidden_from_role IS DISTINCT FROM ?", actor.Role)
	if kind != nil {
		query = query.Where("threads.kind = ?", *kind)
	}
	page, err := database.FindNewestFirst(query, pageRequest, "threads.last_message_at", "threads.id",
		func(thread ThreadDetail) database.TimeKey {
			return database.TimeKey{Time: thread.LastMessageAt, ID: thread.ID}
		})
	if err != nil {
		return page, err
	}
	return page, prepareThreadDetails(db, actor, page.Items)
}

// GetThread returns one of the actor's threads.
func (service *Service) GetThread(ctx context.Context, actor model.Actor, id uuid.UUID) (ThreadDetail, error) {
	if err := actor.RequireRegistered(); err != nil {
		return ThreadDetail{}, err
	}
	db := service.db.WithContext(ctx)
	thread, err := takeThreadDetail(db, actor, id)
	if err != nil {
		return thread, err
	}
	threads := []ThreadDetail{thread}
	err = prepareThreadDetails(db, actor, threads)
	return threads[0], err
}

// GetUnreadCounts counts the messages that the actor's side has not read.
func (service *Service) GetUnreadCounts(ctx context.Context, actor model.Actor) (UnreadCounts, error) {
	if err := actor.RequireRegistered(); err != nil {
		return UnreadCounts{}, err
	}
	column := columnsByRole[actor.Role].unreadCount
	var counts UnreadCounts
	err := whereParticipant(service.db.WithContext(ctx).Table("threads"), actor).Where(column + " > 0").
		Select(fmt.Sprintf(`coalesce(sum(%[1]s) FILTER (WHERE kind = 'job'), 0) AS job,
			coalesce(sum(%[1]s) FILTER (WHERE kind = 'general'), 0) AS general`, column)).
		Scan(&counts).Error
	if err != nil {
		return counts, fmt.Errorf("count unread messages: %w", err)
	}
	return counts, nil
}

func selectThreadDetails(db *gorm.DB, actor model.Actor) *gorm.DB {
	return whereParticipant(db.Table("threads"), actor).
		Select(`threads.*, jobs.id AS job_id,
			users.display_name AS motorist_name, users.deleted_at IS NOT NULL AS is_motorist_deleted,
			workshops.name AS workshop_name, workshops.approved AS is_workshop_approved,
			workshops.unlisted_at IS NOT NULL AS is_workshop_unlisted,
			requests.category, requests.vehicle_plate, requests.vehicle_make, requests.vehicle_model,
			requests.vehicle_year, requests.vehicle_mileage_km`).
		Joins(`JOIN users ON users.id = threads.motorist_id
			JOIN workshops ON workshops.id = threads.workshop_id
			LEFT JOIN requests ON requests.id = threads.request_id
			LEFT JOIN jobs ON jobs.request_id = threads.request_id AND jobs.workshop_id = threads.workshop_id`)
}

func takeThreadDetail(db *gorm.DB, actor model.Actor, id uuid.UUID) (ThreadDetail, error) {
	return database.TakeRow[ThreadDetail](selectThreadDetails(db, actor).Where("threads.id = ?", id), "chat")
}

func takeThread(db *gorm.DB, actor model.Actor, id uuid.UUID) (model.Thread, error) {
	return database.TakeRow[model.Thread](whereParticipant(db, actor).Where("threads.id = ?", id), "chat")
}

// prepareThreadDetails redacts threads for actor and adds their last messages.
func prepareThreadDetails(db *gorm.DB, actor model.Actor, threads []ThreadDetail) error {
	for index := range threads {
		threads[index].redact(actor)
	}
	return loadLastMessages(db, threads)
}

// loadLastMessages sets LastMessage on each of threads, in one query.
func loadLastMessages(db *gorm.DB, threads []ThreadDetail) error {
	threadIDs := make(pq.StringArray, len(threads))
	threadsByID := make(map[uuid.UUID]*ThreadDetail, len(threads))
	for index := range threads {
		threadIDs[index] = threads[index].ID.String()
		threadsByID[threads[index].ID] = &threads[index]
	}
	var messages []model.Message
	err := db.Raw(`SELECT latest.* FROM unnest(CAST(? AS uuid[])) AS listed (id), LATERAL (
			SELECT * FROM messages WHERE thread_id = listed.id ORDER BY sequence DESC LIMIT 1
		) AS latest`, threadIDs).Scan(&messages).Error
	if err != nil {
		return fmt.Errorf("load last messages of %d threads: %w", len(threads), err)
	}
	for _, message := range messages {
		threadsByID[message.ThreadID].LastMessage = &message
	}
	return nil
}
