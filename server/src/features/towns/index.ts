export {regionLabel, searchTowns} from './searchTowns.ts';
export {allTowns, requireTown, townById} from './towns.ts';
