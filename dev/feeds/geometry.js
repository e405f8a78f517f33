const METERS_PER_DEGREE = 111_195;

/** Returns the offset from one `{lat, lon}` to another in meters, on a local flat projection. */
function getOffset(from, to) {
  return {
    eastM: (to.lon - from.lon) * METERS_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180),
    northM: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

function getDistanceM(from, to) {
  const { eastM, northM } = getOffset(from, to);
  return Math.hypot(eastM, northM);
}

function getBearing(from, to) {
  const { eastM, northM } = getOffset(from, to);
  return ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;
}

function interpolatePosition(from, to, fraction) {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
}

module.exports = { getBearing, getDistanceM, interpolatePosition };
