import Papa from 'papaparse';
import {
  buildEvidence,
  buildGroup,
  buildTopic,
  buildWorkspaceData,
} from '../../test/support/builders';
import {addDecisions, buildExportSource} from '../../test/support/exportSources';
import {renderArtifactText} from './packet';

const PLAIN_TEXT = 'plain';

/** Renders a workspace that has `text` in every free-text field and a change of every kind. */
function renderWithText(kind, text) {
  const textFields = {owner: text, notes: text};
  const records = {
    workspace: {...buildWorkspaceData().workspace, name: text},
    topics: [
      buildTopic({
        ...textFields,
        topicResource: {operator: 'strimzi', name: text, namespace: text, isManaged: true},
        partitions: 6,
        proposedPartitions: 12,
        proposedReplicationFactor: 4,
      }),
    ],
    groups: [
      buildGroup({
        ...textFields,
        groupId: text,
        kafkaGroupId: text,
        proposedConsumers: 8,
        proposedPerConsumerRate: 600,
        proposedProduceRate: 500,
      }),
    ],
    evidence: [buildEvidence({text, sourceFile: text})],
  };
  const decisionFields = {title: text, rationale: text, owner: text};
  return renderArtifactText(kind, buildExportSource(addDecisions(records, decisionFields)));
}

function listHtmlTags(text) {
  return renderWithText('report', text).match(/<[^>]*>?/g);
}

/** Returns the runbook's line breaks and syntax characters that are neither escaped nor code. */
function extractMarkdownSyntax(text) {
  return renderWithText('runbook', text)
    .replace(/^(`{3,})\w+\n[^]*?\n\1$/gm, '')
    .replace(/\\.|(`+)(?!`).*?[^`]\1(?!`)/g, '')
    .replace(/[^\r\n`*_[\]<>&|~#$]/g, '');
}

describe.each([
  ['HTML', '</title></style><script>alert(1)</script><img src=x> &amp; <!--'],
  ['an attribute', '" onload="alert(1)'],
  ['a formula', '=HYPERLINK("x","y")'],
  ['quotes', `it's "quoted", \\ and \\"`],
  ['backticks', '`id` `` ``` $(id) `'],
  ['Markdown', '[link](x) ![image](y) **bold** _em_ | ~~x~~ #'],
  ['line breaks', 'first\n```\r\n# Heading\rlast'],
])('user text with %s', (_description, text) => {
  test('adds no element or attribute to the report', () => {
    expect(listHtmlTags(text)).toEqual(listHtmlTags(PLAIN_TEXT));
  });

  test('appears unchanged in the report', () => {
    const [, heading] = renderWithText('report', text).match(/<h1>([^<]*)<\/h1>/);

    expect(heading.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toBe(text);
  });

  test('adds no line or syntax to the runbook', () => {
    expect(extractMarkdownSyntax(text)).toBe(extractMarkdownSyntax(PLAIN_TEXT));
  });

  test('stays one text cell in the CSV', () => {
    const csv = renderWithText('topicChangeCsv', text);

    const cell = text.startsWith('=') ? `'${text}` : text;
    const row = {topic_owner: cell, owner: cell, decision: cell, excluded: 'false'};
    expect(Papa.parse(csv, {header: true, skipEmptyLines: true}).data).toMatchObject([row, row]);
  });

  test('stays a string in the partition plan', () => {
    expect(JSON.parse(renderWithText('partitionPlanJson', text))).toMatchObject({
      workspace: {name: text},
      changes: [{owner: text, consumerGroups: [text], decision: {title: text}}],
    });
  });

  test('stays a string in workspace JSON', () => {
    expect(JSON.parse(renderWithText('workspaceJson', text))).toMatchObject({
      topics: [{notes: text}],
      groups: [{groupId: text}],
      evidence: [{text, sourceFile: text}],
    });
  });
});

test('quotes a CSV cell with a semicolon, and escapes the formula after it', () => {
  expect(renderWithText('topicChangeCsv', 'a;=1+1')).toContain(`,"a;'=1+1",`);
});

test.each(['report', 'runbook', 'topicChangeCsv', 'partitionPlanJson'])(
  'the %s has no right-to-left override from user text',
  kind => {
    expect(renderWithText(kind, 'billing\u202Ecnys')).not.toContain('\u202E');
  },
);
