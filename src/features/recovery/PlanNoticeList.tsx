import type {ReactNode} from 'react';
import {PlateBanner} from '../../ui/layout/Banner';
import {listPlanNotices} from './planNotices';
import type {RecoverySession} from './useRecoverySession';

export function PlanNoticeList({session}: {session: RecoverySession}): ReactNode {
  return listPlanNotices(session.estimate, session.queries).map(notice => (
    <PlateBanner key={notice.title} {...notice} />
  ));
}
