import {keepSocketConnected} from '@api';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, type ComponentType, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {FEATURES, TAB_FEATURES} from './features';
import {keepCallOnTop} from './keepCallOnTop';
import {TabBar} from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const SCREENS = FEATURES.flatMap(feature => Object.entries(feature.screens ?? {})) as [
  string,
  ComponentType,
][];
const BACKGROUND = FEATURES.flatMap(feature => feature.background ?? []);

/** In a browser, a tab that lies behind another would still take the keyboard's focus. */
function TabScene({children}: {children: ReactNode}): ReactElement {
  return (
    <View className="flex-1" {...{inert: !useIsFocused()}}>
      {children}
    </View>
  );
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={({children}) => <TabScene>{children}</TabScene>}
      screenOptions={{headerShown: false}}>
      {Object.entries(TAB_FEATURES).map(
        ([name, {tab}]) => tab && <Tab.Screen key={name} name={name} component={tab.screen} />,
      )}
    </Tab.Navigator>
  );
}

export function SignedInNavigator(): ReactElement {
  useEffect(() => keepSocketConnected(), []);
  return (
    <>
      <Stack.Navigator UNSTABLE_router={keepCallOnTop} screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {BACKGROUND.map((Duty, index) => (
        <Duty key={index} />
      ))}
    </>
  );
}
