package repair

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormatPriceGroupsThousandsAndOmitsZeroCents(t *testing.T) {
	for cents, expectedText := range map[int]string{
		0: "S$0", 105: "S$1.05", 25000: "S$250", 125050: "S$1,250.50", 10000000: "S$100,000", 210000000: "S$2,100,000",
	} {
		assert.Equal(t, expectedText, formatPrice(cents))
	}
}

func TestTruncateTextCountsCodePoints(t *testing.T) {
	assert.Equal(t, "换油换", truncateText("换油换", 3))
	assert.Equal(t, "换油…", truncateText("换油换油", 3))
}
