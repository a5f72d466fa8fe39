import type { Command } from 'commander';

import type { AdminClient } from '../../admin/client';
import { getPictureFile } from '../media/files';
import { isHttpsUrl } from '../media/urls';
import { readNews } from '../news';
import { InputError } from '../report';
import { type CommandContext, describePush, formatInstant, readValidInput } from './context';

async function resolveImageUrl(client: AdminClient, image: string): Promise<string> {
  if (isHttpsUrl(image)) return new URL(image).href;
  if (image.includes('://')) throw new InputError(`--image ${image} is not an https:// address.`);
  const file = getPictureFile(image, 'full');
  return client.uploadMedia(await file.loadContent(), file.extension);
}

export function addNewsCommands(program: Command, context: CommandContext): void {
  const news = program.command('news').description('publish and delete news');

  news
    .command('publish')
    .description('publish one news item and notify phones')
    .argument('<file>', 'a CSV or XLSX table with a row for each language')
    .option('--image <file or URL>', "the item's picture")
    .action(async (filePath: string, { image }: { image?: string }) => {
      const translations = await readValidInput(context, (report) => readNews(filePath, report));
      const client = context.createClient();
      const imageUrl = image ? await resolveImageUrl(client, image) : null;
      const { id, isPushQueued } = await client.publishNews({ translations, imageUrl });
      context.printResult(`Published news item ${id} in ${Object.keys(translations).join(', ')}.`);
      context.printResult(describePush(isPushQueued));
    });

  news
    .command('list')
    .description('list the news items, newest first')
    .action(async () => {
      const items = await context.createClient().listNews();
      if (items.length === 0) context.printStatus('No news is published.');
      for (const { id, publishedAt, translations } of items) {
        const languages = Object.keys(translations).join(',');
        const cells = [id, formatInstant(publishedAt), languages, translations.en.title];
        context.printResult(cells.join('  '));
      }
    });

  news
    .command('delete')
    .description('delete a news item in every language')
    .argument('<id>', 'as "news list" prints it')
    .action(async (id: string) => {
      await context.createClient().deleteNews(id);
      context.printResult(`Deleted news item ${id}.`);
    });
}
