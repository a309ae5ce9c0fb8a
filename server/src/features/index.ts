import {globSync} from 'node:fs';
import type {Feature} from '../services/feature.ts';

export const features: Feature[] = await Promise.all(
  globSync('*/feature.ts', {cwd: import.meta.dirname})
    .sort()
    .map(
      async file => ((await import(/* @vite-ignore */ `./${file}`)) as {feature: Feature}).feature,
    ),
);
