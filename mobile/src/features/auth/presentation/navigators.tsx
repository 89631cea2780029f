import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {SignOutFinisher} from './components/SignOutFinisher';
import type {SignInRoutes} from './routes';
import {CodeScreen} from './screens/CodeScreen';
import {ProfileSetupScreen} from './screens/ProfileSetupScreen';
import {WelcomeScreen} from './screens/WelcomeScreen';

const SignIn = createNativeStackNavigator<SignInRoutes>();
const Setup = createNativeStackNavigator<{ProfileSetup: undefined}>();

export function SignInNavigator(): ReactElement {
  return (
    <>
      <SignOutFinisher />
      <SignIn.Navigator screenOptions={{headerShown: false}}>
        <SignIn.Screen name="Welcome" component={WelcomeScreen} />
        <SignIn.Screen name="Code" component={CodeScreen} />
      </SignIn.Navigator>
    </>
  );
}

export function ProfileSetupNavigator(): ReactElement {
  return (
    <Setup.Navigator screenOptions={{headerShown: false}}>
      <Setup.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </Setup.Navigator>
  );
}
