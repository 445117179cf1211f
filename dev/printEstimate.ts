// Prints the recovery estimate for a file of tool output or planning JSON.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {assignorSchema, retentionHoursSchema, typedConsumersSchema} from '../src/domain/schemas';
import {ImportError} from '../src/importers/ImportError';
import {createEstimateOutput, estimateGroup} from './estimateGroup';

const USAGE =
  'Usage: npm run --silent estimate -- FILE [--consumers N] [--current-consumers N] [--assignor range|roundrobin|sticky] [--retention-hours H]';

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()], 'Name exactly one file.'),
  values: z.object({
    consumers: z.coerce.number().pipe(typedConsumersSchema).optional(),
    'current-consumers': z.coerce.number().pipe(typedConsumersSchema).optional(),
    assignor: assignorSchema.optional(),
    'retention-hours': z.coerce.number().pipe(retentionHoursSchema).optional(),
  }),
});

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return z.prettifyError(error);
  }
  return error instanceof ImportError ? `${error.reason} ${error.remedy}` : String(error);
}

function printEstimate(): void {
  const {
    positionals: [filePath],
    values,
  } = argumentsSchema.parse(
    parseArgs({
      allowPositionals: true,
      options: {
        consumers: {type: 'string'},
        'current-consumers': {type: 'string'},
        assignor: {type: 'string'},
        'retention-hours': {type: 'string'},
      },
    }),
  );
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', filePath));
  const estimate = estimateGroup(bytes, {
    ...values,
    currentConsumers: values['current-consumers'],
    retentionHours: values['retention-hours'],
  });
  console.log(JSON.stringify(createEstimateOutput(estimate), null, 2));
}

try {
  printEstimate();
} catch (error) {
  console.error(`${describeError(error)}\n${USAGE}`);
  process.exitCode = 1;
}
