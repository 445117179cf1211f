import Package from 'lucide-react-native/icons/package';
import {useState} from 'react';
import type {ReactNode} from 'react';
import type {WorkspaceData} from '../../domain/workspace/workspaceData';
import {formatDateTime} from '../../presentation/dateFormatting';
import {formatNumber} from '../../presentation/formatting';
import {getRestoredName} from '../../store/catalog/workspaceNames';
import {useCatalog} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {IconTile} from '../../ui/controls/Icon';
import {MutedText, Text} from '../../ui/controls/Text';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {waitForPaint} from '../../ui/hooks/waitForPaint';
import {Banner} from '../../ui/layout/Banner';
import {Card} from '../../ui/layout/Card';
import {Column, Row} from '../../ui/layout/flex';
import {RowContent} from '../../ui/layout/ListRow';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {CardSection} from '../../ui/layout/Section';

type RestoreStepProps = {
  header: ReactNode;
  fileName: string;
  data: WorkspaceData;
  onRestored: (workspaceId: string) => void;
};

/** The preview of an exported workspace. */
export function RestoreStep({header, fileName, data, onRestored}: RestoreStepProps): ReactNode {
  const {workspace} = data;
  const now = useCurrentTime();
  const catalog = useCatalog();
  const [workspaces] = useState(catalog.listWorkspaces);
  const original = workspaces.find(({id}) => id === workspace.id);
  const restoredName = getRestoredName(workspace.name, workspaces);
  const restoreAction = useAsyncAction('Could not add the workspace', async () => {
    await waitForPaint();
    onRestored(await catalog.restoreWorkspace(data));
  });
  const tables = [
    {title: 'Topics', rowCount: data.topics.length},
    {title: 'Groups', rowCount: data.groups.length},
    {title: 'Decisions', rowCount: data.decisions.length},
    {title: 'Evidence', rowCount: data.evidence.length},
  ];

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Add workspace"
          isLoading={restoreAction.isPending}
          onPress={restoreAction.runAction}
        />
      }
    >
      <ScrollContent>
        <Card isPadded>
          <Row gap="md">
            <IconTile icon={Package} />
            <Column isFlexible>
              <Text variant="heading">{workspace.name}</Text>
              <MutedText>{`Last edited ${formatDateTime(workspace.updatedAt, now)}`}</MutedText>
              <MutedText numberOfLines={1} ellipsizeMode="middle">
                {fileName}
              </MutedText>
            </Column>
          </Row>
        </Card>
        {(original || restoredName !== workspace.name) && (
          <Banner
            tone="accent"
            title={original ? 'This adds a second copy' : 'This name is in use'}
            message={`“${(original ?? workspace).name}” is already on this phone and stays as it is. The new workspace is named “${restoredName}”.`}
          />
        )}
        <CardSection title="Contents">
          {tables.map(({title, rowCount}) => (
            <RowContent
              key={title}
              title={title}
              trailing={
                <Text variant="bodyStrong" isNumeric>
                  {formatNumber(rowCount)}
                </Text>
              }
            />
          ))}
        </CardSection>
      </ScrollContent>
    </Screen>
  );
}
