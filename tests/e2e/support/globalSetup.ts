import { servePreview } from './preview';
import { createSampleDatabase } from './sampleDatabase';

/** Set PREVIEW_URL to test a running `expo start ./dev --web` instead of an export. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const preview = process.env.PREVIEW_URL ? null : await servePreview();
  const templateDatabase = await createSampleDatabase();

  // Workers inherit these.
  if (preview) process.env.PREVIEW_URL = preview.url;
  process.env.TEMPLATE_DATABASE_URL = templateDatabase.url;

  return async () => {
    preview?.stop();
    await templateDatabase.drop();
  };
}
