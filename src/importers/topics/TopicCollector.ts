import type {ImportKind} from '../../domain/schemas';
import {ImportError} from '../ImportError';
import type {ParsedRecords, ParsedTopic, RowError, RowSource} from '../types';
import {assertRecordCount} from '../validateRecords';
import {readTopicConfig} from './topicConfig';
import type {ConfigFields, ConfigValues} from './topicConfig';
import {buildTopicConflicts, findConflictCause} from './topicConflicts';
import type {TopicDescription, TopicOrigin} from './topicConflicts';

/** Bounds the comparisons for one name, and the options of one question. */
const MAX_DESCRIPTION_COUNT = 20;

/** Collects the topics of one tool's output. The last description wins, unless they conflict. */
export class TopicCollector {
  private readonly descriptionsByName = new Map<string, TopicDescription[]>();
  private readonly rowErrors: RowError[] = [];
  private readonly warnings: string[] = [];

  hasTopic(name: string): boolean {
    return this.descriptionsByName.has(name);
  }

  addTopic(topic: ParsedTopic, origin: TopicOrigin = {}): void {
    const description = {topic, origin};
    const descriptions =
      this.descriptionsByName
        .get(topic.name)
        ?.filter(earlier => findConflictCause(earlier, description) !== null) ?? [];
    descriptions.push(description);
    if (descriptions.length > MAX_DESCRIPTION_COUNT) {
      throw new ImportError(
        'unreadable',
        `It has more than ${MAX_DESCRIPTION_COUNT} different topics named ${topic.name}.`,
        'Import the output of one cluster or namespace at a time.',
      );
    }
    this.descriptionsByName.set(topic.name, descriptions);
    assertRecordCount(this.descriptionsByName.size);
  }

  addRowError({lineNumber, sourceText}: RowSource, name: string | null, message: string): void {
    this.rowErrors.push({lineNumber, sourceText, entityType: 'topic', name, message});
    assertRecordCount(this.rowErrors.length);
  }

  /** Ignores null. */
  addWarning(warning: string | null): void {
    if (warning !== null) {
      this.warnings.push(warning);
    }
  }

  countWarnings(): number {
    return this.warnings.length;
  }

  /** Returns the fields that `values` set, and keeps the warnings about them. */
  readConfig(values: ConfigValues, topicName: string): ConfigFields {
    return readTopicConfig(values, topicName, warning => this.addWarning(warning));
  }

  buildRecords(kind: ImportKind): ParsedRecords {
    const topics: ParsedTopic[] = [];
    const conflictingLists: TopicDescription[][] = [];
    this.descriptionsByName.forEach(descriptions => {
      if (descriptions.length > 1) {
        conflictingLists.push(descriptions);
      } else if (descriptions[0] !== undefined) {
        topics.push(descriptions[0].topic);
      }
    });
    const records = {kind, topics, groups: [], rowErrors: this.rowErrors, warnings: this.warnings};
    return conflictingLists.length === 0
      ? records
      : {...records, topicConflicts: buildTopicConflicts(conflictingLists)};
  }
}
