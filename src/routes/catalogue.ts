import {TAB_NAMES} from '../hooks/useNavigate';
import type {ScreenEntry} from './area';
import {deferred} from './deferred';
import {areas} from './screens';

export const screens = areas
  .flatMap(area => Object.entries((area.screens ?? {}) as Record<string, ScreenEntry<object>>))
  .map(([name, {path, access, page}]) => ({name, path, access, ...deferred(page)}));

export const tabs = TAB_NAMES.flatMap(name =>
  areas
    .flatMap(area => area.tabs?.[name] ?? [])
    .map(({page, useBadge}) => ({name, path: name.toLowerCase(), useBadge, ...deferred(page)})),
);

export const backgrounds = areas.flatMap(area => area.background ?? []);
