package fapi

import (
	"bytes"
	"encoding/json"

	"pitkaki/server/internal/identity"
)

const liveVehicleCode = "1"

// field is either {"value"} or {"code", "desc"}.
type field struct {
	Value       string `json:"value"`
	Code        string `json:"code"`
	Description string `json:"desc"`
}

// list is a JSON array. The issuer sends {"unavailable": true} in its place when it has no data.
type list[Item any] []Item

func (items *list[Item]) UnmarshalJSON(content []byte) error {
	if bytes.HasPrefix(content, []byte("{")) {
		return nil
	}
	return json.Unmarshal(content, (*[]Item)(items))
}

type registeredVehicle struct {
	Plate         field `json:"vehicleno"`
	Make          field `json:"make"`
	Model         field `json:"model"`
	Year          field `json:"yearofmanufacture"`
	RoadTaxExpiry field `json:"roadtaxexpirydate"`
	Status        field `json:"status"`
}

type licenceClass struct {
	Class field `json:"class"`
}

type userInfo struct {
	Person struct {
		Vehicles list[registeredVehicle] `json:"vehicles"`
		Licences struct {
			Qualified struct {
				Classes  list[licenceClass] `json:"classes"`
				Validity field              `json:"validity"`
				Expiry   field              `json:"expirydate"`
			} `json:"qdl"`
		} `json:"drivinglicence"`
	} `json:"person_info"`
}

// toPerson omits the vehicles that are no longer registered.
func (info userInfo) toPerson() identity.Person {
	licence := info.Person.Licences.Qualified
	person := identity.Person{LicenceValidity: licence.Validity.Description, LicenceExpiry: licence.Expiry.Value}
	for _, entry := range licence.Classes {
		person.LicenceClasses = append(person.LicenceClasses, entry.Class.Value)
	}
	for _, vehicle := range info.Person.Vehicles {
		if vehicle.Status.Code != liveVehicleCode && vehicle.Status.Code != "" {
			continue
		}
		person.Vehicles = append(person.Vehicles, identity.Vehicle{
			Plate:         vehicle.Plate.Value,
			Make:          vehicle.Make.Value,
			Model:         vehicle.Model.Value,
			Year:          vehicle.Year.Value,
			RoadTaxExpiry: vehicle.RoadTaxExpiry.Value,
		})
	}
	return person
}
