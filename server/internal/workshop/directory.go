package workshop

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// DirectoryFilter selects and orders approved workshops.
type DirectoryFilter struct {
	// Search holds words that the name must all contain, in any case and order.
	Search string
	// ServiceID is "" for every service.
	ServiceID string
	// IsByDistance orders by distance from Lat and Lng instead of by rating.
	IsByDistance bool
	Lat, Lng     *float64
}

type ratingKey struct {
	Average float64   `json:"a"`
	Count   int32     `json:"c"`
	ID      uuid.UUID `json:"id"`
}

type distanceKey struct {
	Distance float64   `json:"d"`
	ID       uuid.UUID `json:"id"`
}

// distanceSQL takes a longitude and a latitude, and gives a planar distance in degrees, which the workshops_by_position
// index can order. At Singapore's latitude it is proportional to the haversine distance within 0.04%.
const distanceSQL = `(point(lng, lat) <-> point(?, ?))`

// wildcardEscaper makes LIKE match a user's text literally.
var wildcardEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

// ListDirectory returns a page of approved workshops.
func (service *Service) ListDirectory(
	ctx context.Context, actor model.Actor, filter DirectoryFilter, pageRequest database.PageRequest,
) (database.Page[Listing], error) {
	if err := actor.RequireRegistered(); err != nil {
		return database.Page[Listing]{}, err
	}
	if err := validateDirectoryFilter(filter); err != nil {
		return database.Page[Listing]{}, err
	}
	query := service.db.WithContext(ctx).Table("workshops").Where("approved")
	for word := range strings.FieldsSeq(filter.Search) {
		query = query.Where("lower(name) LIKE lower(?)", "%"+wildcardEscaper.Replace(word)+"%")
	}
	if filter.ServiceID != "" {
		query = query.Where("? = ANY (services)", filter.ServiceID)
	}
	if filter.IsByDistance {
		return findNearestFirst(query, actor, *filter.Lat, *filter.Lng, pageRequest)
	}
	return findBestRatedFirst(query, actor, pageRequest)
}

func validateDirectoryFilter(filter DirectoryFilter) error {
	if filter.ServiceID != "" && catalog.GetServiceName(filter.ServiceID) == "" {
		return apperror.InvalidField("service", "Choose a service from the list.")
	}
	if filter.IsByDistance && (filter.Lat == nil || filter.Lng == nil) {
		return apperror.InvalidField("sort", "Sorting by distance needs your location.")
	}
	return nil
}

// findBestRatedFirst counts an unrated workshop as 0, which sorts it last.
func findBestRatedFirst(query *gorm.DB, actor model.Actor, pageRequest database.PageRequest) (database.Page[Listing], error) {
	if pageRequest.Cursor != nil {
		key, err := database.DecodeCursor[ratingKey](*pageRequest.Cursor)
		if err != nil {
			return database.Page[Listing]{}, err
		}
		query = query.Where("(coalesce(rating_avg, 0), rating_count, id) < (?, ?, ?)", key.Average, key.Count, key.ID)
	}
	query = query.Select(listingColumns, actor.UserID).Order("coalesce(rating_avg, 0) DESC, rating_count DESC, id DESC")
	return database.FindPage(query, pageRequest, func(row Listing) ratingKey {
		key := ratingKey{Count: int32(row.RatingCount), ID: row.ID}
		if row.RatingAvg != nil {
			key.Average = *row.RatingAvg
		}
		return key
	})
}

func findNearestFirst(query *gorm.DB, actor model.Actor, lat, lng float64, pageRequest database.PageRequest) (database.Page[Listing], error) {
	if pageRequest.Cursor != nil {
		key, err := database.DecodeCursor[distanceKey](*pageRequest.Cursor)
		if err != nil {
			return database.Page[Listing]{}, err
		}
		query = query.Where("("+distanceSQL+", id) > (?, ?)", lng, lat, key.Distance, key.ID)
	}
	// The index cannot break ties by id, so the inner query takes a page with its ties and the outer one orders them.
	nearestRows := query.Select("*, "+distanceSQL+" AS distance", lng, lat).Order("distance")
	pageQuery := query.Session(&gorm.Session{NewDB: true}).
		Table("(? FETCH FIRST (?) ROWS WITH TIES) AS workshops", nearestRows, pageRequest.Size()+1).
		Select(listingColumns, actor.UserID).Order("distance, id")
	return database.FindPage(pageQuery, pageRequest, func(row Listing) distanceKey {
		return distanceKey{Distance: row.Distance, ID: row.ID}
	})
}
