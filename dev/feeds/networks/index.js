/**
 * The sample region. Place names are real, positions are approximate, and lines and times are invented.
 *
 * @typedef {object} SampleNetwork
 * @property {string} id A network id of server/config/riviera.yaml.
 * @property {boolean} [isRail]
 * @property {number} speedKmh Average speed between stops.
 * @property {Record<string, [lat: number, lon: number, wheelchair: 'yes' | 'no' | 'unknown']>} stops By name.
 * @property {SampleLine[]} lines
 *
 * @typedef {object} SampleLine
 * @property {string} id Also the short name.
 * @property {string} name
 * @property {string} colour
 * @property {(string | [lat: number, lon: number])[]} path Stop names and shape points, in direction 0.
 * @property {boolean} [isLoop] A loop runs in direction 0 only.
 * @property {boolean} [needsBooking]
 * @property {SampleRun[]} runs
 *
 * @typedef {object} SampleRun Trips that leave each terminus at a regular interval.
 * @property {string} from First departure, HH:MM. Hours past 23 fall on the next day.
 * @property {string} until Last departure, HH:MM.
 * @property {number} headwayMin
 * @property {'daily' | 'weekdays'} [service] Daily when absent.
 * @property {string} [turnBackAt] The stop at which a short run ends.
 */

/** @type {SampleNetwork[]} */
module.exports = [require('./envibus'), require('./palmbus'), require('./sillages'), require('./ter')];
