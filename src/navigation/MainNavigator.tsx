import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState, type ComponentType, type ReactElement} from 'react';

import {navigationTheme} from '../constants/libraryThemes';
import {PosCartContext, useSession} from '../hooks/contexts';
import {useAccess} from '../hooks/useSessionState';
import {PosCart} from '../store/PosCart';
import type {RootRoutes, SheetRoutes, TabRoutes} from './routes';
import {SHEETS} from './sheets';
import {TABS} from './tabs';
import {TopTabBar} from './TopTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<RootRoutes>();

function TabNavigator(): ReactElement {
  const can = useAccess();
  return (
    <Tab.Navigator
      tabBar={props => <TopTabBar {...props} />}
      screenOptions={{headerShown: false, tabBarPosition: 'top'}}>
      {TABS.filter(tab => tab.permissions.some(can)).map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

export function MainNavigator(): ReactElement {
  const session = useSession();
  const [cart] = useState(() => new PosCart(session));
  useEffect(() => cart.start(), [cart]);
  return (
    <PosCartContext value={cart}>
      <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
        <Stack.Navigator screenOptions={{headerShown: false, animation: 'fade_from_bottom', animationDuration: 200}}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {(Object.entries(SHEETS) as [keyof SheetRoutes, ComponentType][]).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </PosCartContext>
  );
}
