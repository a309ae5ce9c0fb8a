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
    .map(({page, ...tab}) => ({name, path: name.toLowerCase(), ...tab, ...deferred(page)})),
);

/** The tab whose page a wide window shows in a pane, while this tab or screen is in front. */
export function listBeside(name: string): (typeof tabs)[number] | undefined {
  return tabs.find(tab => tab.staysBeside && [tab.name, tab.staysBeside].some(one => one === name));
}

/** A screen about another member, date or case is another screen, with state of its own. */
export function subjectOf(screen: string, params: object = {}): string | undefined {
  const name = /:(\w+)/.exec(screens.find(one => one.name === screen)?.path ?? '')?.[1];
  return name && String(Reflect.get(params, name));
}

export const backgrounds = areas.flatMap(area => area.background ?? []);
