import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

const importKindSchema = z.enum([
  'topicsCsv',
  'groupsCsv',
  'planningJson',
  'topicsDescribe',
  'groupsDescribe',
  'rpkTopicList',
  'rpkGroupDescribe',
  'kcatMetadata',
  'strimziYaml',
  'kafkaExporter',
  'kafbatCsv',
]);
export type ImportKind = z.infer<typeof importKindSchema>;

export const importRecordSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  fileName: z.string(),
  kind: importKindSchema,
  rowsOk: z.int().min(0),
  rowsFailed: z.int().min(0),
  importedAt: timestampSchema,
});
export type ImportRecord = z.infer<typeof importRecordSchema>;
