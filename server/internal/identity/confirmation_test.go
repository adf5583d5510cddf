package identity_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
	"pitkaki/server/internal/wire"
)

func listVehicles(t *testing.T, motorist *testserver.Client) []openapi.Vehicle {
	t.Helper()
	return testserver.Decode[openapi.ListVehicles200JSONResponse](t, motorist.Get(t, "/vehicles")).Items
}

func TestNothingIsSavedBeforeConfirmation(t *testing.T) {
	server, motorist := startServer(t)

	motorist.Get(t, "/identity/result?code="+authorizeImport(t, server, motorist)).RequireStatus(t, http.StatusOK)

	assertNothingSaved(t, server)
}

func TestResultMarksPlatesThatMotoristAlreadyHas(t *testing.T) {
	server, motorist := startServer(t)
	motorist.CreateVehicle(t, fields{"plate": "FX1426B"})
	server.CreateMotorist(t).CreateVehicle(t, fields{"plate": "SCY79G"})

	result := testserver.Decode[openapi.IdentityResult](t, motorist.Get(t, "/identity/result?code="+authorizeImport(t, server, motorist)))

	assert.Equal(t, []bool{false, true}, wire.ToList(result.Vehicles, func(item openapi.ImportedVehicle) bool { return item.IsExisting }))
}

func TestConfirmationSavesOnlyChosenDetails(t *testing.T) {
	server, motorist := startServer(t)
	body := fields{"code": authorizeImport(t, server, motorist), "plates": []string{"FX1426B"}, "includeLicence": false}

	motorist.Post(t, "/identity/confirm", body).RequireStatus(t, http.StatusNoContent)

	vehicles := listVehicles(t, motorist)
	require.Len(t, vehicles, 1)
	assert.Equal(t, openapi.Vehicle{
		ID: vehicles[0].ID, Plate: "FX1426B", Make: new("YAMAHA"), Year: new(2019),
		RemindRoadTax: true, RemindInsurance: true, Source: openapi.VehicleSourceNationalID,
	}, vehicles[0])
	assert.Zero(t, server.CountRows(t, "driver_profiles", "true"))
}

func TestVehiclesMergeByPlateAndBlankKeepsValue(t *testing.T) {
	server, motorist := startServer(t)
	existing := motorist.CreateVehicle(t, fields{"plate": "SCY79G", "model": "Fit", "year": 2018, "mileageKm": 61000, "remindRoadTax": false})

	confirmImport(t, motorist, authorizeImport(t, server, motorist), "SCY79G").RequireStatus(t, http.StatusNoContent)

	merged := listVehicles(t, motorist)[0]
	assert.Equal(t, "2027-11-18", merged.RoadTaxExpiry.String())
	assert.Equal(t, openapi.Vehicle{
		ID: existing.ID, Plate: "SCY79G", Make: new("HONDA"), Model: new("VEZEL"), Year: new(2018), MileageKm: new(61000),
		RoadTaxExpiry: merged.RoadTaxExpiry, RemindInsurance: true, Source: openapi.VehicleSourceNationalID,
	}, merged)
}

func TestBlankLicenceFieldKeepsValue(t *testing.T) {
	server, motorist := startServer(t)
	server.ExecSQL(t, "INSERT INTO driver_profiles (user_id, licence_class, licence_validity) VALUES (?, '3A', 'For life')", motorist.User.ID)

	confirmImport(t, motorist, authorizeImport(t, server, motorist)).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, 1, server.CountRows(t, "driver_profiles", "licence_class = '3, 2B' AND licence_validity = 'For life' AND imported_at IS NOT NULL"))
}

func TestPlateOutsideImportSavesNothing(t *testing.T) {
	server, motorist := startServer(t)

	response := confirmImport(t, motorist, authorizeImport(t, server, motorist), "SCY79G", "E1")

	assert.Contains(t, response.RequireFieldErrors(t), "plates")
	assertNothingSaved(t, server)
}

func TestImportOverVehicleLimitSavesNothing(t *testing.T) {
	server, motorist := startServer(t)
	server.ExecSQL(t, "INSERT INTO vehicles (owner_id, plate) SELECT ?, 'E' || generate_series(1, 49)", motorist.User.ID)

	response := confirmImport(t, motorist, authorizeImport(t, server, motorist), "SCY79G", "FX1426B")

	assert.Equal(t, "vehicle_limit", response.RequireError(t, http.StatusConflict).Code)
	assertNothingSaved(t, server)
}

func TestConfirmationErasesImportedDetails(t *testing.T) {
	server, motorist := startServer(t)
	code := authorizeImport(t, server, motorist)

	confirmImport(t, motorist, code, "SCY79G").RequireStatus(t, http.StatusNoContent)

	motorist.Get(t, "/identity/result?code="+code).RequireStatus(t, http.StatusNotFound)
}

func TestRepeatedConfirmationChangesNothing(t *testing.T) {
	server, motorist := startServer(t)
	code := authorizeImport(t, server, motorist)
	confirmImport(t, motorist, code, "SCY79G").RequireStatus(t, http.StatusNoContent)

	confirmImport(t, motorist, code, "SCY79G", "FX1426B").RequireStatus(t, http.StatusNoContent)

	assert.Len(t, listVehicles(t, motorist), 1)
}
