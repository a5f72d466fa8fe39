import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { LogoMark } from '@/components/LogoMark';
import { TYPEFACE } from '@/constants/theme';
import { createThemedStyles, usePalette } from '@/src/hooks/theme';

import { renderScreens, Stack, STACK_OPTIONS } from './stack';
import type { TabName } from './types';
import { BullsScreen } from '../bulls/BullsScreen';
import { FavoritesScreen } from '../favorites/FavoritesScreen';
import { MoreScreen } from '../more/MoreScreen';
import { PlannerScreen } from '../planner/PlannerScreen';
import { TanksScreen } from '../tanks/TanksScreen';

const TAB_BAR_HEIGHT = 60;
const TAB_ICON_SIZE = 26;

interface TabDefinition {
  name: TabName;
  HomeScreen: ComponentType;
  /** The Bulls tab has none and shows the logo. */
  icons?: { focused: IconName; unfocused: IconName };
}

const TABS: TabDefinition[] = [
  { name: 'bulls', HomeScreen: BullsScreen },
  {
    name: 'favorites',
    HomeScreen: FavoritesScreen,
    icons: { focused: 'heart', unfocused: 'heart-outline' },
  },
  {
    name: 'planner',
    HomeScreen: PlannerScreen,
    icons: { focused: 'calendar-month', unfocused: 'calendar-month-outline' },
  },
  {
    name: 'tanks',
    HomeScreen: TanksScreen,
    icons: { focused: 'propane-tank', unfocused: 'propane-tank-outline' },
  },
  {
    name: 'more',
    HomeScreen: MoreScreen,
    icons: { focused: 'dots-horizontal', unfocused: 'dots-horizontal' },
  },
];

const Tab = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, HomeScreen, icons }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused }) => <TabIcon icons={icons} isFocused={focused} />,
            tabBarLabel: ({ focused, children }) => (
              <TabLabel label={children} isFocused={focused} />
            ),
          }}
        >
          {() => (
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
              <Stack.Screen name="Home" component={HomeScreen} />
              {renderScreens('tab')}
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function TabIcon(props: { icons: TabDefinition['icons']; isFocused: boolean }): ReactElement {
  const { icons, isFocused } = props;
  const palette = usePalette();
  const color = isFocused ? 'primary' : 'secondary';
  if (!icons) return <LogoMark size={TAB_ICON_SIZE} color={palette[color]} />;
  return (
    <Icon name={isFocused ? icons.focused : icons.unfocused} size={TAB_ICON_SIZE} color={color} />
  );
}

function TabLabel({ label, isFocused }: { label: string; isFocused: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="caption"
      color={isFocused ? 'primary' : 'secondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={[styles.label, isFocused && styles.focusedLabel]}
    >
      {label}
    </AppText>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { paddingTop: 2, borderTopWidth: 1, borderTopColor: palette.divider, elevation: 0 },
  // The negative margin reclaims the tab's padding, so "Favoritos" fits a 320 pt screen.
  label: { marginHorizontal: -5, maxWidth: 80 },
  focusedLabel: { fontFamily: TYPEFACE.semibold },
}));
