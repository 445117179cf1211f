import {createAddedBrokersSchema} from './addedBrokersForm';

const schema = createAddedBrokersSchema([
  {id: 1, rack: 'a'},
  {id: 2, rack: 'b'},
  {id: 3, rack: 'a'},
]);

test('puts each broker into the smallest rack when no rack is typed', () => {
  expect(schema.parse({ids: '7, 8 9', rack: ''})).toEqual([
    {id: 7, rack: 'b'},
    {id: 8, rack: 'a'},
    {id: 9, rack: 'b'},
  ]);
});

test('puts every broker into the typed rack', () => {
  expect(schema.parse({ids: '7,7,8', rack: ' c '})).toEqual([
    {id: 7, rack: 'c'},
    {id: 8, rack: 'c'},
  ]);
});

test.each([
  ['', 'Enter whole numbers'],
  ['7-9', 'Enter whole numbers'],
  ['7, 2', 'Broker 2 is already listed'],
  ['2147483648', 'at most 2,147,483,647'],
])('refuses the ids "%s"', (ids, expectedMessage) => {
  expect(schema.safeParse({ids, rack: ''}).error.issues[0].message).toContain(expectedMessage);
});
