import type {Alert} from '../../domain/findings/alerts';
import type {Risk} from '../../domain/findings/risk';
import {truncateText} from '../../domain/text';
import type {StatusText} from '../../presentation/decisions/decisionText';
import {ALERT_DETAILS, RISK_BAND_LABELS} from '../../presentation/findings/findingLabels';
import {formatCount, formatNumber} from '../../presentation/formatting';
import type {Tone} from '../../presentation/palette';
import {ALERT_TONES} from '../../presentation/tones';
import {getFileName} from '../artifacts';
import type {ExportSource} from '../exportSource';
import {buildHtml} from './html';
import type {Html, HtmlContent} from './html';

export type Column<Row> = {
  title: HtmlContent;
  widthPercent: number;
  renderCell: (row: Row) => HtmlContent;
};

type SectionOptions = {title: string; note?: string; isUnsplit?: boolean};

export function renderBadge(label: string, tone: Tone): Html {
  return buildHtml`<span class="badge tone-${tone}">${label}</span>`;
}

export function renderStatus({label, tone}: StatusText): Html {
  return renderBadge(label, tone);
}

/** A low score beside an alert is neutral, so that the record cannot pass for healthy. */
export function getRiskTone({band}: Risk, hasAlerts: boolean): Tone {
  return band === 'low' && hasAlerts ? 'neutral' : band;
}

export function renderRisk(risk: Risk, hasAlerts = false): Html {
  return renderBadge(`${risk.score} ${RISK_BAND_LABELS[risk.band]}`, getRiskTone(risk, hasAlerts));
}

export function renderOwner(owner: string): Html {
  return owner.trim() === ''
    ? buildHtml`<p class="muted">No owner</p>`
    : buildHtml`<p>${owner}</p>`;
}

export function renderAlertBadge(alert: Alert): Html {
  return renderBadge(ALERT_DETAILS[alert].label, ALERT_TONES[alert]);
}

/** Lays out `cells` in equal columns with a gutter between them. */
export function renderColumns(cells: readonly Html[]): Html {
  const gutter = buildHtml`<div class="gutter"></div>`;
  return buildHtml`<div class="columns">${cells.map((cell, index) => [index > 0 && gutter, cell])}</div>`;
}

export function renderSection(
  {title, note, isUnsplit = false}: SectionOptions,
  content: HtmlContent,
): Html {
  return buildHtml`<section class="${isUnsplit ? 'unsplit' : 'multipage'}">
<div class="section-header unsplit"><h2>${title}</h2>${note !== undefined && buildHtml`<p class="muted">${note}</p>`}</div>
${content}
</section>\n`;
}

export function renderEmptySection(title: string, text: string): Html {
  return renderSection({title, isUnsplit: true}, buildHtml`<p class="card muted">${text}</p>`);
}

/** Each cell carries a hidden copy of its column's title, for `WEBKIT_HEADER_RULES`. */
export function renderTable<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
  density: 'regular' | 'compact' = 'regular',
): Html {
  const headerCells = columns.map(
    ({title, widthPercent}) => buildHtml`<th style="width:${widthPercent}%">${title}</th>`,
  );
  const bodyRows = rows.map(row => {
    const cells = columns.map(
      ({renderCell, title, widthPercent}) =>
        buildHtml`<td style="width:${widthPercent}%"><div class="repeated-header">${title}</div>${renderCell(row)}</td>`,
    );
    return buildHtml`<tr>${cells}</tr>\n`;
  });
  return buildHtml`<table class="${density}"><thead><tr>${headerCells}</tr></thead><tbody>\n${bodyRows}</tbody></table>`;
}

/** States how many of `totalCount` items a section omits past `listedCount`, and which file has them. */
export function renderOmissionNotice(
  totalCount: number,
  listedCount: number,
  noun: string,
  source: ExportSource,
): Html | null {
  if (listedCount >= totalCount) {
    return null;
  }
  const omittedText = formatCount(totalCount - listedCount, noun);
  return buildHtml`<p class="notice omission unsplit"><b>This report omits ${omittedText}.</b> It lists ${formatNumber(listedCount)} of ${formatNumber(totalCount)}. The app and the workspace JSON (${getFileName('workspaceJson', source)}) have every record.</p>`;
}

/** Limits the height of user text, so that its table row fits on one page. */
export function renderExcerpt(text: string, maxLength: number, maxLineCount: number): Html {
  const lines = text.trim().split(/\r\n?|\n/);
  const excerpt = truncateText(lines.slice(0, maxLineCount).join('\n'), maxLength);
  const isShortened = excerpt !== lines.join('\n');
  return buildHtml`<p class="multiline">${excerpt}</p>${isShortened && buildHtml`<p class="caption">Shortened. The workspace JSON has the full text.</p>`}`;
}

export function renderFigures(
  figures: readonly {label: string; value: string; caption?: string}[],
): Html {
  return renderColumns(
    figures.map(
      ({label, value, caption}) =>
        buildHtml`<div><p class="caption">${label}</p><p class="figure">${value}</p>${caption !== undefined && buildHtml`<p class="caption">${caption}</p>`}</div>`,
    ),
  );
}
