import Server from 'lucide-react-native/icons/server';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {Button} from '../../ui/controls/Button';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Screen} from '../../ui/layout/Screen';
import {CollectionScriptSheet} from './CollectionScriptSheet';

export function NoBrokersScreen({header}: {header: ReactNode}): ReactNode {
  const navigation = useAppNavigation();
  const [isScriptOpen, setIsScriptOpen] = useState(false);
  return (
    <Screen header={header}>
      <EmptyState
        icon={Server}
        title="No brokers yet"
        message="See when a disk fills, what losing a rack stops, and how many brokers growth needs."
      >
        <Button label="Collect from a cluster" onPress={() => setIsScriptOpen(true)} />
        <Button
          label="Enter a broker count"
          variant="secondary"
          onPress={() => navigation.navigate('ClusterSettings')}
        />
      </EmptyState>
      {isScriptOpen && <CollectionScriptSheet onClose={() => setIsScriptOpen(false)} />}
    </Screen>
  );
}
