import {sortHistory} from '../../domain/incidents/history';
import {buildTimeline} from '../../domain/incidents/timeline';
import type {TimelineEvent} from '../../domain/incidents/timeline';
import type {ConsumerGroup, Incident} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {describeEvent, describeIncident} from '../../presentation/incidents/timelineText';
import type {EventText} from '../../presentation/incidents/timelineText';
import type {ExportSource} from '../exportSource';
import {formatUtcTime} from '../exportText';
import {renderExcerpt, renderOmissionNotice, renderSection, renderTable} from './components';
import type {Column} from './components';
import {buildHtml} from './html';
import type {Html, HtmlContent} from './html';

const MAX_INCIDENT_COUNT = 5;
const MAX_EVENT_COUNT = 100;
const MAX_DETAIL_LENGTH = 600;
const MAX_DETAIL_LINE_COUNT = 8;

const COLUMNS: Column<EventText & {occurredAt: string}>[] = [
  {
    title: 'Time',
    widthPercent: 22,
    renderCell: ({occurredAt}) => buildHtml`<p>${formatUtcTime(occurredAt)}</p>`,
  },
  {title: 'Event', widthPercent: 28, renderCell: ({title}) => buildHtml`<p><b>${title}</b></p>`},
  {
    title: 'Details',
    widthPercent: 50,
    renderCell: ({detail}) => renderExcerpt(detail, MAX_DETAIL_LENGTH, MAX_DETAIL_LINE_COUNT),
  },
];

/** A long timeline loses its snapshots before any other event, and the oldest first. */
function selectEvents(events: readonly TimelineEvent[]): TimelineEvent[] {
  const snapshotEvents = events.filter(({kind}) => kind === 'snapshot');
  const otherEvents = events.filter(({kind}) => kind !== 'snapshot');
  const selectedEvents = new Set([...snapshotEvents, ...otherEvents].slice(-MAX_EVENT_COUNT));
  return events.filter(event => selectedEvents.has(event));
}

function renderIncident(group: ConsumerGroup, incident: Incident, source: ExportSource): Html {
  const {data, lookup, exportedAt} = source;
  const records = {
    history: sortHistory(data.snapshotTotals.filter(({entityId}) => entityId === group.id)),
    entries: data.incidentEntries
      .filter(({entityId}) => entityId === group.id)
      .sort((left, right) => compareCodeUnits(left.id, right.id)),
  };
  const {events} = buildTimeline(group, records, lookup, exportedAt);
  const rows = selectEvents(events).map(event => ({
    ...describeEvent(event, formatUtcTime),
    occurredAt: event.occurredAt,
  }));
  return renderSection(
    {
      title: `Incident timeline: ${group.groupId}`,
      note: describeIncident(incident, exportedAt, formatUtcTime),
    },
    [
      renderOmissionNotice(events.length, rows.length, 'event', source),
      renderTable(COLUMNS, rows, 'compact'),
    ],
  );
}

/** The incidents that the user has worked on come first. The others follow in Review order. */
export function renderIncidentsSection(source: ExportSource): HtmlContent {
  const editedIds = new Set(source.data.incidentEntries.map(({entityId}) => entityId));
  const incidents = source.findings
    .flatMap(finding =>
      finding.entityType === 'group' && finding.group.incident
        ? {group: finding.group, incident: finding.group.incident}
        : [],
    )
    .sort(
      (left, right) => Number(editedIds.has(right.group.id)) - Number(editedIds.has(left.group.id)),
    );
  const listedIncidents = incidents.slice(0, MAX_INCIDENT_COUNT);
  return [
    listedIncidents.map(({group, incident}) => renderIncident(group, incident, source)),
    renderOmissionNotice(incidents.length, listedIncidents.length, 'incident', source),
  ];
}
