import Ban from 'lucide-react-native/icons/ban';
import SearchX from 'lucide-react-native/icons/search-x';
import Server from 'lucide-react-native/icons/server';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {PlanFailure} from '../../domain/reassignment/planClusterMoves';
import {attachUnits} from '../../domain/text';
import {describePlanFailure} from '../../presentation/reassignment/failureText';
import {Button} from '../../ui/controls/Button';
import type {IconComponent} from '../../ui/controls/Icon';
import {EmptyState} from '../../ui/layout/EmptyState';
import type {Tone} from '../../ui/theme';

const APPEARANCES: Record<PlanFailure['kind'], {icon: IconComponent; tone: Tone}> = {
  notReady: {icon: Server, tone: 'accent'},
  impossible: {icon: Ban, tone: 'critical'},
  notFound: {icon: SearchX, tone: 'medium'},
};

type PlanFailureStateProps = {failure: PlanFailure; onChangeGoal?: () => void};

export function PlanFailureState({failure, onChangeGoal}: PlanFailureStateProps): ReactNode {
  const navigation = useAppNavigation();
  const {title, reason, remedy} = describePlanFailure(failure);
  const needsImport = failure.kind === 'notReady' && failure.problem.kind !== 'managedPlatform';
  return (
    <EmptyState
      {...APPEARANCES[failure.kind]}
      title={title}
      message={attachUnits(`${reason}\n${remedy}`)}
    >
      {needsImport && (
        <Button
          label="Import"
          onPress={() =>
            navigation.navigate('Import', {
              isIncident: false,
              need: 'topics',
              returnsToCaller: true,
            })
          }
        />
      )}
      {onChangeGoal && (
        <Button
          label="Change the goal"
          variant={needsImport ? 'secondary' : 'primary'}
          onPress={onChangeGoal}
        />
      )}
      {!needsImport && (
        <Button
          label="Cluster settings"
          variant="secondary"
          onPress={() => navigation.navigate('ClusterSettings')}
        />
      )}
    </EmptyState>
  );
}
