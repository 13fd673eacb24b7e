// Draws the icons in this folder: `npm run icons -w apps/mobile`.
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

/** A market stall's awning over a voucher with a won sign, in white, on a 100 × 100 grid. */
const MARK = `
  <mask id="cuts">
    <rect width="100" height="100" fill="#fff"/>
    <g fill="none" stroke="#000" stroke-linecap="round" stroke-linejoin="round">
      <path d="M35 8 27 36M50 8V36M65 8 73 36" stroke-width="2.4"/>
      <path d="M35 60 42 80 50 61 58 80 65 60" stroke-width="4.6"/>
      <path d="M31 69H69" stroke-width="3.6"/>
    </g>
    <circle cx="12" cy="70" r="6"/><circle cx="88" cy="70" r="6"/>
  </mask>
  <g fill="#fff" mask="url(#cuts)">
    <path d="M22 10H78Q81 10 82.5 12.5L96 34${'a11.5 11 0 0 1-23 0'.repeat(4)}L17.5 12.5Q19 10 22 10z"/>
    <rect x="12" y="50" width="76" height="40" rx="7"/>
  </g>`;

const ground = (radius) => `
  <linearGradient id="blue" x2="1" y2="1">
    <stop stop-color="#315CFD"/><stop offset="1" stop-color="#1E3FBF"/>
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#blue)"/>`;

function draw(name, pixels, scale, behind = '') {
  const margin = 50 * (1 - scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${behind}<g transform="translate(${margin} ${margin}) scale(${scale})">${MARK}</g>
  </svg>`;
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render();
  writeFileSync(new URL(`${name}.png`, import.meta.url), picture.asPng());
}

draw('icon', 1024, 0.66, ground(0));
// Launchers crop an adaptive icon to its middle 61%.
draw('adaptive', 1024, 0.48);
draw('mark', 512, 1);
draw('favicon', 96, 0.76, ground(22));
