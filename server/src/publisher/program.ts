import { Command, CommanderError } from 'commander';

import { AdminRequestError } from '../admin/client';
import { addCatalogCommands } from './commands/catalog';
import type { CommandContext } from './commands/context';
import { addNewsCommands } from './commands/news';
import { addRepsCommands } from './commands/reps';
import { InputError } from './report';

/** Runs one command line and resolves to its exit code. */
export async function runPublisher(args: string[], context: CommandContext): Promise<number> {
  const program = new Command('publisher')
    .description('Publishes to the Sirebook server at SERVER_URL, with PUBLISHER_TOKEN.')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => context.printResult(text.trimEnd()),
      writeErr: (text) => context.printStatus(text.trimEnd()),
    });
  addCatalogCommands(program, context);
  addNewsCommands(program, context);
  addRepsCommands(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof InputError || error instanceof AdminRequestError)) throw error;
    context.printStatus(`Error: ${error.message}`);
    return 1;
  }
}
