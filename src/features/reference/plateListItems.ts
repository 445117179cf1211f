import {PLATES} from './plates';
import type {ReferencePlate} from './plates';
import {findMatchingSentence, searchPlates} from './searchPlates';

/** Consecutive items with the same `sectionTitle` form one section. */
export type PlateListItem = {plate: ReferencePlate; sectionTitle: string; description: string};

/** Lists all plates by category or, for a non-blank `searchText`, the title matches first. */
export function listPlateItems(searchText: string): PlateListItem[] {
  if (searchText.trim() === '') {
    return PLATES.map(plate => ({
      plate,
      sectionTitle: plate.category,
      description: plate.takeaway,
    }));
  }
  const {titleMatches, textMatches} = searchPlates(searchText);
  return [
    ...titleMatches.map(plate => ({
      plate,
      sectionTitle: 'In the title',
      description: plate.takeaway,
    })),
    ...textMatches.map(plate => ({
      plate,
      sectionTitle: 'In the text',
      description: findMatchingSentence(plate.body, searchText) ?? plate.takeaway,
    })),
  ];
}
