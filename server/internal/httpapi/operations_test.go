package httpapi_test

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/contract"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

type fields = testserver.Fields

// accessRule holds the status that each kind of stranger gets. A signed-out caller gets 401 unless isPublic.
type accessRule struct {
	isPublic                               bool
	motorist, workshop, unapprovedWorkshop int
}

// allowed stands for any status below 400.
const allowed = 0

const (
	forbidden = http.StatusForbidden
	notFound  = http.StatusNotFound
)

var (
	public           = accessRule{isPublic: true}
	anyUser          = accessRule{}
	anyMotorist      = accessRule{workshop: forbidden, unapprovedWorkshop: forbidden}
	anyWorkshop      = accessRule{motorist: forbidden}
	approvedWorkshop = accessRule{motorist: forbidden, unapprovedWorkshop: forbidden}
	ownMotorist      = accessRule{motorist: notFound, workshop: forbidden, unapprovedWorkshop: forbidden}
	ownWorkshop      = accessRule{motorist: forbidden, workshop: notFound, unapprovedWorkshop: notFound}
	ownParties       = accessRule{motorist: notFound, workshop: notFound, unapprovedWorkshop: notFound}
	// Every workshop may read an open request.
	ownMotoristOrAnyWorkshop = accessRule{motorist: notFound}
)

// expectRefusal is for a call that passes authorization but cannot succeed with a fixed body.
func (rule accessRule) expectRefusal(status int) accessRule {
	for _, expectedStatus := range []*int{&rule.motorist, &rule.workshop, &rule.unapprovedWorkshop} {
		if *expectedStatus == allowed {
			*expectedStatus = status
		}
	}
	return rule
}

// operationCase is a valid call of one operation on the rows of the owners, with its access rule.
type operationCase struct {
	rule accessRule
	// id fills the path parameter.
	id    any
	query string
	body  fields
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func (testCase operationCase) formatPath(operation contract.Operation) string {
	return pathParameterPattern.ReplaceAllString(operation.Path, fmt.Sprint(testCase.id))
}

type owners struct{ motorist, workshop *testserver.Client }

func createRow(t *testing.T, client *testserver.Client, body fields, pathFormat string, ids ...any) uuid.UUID {
	t.Helper()
	return testserver.Decode[struct{ ID uuid.UUID }](t, client.Post(t, fmt.Sprintf(pathFormat, ids...), body)).ID
}

func loadOperations(t *testing.T) map[string]contract.Operation {
	t.Helper()
	apiContract, err := contract.Load()
	require.NoError(t, err)
	return apiContract.Operations
}

// createOperationCases creates a row of every kind, and returns a case for each operation id.
func createOperationCases(t *testing.T, server *testserver.Server) (owners, map[string]operationCase) {
	t.Helper()
	motorist, workshop := server.CreateMotorist(t), server.CreateWorkshop(t)
	workshopID := workshop.WorkshopID()
	vehicleID := motorist.CreateVehicle(t).ID
	record := fields{"date": "2026-01-01", "workDone": "Oil and filter"}
	recordID := createRow(t, motorist, record, "/vehicles/%s/service-records", vehicleID)
	requestID := motorist.CreateRequest(t).ID
	quoteID := workshop.CreateQuote(t, requestID).ID
	jobID := testserver.CreateJob(t, motorist, workshop).ID
	changeOrder := fields{"description": "Brake fluid", "priceCents": 8000}
	changeOrderID := createRow(t, workshop, changeOrder, "/jobs/%s/change-orders", jobID)
	collectedJobID := testserver.CreateCollectedJob(t, motorist, workshop).ID
	createRow(t, motorist, fields{"stars": 5}, "/jobs/%s/rating", collectedJobID)
	reviewID := testserver.Decode[openapi.ReviewPage](t, motorist.Get(t, fmt.Sprintf("/workshops/%s/reviews", workshopID))).Items[0].ID
	threadID := createRow(t, motorist, fields{"workshopId": workshopID}, "/threads")
	blockID := createRow(t, motorist, fields{"partyId": server.CreateWorkshop(t).WorkshopID()}, "/blocks")
	uploadID := strings.TrimPrefix(motorist.UploadPhoto(t), "/uploads/")
	articleID := testserver.Decode[openapi.ArticlePage](t, motorist.Get(t, "/articles")).Items[0].ID
	tomorrow := server.Clock.Now().Add(24 * time.Hour)
	code := fields{"contact": "caller@pitkaki.test", "code": "0"}
	const invalid = http.StatusUnprocessableEntity

	return owners{motorist, workshop}, map[string]operationCase{
		"getHealth":    {rule: public},
		"getReadiness": {rule: public},
		"getCatalog":   {rule: public},
		"listHotlines": {rule: public},
		"listArticles": {rule: public},
		"getArticle":   {rule: public, id: articleID},

		"requestSignInCode":   {rule: public, body: fields{"contact": "caller@pitkaki.test"}},
		"verifySignInCode":    {rule: public.expectRefusal(http.StatusUnauthorized), body: code},
		"signOut":             {rule: anyUser},
		"signOutOtherDevices": {rule: anyUser},
		"registerUser":        {rule: accessRule{motorist: http.StatusConflict}, body: fields{"role": "workshop", "displayName": "Ben"}},
		"getCurrentUser":      {rule: anyUser},
		"updateCurrentUser":   {rule: anyUser, body: fields{"displayName": "Ben"}},
		"deleteAccount":       {rule: anyUser},
		"requestContactCode":  {rule: anyUser, body: fields{"contact": "caller@pitkaki.test"}},
		"verifyContactCode":   {rule: anyUser.expectRefusal(invalid), body: code},
		"setPushToken":        {rule: anyUser, body: fields{"token": "token", "platform": "ios"}},
		"getDriverProfile":    {rule: anyMotorist},
		"updateDriverProfile": {rule: anyMotorist, body: fields{"licenceClass": "3"}},
		"deleteDriverProfile": {rule: anyMotorist},

		"listVehicles":        {rule: anyMotorist},
		"createVehicle":       {rule: anyMotorist, body: fields{"plate": "E1"}},
		"getVehicle":          {rule: ownMotorist, id: vehicleID},
		"updateVehicle":       {rule: ownMotorist, id: vehicleID, body: fields{"plate": "E2"}},
		"deleteVehicle":       {rule: ownMotorist, id: vehicleID},
		"listServiceRecords":  {rule: ownMotorist, id: vehicleID},
		"createServiceRecord": {rule: ownMotorist, id: vehicleID, body: record},
		"getServiceRecord":    {rule: ownMotorist, id: recordID},
		"updateServiceRecord": {rule: ownMotorist, id: recordID, body: record},
		"deleteServiceRecord": {rule: ownMotorist, id: recordID},

		"listRequests":        {rule: anyMotorist},
		"createRequest":       {rule: ownMotorist, body: fields{"vehicleId": vehicleID, "category": "brakes", "description": "Grinding noise.", "area": "bishan"}},
		"getRequest":          {rule: ownMotoristOrAnyWorkshop, id: requestID},
		"cancelRequest":       {rule: ownMotorist, id: requestID},
		"listOpenRequests":    {rule: anyWorkshop},
		"listRequestQuotes":   {rule: ownMotoristOrAnyWorkshop, id: requestID},
		"createQuote":         {rule: approvedWorkshop, id: requestID, body: fields{"priceCents": 25000, "estHours": 24}},
		"listWorkshopQuotes":  {rule: anyWorkshop},
		"withdrawQuote":       {rule: ownWorkshop, id: quoteID},
		"acceptQuote":         {rule: ownMotorist, id: quoteID, body: fields{}},
		"listJobs":            {rule: anyUser},
		"getJob":              {rule: ownParties, id: jobID},
		"moveJob":             {rule: ownParties, id: jobID, body: fields{"status": "cancelled"}},
		"setJobDropOff":       {rule: ownParties, id: jobID, body: fields{"dropOffAt": tomorrow}},
		"reportJobDelay":      {rule: ownWorkshop, id: jobID, body: fields{"readyAt": tomorrow, "reason": "A part is late."}},
		"rateJob":             {rule: ownMotorist, id: collectedJobID, body: fields{"stars": 1}},
		"createChangeOrder":   {rule: ownWorkshop, id: jobID, body: changeOrder},
		"approveChangeOrder":  {rule: ownMotorist, id: changeOrderID},
		"declineChangeOrder":  {rule: ownMotorist, id: changeOrderID},
		"withdrawChangeOrder": {rule: ownWorkshop, id: changeOrderID},
		"getDashboard":        {rule: anyWorkshop},

		"getOwnWorkshop":    {rule: anyWorkshop},
		"saveOwnWorkshop":   {rule: anyWorkshop, body: fields{"name": "Eastside", "address": "8 Ubi Road", "lat": 1.3, "lng": 103.9, "services": []string{"brakes"}}},
		"listStaff":         {rule: anyWorkshop},
		"removeStaffMember": {rule: ownWorkshop, id: workshop.User.ID},
		"createInvitation":  {rule: anyWorkshop},
		"joinWorkshop":      {rule: anyWorkshop.expectRefusal(http.StatusConflict), body: fields{"code": "ABCD"}},
		"listWorkshops":     {rule: anyUser},
		"getWorkshop":       {rule: anyUser, id: workshopID},
		"listReviews":       {rule: anyUser, id: workshopID},
		"replyToReview":     {rule: ownWorkshop, id: reviewID, body: fields{"reply": "Thank you."}},
		"listFavourites":    {rule: anyMotorist},
		"addFavourite":      {rule: anyMotorist, id: workshopID},
		"removeFavourite":   {rule: anyMotorist, id: workshopID},

		"listThreads":     {rule: anyUser},
		"openThread":      {rule: accessRule{motorist: notFound, unapprovedWorkshop: forbidden}, body: fields{"requestId": requestID, "workshopId": workshopID}},
		"getThread":       {rule: ownParties, id: threadID},
		"listMessages":    {rule: ownParties, id: threadID},
		"getUnreadCounts": {rule: anyUser},

		"createUpload":          {rule: anyUser.expectRefusal(invalid)},
		"getUpload":             {rule: ownParties, id: uploadID},
		"listNotifications":     {rule: anyUser},
		"markNotificationsRead": {rule: anyUser, body: fields{}},

		"createReport": {rule: anyUser, body: fields{"subjectType": "review", "subjectId": reviewID, "reason": "spam"}},
		"listBlocks":   {rule: anyUser},
		"createBlock":  {rule: ownParties, body: fields{"partyId": motorist.User.ID}},
		"deleteBlock":  {rule: ownParties, id: blockID},

		"startIdentityImport":           {rule: anyMotorist, body: fields{}},
		"completeIdentityAuthorization": {rule: public},
		"getIdentityKeys":               {rule: public},
		"getIdentityResult":             {rule: ownMotorist, query: "?code=unknown"},
		"confirmIdentityImport":         {rule: ownMotorist, body: fields{"code": "unknown", "plates": []string{}, "includeLicence": true}},
	}
}
