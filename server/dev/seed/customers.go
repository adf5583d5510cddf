package seed

import (
	"fmt"
	"math/rand/v2"
	"time"
)

var customerProfiles = []struct {
	name, plate, make, model string
	year                     int
}{
	{"Aisyah Rahim", "SLP4410B", "Mazda", "3", 2018},
	{"Kenneth Wong", "SNB77K", "Kia", "Cerato", 2020},
	{"Deepa Menon", "SMQ2093D", "Hyundai", "Avante", 2021},
	{"Jun Hao Lim", "SKV615R", "Nissan", "Qashqai", 2017},
	{"Sarah Fernandez", "SND8302E", "Toyota", "Sienta", 2022},
	{"Irfan Yusof", "SLZ1948M", "Honda", "Civic", 2019},
	{"Cheryl Ng", "SMW530U", "Volkswagen", "Golf", 2020},
	{"Terence Poh", "SNF2761A", "BYD", "Atto 3", 2023},
}

var reviews = []struct {
	stars   int
	comment string
}{
	{5, "Paid exactly what was quoted. They showed me the old parts too."},
	{5, "Ready an hour early, and they explained everything clearly."},
	{5, ""},
	{4, "Good work at a fair price. Parking outside is tight."},
	{5, "No upselling at all. Will come back."},
	{4, ""},
	{3, "Fixed properly, but it took longer than promised."},
}

func (s *seeder) createCustomers() []vehicle {
	var vehicles []vehicle
	for index, profile := range customerProfiles {
		owner := s.createUser(fmt.Sprintf("motorist%d@pitkaki.test", index+1), "motorist", profile.name)
		vehicles = append(vehicles, owner.createVehicle(fields{
			"plate": profile.plate, "make": profile.make, "model": profile.model, "year": profile.year,
			"mileageKm": (2027 - profile.year) * 14300,
		}))
	}
	return vehicles
}

// createReputations gives each workshop rated jobs: most for the first, and none for the last.
func (s *seeder) createReputations(workshops []*user, customers []vehicle) {
	random := rand.New(rand.NewPCG(1, 1))
	for index, workshop := range workshops {
		for range len(workshops) - 1 - index {
			s.setTimeAgo(time.Duration(10+random.IntN(300)) * day)
			car := customers[random.IntN(len(customers))]
			issue := problems[random.IntN(len(problems))]
			review := reviews[random.IntN(len(reviews))]
			duration := time.Duration(issue.hours) * 50 * time.Minute
			if review.stars <= 3 {
				duration *= 2
			}
			job := car.createCollectedJob(workshop, issue, duration, nil)
			car.owner.post(fields{"stars": review.stars, "comment": review.comment}, "/jobs/%s/rating", job["id"])
		}
	}
	s.execSQL(`UPDATE ratings SET replied_at = created_at + interval '3 hours',
		reply = 'Sorry for the wait. A part arrived late, and we should have told you sooner.' WHERE stars <= 3`)
}

// createWorkshopDay gives the test workshop a job at each stage, quotes in each status and requests to quote.
func (s *seeder) createWorkshopDay(workshops []*user, customers []vehicle) {
	workshop, competitor := workshops[0], workshops[1]

	s.setTimeAgo(3 * day)
	requestID := customers[3].createRequest(tyreProblem)
	workshop.createQuote(requestID, tyreProblem, fields{"priceCents": 62000})
	customers[3].owner.post(fields{}, "/quotes/%s/accept", competitor.createQuote(requestID, tyreProblem, nil))
	cancelledJob := customers[4].createJob(workshop, servicingProblem, fields{})
	customers[4].owner.post(fields{"status": "cancelled", "reason": "Travelling that week."}, "/jobs/%s/status", cancelledJob["id"])

	s.setTimeAgo(30 * time.Hour)
	customers[0].createJob(workshop, batteryProblem, fields{"dropOffAt": s.formatDate(0) + "T15:00:00+08:00"})
	lateJob := customers[1].createJob(workshop, engineProblem, fields{})
	workshop.moveJob(lateJob, 7*time.Hour, "in_progress")
	workshop.post(fields{"readyAt": s.startedAt.Add(day), "reason": "One coil is out of stock until tomorrow."}, "/jobs/%s/delay", lateJob["id"])
	workshop.moveJob(customers[2].createJob(workshop, suspensionProblem, fields{}), 3*time.Hour, "in_progress", "ready")

	s.setTimeAgo(9 * time.Hour)
	workshop.createQuote(customers[5].createRequest(suspensionProblem), suspensionProblem, nil)
	withdrawnQuoteID := workshop.createQuote(customers[6].createRequest(engineProblem), engineProblem, nil)
	workshop.post(fields{}, "/quotes/%s/withdraw", withdrawnQuoteID)
	for index, issue := range []problem{airConProblem, servicingProblem, batteryProblem, brakeProblem} {
		s.clock.Advance(2 * time.Hour)
		customers[4+index].createRequest(issue)
	}
}
