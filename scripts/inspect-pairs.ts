import { readFileSync } from 'node:fs';
import { judgePairs } from './lib/judge-pairs';

try {
  console.log(JSON.stringify(judgePairs(readFileSync(process.argv[2] ?? '', 'utf8'))));
} catch (error) {
  console.error(
    `Could not read the pairs: ${error instanceof Error ? error.message : String(error)}`,
  );
  process.exitCode = 1;
}
