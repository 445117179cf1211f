import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {version} from '../../../package.json';
import {DISCLAIMER} from '../../presentation/disclaimer';
import {DrainIllustration} from '../../ui/charts/DrainIllustration';
import {CaptionText, MutedText, Text} from '../../ui/controls/Text';
import {CardList} from '../../ui/layout/Card';
import {Column} from '../../ui/layout/flex';
import {Header} from '../../ui/layout/Header';
import {RowContent} from '../../ui/layout/ListRow';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {SPACING} from '../../ui/theme';

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<Header title="About" />}>
      <ScrollContent>
        <Column align="center" gap="xs" style={styles.identity}>
          <DrainIllustration />
          <Text variant="title" align="center">
            Kafka Capacity Planner
          </Text>
          <MutedText>{`Version ${version}`}</MutedText>
        </Column>
        <CardList>
          <RowContent icon={Info} title="A planning model" description={DISCLAIMER} />
          <RowContent
            icon={Lock}
            title="Private and offline"
            description="No account, network access, ads or analytics. Files enter and leave only when you pick or share them."
          />
          <RowContent
            icon={HardDrive}
            title="Exports are your only backup"
            description="Workspaces are left out of phone backups. Export the workspace JSON before you change phones or delete the app."
          />
        </CardList>
        <CaptionText align="center">
          Apache Kafka is a trademark of the Apache Software Foundation, which does not endorse this
          app. Fonts: Inter and JetBrains Mono (SIL Open Font License). Icons: Lucide (ISC License).
        </CaptionText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({identity: {paddingVertical: SPACING.lg}});
