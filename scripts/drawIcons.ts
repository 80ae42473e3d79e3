// Draws every icon from one mark: a car on the heavy rule of an auction sheet, under a vermilion duty stamp.
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from './build/paths';

interface Colours {
  ink: string;
  stamp: string;
}

const PAPER = '#FFFFFF';
const LIGHT: Colours = { ink: '#16181B', stamp: '#C4300F' };
const DARK: Colours = { ink: '#F2F2EF', stamp: '#FF8A66' };
/** Android tints this one to match the wallpaper, and reads only its shape. */
const MONOCHROME: Colours = { ink: '#000000', stamp: '#000000' };

/** On a grid of 100. The cuts are a mask, so that the ground shows through them whatever it is. */
function mark({ ink, stamp }: Colours): string {
  const wheels = (radius: number) =>
    [23, 77].map((x) => `<circle cx="${x}" cy="75" r="${radius}"/>`).join('');
  const tilted = 'transform="translate(79 20) rotate(10) scale(.92)"';
  return `
    <mask id="cuts" maskUnits="userSpaceOnUse" x="-10" y="-10" width="120" height="120">
      <path fill="#fff" d="M-10-10h120v120H-10z"/>
      <path d="M17 43h18v12H12zM39 43h15l12 12H39z"/>
      ${wheels(13)}<g fill="#fff">${wheels(10)}</g>${wheels(3.5)}
      <g ${tilted} fill="none" stroke="#000" stroke-width="3.6">
        <path d="M-11 12 11-12"/><circle cx="-8" cy="-8" r="4"/><circle cx="8" cy="8" r="4"/>
      </g>
    </mask>
    <g mask="url(#cuts)" fill="${ink}">
      <path d="M0 76V57l4-2 9-17h43l18 17 22 4 4 6v11z"/>${wheels(10)}
      <path d="M0 89h100v7H0z"/>
      <path ${tilted} fill="${stamp}" d="M-19-19h38v38h-38z"/>
    </g>`;
}

/** `share` is how much of the picture's width the mark takes. */
function picture(colours: Colours, share: number, ground?: string): string {
  const side = 100 / share;
  const edge = (100 - side) / 2;
  const box = `x="${edge}" y="${edge}" width="${side}" height="${side}"`;
  const backing = ground ? `<rect ${box} fill="${ground}"/>` : '';
  const viewBox = `${edge} ${edge} ${side} ${side}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${backing}${mark(colours)}</svg>`;
}

// A launcher may cut an icon to a circle: of 61% of the width on Android, and of 80% for a maskable web icon.
const ICONS: [file: string, pixels: number, svg: string][] = [
  ['assets/icon.png', 1024, picture(LIGHT, 0.68, PAPER)],
  ['assets/adaptive-icon.png', 1024, picture(LIGHT, 0.43)],
  ['assets/adaptive-icon-monochrome.png', 1024, picture(MONOCHROME, 0.43)],
  ['assets/splash.png', 1024, picture(LIGHT, 0.68)],
  ['assets/splash-dark.png', 1024, picture(DARK, 0.68)],
  ['public/icons/favicon.png', 64, picture(LIGHT, 0.9, PAPER)],
  ['public/icons/icon-192.png', 192, picture(LIGHT, 0.68, PAPER)],
  ['public/icons/icon-512.png', 512, picture(LIGHT, 0.68, PAPER)],
  ['public/icons/maskable-512.png', 512, picture(LIGHT, 0.56, PAPER)],
];

for (const [file, pixels, svg] of ICONS) {
  void sharp(Buffer.from(svg)).resize(pixels).png({ palette: true }).toFile(path.join(ROOT, file));
}
