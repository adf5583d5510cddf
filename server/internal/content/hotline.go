package content

import (
	"context"
	"fmt"

	"pitkaki/server/internal/model"
)

// ListHotlines returns every hotline in display order.
func (service *Service) ListHotlines(ctx context.Context) ([]model.Hotline, error) {
	var hotlines []model.Hotline
	if err := service.db.WithContext(ctx).Order("category, sort_order, label").Find(&hotlines).Error; err != nil {
		return nil, fmt.Errorf("list hotlines: %w", err)
	}
	return hotlines, nil
}
