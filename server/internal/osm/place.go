package osm

import (
	"slices"
	"strings"
	"unicode/utf8"

	"mimosa/server/internal/geo"
)

// maxNameLength excludes descriptions that were entered as names.
const maxNameLength = 100

// Category is the type of a named place.
type Category uint8

// The values are stored, so new ones go last.
const (
	CategoryTown Category = iota + 1
	CategoryDistrict
	CategorySchool
	CategoryHospital
	CategoryBeach
	// CategoryLandmark is a public destination, such as a museum, a stadium or a town hall.
	CategoryLandmark
	// CategoryBusiness is a shop, an office, a hotel or a named building.
	CategoryBusiness
)

// Place is a named destination.
type Place struct {
	Name string
	// Aliases holds other words that find the place: its other names and its type.
	Aliases string
	// City is the addr:city tag, which most places lack.
	City     string
	Category Category
	Point    geo.Point
}

// placeRules gives the category of the first rule that matches. A rule without values matches any value.
var placeRules = []struct {
	key      string
	values   []string
	category Category
}{
	{"place", []string{"city", "town", "village"}, CategoryTown},
	{"place", []string{"suburb", "quarter", "neighbourhood", "hamlet"}, CategoryDistrict},
	{"amenity", []string{"school", "college", "university", "kindergarten"}, CategorySchool},
	{"amenity", []string{"hospital", "clinic"}, CategoryHospital},
	{"natural", []string{"beach"}, CategoryBeach},
	{"leisure", []string{"beach_resort"}, CategoryBeach},
	{"amenity", []string{
		"arts_centre", "casino", "cinema", "community_centre", "conference_centre", "courthouse", "events_venue",
		"exhibition_centre", "ferry_terminal", "library", "marketplace", "place_of_worship", "police", "post_office",
		"research_institute", "theatre", "townhall",
	}, CategoryLandmark},
	{"tourism", []string{"aquarium", "attraction", "gallery", "museum", "theme_park", "zoo"}, CategoryLandmark},
	{"leisure", []string{"garden", "golf_course", "marina", "park", "sports_centre", "stadium", "water_park"}, CategoryLandmark},
	{"historic", []string{"castle", "fort", "monastery", "monument"}, CategoryLandmark},
	{"aeroway", []string{"aerodrome", "terminal"}, CategoryLandmark},
	{"shop", []string{"mall"}, CategoryLandmark},
	{"landuse", []string{"cemetery"}, CategoryLandmark},
	{"amenity", []string{
		"bank", "bar", "cafe", "childcare", "dentist", "doctors", "fast_food", "nightclub", "nursing_home",
		"pharmacy", "pub", "restaurant", "social_facility",
	}, CategoryBusiness},
	{"tourism", []string{"camp_site", "guest_house", "hostel", "hotel"}, CategoryBusiness},
	{"leisure", []string{"fitness_centre", "sports_hall", "swimming_pool"}, CategoryBusiness},
	{"landuse", []string{"commercial", "industrial", "residential", "retail"}, CategoryBusiness},
	{"shop", nil, CategoryBusiness},
	{"office", nil, CategoryBusiness},
	{"building", nil, CategoryBusiness},
}

// keywordsByTag has the words by which riders look for a type of place, whatever its name.
var keywordsByTag = map[tag]string{
	{key: "aeroway", value: "aerodrome"}:    "aéroport airport",
	{key: "amenity", value: "cinema"}:       "cinéma",
	{key: "amenity", value: "clinic"}:       "clinique",
	{key: "amenity", value: "hospital"}:     "hôpital hospital",
	{key: "amenity", value: "library"}:      "bibliothèque médiathèque library",
	{key: "amenity", value: "pharmacy"}:     "pharmacie pharmacy",
	{key: "amenity", value: "school"}:       "école school",
	{key: "amenity", value: "townhall"}:     "mairie hôtel de ville",
	{key: "amenity", value: "university"}:   "université university",
	{key: "leisure", value: "beach_resort"}: "plage beach",
	{key: "natural", value: "beach"}:        "plage beach",
	{key: "tourism", value: "hotel"}:        "hôtel",
	{key: "tourism", value: "museum"}:       "musée museum",
}

// parsePlace returns the place that tags describe, without its point.
func parsePlace(tags tagList) (place Place, isPlace bool) {
	name := strings.TrimSpace(tags.findValue("name"))
	// A name of one or two characters, such as a building's letter, identifies nothing.
	if length := utf8.RuneCountInString(name); length < 3 || length > maxNameLength || !utf8.ValidString(name) {
		return Place{}, false
	}
	for _, rule := range placeRules {
		if value := tags.findValue(rule.key); value != "" && (rule.values == nil || slices.Contains(rule.values, value)) {
			keywords := keywordsByTag[tag{key: rule.key, value: value}]
			aliases := strings.TrimSpace(strings.Join([]string{keywords, tags.findValue("short_name"), tags.findValue("alt_name")}, " "))
			return Place{Name: name, Aliases: aliases, City: tags.findValue("addr:city"), Category: rule.category}, true
		}
	}
	return Place{}, false
}
