package seed

import "fmt"

var workshopProfiles = []struct {
	name, owner, address string
	lat, lng             float64
	services             []string
}{
	{"Bishan Brake Works", "Ravi Kumar", "24 Sin Ming Lane, #01-12", 1.3589, 103.8339, []string{"brakes", "servicing", "air-con", "engine", "battery-and-electrical"}},
	{"Eastside Auto", "Daniel Ong", "8 Kaki Bukit Avenue 4, #03-41", 1.3391, 103.9065, []string{"servicing", "brakes", "tyres-and-wheels", "pick-up-and-return"}},
	{"Ah Seng Motor Repair", "Lim Ah Seng", "10 Ang Mo Kio Industrial Park 2A, #02-08", 1.3783, 103.8681, []string{"engine", "transmission", "servicing"}},
	{"Coolbreeze Car Air-con", "Farah Ismail", "55 Ubi Avenue 3, #01-05", 1.3306, 103.8957, []string{"air-con", "battery-and-electrical"}},
	{"Westgate Garage", "Jason Teo", "48 Toh Guan Road East, #01-77", 1.3368, 103.7559, []string{"servicing", "suspension-and-steering", "brakes", "towing"}},
	{"Northpoint Tyre Centre", "Hafiz Rahman", "280 Woodlands Industrial Park E5, #01-19", 1.4521, 103.7935, []string{"tyres-and-wheels", "suspension-and-steering"}},
	{"Voltworks EV Care", "Grace Chua", "1 Bukit Batok Crescent, #02-33", 1.3377, 103.7597, []string{"hybrid-and-ev", "battery-and-electrical", "servicing"}},
	{"Merah Panel and Paint", "Siva Pillai", "1002 Bukit Merah Lane 3, #01-61", 1.2852, 103.8048, []string{"body-and-paint", "accident-repair", "towing"}},
	{"Tampines Torque", "Marcus Lee", "9004 Tampines Street 93, #01-90", 1.3441, 103.9345, []string{"servicing", "engine", "brakes"}},
	{"Pioneer Fleet Service", "Nurul Huda", "7 Soon Lee Street, #01-14", 1.3308, 103.6996, []string{"servicing", "transmission", "pick-up-and-return"}},
	{"Defu Gearbox Specialists", "Alvin Goh", "60 Defu Lane 12, #01-28", 1.3522, 103.8923, []string{"transmission", "engine"}},
	{"Yishun Auto Kaki", "Priya Nair", "1018 Yishun Industrial Park A, #01-36", 1.4401, 103.8342, []string{"servicing", "brakes", "air-con"}},
}

// createWorkshops returns the owners of the approved workshops. The first is the test login.
func (s *seeder) createWorkshops() []*user {
	openingHours := []fields{{"weekday": 7, "opensAt": "10:00", "closesAt": "16:00"}}
	for weekday := 1; weekday <= 6; weekday++ {
		openingHours = append(openingHours, fields{"weekday": weekday, "opensAt": "09:00", "closesAt": "18:30"})
	}
	var owners []*user
	for index, profile := range workshopProfiles {
		email := fmt.Sprintf("workshop%d@pitkaki.test", index+1)
		if index == 0 {
			email = WorkshopEmail
		}
		owner := s.createUser(email, "workshop", profile.owner)
		// No phone: an invented number would ring a real person.
		owner.workshopID = owner.put(fields{
			"name": profile.name, "address": profile.address, "lat": profile.lat, "lng": profile.lng,
			"services": profile.services, "openingHours": openingHours,
		}, "/me/workshop")["id"]
		owners = append(owners, owner)
	}
	s.execSQL("UPDATE workshops SET approved = true, approval_notified_at = now()")

	invitation := owners[0].post(fields{}, "/me/workshop/invitations")
	s.createUser(StaffEmail, "workshop", "Wei Jie Koh").post(fields{"code": invitation["code"]}, "/me/workshop/join")

	s.createUser(UnapprovedWorkshopEmail, "workshop", "Ben Tay").put(fields{
		"name": "Kallang Car Clinic", "address": "52 Kallang Bahru, #01-03", "lat": 1.3204, "lng": 103.8679,
		"services": []string{"servicing"},
	}, "/me/workshop")
	return owners
}
