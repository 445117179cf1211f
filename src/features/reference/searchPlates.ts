import {PLATES} from './plates';
import type {ReferencePlate} from './plates';

/** Both lists are in id order, and no plate is in both. */
export type PlateMatches = {titleMatches: ReferencePlate[]; textMatches: ReferencePlate[]};

const SEARCH_INDEX = PLATES.map(plate => ({
  plate,
  title: plate.title.toLowerCase(),
  fullText: [plate.title, plate.category, plate.takeaway, plate.body, plate.ruleOfThumb]
    .concat(plate.codeLines ?? [])
    .join(' ')
    .toLowerCase(),
}));

/** Finds the plates that contain every whitespace-separated term of `searchText`, in any case. */
export function searchPlates(searchText: string): PlateMatches {
  const terms = searchText.toLowerCase().trim().split(/\s+/);
  const matches: PlateMatches = {titleMatches: [], textMatches: []};
  for (const {plate, title, fullText} of SEARCH_INDEX) {
    if (terms.every(term => title.includes(term))) {
      matches.titleMatches.push(plate);
    } else if (terms.every(term => fullText.includes(term))) {
      matches.textMatches.push(plate);
    }
  }
  return matches;
}
