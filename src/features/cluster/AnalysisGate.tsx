import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import type {ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {useClusterAnalysis} from '../../store/useClusterAnalysis';
import {Button} from '../../ui/controls/Button';
import {LoadingState} from '../../ui/controls/progress';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Screen} from '../../ui/layout/Screen';

type AnalysisGateProps = {
  /** Shown above the loading and failure states. */
  header: ReactNode;
  children: (analysis: ClusterAnalysis) => ReactNode;
};

/** Renders a whole screen until the cluster's analysis is available, and `children` from then on. */
export function AnalysisGate({header, children}: AnalysisGateProps): ReactNode {
  const state = useClusterAnalysis();
  if (state.status === 'loaded') {
    return children(state.analysis);
  }
  return (
    <Screen header={header}>
      {state.status === 'loading' ? (
        <LoadingState label="Adding up the brokers" />
      ) : (
        <EmptyState
          icon={CircleAlert}
          tone="critical"
          title="Could not read the cluster"
          message="Nothing was changed."
        >
          <Button label="Retry" onPress={state.retryLoad} />
        </EmptyState>
      )}
    </Screen>
  );
}
