package workshop

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// Listing is a workshop as one user sees it in a list.
type Listing struct {
	model.Workshop
	IsFavourite bool
	// Distance and FavouritedAt are sort keys, each read only by the list that it orders.
	Distance     float64
	FavouritedAt time.Time
}

// Profile is a Listing with the figures that only its own page shows.
type Profile struct {
	Listing
	// StarCounts holds the number of ratings with 1 to 5 stars.
	StarCounts  [5]int
	TrackRecord *TrackRecord
}

// listingColumns takes the viewer's user id.
const listingColumns = `workshops.*,
	EXISTS (SELECT FROM favourites WHERE user_id = ? AND workshop_id = workshops.id) AS is_favourite`

// GetProfile returns a workshop that the actor may see.
func (service *Service) GetProfile(ctx context.Context, actor model.Actor, id uuid.UUID) (Profile, error) {
	if err := actor.RequireRegistered(); err != nil {
		return Profile{}, err
	}
	return loadProfile(service.db.WithContext(ctx), actor, id)
}

// GetOwnProfile returns the actor's workshop.
func (service *Service) GetOwnProfile(ctx context.Context, actor model.Actor) (Profile, error) {
	if err := actor.RequireWorkshopRole(); err != nil {
		return Profile{}, err
	}
	return loadProfile(service.db.WithContext(ctx), actor, actor.WorkshopID)
}

// ListServedAreas returns the area ids of the actor's workshop.
func (service *Service) ListServedAreas(ctx context.Context, actor model.Actor) ([]string, error) {
	query := service.db.WithContext(ctx).Select("areas").Where("id = ?", actor.WorkshopID)
	workshop, err := database.TakeRow[model.Workshop](query, "workshop")
	return workshop.Areas, err
}

func loadProfile(db *gorm.DB, actor model.Actor, id uuid.UUID) (Profile, error) {
	listing, err := takeVisibleListing(db, actor, id)
	if err != nil {
		return Profile{}, err
	}
	starCounts, err := countStars(db, id)
	if err != nil {
		return Profile{}, err
	}
	trackRecord, err := calculateTrackRecord(db, id)
	return Profile{Listing: listing, StarCounts: starCounts, TrackRecord: trackRecord}, err
}

// takeVisibleListing hides an unapproved workshop from everyone but its staff and the motorists who booked it.
func takeVisibleListing(db *gorm.DB, actor model.Actor, id uuid.UUID) (Listing, error) {
	query := db.Table("workshops").Select(listingColumns, actor.UserID).
		Where("id = ?", id).
		Where("(approved OR id = ? OR EXISTS (SELECT FROM jobs WHERE motorist_id = ? AND workshop_id = workshops.id))",
			actor.WorkshopID, actor.UserID)
	return database.TakeRow[Listing](query, "workshop")
}
