package model

import (
	"time"

	"github.com/google/uuid"
)

// Hotline is a number on the S.O.S. screen. Category is the API's group, which is a reserved word in SQL.
type Hotline struct {
	ID        uuid.UUID
	Category  string
	Label     string
	Number    string
	Note      *string
	SortOrder int
}

// Article is a published article. Body is Markdown.
type Article struct {
	ID          uuid.UUID
	Category    string
	Title       string
	Summary     string
	Body        string
	CoverURL    *string
	PublishedAt time.Time
}
