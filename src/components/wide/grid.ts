import {createContext, use} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../theme';
import {useRoom} from './room';

export const GRID_GAP = space.lg;

/** A picture's width over its height, wherever the window is tall enough. */
const PORTRAIT = 0.95;
/** What a screen's title, a banner, the tabs and a card's words and buttons need of its height. */
const BESIDES_PICTURE = 548;
const LOWEST_UPRIGHT_WINDOW = 670;
const LOWEST_PICTURE = 280;
const NARROWEST = {upright: 280, sideways: 500};

/** The proportions of a card's picture, or `sideways` where it stands beside the words. */
export type CardShape = number | 'sideways';

export const CardShapeContext = createContext<CardShape>(PORTRAIT);

export function useIsSideways(): boolean {
  return use(CardShapeContext) === 'sideways';
}

/** As many columns as fit, of cards that each fit the window's height. */
export function gridFor(
  room: number,
  {height, fontScale}: {height: number; fontScale: number},
): {columns: number; cardShape: CardShape} {
  const inner = room - 2 * space.edge + GRID_GAP;
  const fitting = (width: number) =>
    Math.floor(inner / (width * Math.max(1, fontScale) + GRID_GAP));
  const isLow = height < LOWEST_UPRIGHT_WINDOW && room >= NARROWEST.sideways;
  if (isLow) return {columns: Math.max(1, fitting(NARROWEST.sideways)), cardShape: 'sideways'};

  const columns = Math.max(1, fitting(NARROWEST.upright));
  const tallest = Math.max(height - BESIDES_PICTURE, LOWEST_PICTURE);
  const width = inner / columns - GRID_GAP;
  return {columns, cardShape: Math.max(PORTRAIT, width / tallest)};
}

export function useGrid(): ReturnType<typeof gridFor> {
  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  return gridFor(useRoom(), {height: height - top - bottom, fontScale});
}
