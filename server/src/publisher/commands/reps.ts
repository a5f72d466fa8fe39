import type { Command } from 'commander';

import { formatCount } from '../report';
import { readReps } from '../reps';
import { type CommandContext, readValidInput } from './context';

export function addRepsCommands(program: Command, context: CommandContext): void {
  program
    .command('reps')
    .description('publish the representatives')
    .command('import')
    .description('replace every representative with those of a table')
    .argument('<file>', 'a CSV or XLSX table with a row for each representative')
    .action(async (filePath: string) => {
      const reps = await readValidInput(context, (report) => readReps(filePath, report));
      await context.createClient().replaceReps(reps);
      context.printResult(`Imported ${formatCount(reps.length, 'rep')}.`);
    });
}
