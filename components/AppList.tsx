import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, type RefObject, useEffect, useRef } from 'react';

// By default FlashList keeps the first visible row in view when the data is reordered.
const VISIBLE_CONTENT_POSITION = { disabled: true };

interface AppListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList that keeps its scroll offset when its data changes. */
export function AppList<Item>(props: AppListProps<Item>): ReactElement {
  return <FlashList maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION} {...props} />;
}

/** Returns the ref for a list that scrolls to the top when `resetKey` changes. */
export function useScrollResetRef<Item>(resetKey: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
