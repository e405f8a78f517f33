package osm

import (
	"strconv"
	"strings"
)

// Access is a set of the movements that a way or node allows.
type Access uint8

// The bike directions are relative to the order of the way's nodes.
const (
	AccessWalk Access = 1 << iota
	AccessStepFree
	AccessBikeForward
	AccessBikeBackward

	accessFoot = AccessWalk | AccessStepFree
	accessBike = AccessBikeForward | AccessBikeBackward
	accessAll  = accessFoot | accessBike
)

// minExpresswaySpeedKmh is the speed limit from which a trunk road counts as an expressway.
const minExpresswaySpeedKmh = 90

// defaultAccessByHighway has the French defaults for each value of the highway tag. Pedestrians
// are also accepted on cycleways, which are often the only path beside a main road.
var defaultAccessByHighway = map[string]Access{
	"trunk":          accessAll,
	"trunk_link":     accessAll,
	"primary":        accessAll,
	"primary_link":   accessAll,
	"secondary":      accessAll,
	"secondary_link": accessAll,
	"tertiary":       accessAll,
	"tertiary_link":  accessAll,
	"unclassified":   accessAll,
	"residential":    accessAll,
	"living_street":  accessAll,
	"service":        accessAll,
	"road":           accessAll,
	"track":          accessAll,
	"path":           accessAll,
	"cycleway":       accessAll,
	"pedestrian":     accessAll,
	"footway":        accessFoot,
	"corridor":       accessFoot,
	"elevator":       accessFoot,
	"platform":       accessFoot,
	"steps":          accessFoot,
	"bridleway":      0,
	"busway":         0,
}

// parseWayAccess returns the movements that a way's tags allow; zero when it is not a street.
func parseWayAccess(tags tagList) Access {
	highway := tags.findValue("highway")
	if highway == "" && tags.findValue("railway") == "platform" {
		highway = "platform"
	}
	access, isStreet := defaultAccessByHighway[highway]
	if !isStreet {
		return 0
	}
	if isExpressway(highway, tags) {
		access = 0
	}
	if isDenied(tags.findValue("access")) {
		access = 0
	}
	access = applyModeTags(access, tags)

	if highway == "steps" {
		access &^= accessBike
		if tags.findValue("ramp:wheelchair") != "yes" {
			access &^= AccessStepFree
		}
	}
	switch tags.findValue("sac_scale") {
	case "", "strolling", "hiking":
	case "mountain_hiking":
		access &= AccessWalk
	default:
		return 0
	}
	return access &^ findForbiddenBikeDirection(tags)
}

// parseBlockedAccess returns the movements that a node's tags deny.
func parseBlockedAccess(tags tagList) Access {
	access := accessAll
	switch tags.findValue("barrier") {
	case "":
		if tags.findValue("highway") == "steps" {
			return AccessStepFree
		}
		// On any other node, such as a shop or a crossing, access tags do not describe the way.
		return 0
	case "wall", "fence", "hedge", "retaining_wall", "debris":
		access = 0
	case "stile", "turnstile", "full-height_turnstile", "kissing_gate", "step":
		access = AccessWalk
	case "kerb":
		if tags.findValue("kerb") == "raised" {
			access &^= AccessStepFree
		}
	}
	// A barrier stops only those whom it physically stops: foot=yes does not remove a stile's step.
	physicalAccess := access
	if isDenied(tags.findValue("access")) || tags.findValue("locked") == "yes" {
		access = 0
	}
	access = applyModeTags(access, tags)
	if physicalAccess != 0 {
		access &= physicalAccess
	}
	return accessAll &^ access
}

// applyModeTags applies the tags for one mode, which override the general access tag.
func applyModeTags(access Access, tags tagList) Access {
	access = applyModeTag(access, accessFoot, tags.findValue("foot"))
	if isDenied(tags.findValue("vehicle")) {
		access &^= accessBike
	}
	access = applyModeTag(access, accessBike, tags.findValue("bicycle"))
	if tags.findValue("wheelchair") == "no" {
		access &^= AccessStepFree
	}
	return access
}

func applyModeTag(access, mode Access, value string) Access {
	switch {
	case isDenied(value):
		return access &^ mode
	case isGranted(value):
		return access | mode
	}
	return access
}

func isDenied(value string) bool {
	switch value {
	case "no", "private", "military", "permit", "use_sidepath", "emergency":
		return true
	}
	return false
}

func isGranted(value string) bool {
	switch value {
	case "yes", "designated", "official", "permissive", "destination", "customers", "dismount":
		return true
	}
	return false
}

func isExpressway(highway string, tags tagList) bool {
	if tags.findValue("motorroad") == "yes" {
		return true
	}
	speedKmh, err := strconv.Atoi(tags.findValue("maxspeed"))
	return strings.HasPrefix(highway, "trunk") && err == nil && speedKmh >= minExpresswaySpeedKmh
}

// findForbiddenBikeDirection returns the direction that a one-way rule closes to bikes, or zero.
func findForbiddenBikeDirection(tags tagList) Access {
	oneway := tags.findValue("oneway:bicycle")
	if oneway == "" && !hasContraflowCycleway(tags) {
		oneway = tags.findValue("oneway")
		if junction := tags.findValue("junction"); oneway == "" && (junction == "roundabout" || junction == "circular") {
			oneway = "yes"
		}
	}
	switch oneway {
	case "yes", "true", "1":
		return AccessBikeBackward
	case "-1", "reverse":
		return AccessBikeForward
	}
	return 0
}

func hasContraflowCycleway(tags tagList) bool {
	for _, tag := range tags {
		if !strings.HasPrefix(tag.key, "cycleway") {
			continue
		}
		isContraflow := strings.HasSuffix(tag.key, ":oneway") && (tag.value == "-1" || tag.value == "no")
		if isContraflow || strings.HasPrefix(tag.value, "opposite") {
			return true
		}
	}
	return false
}
