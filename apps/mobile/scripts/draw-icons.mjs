// Draws the app icon, the mark of the adaptive icon and splash screen, and the status bar icon, into assets/.
import { Buffer } from 'node:buffer';
import { join } from 'node:path';
import sharp from 'sharp';

const NAIRA_SIGN = `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
  <path d="M-190 -42H190M-190 42H190" stroke="#F4B63F" stroke-width="36"/>
  <path d="M-112 170V-170L112 170V-170" stroke="#FFFFFF" stroke-width="58"/></g>`;

async function draw(name, ground, scale) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <rect width="1024" height="1024" fill="${ground}"/>
    <g transform="translate(512 512) scale(${scale})">${NAIRA_SIGN}</g></svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(join(import.meta.dirname, '../assets', name));
}

await draw('icon.png', '#0B3D2E', 1.4);
await draw('mark.png', 'none', 1);
await draw('notification.png', 'none', 2.2);
