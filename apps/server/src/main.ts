import { DatabaseTooNew } from '@obt/store';
import { createProgram } from './cli/program';
import { UsageError } from './errors';

try {
  await createProgram(process.env, console.log, console.error).parseAsync();
} catch (error) {
  if (!(error instanceof UsageError || error instanceof DatabaseTooNew)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
