import { type Command, InvalidArgumentError, Option } from 'commander';

import { type Breed, BREEDS } from '@/contract/breeds';
import { UNIT_SYSTEMS, type UnitSystem } from '@/contract/units';

import type { CatalogDraft } from '../../admin/schemas';
import { listMediaUrls } from '../../catalog/listMediaUrls';
import { findBreedByName } from '../catalog/breeds';
import { compareCatalogs, formatChanges, hasChanges } from '../catalog/changes';
import { keepPublishedIds } from '../catalog/identity';
import { readCatalog } from '../catalog/readCatalog';
import { attachMedia } from '../media/directory';
import type { MediaFile } from '../media/files';
import { formatCount, InputError } from '../report';
import { type CommandContext, describePush, formatInstant, readValidInput } from './context';
import { groupBy } from '../groupBy';
import { mapConcurrently } from '../media/mapConcurrently';

interface SourceOptions {
  units?: UnitSystem;
  breed?: Breed;
  mapping?: string;
  media?: string;
}

const EMPTY_CATALOG: CatalogDraft = { bulls: [], traitValues: [], traitDefs: [] };

function parseBreedOption(text: string): Breed {
  const breed = findBreedByName(text);
  if (!breed) throw new InvalidArgumentError(`Use one of ${BREEDS.join(', ')}.`);
  return breed;
}

function addSourceOptions(command: Command): Command {
  return command
    .argument('<files...>', 'sire tables, as CSV or XLSX')
    .addOption(
      new Option('--units <system>', 'required unless the mapping sets it').choices(UNIT_SYSTEMS),
    )
    .option('--breed <key>', 'breed of the bulls whose table names none', parseBreedOption)
    .option('--mapping <file>', 'settings and column meanings for each table')
    .option('--media <directory>', 'pictures and videos named by code or registration number');
}

function summarizeCatalog({ bulls, traitDefs }: CatalogDraft): string[] {
  const breedCounts = [...groupBy(bulls, ({ breed }) => breed)].map(
    ([breed, group]) => `${group.length} ${breed}`,
  );
  const abbreviations = traitDefs.map(({ abbreviation }) => abbreviation);
  return [
    `Read ${formatCount(bulls.length, 'bull')}: ${breedCounts.join(', ')}.`,
    `Read ${formatCount(traitDefs.length, 'trait')}: ${abbreviations.join(', ') || 'none'}.`,
  ];
}

async function readSource(
  context: CommandContext,
  filePaths: string[],
  { units, breed, mapping, media }: SourceOptions,
): Promise<{ draft: CatalogDraft; filesByUrl: Map<string, MediaFile> }> {
  const source = await readValidInput(context, async (report) => {
    const draft = await readCatalog({ filePaths, units, breed, mappingPath: mapping }, report);
    if (!media || report.errors.length > 0) return { draft, filesByUrl: new Map() };
    const { bulls, filesByUrl } = await attachMedia(draft.bulls, media, report, (done, total) =>
      context.showProgress('Preparing pictures and videos', done, total),
    );
    return { draft: { ...draft, bulls }, filesByUrl };
  });
  for (const line of summarizeCatalog(source.draft)) context.printStatus(line);
  return source;
}

async function publishCatalog(
  context: CommandContext,
  filePaths: string[],
  options: SourceOptions & { yes?: boolean },
): Promise<void> {
  const client = context.createClient();
  const current = await client.getCurrentCatalog();
  const published = current?.catalog ?? EMPTY_CATALOG;
  const source = await readSource(context, filePaths, options);
  const draft = keepPublishedIds(source.draft, published.bulls);

  const changes = compareCatalogs(published, draft);
  if (!hasChanges(changes)) {
    context.printResult(`Nothing to publish: version ${current?.version} has the same data.`);
    return;
  }
  for (const line of formatChanges(changes)) context.printResult(line);
  if (!options.yes && !(await context.askConfirmation('Publish these changes to every phone?'))) {
    throw new InputError('cancelled. Nothing was published.');
  }

  const publishedUrls = new Set(listMediaUrls(published));
  const newFiles = [...source.filesByUrl].filter(([url]) => !publishedUrls.has(url));
  let uploadedCount = 0;
  await mapConcurrently(newFiles, async ([, file]) => {
    await client.uploadMedia(await file.loadContent(), file.extension);
    uploadedCount += 1;
    context.showProgress('Uploading pictures and videos', uploadedCount, newFiles.length);
  });

  context.printStatus('Uploading the catalog...');
  const result = await client.publishCatalog(draft, current?.version ?? null);
  const bullCount = formatCount(result.bullCount, 'bull');
  context.printResult(`Published version ${result.version} with ${bullCount}.`);
  context.printResult(describePush(result.isPushQueued));
}

export function addCatalogCommands(program: Command, context: CommandContext): void {
  const catalog = program.command('catalog').description('check and publish the bull catalog');

  addSourceOptions(catalog.command('validate'))
    .description('check sire tables, without a server')
    .option('--json', 'print the catalog to standard output')
    .action(async (filePaths: string[], options: SourceOptions & { json?: boolean }) => {
      const { draft } = await readSource(context, filePaths, options);
      context.printStatus('No errors.');
      if (options.json) context.printResult(JSON.stringify(draft));
    });

  addSourceOptions(catalog.command('publish'))
    .description('replace the catalog with the bulls of these sire tables')
    .option('--yes', 'publish without asking')
    .action((filePaths, options) => publishCatalog(context, filePaths, options));

  catalog
    .command('list')
    .description('list the published versions, newest first')
    .action(async () => {
      const summaries = await context.createClient().listCatalogs();
      if (summaries.length === 0) context.printStatus('No catalog is published.');
      for (const { version, publishedAt, bullCount, isCurrent } of summaries) {
        const cells = [version, formatInstant(publishedAt), formatCount(bullCount, 'bull')];
        context.printResult([...cells, ...(isCurrent ? ['(current)'] : [])].join('  '));
      }
    });

  catalog
    .command('rollback')
    .description('make an earlier version current again')
    .argument('[version]', 'defaults to the version before the current one')
    .action(async (version?: string) => {
      const result = await context.createClient().rollbackCatalog(version);
      const bullCount = formatCount(result.bullCount, 'bull');
      context.printResult(`Rolled back. Version ${result.version} is current, with ${bullCount}.`);
      context.printResult(describePush(result.isPushQueued));
    });
}
