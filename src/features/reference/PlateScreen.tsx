import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {ScreenProps} from '../../app/routes';
import {CodeBlock} from '../../ui/controls/CodeBlock';
import {Text} from '../../ui/controls/Text';
import {Banner} from '../../ui/layout/Banner';
import {Card} from '../../ui/layout/Card';
import {Header} from '../../ui/layout/Header';
import {ListRow} from '../../ui/layout/ListRow';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {CardSection} from '../../ui/layout/Section';
import {PlateBody} from './PlateBody';
import {PlateDiagram} from './PlateDiagram';
import {getPlate, PLATES} from './plates';

export function PlateScreen({route}: ScreenProps<'Plate'>): ReactNode {
  const navigation = useAppNavigation();
  const plate = getPlate(route.params.plateId);
  const overline = `${plate.category} · Plate ${plate.id} of ${PLATES.length}`;
  return (
    <Screen header={<Header title={plate.title} overline={overline} />}>
      <ScrollContent>
        <Card>
          <PlateDiagram plate={plate} />
        </Card>
        <Text variant="heading">{plate.takeaway}</Text>
        <PlateBody body={plate.body} />
        {plate.codeLines && <CodeBlock text={plate.codeLines.join('\n')} />}
        <Banner tone="accent" icon={Lightbulb} title="Rule of thumb" message={plate.ruleOfThumb} />
        <CardSection title="Related">
          {plate.relatedIds.map(plateId => (
            <ListRow
              key={plateId}
              title={getPlate(plateId).title}
              // A double tap must not push two screens.
              onPress={() => navigation.isFocused() && navigation.push('Plate', {plateId})}
            />
          ))}
        </CardSection>
      </ScrollContent>
    </Screen>
  );
}
