import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { useConfirmDiscard } from '@/src/hooks/discardGuard';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';
import { IsInSheetContext } from './AppTextInput';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';

const TALL_SNAP_POINTS = ['94%'];

interface AppSheetProps {
  title: string;
  subtitle?: string;
  /** Shown beside the close button. */
  headerAction?: ReactNode;
  footer?: ReactNode;
  /**
   * A tall sheet pins its header and footer, and its children bring their own padding and a
   * `BottomSheet` scroll view or list. Any other sheet fits its content and scrolls as a whole.
   */
  isTall?: boolean;
  /** Leaves vertical drags to the children, such as the wheels of a time picker. */
  hasDraggableContent?: boolean;
  /** Turns off swiping down and asks before closing. */
  hasUnsavedInput?: boolean;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** Opens when mounted. It renders in a portal, so children cannot read the screen's route. */
export function AppSheet(props: AppSheetProps): ReactElement | null {
  // A tapped notification can open another screen, which the portal would stay on top of.
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

function OpenSheet(props: AppSheetProps): ReactElement {
  const { title, subtitle, headerAction, footer, isTall = false, hasUnsavedInput = false } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();

  const requestClose = async (): Promise<void> => {
    if (hasUnsavedInput && !(await confirmDiscard())) return;
    Keyboard.dismiss();
    props.onClose();
  };
  useBackButton(requestClose);

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {headerAction}
      <IconButton icon="close" color="secondary" label={t('common.close')} onPress={requestClose} />
    </View>
  );
  const footerView = footer ? (
    <View style={[styles.footer, isTall && styles.pinnedFooter]}>{footer}</View>
  ) : null;

  return (
    <Overlay onEscape={requestClose}>
      <BottomSheet
        accessible={false}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose={!hasUnsavedInput}
        enableContentPanningGesture={!props.hasDraggableContent}
        topInset={insets.top + SPACE.sm}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        backdropComponent={hasUnsavedInput ? InertBackdrop : ClosingBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={props.onClose}
      >
        <IsInSheetContext value>
          {isTall ? (
            <View style={[styles.tallContent, { paddingBottom: insets.bottom }]}>
              {header}
              {props.children}
              {footerView}
            </View>
          ) : (
            <SheetScrollView contentStyle={{ paddingBottom: insets.bottom + SPACE.xs }}>
              {header}
              <View style={styles.body}>{props.children}</View>
              {footerView}
            </SheetScrollView>
          )}
        </IsInSheetContext>
      </BottomSheet>
    </Overlay>
  );
}

/** Subscribes once, so the sheet opened last receives Android's back button first. */
function useBackButton(onPress: () => void): void {
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPressRef.current();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

// The library's background and handle are screen reader stops with fixed English labels.

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const BACKDROP_PROPS = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} />;
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="none" />;
}

const useStyles = createThemedStyles((palette) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: CORNER_RADIUS.hero,
    borderTopRightRadius: CORNER_RADIUS.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.outline,
    backgroundColor: palette.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: palette.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  titles: { flex: 1 },
  tallContent: { flex: 1 },
  body: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  pinnedFooter: { borderTopWidth: 1, borderTopColor: palette.divider },
}));
