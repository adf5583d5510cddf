package repair

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// maxWorkDoneLength is the contract's limit on workDone, in code points.
const maxWorkDoneLength = 1000

// JobView is a job with everything that its screens show.
type JobView struct {
	model.Job
	Request      model.Request       `gorm:"foreignKey:RequestID"`
	Quote        model.Quote         `gorm:"foreignKey:QuoteID"`
	Workshop     model.Workshop      `gorm:"foreignKey:WorkshopID"`
	Motorist     model.User          `gorm:"foreignKey:MotoristID"`
	Rating       *model.Rating       `gorm:"foreignKey:JobID"`
	ChangeOrders []model.ChangeOrder `gorm:"foreignKey:JobID"`
	Timeline     []model.JobMove     `gorm:"foreignKey:JobID"`
}

// TableName implements schema.Tabler.
func (JobView) TableName() string { return "jobs" }

// DefaultWorkDone returns the category and the approved extra work, as one text.
func (view JobView) DefaultWorkDone() string {
	items := []string{getWorkName(view.Request)}
	for _, changeOrder := range view.ChangeOrders {
		if changeOrder.Status == model.ChangeOrderApproved {
			items = append(items, changeOrder.Description)
		}
	}
	return truncateText(strings.Join(items, "; "), maxWorkDoneLength)
}

// JobGroup selects active or closed jobs.
type JobGroup string

// The values of JobGroup.
const (
	JobGroupActive JobGroup = "active"
	JobGroupClosed JobGroup = "closed"
)

// JobFilter narrows a list of jobs. An empty field matches all.
type JobFilter struct {
	Group  JobGroup
	Status model.JobStatus
}

// GetJob returns a job to which the actor is a party.
func (service *Service) GetJob(ctx context.Context, actor model.Actor, id uuid.UUID) (JobView, error) {
	if err := requireParty(actor); err != nil {
		return JobView{}, err
	}
	return takeJobView(service.db.WithContext(ctx).Where("jobs.id = ?", id), actor, service.clock.Now())
}

// ListJobs returns the actor's jobs, newest first.
func (service *Service) ListJobs(
	ctx context.Context, actor model.Actor, filter JobFilter, pageRequest database.PageRequest,
) (database.Page[JobView], error) {
	if err := requireParty(actor); err != nil {
		return database.Page[JobView]{}, err
	}
	query := selectJobViews(service.db.WithContext(ctx), actor)
	// An active status repeats the condition so that the partial index applies.
	if filter.Group == JobGroupActive || filter.Status.IsActive() {
		query = query.Where(activeJobCondition)
	}
	if filter.Group == JobGroupClosed {
		query = query.Where("NOT " + activeJobCondition)
	}
	if filter.Status != "" {
		query = query.Where("jobs.status = ?", filter.Status)
	}
	page, err := database.FindNewestFirst(query, pageRequest, "jobs.created_at", "jobs.id",
		func(view JobView) database.TimeKey { return database.TimeKey{Time: view.CreatedAt, ID: view.ID} })
	redactJobViews(page.Items, actor, service.clock.Now())
	return page, err
}

func selectJobViews(query *gorm.DB, actor model.Actor) *gorm.DB {
	return whereJobParty(query, actor).
		Joins("Request").Joins("Quote").Joins("Workshop").Joins("Motorist").Joins("Rating").
		Preload("ChangeOrders", func(query *gorm.DB) *gorm.DB { return query.Order("created_at, id") }).
		Preload("Timeline", func(query *gorm.DB) *gorm.DB { return query.Order("moved_at") })
}

func takeJobView(query *gorm.DB, actor model.Actor, now time.Time) (JobView, error) {
	view, err := database.TakeRow[JobView](selectJobViews(query, actor), "job")
	view.redact(actor, now)
	return view, err
}

func redactJobViews(views []JobView, actor model.Actor, now time.Time) {
	for index := range views {
		views[index].redact(actor, now)
	}
}
