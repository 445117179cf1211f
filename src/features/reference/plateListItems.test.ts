import {listPlateItems} from './plateListItems';
import {PLATES} from './plates';

test('groups all plates by category for blank search text', () => {
  const sectionTitles = listPlateItems(' ').map(item => item.sectionTitle);

  expect(sectionTitles).toEqual(PLATES.map(plate => plate.category));
});

test('lists a title match before text matches with lower ids', () => {
  const [first, second] = listPlateItems('compaction');

  expect([first.plate.title, first.sectionTitle]).toEqual(['Log compaction', 'In the title']);
  expect(second.sectionTitle).toBe('In the text');
});

test('describes a text match with the matching sentence', () => {
  expect(listPlateItems('tombstone')[0].description).toBe(
    'A record with a null value, a tombstone, deletes its key.',
  );
});

test('describes a match outside the body with the takeaway', () => {
  const [item] = listPlateItems('producer_byte_rate');

  expect(item.description).toBe(item.plate.takeaway);
});
