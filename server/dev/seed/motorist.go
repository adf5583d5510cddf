package seed

import "time"

// createMotorist creates the motorist test login, with history and a request in every status.
func (s *seeder) createMotorist(workshops []*user) {
	s.setTimeAgo(330 * day)
	motorist := s.createUser(MotoristEmail, "motorist", "Mei Lin")
	corolla := motorist.createVehicle(fields{
		"plate": "SGA4137A", "make": "Toyota", "model": "Corolla", "year": 2019, "mileageKm": 70310,
		"roadTaxExpiry": s.formatDate(7), "insuranceExpiry": s.formatDate(140),
	})
	vezel := motorist.createVehicle(fields{
		"plate": "SCY79G", "make": "Honda", "model": "Vezel", "year": 2021, "mileageKm": 48900,
		"roadTaxExpiry": s.formatDate(160), "insuranceExpiry": s.formatDate(230),
	})
	for _, workshop := range workshops[:2] {
		motorist.put(fields{}, "/favourites/%s", workshop.workshopID)
	}
	blockedWorkshopID := workshops[9].workshopID
	motorist.post(fields{"partyId": blockedWorkshopID}, "/blocks")
	motorist.post(fields{"subjectType": "workshop", "subjectId": blockedWorkshopID, "reason": "spam"}, "/reports")
	s.createHistory(corolla, workshops)
	s.createJobInProgress(vezel, workshops[0])
	s.createQuotedRequest(corolla, workshops)
}

func (s *seeder) createHistory(car vehicle, workshops []*user) {
	motorist := car.owner
	motorist.post(fields{"date": s.formatDate(-331), "workDone": "Oil and filter", "priceCents": 12800, "mileageKm": 70310},
		"/vehicles/%s/service-records", car.id)

	s.setTimeAgo(150 * day)
	tyreJob := car.createCollectedJob(workshops[1], tyreProblem, 3*time.Hour, 76020)
	motorist.post(fields{"stars": 5, "comment": "Quick, and the lounge has good kopi."}, "/jobs/%s/rating", tyreJob["id"])

	s.setTimeAgo(40 * day)
	car.createRequest(suspensionProblem) // Expires with no quote.
	motorist.post(fields{}, "/requests/%s/cancel", car.createRequest(servicingProblem))

	s.setTimeAgo(20 * day)
	car.createCollectedJob(workshops[0], batteryProblem, time.Hour, 82140)
	thread := motorist.post(fields{"workshopId": workshops[1].workshopID}, "/threads")
	motorist.sendMessage(thread, "Do you do pre-inspection checks on Saturdays?")
	workshops[1].sendMessage(thread, "Yes, until 6 pm. It takes about half an hour.")
}

func (s *seeder) createJobInProgress(car vehicle, workshop *user) {
	s.setTimeAgo(5 * time.Hour)
	job := car.createJob(workshop, airConProblem, fields{})
	workshop.moveJob(job, 2*time.Hour, "in_progress")
	s.clock.Advance(time.Hour)

	approvedOrder := workshop.post(fields{"description": "Replace the cabin filter, which is clogged.", "priceCents": 3500}, "/jobs/%s/change-orders", job["id"])
	car.owner.post(fields{}, "/change-orders/%s/approve", approvedOrder["id"])
	workshop.post(fields{"description": "Replace the brake fluid. Its moisture is above 3%.", "priceCents": 8000, "extraHours": 1}, "/jobs/%s/change-orders", job["id"])

	thread := workshop.post(fields{"requestId": job["requestId"]}, "/threads")
	car.owner.sendMessage(thread, "Will it be ready before I finish work?")
	workshop.sendMessage(thread, "Should be. The new fan is in and we're testing it now.")
	workshop.sendMessage(thread, "We also checked the brake fluid. Have a look at the extra work when you're free.")
}

func (s *seeder) createQuotedRequest(car vehicle, workshops []*user) {
	s.setTimeAgo(20 * time.Hour)
	requestID := car.createRequest(brakeProblem)
	s.clock.Advance(time.Hour)
	workshops[0].createQuote(requestID, brakeProblem, fields{
		"warrantyMonths": 6, "partsGrade": "oem",
		"breakdown": fields{"partsCents": 14000, "labourCents": 10000, "feesCents": 1000},
	})
	workshops[1].createQuote(requestID, brakeProblem, fields{
		"priceCents": 28500, "estHours": 3, "note": "Genuine pads in stock. Wait in our lounge.",
		"warrantyMonths": 12, "partsGrade": "genuine", "earliestDropOffDate": s.formatDate(1),
		"breakdown": fields{"partsCents": 19500, "labourCents": 9000, "feesCents": 0},
	})
	workshops[11].createQuote(requestID, brakeProblem, fields{"priceCents": 26850, "estHours": 6, "note": ""})

	thread := car.owner.post(fields{"requestId": requestID, "workshopId": workshops[0].workshopID}, "/threads")
	car.owner.sendMessage(thread, "Does the quote include the discs?")
	workshops[0].sendMessage(thread, "Pads and a disc skim. If the discs are too thin we'll ask you in the app before doing anything extra.")
	car.owner.sendMessage(thread, "Can I drop it off at 10 tomorrow?")
}
