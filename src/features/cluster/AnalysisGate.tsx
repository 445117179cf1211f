import type {ReactNode} from 'react';
import type {ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {ClusterTaskScreen} from '../../records/ClusterTaskScreen';
import {useClusterAnalysis} from '../../store/useClusterAnalysis';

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
    <ClusterTaskScreen
      header={header}
      label="Adding up the brokers"
      state={
        state.status === 'failed'
          ? {status: 'failed', retryTask: state.retryLoad}
          : {status: 'running'}
      }
    />
  );
}
