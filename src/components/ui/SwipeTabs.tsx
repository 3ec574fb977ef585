import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import styled from 'styled-components/native/core';
import { SegmentedControl } from './SegmentedControl';
import { Gutter } from './Stack';

const Tabs = createMaterialTopTabNavigator();

export interface SwipeTab<Name> {
  name: Name;
  label: string;
  render(selectTab: (name: Name) => void): ReactNode;
}

interface SwipeTabsProps<Name> {
  tabs: Array<SwipeTab<Name>>;
  initialTab?: Name;
  renderFooter?(selectTab: (name: Name) => void): ReactNode;
}

const SCREEN_OPTIONS = {
  lazy: true,
  sceneStyle: { backgroundColor: 'transparent' },
};

export function SwipeTabs<Name extends string>({
  tabs,
  initialTab,
  renderFooter,
}: SwipeTabsProps<Name>): ReactNode {
  const isMotionReduced = useReducedMotion();
  const options = tabs.map(({ name, label }) => ({ value: name, label }));
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      screenOptions={{ ...SCREEN_OPTIONS, animationEnabled: !isMotionReduced }}
      tabBar={({ state, navigation }) => (
        <TabBarFrame>
          <SegmentedControl
            options={options}
            value={state.routeNames[state.index] as Name}
            onChange={name => navigation.navigate(name as string)}
          />
        </TabBarFrame>
      )}
      layout={({ children, navigation }) => (
        <>
          {children}
          {renderFooter?.(name => navigation.navigate(name as string))}
        </>
      )}
    >
      {tabs.map(tab => (
        <Tabs.Screen key={tab.name} name={tab.name}>
          {({ navigation }) => tab.render(name => navigation.navigate(name))}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const TabBarFrame = styled(Gutter)`
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
`;
