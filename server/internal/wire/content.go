package wire

import (
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
)

// ToHotline converts a hotline.
func ToHotline(row model.Hotline) openapi.Hotline {
	return openapi.Hotline{
		ID:        row.ID,
		Group:     openapi.HotlineGroup(row.Category),
		Label:     row.Label,
		Number:    row.Number,
		Note:      row.Note,
		SortOrder: row.SortOrder,
	}
}

// ToArticle converts a published article.
func ToArticle(row model.Article) openapi.Article {
	return openapi.Article{
		ID:          row.ID,
		Category:    openapi.ArticleCategory(row.Category),
		Title:       row.Title,
		Summary:     row.Summary,
		Body:        row.Body,
		CoverURL:    row.CoverURL,
		PublishedAt: row.PublishedAt,
	}
}
