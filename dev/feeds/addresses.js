/** An address file in the format of the Base Adresse Nationale. House numbers are spread evenly along each street. */
const { formatCsv } = require('./csv');
const { interpolatePosition } = require('./geometry');

const NUMBERS_PER_STREET = 60;

/** A street is `[name, startLat, startLon, endLat, endLon]`. */
const TOWNS = [
  {
    name: 'Antibes',
    postcode: '06600',
    inseeCode: '06004',
    streets: [
      ['Boulevard Albert 1er', 43.5802, 7.1212, 43.5762, 7.1246],
      ['Avenue Robert Soleau', 43.5812, 7.1208, 43.5858, 7.1201],
      ['Cours Masséna', 43.5815, 7.1275, 43.5801, 7.1271],
      ['Boulevard du Cap', 43.5688, 7.1262, 43.5528, 7.1238],
      ['Boulevard Raymond Poincaré', 43.5762, 7.1142, 43.5722, 7.0932],
      ['Route de Grasse', 43.5845, 7.1142, 43.6012, 7.0902],
      ['Avenue de Nice', 43.5902, 7.1212, 43.6112, 7.1238],
      ['Rue des Trois Moulins', 43.6042, 7.0862, 43.6092, 7.0802],
    ],
  },
  {
    name: 'Biot',
    postcode: '06410',
    inseeCode: '06018',
    streets: [
      ['Rue Saint-Sébastien', 43.6271, 7.0958, 43.6276, 7.0988],
      ['Route de la Mer', 43.6252, 7.1042, 43.6182, 7.1162],
      ['Route des Colles', 43.6142, 7.0712, 43.6195, 7.0762],
      ['Avenue de Roumanille', 43.6186, 7.0755, 43.6222, 7.0768],
    ],
  },
  {
    name: 'Valbonne',
    postcode: '06560',
    inseeCode: '06152',
    streets: [
      ['Route des Lucioles', 43.6172, 7.0682, 43.6232, 7.0552],
      ['Rue Albert Einstein', 43.6148, 7.0562, 43.6172, 7.0492],
      ['Route des Dolines', 43.6222, 7.0512, 43.6252, 7.0342],
      ['Rue Grande', 43.6408, 7.0088, 43.6422, 7.0086],
    ],
  },
  {
    name: 'Vallauris',
    postcode: '06220',
    inseeCode: '06155',
    streets: [
      ['Avenue Georges Clemenceau', 43.5802, 7.0532, 43.5758, 7.0578],
      ['Avenue de la Liberté', 43.5662, 7.0698, 43.5702, 7.0808],
      ['Chemin de Saint-Bernard', 43.5862, 7.0588, 43.5985, 7.0668],
    ],
  },
  {
    name: 'Cannes',
    postcode: '06400',
    inseeCode: '06029',
    streets: [
      ['Boulevard de la Croisette', 43.5519, 7.0178, 43.5482, 7.0312],
      ["Rue d'Antibes", 43.5526, 7.0172, 43.5521, 7.0282],
      ['Rue Meynadier', 43.5528, 7.0162, 43.5518, 7.0118],
      ['Boulevard Carnot', 43.5548, 7.0166, 43.5662, 7.0161],
      ['Avenue des Broussailles', 43.5582, 7.0082, 43.5642, 7.0042],
      ['Avenue de Lérins', 43.5468, 7.0378, 43.5398, 7.0388],
      ['Avenue du Docteur Raymond Picaud', 43.5508, 7.0042, 43.5498, 6.9892],
      ['Avenue Francis Tonner', 43.5502, 6.9852, 43.5502, 6.9602],
      ['Avenue Michel Jourdan', 43.5518, 6.9792, 43.5692, 6.9662],
    ],
  },
  {
    name: 'Le Cannet',
    postcode: '06110',
    inseeCode: '06030',
    streets: [
      ['Boulevard Sadi Carnot', 43.5682, 7.0159, 43.5762, 7.0196],
      ['Avenue Franklin Roosevelt', 43.5732, 7.0032, 43.5718, 6.9902],
    ],
  },
  {
    name: 'Mougins',
    postcode: '06250',
    inseeCode: '06085',
    streets: [
      ['Avenue de Tournamy', 43.6022, 6.9908, 43.6072, 6.9848],
      ['Avenue du Maréchal Juin', 43.5862, 7.0028, 43.5962, 7.0002],
      ['Avenue du Docteur Maurice Donat', 43.6122, 7.0172, 43.6158, 7.0282],
    ],
  },
  {
    name: 'Mandelieu-la-Napoule',
    postcode: '06210',
    inseeCode: '06079',
    streets: [
      ['Avenue de Cannes', 43.5452, 6.9362, 43.5492, 6.9502],
      ['Avenue Henry Clews', 43.5252, 6.9422, 43.5222, 6.9402],
    ],
  },
  {
    name: 'Théoule-sur-Mer',
    postcode: '06590',
    inseeCode: '06138',
    streets: [['Avenue de Lérins', 43.5072, 6.9396, 43.5112, 6.9362]],
  },
  {
    name: 'Mouans-Sartoux',
    postcode: '06370',
    inseeCode: '06084',
    streets: [['Avenue de Cannes', 43.6208, 6.9712, 43.6152, 6.9768]],
  },
  {
    name: 'Grasse',
    postcode: '06130',
    inseeCode: '06069',
    streets: [
      ['Boulevard du Jeu de Ballon', 43.6572, 6.9212, 43.6605, 6.9232],
      ['Boulevard Fragonard', 43.6572, 6.9222, 43.6548, 6.9208],
      ['Avenue Pierre Sémard', 43.6538, 6.9248, 43.6502, 6.9342],
      ['Chemin de Clavary', 43.6478, 6.9098, 43.6432, 6.9042],
      ['Route de Cannes', 43.6452, 6.9332, 43.6338, 6.9538],
      ['Avenue Victoria', 43.6628, 6.9292, 43.6702, 6.9418],
    ],
  },
  {
    name: 'Peymeinade',
    postcode: '06530',
    inseeCode: '06095',
    streets: [['Avenue de Boutiny', 43.6432, 6.8802, 43.6402, 6.8692]],
  },
  {
    name: 'Pégomas',
    postcode: '06580',
    inseeCode: '06090',
    streets: [['Avenue de Grasse', 43.5942, 6.9328, 43.5982, 6.9282]],
  },
];

function listStreetRows(town, [streetName, startLat, startLon, endLat, endLon], streetIndex) {
  return Array.from({ length: NUMBERS_PER_STREET }, (_, index) => {
    const { lat, lon } = interpolatePosition(
      { lat: startLat, lon: startLon },
      { lat: endLat, lon: endLon },
      index / (NUMBERS_PER_STREET - 1),
    );
    return {
      id: `${town.inseeCode}_${streetIndex}_${index + 1}`,
      numero: index + 1,
      rep: '',
      nom_voie: streetName,
      code_postal: town.postcode,
      code_insee: town.inseeCode,
      nom_commune: town.name,
      lon: lon.toFixed(6),
      lat: lat.toFixed(6),
      nom_ld: '',
    };
  });
}

function buildAddressFile() {
  const rows = TOWNS.flatMap((town) => town.streets.flatMap((street, index) => listStreetRows(town, street, index)));
  return formatCsv(rows, ';');
}

module.exports = { buildAddressFile };
