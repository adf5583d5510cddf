package seed

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"pitkaki/server/internal/chat"
)

type problem struct {
	category, area, description string
	note, workDone              string
	dollars, hours              int
}

var (
	brakeProblem      = problem{"brakes", "bishan", "Grinding from the front wheels when braking, worse in the rain.", "Front pads and disc skim. Includes GST.", "Front pads, disc skim", 250, 24}
	airConProblem     = problem{"air-con", "toa-payoh", "Air-con blows warm air in slow traffic and only cools on the expressway.", "Leak test, new condenser fan and regas.", "Condenser fan, regas", 210, 6}
	servicingProblem  = problem{"servicing", "anywhere", "Due for the 10,000 km service. Fully synthetic oil, please.", "5W-30 fully synthetic, filter and a 30-point check.", "Oil and filter", 128, 2}
	batteryProblem    = problem{"battery-and-electrical", "ang-mo-kio", "Slow to crank in the morning, and the battery light flickered twice.", "New battery, with a charging test.", "New battery", 170, 2}
	engineProblem     = problem{"engine", "serangoon", "Check-engine light is on and the car shudders when idling at the lights.", "Diagnosis, four ignition coils and spark plugs.", "Ignition coils, spark plugs", 640, 24}
	tyreProblem       = problem{"tyres-and-wheels", "bedok", "All four tyres are near the wear marks and the car pulls to the left.", "Four tyres with balancing and alignment.", "Four tyres, alignment", 560, 4}
	suspensionProblem = problem{"suspension-and-steering", "hougang", "Knocking from the front left over humps and carpark ramps.", "Both stabiliser links, and a check of the top mounts.", "Stabiliser links", 320, 4}

	problems = []problem{servicingProblem, brakeProblem, airConProblem, batteryProblem, engineProblem, tyreProblem, suspensionProblem}
)

// vehicle is a vehicle with its owner.
type vehicle struct {
	owner *user
	id    any
}

func (account *user) createVehicle(body fields) vehicle {
	return vehicle{owner: account, id: account.post(body, "/vehicles")["id"]}
}

// createRequest returns the id of a new request.
func (car vehicle) createRequest(issue problem) any {
	body := fields{"vehicleId": car.id, "category": issue.category, "description": issue.description, "area": issue.area}
	return car.owner.post(body, "/requests")["id"]
}

// createQuote returns the id of a new quote at the problem's usual price, with overrides applied.
func (account *user) createQuote(requestID any, issue problem, overrides fields) any {
	body := fields{"priceCents": issue.dollars * 100, "estHours": issue.hours, "note": issue.note}
	maps.Copy(body, overrides)
	return account.post(body, "/requests/%s/quotes", requestID)["id"]
}

// createJob returns a booked job.
func (car vehicle) createJob(workshop *user, issue problem, acceptance fields) fields {
	requestID := car.createRequest(issue)
	workshop.seeder.clock.Advance(20 * time.Minute)
	quoteID := workshop.createQuote(requestID, issue, fields{"warrantyMonths": 6})
	workshop.seeder.clock.Advance(15 * time.Minute)
	return car.owner.post(acceptance, "/quotes/%s/accept", quoteID)
}

// moveJob makes each move after interval.
func (account *user) moveJob(job fields, interval time.Duration, statuses ...string) {
	for _, status := range statuses {
		account.seeder.clock.Advance(interval)
		account.post(fields{"status": status}, "/jobs/%s/status", job["id"])
	}
}

// createCollectedJob returns a job that took duration at the workshop.
func (car vehicle) createCollectedJob(workshop *user, issue problem, duration time.Duration, mileageKm any) fields {
	job := car.createJob(workshop, issue, fields{})
	workshop.moveJob(job, duration, "in_progress", "ready")
	workshop.post(fields{"status": "collected", "workDone": issue.workDone, "mileageKm": mileageKm}, "/jobs/%s/status", job["id"])
	return job
}

// sendMessage calls the chat service directly, because messages travel over the socket, not HTTP.
func (account *user) sendMessage(thread fields, body string) {
	s := account.seeder
	if s.err != nil {
		return
	}
	s.clock.Advance(2 * time.Minute)
	actor, err := s.instance.Accounts.Authenticate(s.ctx, account.token)
	if err != nil {
		s.err = err
		return
	}
	threadID := uuid.MustParse(thread["id"].(string))
	if s.err = s.instance.Chat.MarkRead(s.ctx, actor, threadID, nil); s.err == nil {
		_, s.err = s.instance.Chat.SendMessage(s.ctx, actor, chat.MessageInput{ThreadID: threadID, ClientID: uuid.NewString(), Body: body})
	}
}
