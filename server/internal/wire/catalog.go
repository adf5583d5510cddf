package wire

import (
	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/openapi"
)

// ToCatalog returns the fixed lists with the configured providers.
func ToCatalog(providers openapi.Providers) openapi.Catalog {
	return openapi.Catalog{
		Areas:      ToList(catalog.Areas, toArea),
		Categories: ToList(catalog.Categories, toCatalogEntry),
		Services:   ToList(catalog.Services, toCatalogEntry),
		Providers:  providers,
	}
}

func toArea(area catalog.Area) openapi.Area {
	return openapi.Area{
		ID:      area.ID,
		Name:    area.Name,
		Region:  area.Region,
		Lat:     area.Lat,
		Lng:     area.Lng,
		Aliases: append([]string{}, area.Aliases...),
	}
}

func toCatalogEntry(entry catalog.Entry) openapi.CatalogEntry { return openapi.CatalogEntry(entry) }
