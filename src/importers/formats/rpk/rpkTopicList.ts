import {splitTokens} from '../../text/scanLines';
import {TopicCollector} from '../../topics/TopicCollector';
import {createTopicTableVisitor} from '../../topics/topicTable';
import type {TopicTable} from '../../topics/topicTable';
import type {ImportFormat, LineReader} from '../types';

const HEADER_PATTERN = /^\s*NAME\s+PARTITIONS\s+REPLICAS$/;

function isRpkTopicListHeader(text: string): boolean {
  return HEADER_PATTERN.test(text);
}

function parseHeader(headerText: string): TopicTable | null {
  return isRpkTopicListHeader(headerText)
    ? {
        headerText,
        columns: splitTokens(headerText),
        partitionColumn: 'PARTITIONS',
        replicationColumn: 'REPLICAS',
      }
    : null;
}

/** Reads `rpk topic list`. */
function createReader(): LineReader {
  const collector = new TopicCollector();
  return {
    readLine: createTopicTableVisitor(parseHeader, row => collector.addTopic(row.topic), collector),
    getRecords: () => collector.buildRecords('rpkTopicList'),
  };
}

export const RPK_TOPIC_LIST_FORMAT: ImportFormat = {
  kind: 'rpkTopicList',
  label: 'rpk topics',
  needs: ['topics'],
  commandLines: ['rpk topic list'],
  lines: {isSignatureLine: isRpkTopicListHeader, markers: ['REPLICAS'], createReader},
};
