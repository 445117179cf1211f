import type {ReactNode} from 'react';
import {LinkButton} from '../../../ui/controls/Button';
import {ProgressBar} from '../../../ui/controls/progress';
import {MutedText} from '../../../ui/controls/Text';
import {Banner} from '../../../ui/layout/Banner';
import {Column, Row} from '../../../ui/layout/flex';
import type {PlanningStatus} from './usePlannedRequest';

type PlanningNoticeProps = {status: PlanningStatus; onCancel: () => void; onRetry: () => void};

/** Sits above the Import button while the preview does not match the user's choices. */
export function PlanningNotice({status, onCancel, onRetry}: PlanningNoticeProps): ReactNode {
  if (status.kind === 'failed') {
    return (
      <Banner
        tone="critical"
        title="Could not update the preview"
        message="Nothing has been saved."
        action={{label: 'Retry', onPress: onRetry}}
      />
    );
  }
  if (status.kind === 'ready' || status.progress === null) {
    return null;
  }
  return (
    <Row gap="lg">
      <Column isFlexible gap="xs">
        <MutedText>Updating the preview</MutedText>
        <ProgressBar label="Updating the preview" fraction={status.progress} />
      </Column>
      <LinkButton label="Cancel" onPress={onCancel} />
    </Row>
  );
}
