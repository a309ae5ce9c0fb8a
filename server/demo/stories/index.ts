import {globSync} from 'node:fs';
import type {Story} from '../cast.ts';

export const stories: Story[] = await Promise.all(
  globSync('*.ts', {cwd: import.meta.dirname, exclude: ['index.ts']})
    .sort()
    .map(async file => ((await import(/* @vite-ignore */ `./${file}`)) as {story: Story}).story),
);
