import {useEffect} from 'react';
import {noteTap, recentTap, SHIELD_MS, SHIELD_RADIUS} from './lastTap';
import type {DoubleTapGuard} from './types';

export const TapWatcher: DoubleTapGuard['TapWatcher'] = ({children}) => {
  useEffect(() => {
    const note = ({clientX, clientY}: PointerEvent) => noteTap({x: clientX, y: clientY});
    document.addEventListener('pointerup', note, true);
    return () => document.removeEventListener('pointerup', note, true);
  }, []);
  return children;
};

/** A real element, so that whatever drives the browser sees that the spot is covered, and waits. */
export const shieldLastTap: DoubleTapGuard['shieldLastTap'] = () => {
  const tap = recentTap();
  if (!tap) return;
  const shield = document.createElement('div');
  Object.assign(shield.style, {
    position: 'fixed',
    zIndex: 2 ** 31 - 1,
    left: `${tap.x - SHIELD_RADIUS}px`,
    top: `${tap.y - SHIELD_RADIUS}px`,
    padding: `${SHIELD_RADIUS}px`,
    touchAction: 'manipulation',
  });
  // Or the second tap would take the focus out of the overlay.
  shield.onmousedown = event => event.preventDefault();
  document.body.append(shield);
  shield.animate(null, SHIELD_MS).onfinish = () => shield.remove();
};
