import type {Town} from './towns.ts';

export const SUGGESTIONS = 10;

/** The heaviest of the towns offered, each once, without sorting all of them. */
export class Shortlist {
  readonly #places: {town: Town; weight: number}[] = [];

  offer(town: Town, weight: number): void {
    const places = this.#places;
    if (weight <= (places[SUGGESTIONS - 1]?.weight ?? 0)) return;
    const earlier = places.find(place => place.town === town);
    if (earlier) earlier.weight = Math.max(earlier.weight, weight);
    else places.push({town, weight});
    places.sort((a, b) => b.weight - a.weight).splice(SUGGESTIONS);
  }

  get towns(): Town[] {
    return this.#places.map(place => place.town);
  }
}
