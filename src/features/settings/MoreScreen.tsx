import BookOpen from 'lucide-react-native/icons/book-open';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileDown from 'lucide-react-native/icons/file-down';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Info from 'lucide-react-native/icons/info';
import Server from 'lucide-react-native/icons/server';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {useWorkspaceQueries} from '../../store/hooks';
import {CardList} from '../../ui/layout/Card';
import {Header} from '../../ui/layout/Header';
import {ListRow} from '../../ui/layout/ListRow';
import {Screen, ScrollContent} from '../../ui/layout/Screen';

export function MoreScreen(): ReactNode {
  const navigation = useAppNavigation();
  const queries = useWorkspaceQueries();

  const sections = [
    [
      {
        routeName: 'Cluster',
        icon: Server,
        title: 'Cluster',
        description: 'Disks, failures and growth',
      },
      {
        routeName: 'Assumptions',
        icon: SlidersHorizontal,
        title: 'Assumptions',
        description: 'Throughput, growth, targets',
      },
      {
        routeName: 'BulkProposal',
        icon: WandSparkles,
        title: 'Propose capacity',
        description: 'Partitions and replicas to add',
      },
      {
        routeName: 'Compare',
        icon: GitCompareArrows,
        title: 'Compare',
        description: 'Current against proposed',
      },
    ],
    [
      {
        routeName: 'Import',
        icon: FileDown,
        title: 'Import',
        description: 'Spreadsheets and tool output',
      },
      {
        routeName: 'ImportHistory',
        icon: FileClock,
        title: 'Import history',
        description: 'Past imports, and Undo',
      },
      {
        routeName: 'Export',
        icon: Share,
        title: 'Export',
        description: 'Planning packet and backup',
      },
    ],
    [
      {
        routeName: 'Reference',
        icon: BookOpen,
        title: 'Reference',
        description: 'How Kafka behaves',
      },
      {
        routeName: 'About',
        icon: Info,
        title: 'About',
        description: 'Model limits and privacy',
      },
    ],
  ] as const;

  return (
    <Screen header={<Header overline={queries.getWorkspace().name} title="More" />}>
      <ScrollContent>
        {sections.map(rows => (
          <CardList key={rows[0].routeName}>
            {rows.map(({routeName, ...rowProps}) => (
              <ListRow
                key={routeName}
                {...rowProps}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </CardList>
        ))}
      </ScrollContent>
    </Screen>
  );
}
