-- Maps OpenStreetMap tags to the source layers that src/config/map/basemapStyle.js draws.

local function create_set(values)
  local set = {}
  for _, value in ipairs(values) do set[value] = true end
  return set
end

local STREET_BY_HIGHWAY = {
  motorway = { class = "major", min_zoom = 8 },
  trunk = { class = "major", min_zoom = 8 },
  primary = { class = "major", min_zoom = 8 },
  secondary = { class = "secondary", min_zoom = 9 },
  tertiary = { class = "secondary", min_zoom = 10 },
  motorway_link = { class = "secondary", min_zoom = 12 },
  trunk_link = { class = "secondary", min_zoom = 12 },
  primary_link = { class = "secondary", min_zoom = 12 },
  secondary_link = { class = "minor", min_zoom = 12 },
  tertiary_link = { class = "minor", min_zoom = 12 },
  unclassified = { class = "minor", min_zoom = 12 },
  residential = { class = "minor", min_zoom = 12 },
  living_street = { class = "minor", min_zoom = 13 },
  busway = { class = "minor", min_zoom = 12 },
  pedestrian = { class = "service", min_zoom = 13 },
  service = { class = "service", min_zoom = 14 },
  footway = { class = "path", min_zoom = 14 },
  path = { class = "path", min_zoom = 14 },
  cycleway = { class = "path", min_zoom = 14 },
  steps = { class = "path", min_zoom = 14 },
  track = { class = "path", min_zoom = 14 },
}
local GREEN_LANDUSE = create_set { "forest", "grass", "meadow", "orchard", "vineyard", "cemetery", "recreation_ground" }
local GREEN_LEISURE = create_set { "park", "garden", "golf_course", "pitch" }
local GREEN_NATURAL = create_set { "wood", "scrub", "grassland", "heath" }
local RAILWAYS = create_set { "rail", "narrow_gauge", "tram" }
local DISTRICT_PLACES = create_set { "suburb", "quarter", "neighbourhood", "hamlet" }
local STREET_NAME_MIN_ZOOM = 14

node_keys = { "place" }

function node_function(node)
  if DISTRICT_PLACES[node:Find("place")] and node:Holds("name") then
    node:Layer("districts", false)
    node:Attribute("name", node:Find("name"))
  end
end

local function get_area_layer(way)
  if way:Holds("building") and way:Find("location") ~= "underground" then return "buildings" end
  if way:Find("natural") == "water" or way:Find("waterway") == "riverbank" then return "water" end
  if GREEN_LANDUSE[way:Find("landuse")] or GREEN_LEISURE[way:Find("leisure")] or GREEN_NATURAL[way:Find("natural")] then
    return "green"
  end
end

local function add_street(way, street)
  way:Layer("streets", false)
  way:MinZoom(street.min_zoom)
  way:Attribute("class", street.class)
  if way:Holds("name") then way:Attribute("name", way:Find("name"), STREET_NAME_MIN_ZOOM) end
end

function way_function(way)
  local street = STREET_BY_HIGHWAY[way:Find("highway")]
  local area_layer = way:IsClosed() and get_area_layer(way)
  if street and way:Find("area") ~= "yes" then
    add_street(way, street)
  elseif RAILWAYS[way:Find("railway")] and not way:Holds("service") then
    way:Layer("rail", false)
  elseif area_layer then
    way:Layer(area_layer, true)
  end
end
