package catalog

// Area is a planning area and its centre.
type Area struct {
	ID      string
	Name    string
	Region  string
	Lat     float64
	Lng     float64
	Aliases []string
}

// Areas lists the inhabited planning areas of URA's Master Plan 2019 (Singapore Open Data Licence).
var Areas = []Area{
	{ID: "ang-mo-kio", Name: "Ang Mo Kio", Region: "North-East", Lat: 1.380, Lng: 103.842},
	{ID: "bedok", Name: "Bedok", Region: "East", Lat: 1.324, Lng: 103.928, Aliases: []string{"Kaki Bukit"}},
	{ID: "bishan", Name: "Bishan", Region: "Central", Lat: 1.355, Lng: 103.840, Aliases: []string{"Sin Ming"}},
	{ID: "boon-lay", Name: "Boon Lay", Region: "West", Lat: 1.315, Lng: 103.702},
	{ID: "bukit-batok", Name: "Bukit Batok", Region: "West", Lat: 1.356, Lng: 103.755},
	{ID: "bukit-merah", Name: "Bukit Merah", Region: "Central", Lat: 1.275, Lng: 103.823},
	{ID: "bukit-panjang", Name: "Bukit Panjang", Region: "West", Lat: 1.367, Lng: 103.773},
	{ID: "bukit-timah", Name: "Bukit Timah", Region: "Central", Lat: 1.330, Lng: 103.791},
	{ID: "changi", Name: "Changi", Region: "East", Lat: 1.350, Lng: 103.998},
	{ID: "choa-chu-kang", Name: "Choa Chu Kang", Region: "West", Lat: 1.386, Lng: 103.747},
	{ID: "clementi", Name: "Clementi", Region: "West", Lat: 1.318, Lng: 103.761},
	{ID: "downtown-core", Name: "Downtown Core", Region: "Central", Lat: 1.287, Lng: 103.856},
	{ID: "geylang", Name: "Geylang", Region: "Central", Lat: 1.321, Lng: 103.890, Aliases: []string{"Ubi", "Paya Lebar"}},
	{ID: "hougang", Name: "Hougang", Region: "North-East", Lat: 1.364, Lng: 103.890},
	{ID: "jurong-east", Name: "Jurong East", Region: "West", Lat: 1.320, Lng: 103.735},
	{ID: "jurong-west", Name: "Jurong West", Region: "West", Lat: 1.342, Lng: 103.705},
	{ID: "kallang", Name: "Kallang", Region: "Central", Lat: 1.311, Lng: 103.867},
	{ID: "mandai", Name: "Mandai", Region: "North", Lat: 1.424, Lng: 103.802},
	{ID: "marine-parade", Name: "Marine Parade", Region: "Central", Lat: 1.300, Lng: 103.896},
	{ID: "museum", Name: "Museum", Region: "Central", Lat: 1.296, Lng: 103.847},
	{ID: "newton", Name: "Newton", Region: "Central", Lat: 1.309, Lng: 103.838},
	{ID: "novena", Name: "Novena", Region: "Central", Lat: 1.327, Lng: 103.835},
	{ID: "orchard", Name: "Orchard", Region: "Central", Lat: 1.304, Lng: 103.834},
	{ID: "outram", Name: "Outram", Region: "Central", Lat: 1.283, Lng: 103.842},
	{ID: "pasir-ris", Name: "Pasir Ris", Region: "East", Lat: 1.379, Lng: 103.948},
	{ID: "pioneer", Name: "Pioneer", Region: "West", Lat: 1.313, Lng: 103.673},
	{ID: "punggol", Name: "Punggol", Region: "North-East", Lat: 1.405, Lng: 103.910},
	{ID: "queenstown", Name: "Queenstown", Region: "Central", Lat: 1.289, Lng: 103.785},
	{ID: "river-valley", Name: "River Valley", Region: "Central", Lat: 1.298, Lng: 103.834},
	{ID: "rochor", Name: "Rochor", Region: "Central", Lat: 1.304, Lng: 103.853},
	{ID: "seletar", Name: "Seletar", Region: "North-East", Lat: 1.414, Lng: 103.877},
	{ID: "sembawang", Name: "Sembawang", Region: "North", Lat: 1.456, Lng: 103.819},
	{ID: "sengkang", Name: "Sengkang", Region: "North-East", Lat: 1.391, Lng: 103.888},
	{ID: "serangoon", Name: "Serangoon", Region: "North-East", Lat: 1.365, Lng: 103.868},
	{ID: "singapore-river", Name: "Singapore River", Region: "Central", Lat: 1.290, Lng: 103.841},
	{ID: "sungei-kadut", Name: "Sungei Kadut", Region: "North", Lat: 1.418, Lng: 103.757},
	{ID: "tampines", Name: "Tampines", Region: "East", Lat: 1.344, Lng: 103.954},
	{ID: "tanglin", Name: "Tanglin", Region: "Central", Lat: 1.308, Lng: 103.818},
	{ID: "tengah", Name: "Tengah", Region: "West", Lat: 1.364, Lng: 103.729},
	{ID: "toa-payoh", Name: "Toa Payoh", Region: "Central", Lat: 1.337, Lng: 103.861},
	{ID: "tuas", Name: "Tuas", Region: "West", Lat: 1.280, Lng: 103.633},
	{ID: "woodlands", Name: "Woodlands", Region: "North", Lat: 1.441, Lng: 103.788},
	{ID: "yishun", Name: "Yishun", Region: "North", Lat: 1.415, Lng: 103.837},
}
