import { getFileName } from './files';
import type { FakeSharing } from '../fakes/sharing';

function saveFile(uri: string, name: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** The browser has no share sheet, so each shared item is also saved as a download. */
export function addBrowserSharing(sharing: FakeSharing): FakeSharing {
  return {
    ...sharing,
    async shareText(content) {
      await sharing.shareText(content);
      saveFile(URL.createObjectURL(new Blob([content.message])), `${content.title}.txt`);
    },
    async shareFile(file) {
      await sharing.shareFile(file);
      saveFile(file.uri, getFileName(file.uri));
    },
  };
}
