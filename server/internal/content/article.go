package content

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// ListArticles returns published articles, newest first. A nil category selects all of them.
func (service *Service) ListArticles(ctx context.Context, category *string, pageRequest database.PageRequest) (database.Page[model.Article], error) {
	query := service.selectPublished(ctx)
	if category != nil {
		query = query.Where("category = ?", *category)
	}
	return database.FindNewestFirst(query, pageRequest, "published_at", "id", func(article model.Article) database.TimeKey {
		return database.TimeKey{Time: article.PublishedAt, ID: article.ID}
	})
}

// GetArticle returns a published article.
func (service *Service) GetArticle(ctx context.Context, id uuid.UUID) (model.Article, error) {
	return database.TakeRow[model.Article](service.selectPublished(ctx).Where("id = ?", id), "article")
}

// selectPublished excludes scheduled articles, and drafts, whose published_at is NULL.
func (service *Service) selectPublished(ctx context.Context) *gorm.DB {
	return service.db.WithContext(ctx).Where("published_at <= ?", service.clock.Now())
}
