import {PLATES} from './plates';
import type {ReferencePlate} from './plates';
import {findMatchingSentence, searchPlates} from './searchPlates';

/** Consecutive items with the same `sectionTitle` form one section. */
export type PlateListItem = {plate: ReferencePlate; sectionTitle: string; description: string};

function createItem(plate: ReferencePlate, sectionTitle: string, excerpt?: string): PlateListItem {
  return {plate, sectionTitle, description: excerpt ?? plate.takeaway};
}

/** Lists all plates by category or, for a non-blank `searchText`, the title matches first. */
export function listPlateItems(searchText: string): PlateListItem[] {
  if (searchText.trim() === '') {
    return PLATES.map(plate => createItem(plate, plate.category));
  }
  const {titleMatches, textMatches} = searchPlates(searchText);
  return [
    ...titleMatches.map(plate => createItem(plate, 'In the title')),
    ...textMatches.map(plate =>
      createItem(plate, 'In the text', findMatchingSentence(plate.body, searchText)),
    ),
  ];
}
