/** A GBFS 2.3 system with docks in Cannes and Grasse, and parking zones in Antibes and Sophia Antipolis. */
const { TIME_ZONE } = require('./calendar');
const { createSlug } = require('./timetable');

/** A station without `capacity` is a parking zone. */
const STATIONS = [
  { name: 'Gare de Cannes', lat: 43.5537, lon: 7.0206, bikeCount: 11, capacity: 20 },
  { name: 'Allées de la Liberté', lat: 43.5516, lon: 7.0145, bikeCount: 6, capacity: 14 },
  { name: 'Croisette Miramar', lat: 43.5488, lon: 7.0294, bikeCount: 0, capacity: 12 },
  { name: 'Pointe Croisette', lat: 43.5394, lon: 7.0384, bikeCount: 4, capacity: 10 },
  { name: 'Marché de La Bocca', lat: 43.5514, lon: 6.9818, bikeCount: 10, capacity: 10 },
  { name: 'Le Cannet Tivoli', lat: 43.5722, lon: 7.0178, bikeCount: 3, capacity: 10 },
  { name: 'Gare de Grasse', lat: 43.6536, lon: 6.9273, bikeCount: 7, capacity: 12 },
  { name: 'Place aux Aires', lat: 43.6596, lon: 6.9232, bikeCount: 5, capacity: 8 },
  { name: 'Stade Perdigon', lat: 43.6478, lon: 6.9135, bikeCount: 2, capacity: 8 },
  { name: 'Gare de Mouans-Sartoux', lat: 43.6199, lon: 6.9746, bikeCount: 5, capacity: 10 },
  { name: "Gare d'Antibes", lat: 43.5856, lon: 7.1201, bikeCount: 9 },
  { name: 'Gare de Juan-les-Pins', lat: 43.5707, lon: 7.1118, bikeCount: 4 },
  { name: 'Gare de Biot', lat: 43.6115, lon: 7.1249, bikeCount: 3 },
  { name: 'Plage de la Salis', lat: 43.5698, lon: 7.1268, bikeCount: 2 },
  { name: 'Plage de la Garoupe', lat: 43.5562, lon: 7.1338, bikeCount: 1 },
  { name: 'Campus SophiaTech', lat: 43.6158, lon: 7.0718, bikeCount: 8 },
  { name: 'Place Bermond', lat: 43.6232, lon: 7.0462, bikeCount: 3 },
].map((station) => ({ ...station, id: createSlug(station.name) }));

const VEHICLE_TYPE = {
  vehicle_type_id: 'e-bike',
  form_factor: 'bicycle',
  propulsion_type: 'electric_assist',
  max_range_meters: 50_000,
};

function getStationInformation({ id, name, lat, lon, capacity }) {
  return { station_id: id, name, lat, lon, capacity, is_virtual_station: capacity === undefined };
}

function getStationStatus({ id, bikeCount, capacity }, nowSec) {
  return {
    station_id: id,
    num_bikes_available: bikeCount,
    vehicle_types_available: [{ vehicle_type_id: VEHICLE_TYPE.vehicle_type_id, count: bikeCount }],
    num_docks_available: capacity === undefined ? undefined : capacity - bikeCount,
    is_installed: true,
    is_renting: true,
    is_returning: true,
    last_reported: nowSec,
  };
}

/** Returns the text of `${baseUrl}/${name}.json`, or undefined when the system has no such file. */
function buildGbfsFile(name, baseUrl, nowMs) {
  const nowSec = Math.floor(nowMs / 1000);
  const feeds = {
    system_information: { system_id: 'sample', language: 'fr', name: 'Vélos Azur', timezone: TIME_ZONE },
    vehicle_types: { vehicle_types: [VEHICLE_TYPE] },
    station_information: { stations: STATIONS.map(getStationInformation) },
    station_status: { stations: STATIONS.map((station) => getStationStatus(station, nowSec)) },
  };
  const feedLinks = Object.keys(feeds).map((feedName) => ({ name: feedName, url: `${baseUrl}/${feedName}.json` }));
  const data = name === 'gbfs' ? { fr: { feeds: feedLinks } } : feeds[name];
  return data && JSON.stringify({ last_updated: nowSec, ttl: 30, version: '2.3', data });
}

module.exports = { buildGbfsFile };
