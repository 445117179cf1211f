// Prints what `parseImport` returns for a file: npm run --silent inspect -- FILE
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ImportError} from '../src/importers/ImportError';
import {parseImport} from '../src/importers/parseImport';
import {runTask} from '../src/tasks/runTask';
import {inspectClusterParts} from './inspectClusterParts';
import {describeTopicSeries} from './describeTopicSeries';

/** Returns the process exit code. */
function inspectImport(filePath: string | undefined): number {
  if (filePath === undefined) {
    console.error('Usage: npm run --silent inspect -- FILE');
    return 2;
  }
  try {
    // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
    const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', filePath));
    const {metrics, ...parsedImport} = runTask(parseImport(bytes));
    parsedImport.rowErrors.forEach(({lineNumber, message}) => {
      console.error(`${filePath}:${lineNumber}: ${message}`);
    });
    parsedImport.topicConflicts?.forEach(({cause, options}) => {
      const names = options[0]?.topics.map(topic => topic.name).join();
      console.error(`${filePath}: conflicting descriptions: cause=${cause} names=${names}`);
    });
    console.log(
      JSON.stringify(
        {
          ...parsedImport,
          ...inspectClusterParts(parsedImport),
          series: metrics?.series.map(describeTopicSeries),
        },
        null,
        2,
      ),
    );
    return 0;
  } catch (error) {
    const cause = error instanceof ImportError ? `${error.reason} ${error.remedy}` : String(error);
    console.error(`Could not read ${filePath}: ${cause}`);
    return 1;
  }
}

process.exitCode = inspectImport(process.argv[2]);
