import {globSync} from 'node:fs';
import type {Feature} from '../services/feature.ts';
import type {Route} from '../services/http/route.ts';
import {accountRoutes} from './account.ts';
import {systemRoutes} from './system.ts';

const found = await Promise.all(
  globSync('*.ts', {cwd: import.meta.dirname, exclude: ['index.ts']})
    .sort()
    .map(
      async file =>
        ((await import(/* @vite-ignore */ `./${file}`)) as {routes?: Route[]}).routes ?? [],
    ),
);

export function allRoutes(features: Feature[]): Route[] {
  const routes = [...found.flat(), ...accountRoutes(features)];
  return [...routes, ...systemRoutes(routes)];
}
