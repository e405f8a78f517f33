import { measureDistanceM, measureOffsetM } from './distance';

/** @typedef {{lat: number, lon: number, distanceM: number}[]} MeasuredPath */

/** Adds to each of `points` its distance along the path, which starts at `startM`. */
export function measurePath(points, startM = 0) {
  let distanceM = startM;
  return points.map((point, index) => {
    if (index > 0) distanceM += measureDistanceM(points[index - 1], point);
    return { ...point, distanceM };
  });
}

/**
 * Projects `point` on every segment of `path`. Each projection has its distance along the path,
 * how far `point` is from it, and the length of its segment.
 */
export function projectOnSegments(path, point) {
  return path.slice(1).map((end, index) => {
    const start = path[index];
    const segment = measureOffsetM(start, end);
    const target = measureOffsetM(start, point);
    const segmentLengthM = end.distanceM - start.distanceM;
    const dotProduct = target.eastM * segment.eastM + target.northM * segment.northM;
    const fraction = segmentLengthM === 0 ? 0 : Math.min(Math.max(dotProduct / segmentLengthM ** 2, 0), 1);
    return {
      distanceM: start.distanceM + fraction * segmentLengthM,
      deviationM: Math.hypot(target.eastM - fraction * segment.eastM, target.northM - fraction * segment.northM),
      segmentLengthM,
    };
  });
}

/** Interpolates `outputKey` where `inputKey` equals `input`, in `samples` ordered by `inputKey`. Clamps at both ends. */
export function interpolateSamples(samples, inputKey, input, outputKey) {
  const nextIndex = samples.findIndex((sample) => sample[inputKey] > input);
  if (nextIndex === -1) return samples.at(-1)[outputKey];
  if (nextIndex === 0) return samples[0][outputKey];
  const [previous, next] = [samples[nextIndex - 1], samples[nextIndex]];
  const fraction = (input - previous[inputKey]) / (next[inputKey] - previous[inputKey]);
  return previous[outputKey] + fraction * (next[outputKey] - previous[outputKey]);
}

export function getPointAtDistance(path, distanceM) {
  return {
    lat: interpolateSamples(path, 'distanceM', distanceM, 'lat'),
    lon: interpolateSamples(path, 'distanceM', distanceM, 'lon'),
  };
}
