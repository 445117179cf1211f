import {PLATES} from './plates';
import type {ReferencePlate} from './plates';
import {findMatchingSentence, searchPlates} from './searchPlates';
import type {MatchKind} from './searchPlates';

/** Consecutive items with the same `sectionTitle` form one section. */
export type PlateListItem = {plate: ReferencePlate; sectionTitle: string; description: string};

const SECTION_TITLES: Record<MatchKind, string> = {
  title: 'In the title',
  keyword: 'On this subject',
  text: 'In the text',
  partial: 'With some of these words',
};

/** Lists all plates by category or, for a non-blank `searchText`, the best matches first. */
export function listPlateItems(searchText: string): PlateListItem[] {
  if (searchText.trim() === '') {
    return PLATES.map(plate => ({
      plate,
      sectionTitle: plate.category,
      description: plate.takeaway,
    }));
  }
  return searchPlates(searchText).map(({plate, kind}) => {
    const excerpt = kind === 'text' ? findMatchingSentence(plate.body, searchText) : undefined;
    return {plate, sectionTitle: SECTION_TITLES[kind], description: excerpt ?? plate.takeaway};
  });
}
