import { measureOffsetM } from '../geo/distance';

/**
 * For each `text-anchor`, the sector around the point that the label covers, in degrees counter-clockwise from east.
 * A label lies opposite its anchor, and is much wider than it is high.
 */
const SECTORS = [
  { anchor: 'left', direction: 0, halfWidth: 40 },
  { anchor: 'right', direction: 180, halfWidth: 40 },
  { anchor: 'top', direction: 270, halfWidth: 80 },
  { anchor: 'bottom', direction: 90, halfWidth: 80 },
  { anchor: 'bottom-left', direction: 40, halfWidth: 40 },
  { anchor: 'bottom-right', direction: 140, halfWidth: 40 },
  { anchor: 'top-right', direction: 220, halfWidth: 40 },
  { anchor: 'top-left', direction: 320, halfWidth: 40 },
];

/** Beyond this angle from the route, more clearance does not make a label easier to read. */
const SUFFICIENT_CLEARANCE = 10;

/** A point within this fraction of the frame's size from its centre has room for a label on either side. */
const CENTRAL_FRACTION = 0.15;

function measureDirection(from, to) {
  const { eastM, northM } = measureOffsetM(from, to);
  return (Math.atan2(northM, eastM) * 180) / Math.PI;
}

const measureAngle = (a, b) => Math.abs(((a - b + 540) % 360) - 180);

/**
 * Returns a `text-anchor` for each of `points`, which are in route order, on a map fitted to `frame`. It keeps the label
 * off the route, and never points it outwards near the left or right edge, which would cut it.
 */
export function chooseLabelAnchors(points, [west, south, east, north]) {
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const { eastM: widthM, northM: heightM } = measureOffsetM({ lat: south, lon: west }, { lat: north, lon: east });
  const centralRadiusM = CENTRAL_FRACTION * Math.max(widthM, heightM);

  return points.map((point, index) => {
    const routeDirections = [points[index - 1], points[index + 1]]
      .filter(Boolean)
      .map((neighbor) => measureDirection(point, neighbor));
    const { eastM } = measureOffsetM(center, point);
    const inwardDirection = eastM < 0 ? 0 : 180;

    const [bestSector] = SECTORS.map(({ anchor, direction, halfWidth }) => ({
      anchor,
      clearance: Math.min(
        SUFFICIENT_CLEARANCE,
        ...routeDirections.map((routeDirection) => measureAngle(direction, routeDirection) - halfWidth),
      ),
      outwardAngle: measureAngle(direction, inwardDirection),
    }))
      .filter(({ outwardAngle }) => outwardAngle <= 90 || Math.abs(eastM) <= centralRadiusM)
      .sort((a, b) => b.clearance - a.clearance || a.outwardAngle - b.outwardAngle);
    return bestSector.anchor;
  });
}
