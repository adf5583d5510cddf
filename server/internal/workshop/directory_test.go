package workshop_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

// listWorkshopNames follows the cursor of path, one workshop a page, to the end.
func listWorkshopNames(t *testing.T, client *testserver.Client, path string, parameters url.Values) []string {
	t.Helper()
	names := []string{}
	parameters.Set("limit", "1")
	for {
		page := testserver.Decode[openapi.WorkshopPage](t, client.Get(t, path+"?"+parameters.Encode()))
		for _, workshop := range page.Items {
			names = append(names, workshop.Name)
		}
		if page.NextCursor == nil {
			return names
		}
		parameters.Set("cursor", *page.NextCursor)
	}
}

func listDirectoryNames(t *testing.T, server *testserver.Server, parameters url.Values) []string {
	t.Helper()
	return listWorkshopNames(t, server.CreateMotorist(t), "/workshops", parameters)
}

func createRatedWorkshop(t *testing.T, server *testserver.Server, name string, average float64, count int) {
	t.Helper()
	id := server.CreateWorkshop(t, fields{"name": name}).WorkshopID()
	server.ExecSQL(t, "UPDATE workshops SET rating_avg = ?, rating_count = ? WHERE id = ?", average, count, id)
}

func TestDirectoryOmitsUnapprovedWorkshops(t *testing.T) {
	server := testserver.Start(t)
	server.CreateWorkshop(t, fields{"name": "Approved"})
	server.CreateUnapprovedWorkshop(t)

	assert.Equal(t, []string{"Approved"}, listDirectoryNames(t, server, url.Values{}))
}

func TestDirectorySortsByRatingThenCountWithUnratedLast(t *testing.T) {
	server := testserver.Start(t)
	createRatedWorkshop(t, server, "Low", 1, 1)
	createRatedWorkshop(t, server, "High with many", 4.7, 40)
	server.CreateWorkshop(t, fields{"name": "Unrated"})
	createRatedWorkshop(t, server, "High with few", 4.7, 3)

	assert.Equal(t, []string{"High with many", "High with few", "Low", "Unrated"}, listDirectoryNames(t, server, url.Values{}))
}

func TestDirectorySortsByDistance(t *testing.T) {
	server := testserver.Start(t)
	server.CreateWorkshop(t, fields{"name": "Tuas", "lat": 1.280, "lng": 103.633})
	server.CreateWorkshop(t, fields{"name": "Bedok", "lat": 1.324, "lng": 103.928})
	server.CreateWorkshop(t, fields{"name": "Bishan", "lat": 1.355, "lng": 103.840})

	names := listDirectoryNames(t, server, url.Values{"sort": {"distance"}, "lat": {"1.344"}, "lng": {"103.954"}})

	assert.Equal(t, []string{"Bedok", "Bishan", "Tuas"}, names)
}

func TestDirectoryPagesListTiedWorkshopsOnce(t *testing.T) {
	server := testserver.Start(t)
	expectedNames := []string{"A", "B", "C"}
	for _, name := range expectedNames {
		server.CreateWorkshop(t, fields{"name": name})
	}

	for _, sort := range []string{"rating", "distance"} {
		names := listDirectoryNames(t, server, url.Values{"sort": {sort}, "lat": {"1.3"}, "lng": {"103.9"}})

		assert.ElementsMatch(t, expectedNames, names, "sort=%s", sort)
	}
}

func TestDirectorySearchMatchesEveryWordAsText(t *testing.T) {
	server := testserver.Start(t)
	for _, name := range []string{"Sin Ming Motors", "Ming Auto", "100% Tyres", "永发汽车"} {
		server.CreateWorkshop(t, fields{"name": name})
	}

	for search, expectedNames := range map[string][]string{
		"MING":         {"Sin Ming Motors", "Ming Auto"},
		"motors   sin": {"Sin Ming Motors"},
		"%":            {"100% Tyres"},
		"汽车":           {"永发汽车"},
		"_":            {},
		`\`:            {},
		"'?":           {},
	} {
		assert.ElementsMatch(t, expectedNames, listDirectoryNames(t, server, url.Values{"search": {search}}), "search=%q", search)
	}
}

func TestDirectoryFiltersByService(t *testing.T) {
	server := testserver.Start(t)
	server.CreateWorkshop(t, fields{"name": "Tows", "services": []string{"brakes", "towing"}})
	server.CreateWorkshop(t)

	assert.Equal(t, []string{"Tows"}, listDirectoryNames(t, server, url.Values{"service": {"towing"}}))
}

func TestDirectoryRefusesInvalidParameters(t *testing.T) {
	motorist := testserver.Start(t).CreateMotorist(t)

	for _, query := range []string{
		"sort=distance", "sort=distance&lat=1.3", "sort=distance&lat=NaN&lng=1", "service=valet", "cursor=x", "search=%00", "search=%ff",
	} {
		assert.Equal(t, http.StatusUnprocessableEntity, motorist.Get(t, "/workshops?"+query).Status, query)
	}
}
