package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
)

const defaultPageSize = 30

// PageRequest holds the cursor and limit parameters of a list call.
type PageRequest struct {
	Cursor *string
	Limit  *int
}

// Size returns the number of rows in a full page.
func (request PageRequest) Size() int {
	if request.Limit == nil {
		return defaultPageSize
	}
	return *request.Limit
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Row any] struct {
	Items      []Row
	NextCursor *string
}

// TimeKey is a row's position in a list that is ordered by time, then id.
type TimeKey struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"id"`
}

// FindNewestFirst pages query by keyset, descending on timeColumn and idColumn.
func FindNewestFirst[Row any](
	query *gorm.DB, request PageRequest, timeColumn, idColumn string, getKey func(Row) TimeKey,
) (Page[Row], error) {
	query, err := OrderNewestFirst(query, request, timeColumn, idColumn)
	if err != nil {
		return Page[Row]{}, err
	}
	return FindPage(query, request, getKey)
}

// OrderNewestFirst orders query descending on timeColumn and idColumn, and positions it after the cursor.
func OrderNewestFirst(query *gorm.DB, request PageRequest, timeColumn, idColumn string) (*gorm.DB, error) {
	if request.Cursor != nil {
		key, err := DecodeCursor[TimeKey](*request.Cursor)
		if err != nil {
			return nil, err
		}
		query = query.Where("("+timeColumn+", "+idColumn+") < (?, ?)", key.Time, key.ID)
	}
	return query.Order(timeColumn + " DESC, " + idColumn + " DESC"), nil
}

// FindPage runs query, which is already ordered and positioned after the cursor, and encodes the next cursor.
func FindPage[Row, Key any](query *gorm.DB, request PageRequest, getKey func(Row) Key) (Page[Row], error) {
	size := request.Size()
	var rows []Row
	if err := query.Limit(size + 1).Find(&rows).Error; err != nil {
		return Page[Row]{}, fmt.Errorf("load page of %T: %w", rows, err)
	}
	if len(rows) <= size {
		return Page[Row]{Items: rows}, nil
	}
	keyJSON, err := json.Marshal(getKey(rows[size-1]))
	if err != nil {
		return Page[Row]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Row]{Items: rows[:size], NextCursor: new(base64.RawURLEncoding.EncodeToString(keyJSON))}, nil
}

// DecodeCursor returns the key that FindPage encoded in cursor.
func DecodeCursor[Key any](cursor string) (Key, error) {
	var key Key
	keyJSON, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(keyJSON, &key) != nil {
		return key, apperror.InvalidField("cursor", "This list has changed. Refresh it.")
	}
	return key, nil
}
