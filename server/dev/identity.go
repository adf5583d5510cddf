package main

import (
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"pitkaki/server/dev/fake"
	"pitkaki/server/internal/identity"
)

var samplePerson = identity.Person{
	LicenceClasses:  []string{"3", "2B"},
	LicenceValidity: "VALID",
	Vehicles: []identity.Vehicle{
		{Plate: "SCY79G", Make: "HONDA", Model: "VEZEL 1.5X", Year: "2021", RoadTaxExpiry: "2027-11-18"},
		{Plate: "FX1426B", Make: "YAMAHA", Model: "NMAX 155", Year: "2019", RoadTaxExpiry: "2027-08-02"},
	},
}

var identityPage = template.Must(template.New("identity").Parse(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>National ID stand-in</title>
<style>
	:root { color-scheme: light dark; font: 16px/1.5 system-ui; }
	body { max-width: 24rem; margin: 2rem auto; padding: 0 1.25rem; }
	button { width: 100%; min-height: 3rem; margin-top: 0.75rem; font: inherit; }
</style>
<main>
	<h1>National ID stand-in</h1>
	<p>This development page shares fixed details with Pitkaki:</p>
	<ul>
		<li>Licence classes{{range .Person.LicenceClasses}} {{.}}{{end}}</li>
		{{range .Person.Vehicles}}<li>{{.Plate}}, {{.Make}} {{.Model}}</li>{{end}}
	</ul>
	<form action="/identity/callback">
		<input type="hidden" name="state" value="{{.State}}">
		<button name="code" value="{{.Code}}">Continue</button>
		<button name="error" value="access_denied">Cancel</button>
		<button name="code" value="refused">Fail</button>
	</form>
</main>
</html>`))

// mountIdentityPage serves the stand-in's sign-in page to any caller, because a phone's browser is not on loopback.
func mountIdentityPage(router *gin.Engine) {
	router.GET(fake.IdentityPagePath, func(c *gin.Context) {
		data := gin.H{"Person": samplePerson, "State": c.Query("state"), "Code": fake.IdentityCode}
		c.Render(http.StatusOK, render.HTML{Template: identityPage, Data: data})
	})
}
