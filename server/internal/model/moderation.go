package model

import (
	"time"

	"github.com/google/uuid"
)

// ReportSubjectType names the table of a report's subject.
type ReportSubjectType string

// The values of ReportSubjectType.
const (
	ReportMessage  ReportSubjectType = "message"
	ReportRequest  ReportSubjectType = "request"
	ReportReview   ReportSubjectType = "review"
	ReportWorkshop ReportSubjectType = "workshop"
)

// Report is a user's complaint, which the operator reads.
type Report struct {
	ID          uuid.UUID
	ReporterID  uuid.UUID
	SubjectType ReportSubjectType
	SubjectID   uuid.UUID
	Reason      string
	Details     string
	CreatedAt   time.Time
	ResolvedAt  *time.Time
}

// Block stops chat and new quotes between a motorist and a workshop. Only the side in BlockerRole can undo it.
type Block struct {
	ID          uuid.UUID
	MotoristID  uuid.UUID
	WorkshopID  uuid.UUID
	BlockerRole Role
	CreatedAt   time.Time
}
