import type {Timeline, TimelineEvent} from '../domain/incidents/timeline';
import type {ConsumerGroup} from '../domain/schemas';
import {
  describeEvent,
  describeIncident,
  OTHER_EVENTS_TITLE,
} from '../presentation/incidents/timelineText';
import {createSlug} from './artifacts';
import type {Artifact} from './artifacts';
import {formatUtcTime} from './exportText';
import {buildText} from './runbook/blocks';
import {formatMarkdownText} from './runbook/markdown';

function formatTable(events: readonly TimelineEvent[]): string {
  const rows = events.map(event => {
    const {title, detail} = describeEvent(event, formatUtcTime);
    const cells = [formatUtcTime(event.occurredAt), title, detail];
    return `| ${cells.map(cell => formatMarkdownText(buildText`${cell}`)).join(' | ')} |`;
  });
  return ['| Time | Event | Details |', '| --- | --- | --- |', ...rows].join('\n');
}

/** Returns the timeline of `group` as a Markdown file for a postmortem, oldest event first. */
export function buildTimelineArtifact(
  {groupId, incident}: ConsumerGroup,
  {events, otherEvents}: Timeline,
  exportedAt: string,
): Artifact & {content: string} {
  const blocks = [
    `# Timeline: ${formatMarkdownText(buildText`${groupId}`)}`,
    ...(incident ? [describeIncident(incident, exportedAt, formatUtcTime)] : []),
    formatTable(events),
    ...(otherEvents.length > 0 ? [`## ${OTHER_EVENTS_TITLE}`, formatTable(otherEvents)] : []),
    `Exported ${formatUtcTime(exportedAt)}. A change of consumers or stalls has the time of the first snapshot that shows it.`,
  ];
  return {
    fileName: `${createSlug(groupId)}-${exportedAt.slice(0, 10)}-timeline.md`,
    mimeType: 'text/markdown',
    content: `${blocks.join('\n\n')}\n`,
  };
}
