import type {ImportKind} from '../../domain/schemas';
import type {ParsedRecords, ParsedTopic, RowError, RowSource} from '../types';
import {assertRecordCount} from '../validateRecords';

/** Collects the topics of one tool's output. The last description of a topic wins. */
export class TopicCollector {
  private readonly topicsByName = new Map<string, ParsedTopic>();
  private readonly rowErrors: RowError[] = [];
  private readonly warnings: string[] = [];

  hasTopic(name: string): boolean {
    return this.topicsByName.has(name);
  }

  addTopic(topic: ParsedTopic): void {
    this.topicsByName.set(topic.name, topic);
    assertRecordCount(this.topicsByName.size);
  }

  addRowError({lineNumber, sourceText}: RowSource, name: string | null, message: string): void {
    this.rowErrors.push({lineNumber, sourceText, entityType: 'topic', name, message});
    assertRecordCount(this.rowErrors.length);
  }

  addWarning(warning: string): void {
    this.warnings.push(warning);
  }

  buildRecords(kind: ImportKind): ParsedRecords {
    const topics = Array.from(this.topicsByName.values());
    return {kind, topics, groups: [], rowErrors: this.rowErrors, warnings: this.warnings};
  }
}
