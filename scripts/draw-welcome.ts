// Draws assets/images/welcome.png from the Lorelei portraits (Lisa Wischofsky, CC0).
import {createAvatar} from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';
import sharp from 'sharp';

function portrait(options: lorelei.Options & {flip?: boolean}, x: number, y: number): string {
  const plain = {glassesProbability: 0, earringsProbability: 0, frecklesProbability: 0};
  const ink = {hairColor: ['3b2a28'], hairAccessoriesProbability: 0, beardProbability: 0};
  const svg = createAvatar(lorelei, {...plain, ...ink, ...options, size: 400}).toString();
  return `<g transform="translate(${x} ${y})">${svg}</g>`;
}

function arch(x: number, y: number, width: number, bottom: number): string {
  const r = width / 2;
  return `M${x} ${y + r}a${r} ${r} 0 0 1 ${width} 0V${bottom - 24}q0 24-24 24H${x + 24}q-24 0-24-24z`;
}

const hers = arch(0, 0, 400, 540);
const his = arch(370, 80, 390, 600);
const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="760" height="600">
  <mask id="gap">
    <path d="${hers}" fill="#fff"/><path d="${his}" stroke="#000" stroke-width="20"/>
  </mask>
  <g mask="url(#gap)">
    <path d="${hers}" fill="#EBD6DB"/>
    ${portrait({hair: ['variant19'], eyes: ['variant23'], eyebrows: ['variant07'], mouth: ['happy02'], head: ['variant01'], nose: ['variant02']}, -10, 150)}
  </g>
  <path d="${his}" fill="#DCE5D8"/>
  ${portrait({hair: ['variant04'], eyes: ['variant21'], eyebrows: ['variant08'], mouth: ['happy01'], head: ['variant03'], nose: ['variant04'], flip: true}, 365, 200)}
</svg>`;

await sharp(Buffer.from(picture), {density: 96})
  .png({palette: true, colours: 48})
  .toFile(new URL('../assets/images/welcome.png', import.meta.url).pathname);
