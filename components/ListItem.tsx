import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorRole, SPACE } from '@/constants/theme';
import { useHasLargeText } from '@/src/hooks/fontScale';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Secondary text at the trailing edge. */
  value?: string;
  /** Replaces the chevron of a pressable item. */
  trailing?: ReactNode;
  color?: ColorRole;
  onPress?: () => void;
  /** Makes the item a radio button with a check mark. */
  isSelected?: boolean;
  hasDivider?: boolean;
}

export function ListItem(props: ListItemProps): ReactElement {
  const { title, subtitle, icon, value, color, onPress, isSelected, hasDivider } = props;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const valueText = value ? (
    <AppText variant="detail" color="secondary" style={!hasLargeText && styles.value}>
      {value}
    </AppText>
  ) : null;
  const isOption = isSelected !== undefined;
  const defaultTrailing = isOption
    ? isSelected && <Icon name="check" />
    : onPress && <Icon name="chevron-right" size={20} color="secondary" />;
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'secondary'} />}
      <View style={styles.text}>
        <AppText variant={isSelected ? 'heading' : 'bodyMedium'} color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {props.trailing === undefined ? defaultTrailing : props.trailing}
    </>
  );
  const style = [styles.item, hasDivider && styles.divider];

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  item: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: palette.divider },
  text: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
