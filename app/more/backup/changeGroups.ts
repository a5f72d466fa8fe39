import type { UserDataDiff } from '@/src/domain/backup/diff';
import type { ImportPreview } from '@/src/domain/backup/preview';
import { COLLECTIONS, getRecordKey } from '@/src/domain/backup/userData';
import { joinDetails } from '@/src/i18n/joinDetails';
import type { PlanText } from '@/src/i18n/planText';

import { ITEM_LISTERS, type PreviewItem } from './previewItems';

export interface ItemChange extends PreviewItem {
  type: 'removed' | 'changed' | 'added';
  /** The title and details that the change replaces; '' when it replaces none. */
  earlierText: string;
}

export interface ChangeGroup {
  title: string;
  /** Removals come first. */
  changes: ItemChange[];
}

/** Returns the keys of changed records, and of the plans and tanks whose contents differ. */
function collectChangedKeys({ added, removed, changedTo }: UserDataDiff): Set<string> {
  const keys = new Set<string>();
  for (const name of COLLECTIONS) {
    for (const record of changedTo[name]) keys.add(getRecordKey(record));
    for (const record of [...added[name], ...removed[name], ...changedTo[name]]) {
      if ('tankId' in record) keys.add(record.tankId);
      else if ('planId' in record) keys.add(record.planId);
    }
  }
  return keys;
}

function compareItems(
  earlierItems: PreviewItem[],
  items: PreviewItem[],
  changedKeys: Set<string>,
): ItemChange[] {
  const earlierItemsByKey = new Map(earlierItems.map((item) => [item.key, item]));
  const keys = new Set(items.map((item) => item.key));
  const removals = earlierItems
    .filter((item) => !keys.has(item.key))
    .map((item): ItemChange => ({ ...item, type: 'removed', earlierText: '' }));
  const otherChanges = items.flatMap((item): ItemChange[] => {
    const earlierItem = earlierItemsByKey.get(item.key);
    if (!earlierItem) return [{ ...item, type: 'added', earlierText: '' }];
    const texts = [item.title, ...item.details];
    const earlierTexts = [earlierItem.title, ...earlierItem.details];
    const earlierText = joinDetails(earlierTexts.filter((text) => !texts.includes(text)));
    const isChanged = changedKeys.has(item.key) || joinDetails(texts) !== joinDetails(earlierTexts);
    return isChanged ? [{ ...item, type: 'changed', earlierText }] : [];
  });
  return [...removals, ...otherChanges];
}

/** Describes what a preview changes. Lines that await a recount are left out. */
export function listChangeGroups(preview: ImportPreview, text: PlanText): ChangeGroup[] {
  const { scope, local, target, diff, recountRequests } = preview;
  const changedKeys = collectChangedKeys(diff);
  const recountLineIds = new Set(recountRequests.map(({ line }) => line.id));
  return ITEM_LISTERS[scope.kind]
    .map(({ group, listItems }) => ({
      title: text.t(`backup.groups.${group}`),
      changes: compareItems(listItems(local, text), listItems(target, text), changedKeys).filter(
        (change) => !recountLineIds.has(change.key),
      ),
    }))
    .filter((group) => group.changes.length > 0);
}
