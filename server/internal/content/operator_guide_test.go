package content_test

import (
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

const sqlFence = "```sql\n"

func readGuide(t *testing.T) string {
	t.Helper()
	guide, err := os.ReadFile("../../../docs/operations.md")
	require.NoError(t, err)
	return string(guide)
}

// readGuideSQL returns the first statement after heading in the operator's guide.
func readGuideSQL(t *testing.T, heading string) string {
	t.Helper()
	_, section, hasHeading := strings.Cut(readGuide(t), "### "+heading+"\n")
	require.True(t, hasHeading, "docs/operations.md has no heading %q", heading)
	_, block, _ := strings.Cut(section, sqlFence)
	statement, _, _ := strings.Cut(block, "```")
	return statement
}

func runGuideSQL(t *testing.T, server *testserver.Server, headings ...string) {
	t.Helper()
	for _, heading := range headings {
		server.ExecSQL(t, readGuideSQL(t, heading))
	}
}

// runGuideSQLWithID replaces the statement's example id with id.
func runGuideSQLWithID(t *testing.T, server *testserver.Server, heading string, id uuid.UUID) {
	t.Helper()
	server.ExecSQL(t, strings.ReplaceAll(readGuideSQL(t, heading), uuid.Nil.String(), id.String()))
}

func isApproved(t *testing.T, owner *testserver.Client) bool {
	t.Helper()
	return testserver.Decode[openapi.Workshop](t, owner.Get(t, "/me/workshop")).Approved
}

func TestGuideStatementsAllRun(t *testing.T) {
	server := testserver.Start(t)
	blocks := strings.Split(readGuide(t), sqlFence)[1:]
	require.NotEmpty(t, blocks)

	for _, block := range blocks {
		statement, _, _ := strings.Cut(block, "```")
		assert.NoError(t, server.DB.Exec(statement).Error, statement)
	}
}

func TestGuideListsOnlyWaitingWorkshops(t *testing.T) {
	server := testserver.Start(t)
	server.CreateWorkshop(t)
	owner := server.CreateUnapprovedWorkshop(t)
	type waitingWorkshop struct {
		ID         uuid.UUID
		OwnerEmail *string
	}

	var actualRows []waitingWorkshop
	require.NoError(t, server.DB.Raw(readGuideSQL(t, "List waiting workshops")).Scan(&actualRows).Error)

	assert.Equal(t, []waitingWorkshop{{ID: owner.WorkshopID(), OwnerEmail: owner.User.Email}}, actualRows)
}

func TestGuideApprovesOnlyTheNamedWorkshop(t *testing.T) {
	server := testserver.Start(t)
	owner, otherOwner := server.CreateUnapprovedWorkshop(t), server.CreateUnapprovedWorkshop(t)

	runGuideSQLWithID(t, server, "Approve a workshop", owner.WorkshopID())

	assert.True(t, isApproved(t, owner))
	assert.False(t, isApproved(t, otherOwner))
}

func TestGuideRevokesApproval(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)

	runGuideSQLWithID(t, server, "Revoke an approval", owner.WorkshopID())

	assert.False(t, isApproved(t, owner))
}

func TestGuideChangesAddedHotlineAndKeepsItsID(t *testing.T) {
	server := testserver.Start(t)
	runGuideSQL(t, server, "Add a hotline")
	hotlines := listHotlines(t, server)
	expectedHotline := hotlines[len(hotlines)-1]
	expectedHotline.Number, expectedHotline.Note = "0000 0001", new("24 hours")

	runGuideSQL(t, server, "Change a hotline")

	assert.Contains(t, listHotlines(t, server), expectedHotline)
}

func TestGuideRemovesOnlyTheNamedHotline(t *testing.T) {
	server := testserver.Start(t)
	expectedHotlines := listHotlines(t, server)

	runGuideSQL(t, server, "Add a hotline", "Remove a hotline")

	assert.Equal(t, expectedHotlines, listHotlines(t, server))
}

func TestGuidePublishesArticle(t *testing.T) {
	server := testserver.Start(t)

	runGuideSQL(t, server, "Publish an article")

	assert.Equal(t, "When to change your wipers", listArticles(t, server, "").Items[0].Title)
}

func TestGuideHidesScheduledArticle(t *testing.T) {
	server := testserver.Start(t)

	runGuideSQL(t, server, "Publish an article", "Schedule an article")

	assert.Len(t, listArticles(t, server, "").Items, starterArticleCount)
}

func TestGuideHidesWithdrawnArticle(t *testing.T) {
	server := testserver.Start(t)

	runGuideSQL(t, server, "Publish an article", "Withdraw an article")

	assert.Len(t, listArticles(t, server, "").Items, starterArticleCount)
}
