package wire

import (
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/moderation"
	"pitkaki/server/internal/openapi"
)

// FromReportInput converts a request body.
func FromReportInput(input openapi.ReportInput) moderation.ReportInput {
	return moderation.ReportInput{
		SubjectType: model.ReportSubjectType(input.SubjectType),
		SubjectID:   input.SubjectID,
		Reason:      string(input.Reason),
		Details:     GetOrDefault(input.Details, ""),
	}
}

// ToReport converts a report for its author.
func ToReport(row model.Report) openapi.Report {
	return openapi.Report{
		ID:          row.ID,
		SubjectType: openapi.ReportSubjectType(row.SubjectType),
		SubjectID:   row.SubjectID,
		Reason:      openapi.ReportReason(row.Reason),
		CreatedAt:   row.CreatedAt,
	}
}

// ToBlock converts a block for the side that made it.
func ToBlock(row moderation.NamedBlock) openapi.Block {
	return openapi.Block{ID: row.ID, MotoristID: row.MotoristID, WorkshopID: row.WorkshopID, Name: row.Name, CreatedAt: row.CreatedAt}
}
