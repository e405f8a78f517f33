import { isRide, listTransfers } from './legs';

/**
 * Turns legs into the rows of the timeline, without the final arrival. A step starts at `endpoint` at `time`.
 * Its `kind` is `walk`, `bike`, `ride`, or `change` between two rides that have no walk between them.
 * `transfer` is the change of vehicle that ends with a walk, bike or change step.
 */
export function buildSteps(legs) {
  const transfers = listTransfers(legs);
  return legs.flatMap((leg, legIndex) => {
    const transfer = transfers.find((each) => each.legIndex === legIndex + 1);
    const step = { leg, legIndex, time: leg.start, endpoint: leg.from };
    if (!isRide(leg)) return [{ ...step, kind: leg.mode, transfer }];

    const rideStep = { ...step, kind: 'ride' };
    return transfer ? [rideStep, { ...step, kind: 'change', time: leg.end, endpoint: leg.to, transfer }] : [rideStep];
  });
}
