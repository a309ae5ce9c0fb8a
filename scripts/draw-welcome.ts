// Draws assets/images/welcome.png: three couples, from their twenties to their seventies.
import sharp from 'sharp';
import type {Outfit} from '../server/demo/members/figure/body.ts';
import {drawFigure} from '../server/demo/members/figure/index.ts';
import {looksOf, type Looks} from '../server/demo/members/figure/looks.ts';

interface Sitter extends Outfit, Partial<Looks> {
  gender: 'woman' | 'man';
  age: number;
}

function sitter({gender, garment, colour, ...own}: Sitter, side: number): string {
  const plain = {beard: 'none', glasses: 'none', skin: '#f3cfb5'} as const;
  const looks = {...looksOf({seed: own.age, gender, age: own.age}), ...plain, ...own};
  const figure = drawFigure(looks, {garment, colour, laughing: side < 0, tilt: -6 * side});
  return `<g transform="translate(${side * 150} ${side < 0 ? 40 : -20})">${figure}</g>`;
}

/** Two people leaning together in an arch, whose top left corner is at x, y. */
function couple(x: number, y: number, ground: string, left: Sitter, right: Sitter): string {
  const id = `arch${x}`;
  const arch = 'M0 190a190 190 0 0 1 380 0V366q0 24-24 24H24q-24 0-24-24z';
  return `<g transform="translate(${x} ${y})">
    <clipPath id="${id}"><path d="${arch}"/></clipPath>
    <g clip-path="url(#${id})">
      <path d="${arch}" fill="${ground}"/>
      <g transform="translate(190 8) scale(0.5)">${sitter(right, 1)}${sitter(left, -1)}</g>
    </g>
  </g>`;
}

// prettier-ignore
const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="780" height="780">
  ${couple(200, 0, '#c9d8c5',
    {gender: 'woman', age: 44, haircut: 'bob', hair: '#93492a', garment: 'rollNeck', colour: '#b5763c'},
    {gender: 'man', age: 51, haircut: 'parted', hair: '#6b6461', beard: 'full', skin: '#edc3a5', garment: 'jacket', colour: '#3d5573'})}
  ${couple(0, 390, '#e3c6cd',
    {gender: 'woman', age: 27, haircut: 'long', hair: '#33262a', skin: '#e0ae8a', garment: 'jumper', colour: '#8e2c48'},
    {gender: 'man', age: 31, haircut: 'swept', hair: '#7b5236', beard: 'stubble', garment: 'shirt', colour: '#2f6b4f'})}
  ${couple(400, 390, '#c5d2e0',
    {gender: 'woman', age: 69, haircut: 'pixie', hair: '#f1eeea', glasses: 'round', garment: 'cardigan', colour: '#57497a'},
    {gender: 'man', age: 74, haircut: 'bald', hair: '#e4e0dc', beard: 'moustache', skin: '#edc3a5', garment: 'jumper', colour: '#a8553f'})}
</svg>`;

await sharp(Buffer.from(picture))
  .png({palette: true, colours: 96, dither: 0})
  .toFile(new URL('../assets/images/welcome.png', import.meta.url).pathname);
