package content_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

const starterArticleCount = 9

func listArticles(t *testing.T, server *testserver.Server, query string) openapi.ArticlePage {
	t.Helper()
	return testserver.Decode[openapi.ArticlePage](t, server.NewClient().Get(t, "/articles"+query))
}

// createArticle returns the path of a new article.
func createArticle(t *testing.T, server *testserver.Server, publishedAt *time.Time) string {
	t.Helper()
	id := uuid.New()
	server.ExecSQL(t, `INSERT INTO articles (id, category, title, summary, body, published_at)
		VALUES (?, 'news', 'Title', 'Summary', 'Body', ?)`, id, publishedAt)
	return "/articles/" + id.String()
}

func TestCategoryFilterReturnsItsThreeStarterArticles(t *testing.T) {
	server := testserver.Start(t)

	for _, category := range []openapi.ArticleCategory{openapi.ArticleCategoryAdvice, openapi.ArticleCategoryNews, openapi.ArticleCategoryQa} {
		var actualCategories []openapi.ArticleCategory
		for _, article := range listArticles(t, server, "?category="+string(category)).Items {
			actualCategories = append(actualCategories, article.Category)
		}

		assert.Equal(t, []openapi.ArticleCategory{category, category, category}, actualCategories)
	}
}

func TestUnknownCategoryIsRefused(t *testing.T) {
	client := testserver.Start(t).NewClient()

	client.Get(t, "/articles?category=gossip").RequireError(t, http.StatusUnprocessableEntity)
}

func TestNewestArticleIsListedFirst(t *testing.T) {
	server := testserver.Start(t)
	path := createArticle(t, server, new(server.Clock.Now()))

	article := testserver.Decode[openapi.Article](t, server.NewClient().Get(t, path))

	assert.Equal(t, article, listArticles(t, server, "").Items[0])
}

func TestPagesHoldEachArticleOnceWhenTimesAreEqual(t *testing.T) {
	server := testserver.Start(t)
	server.ExecSQL(t, "UPDATE articles SET published_at = ?", server.Clock.Now())

	firstPage := listArticles(t, server, "?limit=5")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := listArticles(t, server, "?limit=5&cursor="+*firstPage.NextCursor)

	assert.Equal(t, listArticles(t, server, "").Items, append(firstPage.Items, secondPage.Items...))
}

func TestArticleWithFuturePublishedAtIsHidden(t *testing.T) {
	server := testserver.Start(t)

	path := createArticle(t, server, new(server.Clock.Now().Add(time.Hour)))

	server.NewClient().Get(t, path).RequireError(t, http.StatusNotFound)
	assert.Len(t, listArticles(t, server, "").Items, starterArticleCount)
}

func TestScheduledArticleAppearsAtItsTime(t *testing.T) {
	server := testserver.Start(t)
	publishedAt := server.Clock.Now().Add(time.Hour)
	path := createArticle(t, server, &publishedAt)

	server.Clock.Set(publishedAt)

	server.NewClient().Get(t, path).RequireStatus(t, http.StatusOK)
}

func TestDraftIsHidden(t *testing.T) {
	server := testserver.Start(t)

	path := createArticle(t, server, nil)

	server.NewClient().Get(t, path).RequireError(t, http.StatusNotFound)
}

func TestBodyWithRawHTMLIsRefused(t *testing.T) {
	server := testserver.Start(t)

	for _, body := range []string{"<script>alert(1)</script>", `<img src="a.png">`, "One<br/>two"} {
		err := server.DB.Exec("UPDATE articles SET body = ?", body).Error

		assert.True(t, database.ViolatesConstraint(err, "articles_body_has_no_html"), "body %q: %v", body, err)
	}
}

func TestAngleBracketsInProseAndAutolinksAreAccepted(t *testing.T) {
	server := testserver.Start(t)

	err := server.DB.Exec("UPDATE articles SET body = ?", "Tread < 3 mm, age > 6 years. See <https://example.com>.").Error

	assert.NoError(t, err)
}

func TestCoverURLWithoutHTTPSIsRefused(t *testing.T) {
	server := testserver.Start(t)

	err := server.DB.Exec("UPDATE articles SET cover_url = 'http://example.com/cover.jpg'").Error

	assert.True(t, database.ViolatesConstraint(err, "articles_cover_url_is_https"), "error: %v", err)
}
