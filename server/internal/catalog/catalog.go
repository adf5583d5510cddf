// Package catalog holds the fixed lists of areas, categories and services.
package catalog

import "slices"

// AnywhereID is the area of a request that every workshop sees.
const AnywhereID = "anywhere"

// Entry is a category or a service.
type Entry struct {
	ID   string
	Name string
}

var repairTypes = []Entry{
	{ID: "servicing", Name: "Servicing"},
	{ID: "engine", Name: "Engine"},
	{ID: "brakes", Name: "Brakes"},
	{ID: "tyres-and-wheels", Name: "Tyres and wheels"},
	{ID: "battery-and-electrical", Name: "Battery and electrical"},
	{ID: "air-con", Name: "Air-con"},
	{ID: "transmission", Name: "Transmission"},
	{ID: "suspension-and-steering", Name: "Suspension and steering"},
	{ID: "body-and-paint", Name: "Body and paint"},
	{ID: "accident-repair", Name: "Accident repair"},
	{ID: "hybrid-and-ev", Name: "Hybrid and EV"},
}

// Categories lists what a request can be about.
var Categories = slices.Concat(repairTypes, []Entry{{ID: "not-sure", Name: "Not sure"}})

// Services lists what a workshop can offer.
var Services = slices.Concat(repairTypes, []Entry{
	{ID: "towing", Name: "Towing"},
	{ID: "pick-up-and-return", Name: "Pick-up and return"},
})

// GetCategoryName returns the name of the category id, or "" for an unknown id.
func GetCategoryName(id string) string { return getEntryName(Categories, id) }

// GetServiceName returns the name of the service id, or "" for an unknown id.
func GetServiceName(id string) string { return getEntryName(Services, id) }

// GetAreaName returns the name of the area id, including AnywhereID, or "" for an unknown id.
func GetAreaName(id string) string {
	if id == AnywhereID {
		return "Anywhere"
	}
	for _, area := range Areas {
		if area.ID == id {
			return area.Name
		}
	}
	return ""
}

// ListAreaIDs returns the id of every area, without AnywhereID.
func ListAreaIDs() []string {
	ids := make([]string, len(Areas))
	for index, area := range Areas {
		ids[index] = area.ID
	}
	return ids
}

// ListEntryIDs returns the id of each of entries.
func ListEntryIDs(entries []Entry) []string {
	ids := make([]string, len(entries))
	for index, entry := range entries {
		ids[index] = entry.ID
	}
	return ids
}

func getEntryName(entries []Entry, id string) string {
	for _, entry := range entries {
		if entry.ID == id {
			return entry.Name
		}
	}
	return ""
}
