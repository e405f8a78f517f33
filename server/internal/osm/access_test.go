package osm

import (
	"strings"
	"testing"
)

func parseTags(text string) tagList {
	var tags tagList
	for pair := range strings.SplitSeq(text, ",") {
		key, value, _ := strings.Cut(pair, "=")
		tags = append(tags, tag{key: key, value: value})
	}
	return tags
}

func TestParseWayAccess(t *testing.T) {
	for tags, expected := range map[string]Access{
		"building=yes":                                             0,
		"highway=residential":                                      accessAll,
		"highway=construction":                                     0,
		"highway=motorway":                                         0,
		"highway=motorway_link":                                    0,
		"highway=primary,motorroad=yes":                            0,
		"highway=trunk,maxspeed=90":                                0,
		"highway=trunk,maxspeed=50":                                accessAll,
		"highway=service,access=private":                           0,
		"highway=service,access=destination":                       accessAll,
		"highway=service,access=no,foot=yes":                       accessFoot,
		"highway=primary,foot=no":                                  accessBike,
		"highway=primary,bicycle=no":                               accessFoot,
		"highway=track,vehicle=no":                                 accessFoot,
		"highway=track,vehicle=no,bicycle=yes":                     accessAll,
		"highway=track,motor_vehicle=no":                           accessAll,
		"highway=busway,bicycle=designated":                        accessBike,
		"highway=footway":                                          accessFoot,
		"highway=footway,bicycle=yes":                              accessAll,
		"highway=footway,wheelchair=no":                            AccessWalk,
		"railway=platform":                                         accessFoot,
		"highway=steps":                                            AccessWalk,
		"highway=steps,foot=yes,bicycle=yes":                       AccessWalk,
		"highway=steps,ramp:wheelchair=yes":                        accessFoot,
		"highway=path,sac_scale=mountain_hiking":                   AccessWalk,
		"highway=path,sac_scale=alpine_hiking":                     0,
		"highway=primary,oneway=yes":                               accessFoot | AccessBikeForward,
		"highway=primary,oneway=-1":                                accessFoot | AccessBikeBackward,
		"highway=primary,junction=roundabout":                      accessFoot | AccessBikeForward,
		"highway=cycleway,oneway:bicycle=yes":                      accessFoot | AccessBikeForward,
		"highway=primary,oneway=yes,oneway:bicycle=no":             accessAll,
		"highway=primary,oneway=yes,cycleway=opposite_lane":        accessAll,
		"highway=primary,oneway=yes,cycleway:left:oneway=-1":       accessAll,
		"highway=primary,oneway=yes,cycleway:right=lane":           accessFoot | AccessBikeForward,
		"highway=primary,junction=roundabout,cycleway:right=track": accessFoot | AccessBikeForward,
	} {
		if actual := parseWayAccess(parseTags(tags)); actual != expected {
			t.Errorf("%s: actual %04b, expected %04b", tags, actual, expected)
		}
	}
}

func TestParseBlockedAccess(t *testing.T) {
	for tags, expected := range map[string]Access{
		"highway=crossing,bicycle=no":          0,
		"barrier=gate":                         0,
		"barrier=bollard":                      0,
		"barrier=gate,access=private":          accessAll,
		"barrier=gate,locked=yes":              accessAll,
		"barrier=gate,access=private,foot=yes": accessBike,
		"barrier=gate,wheelchair=no":           AccessStepFree,
		"barrier=wall":                         accessAll,
		"barrier=stile,foot=yes":               AccessStepFree | accessBike,
		"barrier=kerb,kerb=raised":             AccessStepFree,
		"barrier=kerb,kerb=lowered":            0,
	} {
		if actual := parseBlockedAccess(parseTags(tags)); actual != expected {
			t.Errorf("%s: actual %04b, expected %04b", tags, actual, expected)
		}
	}
}
