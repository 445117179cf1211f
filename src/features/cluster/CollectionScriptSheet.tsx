import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppNavigation} from '../../app/routes';
import {COLLECTION_SCRIPTS} from '../../importers/cluster/collectionScripts';
import {Button} from '../../ui/controls/Button';
import {CodeBlock} from '../../ui/controls/CodeBlock';
import {CopyButton} from '../../ui/controls/CopyButton';
import {SegmentedControl} from '../../ui/controls/SegmentedControl';
import {MutedText, Text} from '../../ui/controls/Text';
import {Divider} from '../../ui/layout/Card';
import {Row} from '../../ui/layout/flex';
import {ScrollContent} from '../../ui/layout/Screen';
import {Sheet} from '../../ui/overlays/Sheet';
import {SPACING} from '../../ui/theme';

const TOOL_OPTIONS = [
  {value: 'kafka', label: "Kafka's scripts"},
  {value: 'rpk', label: 'rpk'},
] as const;

export function CollectionScriptSheet({onClose}: {onClose: () => void}): ReactNode {
  const navigation = useAppNavigation();
  const {bottom} = useSafeAreaInsets();
  const [tool, setTool] = useState<keyof typeof COLLECTION_SCRIPTS>('kafka');
  const {script, instructions} = COLLECTION_SCRIPTS[tool];

  function openImport(): void {
    onClose();
    navigation.navigate('Import', {isIncident: false, need: 'brokers', returnsToCaller: true});
  }

  return (
    <Sheet title="Collect from a cluster" isFullHeight onClose={onClose}>
      <ScrollContent>
        <SegmentedControl label="Tools" options={TOOL_OPTIONS} value={tool} onChange={setTool} />
        <MutedText>{instructions}</MutedText>
        <Row justify="space-between" gap="sm">
          <Text variant="bodyStrong">Run this in a shell</Text>
          <CopyButton text={script} />
        </Row>
        <CodeBlock text={script} hasCopyButton={false} />
      </ScrollContent>
      <Divider />
      <View style={[styles.footer, {paddingBottom: Math.max(bottom, SPACING.sm)}]}>
        <Button label="Import the file" onPress={openImport} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({footer: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm}});
