import {findDiskFullAlert} from '../../presentation/cluster/diskText';
import {compareWorkspace} from '../../presentation/comparison/compareWorkspace';
import {DISCLAIMER} from '../../presentation/disclaimer';
import type {ExportSource} from '../exportSource';
import {describeUnreadableRecords, formatUtcTime} from '../exportText';
import {renderAssumptionsSection} from './assumptionsSection';
import {renderClusterSection} from './clusterSection';
import {renderComparisonSection} from './comparisonSection';
import {renderDecisionsSection} from './decisionsSection';
import {renderDrainSection} from './drainSection';
import {renderFindingsSection, renderOtherRecordsSection} from './findingsSection';
import {buildHtml} from './html';
import type {Html} from './html';
import {renderIncidentsSection} from './incidentsSection';
import {renderSignOffSection} from './signOffSection';
import {STYLE_ELEMENT} from './styles';
import {renderSummarySection} from './summarySection';

function renderHeader({data, exportedAt, unreadableRecordCount}: ExportSource): Html {
  return buildHtml`<header>
<p class="text-accent"><b>Kafka capacity and recovery plan</b></p>
<h1>${data.workspace.name}</h1>
<p class="muted">Exported ${formatUtcTime(exportedAt)} · Last edited ${formatUtcTime(data.workspace.updatedAt)}</p>
<p class="notice">${DISCLAIMER}</p>
${unreadableRecordCount > 0 && buildHtml`<p class="notice tone-critical">${describeUnreadableRecords(unreadableRecordCount)}</p>`}
</header>`;
}

/**
 * Returns a self-contained HTML document for A4 pages. The phone prints it in a web view that has
 * JavaScript enabled, so its Content-Security-Policy forbids scripts and every request.
 */
export function renderReport(source: ExportSource): string {
  const {data, findings, lookup, clusterReport} = source;
  const comparison = compareWorkspace(findings, lookup, data.assumptions);
  const diskAlert =
    clusterReport && findDiskFullAlert(clusterReport.analysis, new Date(source.exportedAt));
  return buildHtml`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
<title>${data.workspace.name}</title>
${STYLE_ELEMENT}
</head>
<body>
${renderHeader(source)}
${renderSummarySection(source, diskAlert)}
${renderSignOffSection(source)}
${renderFindingsSection(source)}
${clusterReport && renderClusterSection(clusterReport, source)}
${renderComparisonSection(comparison, source)}
${renderDrainSection(comparison.changedFindings, source)}
${renderIncidentsSection(source)}
${renderDecisionsSection(source)}
${renderOtherRecordsSection(source)}
${renderAssumptionsSection(data.assumptions)}
</body>
</html>
`.markup;
}
