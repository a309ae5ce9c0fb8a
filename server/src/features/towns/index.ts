export {regionLabel} from './regions.ts';
export {searchTowns} from './searchTowns.ts';
export {allTowns, requireTown, townById} from './towns.ts';
export {distanceKm, EARTH_RADIUS_KM, kmOfChord, unitVector, type Point} from './distance.ts';
