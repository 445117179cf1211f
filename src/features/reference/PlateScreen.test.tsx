import {NavigationContainer} from '@react-navigation/native';
import {render, screen, userEvent} from '@testing-library/react-native';
import {ServicesContext} from '../../services/ServicesContext';
import {DIAGRAMS} from './diagrams';
import {PlateDiagram, PlateThumbnail} from './PlateDiagram';
import {PLATES} from './plates';
import {PlateScreen} from './PlateScreen';

function renderPlate(plateId, clipboardService = {}) {
  return render(
    <ServicesContext value={{clipboardService}}>
      <NavigationContainer>
        <PlateScreen route={{key: 'plate', name: 'Plate', params: {plateId}}} />
      </NavigationContainer>
    </ServicesContext>,
  );
}

function countLabels() {
  return screen.container.queryAll(element => element.type === 'RNSVGText').length;
}

test.each(PLATES)('renders the diagram and the text of "$title"', async plate => {
  await renderPlate(plate.id);

  expect(screen.getByRole('img', {name: plate.diagramSummary})).toBeOnTheScreen();
  const paragraphs = plate.body.replaceAll('`', '').split('\n\n');
  for (const text of [plate.title, plate.takeaway, ...paragraphs, plate.ruleOfThumb]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('keeps a number and its unit on one line', async () => {
  await renderPlate(19);

  expect(screen.getByText(/needs 60\u00A0min/, {normalizer: text => text})).toBeOnTheScreen();
});

test('makes a command selectable', async () => {
  await renderPlate(1);

  expect(screen.getByText(/^kafka-topics\.sh --describe/)).toHaveProp('selectable', true);
});

test('copies a command with its line continuations', async () => {
  const writeText = jest.fn();
  await renderPlate(1, {writeText});

  await userEvent.press(screen.getByRole('button', {name: 'Copy'}));

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(writeText).toHaveBeenCalledWith(
    'kafka-topics.sh --describe \\\n  --bootstrap-server "$BOOTSTRAP" \\\n  --topic orders',
  );
});

test('gives each plate its own diagram component', () => {
  expect(new Set(PLATES.map(plate => DIAGRAMS[plate.imageAsset])).size).toBe(48);
});

test('draws labels in a diagram', async () => {
  await render(<PlateDiagram plate={PLATES[0]} />);

  expect(countLabels()).toBeGreaterThan(0);
});

test('draws no labels in a thumbnail', async () => {
  await render(<PlateThumbnail plate={PLATES[0]} />);

  expect(countLabels()).toBe(0);
});
