export {regionLabel} from './regions.ts';
export {searchTowns} from './searchTowns.ts';
export {allTowns, requireTown, townById} from './towns.ts';
