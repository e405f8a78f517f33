const polygonClipping = require('polygon-clipping');

/** The longest cut of each rounding pass, from about 300 m down. */
const CORNER_CUTS_DEGREES = [0.003, 0.0015, 0.0008, 0.0004];

const toKey = (coordinate) => coordinate.join();
const isClosed = (line) => toKey(line[0]) === toKey(line.at(-1));

/** Joins each way to the one that starts where it ends. Returns the longest possible chains. */
function joinWays(ways) {
  const wayByStart = new Map(ways.map((way) => [toKey(way[0]), way]));
  const endKeys = new Set(ways.map((way) => toKey(way.at(-1))));
  const firstWays = ways.filter((way) => !endKeys.has(toKey(way[0])));

  // Whatever the open chains leave in `wayByStart` belongs to closed rings, which can start anywhere.
  const chains = [];
  for (const firstWay of [...firstWays, ...ways]) {
    if (!wayByStart.has(toKey(firstWay[0]))) continue;
    let chain = [firstWay[0]];
    let way;
    while ((way = wayByStart.get(toKey(chain.at(-1))))) {
      wayByStart.delete(toKey(way[0]));
      chain = chain.concat(way.slice(1));
    }
    chains.push(chain);
  }
  return chains;
}

function findNearestIndex(ring, [lon, lat]) {
  const distances = ring.map((vertex) => Math.hypot(vertex[0] - lon, vertex[1] - lat));
  return distances.indexOf(distances.reduce((minimum, distance) => Math.min(minimum, distance)));
}

/** Replaces the section of `ring` between the vertices nearest to the ends of `chain`. Both run the same way. */
function spliceChain(ring, chain) {
  const startIndex = findNearestIndex(ring, chain[0]);
  const endIndex = findNearestIndex(ring, chain.at(-1));
  // A fragment too short to have a direction along the ring would replace the rest of the coast.
  if (endIndex <= startIndex) return ring;
  return [...ring.slice(0, startIndex), ...chain, ...ring.slice(endIndex + 1)];
}

function toPolygons(rings) {
  return rings.map((ring) => [ring]);
}

function intersectsAny(ring, otherRings) {
  return polygonClipping.intersection([ring], toPolygons(otherRings)).length > 0;
}

/**
 * Returns the sea as MultiPolygon coordinates, following OpenStreetMap's coastline where it is given.
 *
 * @param {number[][][]} coarseSea A polygon whose counter-clockwise outer ring starts away from `coastlineWays`.
 * @param {number[][][]} coastlineWays `natural=coastline` ways, which have the land on their left.
 */
function refineSea([coarseShore, ...coarseIslands], coastlineWays) {
  const chains = joinWays(coastlineWays);
  const islands = chains.filter(isClosed);
  const shore = chains
    .filter((chain) => !isClosed(chain))
    .reduce((ring, chain) => spliceChain(ring, chain.toReversed()), coarseShore);
  const remainingCoarseIslands = coarseIslands.filter((island) => !intersectsAny(island, islands));
  return polygonClipping.difference([shore], toPolygons([...islands, ...remainingCoarseIslands]));
}

/** Replaces each corner of `ring` with a chord that starts at most `maxCutDegrees` from it (Chaikin's algorithm). */
function cutCorners(ring, maxCutDegrees) {
  const vertices = ring.slice(1).flatMap((end, index) => {
    const start = ring[index];
    const cut = Math.min(0.25, maxCutDegrees / Math.hypot(end[0] - start[0], end[1] - start[1]));
    return [cut, 1 - cut].map((fraction) => start.map((value, axis) => value + (end[axis] - value) * fraction));
  });
  return [...vertices, vertices[0]];
}

/** Rounds a closed ring whose vertices are hundreds of metres apart, so that it reads as a coast at street level. */
function roundRing(ring) {
  return CORNER_CUTS_DEGREES.reduce(cutCorners, ring);
}

module.exports = { refineSea, roundRing };
