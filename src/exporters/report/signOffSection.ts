import {isRunnable} from '../../domain/decisions/changeStatus';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {isPermanentChange} from '../../domain/decisions/entityChanges';
import {describeChange, describeChangeEffect} from '../../presentation/decisions/changeText';
import {SHORT_DISCLAIMER} from '../../presentation/disclaimer';
import {formatCount, formatNumber} from '../../presentation/formatting';
import {getFileName} from '../artifacts';
import type {ExportSource} from '../exportSource';
import {formatUtcTime} from '../exportText';
import {
  renderBadge,
  renderColumns,
  renderOmissionNotice,
  renderOwner,
  renderSection,
  renderTable,
} from './components';
import type {Column} from './components';
import {buildHtml} from './html';
import type {Html} from './html';

const MAX_CHANGE_COUNT = 500;

const OUTCOMES = ['Approved', 'Approved with conditions', 'Not approved'];

function renderChange({change}: ChangeState): Html {
  const text = [describeChange(change), describeChangeEffect(change)].filter(Boolean).join('. ');
  return buildHtml`${text}${isPermanentChange(change) && buildHtml`&ensp;${renderBadge('Cannot be undone', 'high')}`}`;
}

const COLUMNS: Column<ChangeState>[] = [
  {
    title: 'Topic or group',
    widthPercent: 27,
    renderCell: ({change}) => buildHtml`<p class="name">${change.entityName}</p>`,
  },
  {
    title: 'Accepted change',
    widthPercent: 56,
    renderCell: renderChange,
  },
  {
    title: 'Owner',
    widthPercent: 17,
    renderCell: ({decision}) => renderOwner(decision?.owner ?? ''),
  },
];

function describeScope(acceptedChanges: readonly ChangeState[], source: ExportSource): string {
  if (acceptedChanges.length === 0) {
    return 'No accepted change is waiting to run, so a signature covers the review only.';
  }
  const permanentCount = acceptedChanges.filter(({change}) => isPermanentChange(change)).length;
  const permanentText =
    permanentCount === 0 ? '' : `, of which ${formatNumber(permanentCount)} cannot be undone`;
  return (
    `A signature covers ${formatCount(acceptedChanges.length, 'accepted change')}${permanentText}, and no other proposal. ` +
    `The steps are in the runbook (${getFileName('runbook', source)}).`
  );
}

function renderSignatureLines(labels: string[]): Html {
  return renderColumns(
    labels.map(label => buildHtml`<div><p class="signature-line caption">${label}</p></div>`),
  );
}

/** Names the workspace and export time, so that the signed page identifies its report. */
function renderForm(acceptedChanges: readonly ChangeState[], source: ExportSource): Html {
  const outcomes = OUTCOMES.map(
    outcome => buildHtml`<p><span class="checkbox"></span>${outcome}</p>`,
  );
  return buildHtml`<div class="card form unsplit">
<p><b>${source.data.workspace.name}</b>&ensp;<span class="caption">Exported ${formatUtcTime(source.exportedAt)}. ${SHORT_DISCLAIMER}</span></p>
<p>${describeScope(acceptedChanges, source)}</p>
<div class="card-footer">${renderColumns(outcomes)}</div>
${renderSignatureLines(['Conditions', 'Change request', 'Target cluster', 'Change window'])}
${renderSignatureLines(['Approver', 'Signature', 'Date'])}
</div>`;
}

export function renderSignOffSection(source: ExportSource): Html {
  const acceptedChanges = source.changes.filter(isRunnable);
  const listedChanges = acceptedChanges.slice(0, MAX_CHANGE_COUNT);
  return renderSection({title: 'Sign-off'}, [
    renderOmissionNotice(acceptedChanges.length, listedChanges.length, 'accepted change', source),
    listedChanges.length > 0 && renderTable(COLUMNS, listedChanges, 'compact'),
    renderForm(acceptedChanges, source),
  ]);
}
