import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabName = 'bulls' | 'favorites' | 'planner' | 'tanks' | 'more';

/** Parameters by route name. Each feature adds its routes in its `routes.ts`. */
export interface RouteParams {
  FirstRun: undefined;
  Tabs: { screen: TabName } | undefined;
}

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  route: { params: RouteParams[Name] };
}

export type RouteTable = {
  [Name in RouteName]?: {
    component: ComponentType<ScreenProps<Name>>;
    /** Opens above the tab bar instead of inside the current tab. */
    hidesTabBar?: boolean;
  };
};

export type AppNavigation = NativeStackNavigationProp<{ [Name in RouteName]: RouteParams[Name] }>;

export function useAppNavigation(): AppNavigation {
  return useNavigation() as unknown as AppNavigation;
}
