// Builds the glyph pack and the marker images in assets/map/. See docs/map.md.
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');

const { Resvg } = require('@resvg/resvg-js');
const { zipSync } = require('fflate');
const fontnik = require('fontnik');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/map');

const FONT_PATH = require.resolve('@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf');
const FONT_STACK = 'Outfit';
const RANGE_SIZE = 256;
const RANGE_COUNT = 256;
// A fixed modification time makes the zip file, and so its asset hash, reproducible.
const ZIP_OPTIONS = { level: 9, mtime: new Date(2000, 0, 1) };

const MARKER_SUFFIX_BY_SCALE = { 1: '', 2: '@2x', 3: '@3x' };
const BLUE = '#0A6FC2';

async function buildGlyphPack() {
  const font = readFileSync(FONT_PATH);
  const renderRange = promisify(fontnik.range);
  const entries = {};
  for (let start = 0; start < RANGE_SIZE * RANGE_COUNT; start += RANGE_SIZE) {
    const end = start + RANGE_SIZE - 1;
    entries[`${FONT_STACK}/${start}-${end}.pbf`] = await renderRange({ font, start, end });
  }
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'glyphs.zip'), zipSync(entries, ZIP_OPTIONS));
}

function drawMarker(iconName, color) {
  const icon = readFileSync(require.resolve(`lucide-static/icons/${iconName}.svg`), 'utf8');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="34" height="34">
    <filter id="blur"><feGaussianBlur stdDeviation="0.8" /></filter>
    <circle cx="17" cy="17.6" r="14.5" fill="#091E42" opacity="0.3" filter="url(#blur)" />
    <circle cx="17" cy="17" r="13.5" fill="${color}" stroke="#FFFFFF" stroke-width="2" />
    <g color="#FFFFFF" transform="translate(9 9) scale(${16 / 24})">${icon}</g>
  </svg>`;
}

/** Draws an arrow that points north from the edge of a marker at the image's centre. */
function drawHeading() {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48">
    <path d="M24 2 32 13H16Z" fill="${BLUE}" stroke="#FFFFFF" stroke-width="1.5" stroke-linejoin="round" />
  </svg>`;
}

function buildMarkers() {
  const svgByName = {
    bus: drawMarker('bus-front', BLUE),
    train: drawMarker('train-front', BLUE),
    bike: drawMarker('bike', '#1B7F3B'),
    destination: drawMarker('flag', '#C52A06'),
    heading: drawHeading(),
  };
  const markerDirectory = path.join(OUTPUT_DIRECTORY, 'markers');
  mkdirSync(markerDirectory, { recursive: true });
  for (const [name, svg] of Object.entries(svgByName)) {
    for (const [scale, suffix] of Object.entries(MARKER_SUFFIX_BY_SCALE)) {
      const image = new Resvg(svg, { fitTo: { mode: 'zoom', value: Number(scale) } }).render();
      writeFileSync(path.join(markerDirectory, `${name}${suffix}.png`), image.asPng());
    }
  }
}

buildMarkers();
buildGlyphPack();
