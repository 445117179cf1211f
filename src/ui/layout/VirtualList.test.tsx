import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from '../controls/Text';
import {VirtualList} from './VirtualList';

/** The height that FlashList's Jest setup gives each item. */
const ITEM_HEIGHT = 100;

function scrollToItem(itemIndex) {
  return fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: {contentOffset: {x: 0, y: itemIndex * ITEM_HEIGHT}},
  });
}

test('scrolls past its initial 200 items', async () => {
  const data = Array.from({length: 300}, (_, index) => `Item ${index}`);
  await render(
    <VirtualList testID="list" data={data} renderItem={({item}) => <Text>{item}</Text>} />,
  );

  await scrollToItem(190);
  await scrollToItem(291);

  expect(await screen.findByText('Item 299')).toBeOnTheScreen();
});
