/** Draws the Mimosa mark, three yellow dots on a curved line, and writes every icon file to assets/icons/. */
const fs = require('node:fs');
const path = require('node:path');

const { Resvg } = require('@resvg/resvg-js');

const { ROOT_DIRECTORY } = require('../lib/paths');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/icons');
const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;

const STEM_PATH = 'M 300 830 Q 270 290 750 280';
const LEAF_PATH = 'M 304 800 Q 400 640 600 680 Q 500 840 304 800 Z';

/** Points of the stem. */
const DOTS = [
  { x: 329, y: 552, radius: 88 },
  { x: 487, y: 340, radius: 100 },
  { x: 750, y: 280, radius: 112 },
];

const BACKGROUND = `
  <linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#1482DB"/><stop offset="1" stop-color="#085FA8"/>
  </linearGradient>
  <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#sky)"/>`;

function drawMark({ scale, dotColor = '#FFC61A' }) {
  const dots = DOTS.map(({ x, y, radius }) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${dotColor}"/>`);
  return `
    <g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(-${CENTER + 24} -${CENTER})">
      <path d="${STEM_PATH}" fill="none" stroke="#FFFFFF" stroke-width="44" stroke-linecap="round"/>
      <path d="${LEAF_PATH}" fill="#FFFFFF"/>
      ${dots.join('')}
    </g>`;
}

/** Android masks an adaptive icon and a splash icon: only a circle of 61% of the width is certain to show. */
const ICONS = {
  'icon.png': { size: 1024, content: BACKGROUND + drawMark({ scale: 0.95 }) },
  'adaptive-foreground.png': { size: 1024, content: drawMark({ scale: 0.66 }) },
  'adaptive-monochrome.png': { size: 1024, content: drawMark({ scale: 0.66, dotColor: '#FFFFFF' }) },
  'splash.png': { size: 1024, content: drawMark({ scale: 1 }) },
  'notification.png': { size: 96, content: drawMark({ scale: 1.3, dotColor: '#FFFFFF' }) },
};

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, { size, content }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render();
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}
