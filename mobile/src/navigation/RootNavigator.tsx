import {ProfileSetupNavigator, SignInNavigator} from '@features/auth';
import {UserQueries} from '@providers/UserQueries';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useSession} from '@store/session';
import {useColors} from '@theme';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {SignedInNavigator} from './SignedInNavigator';

function Container({children}: {children: ReactNode}): ReactElement {
  const {accent, page, card, ink, line, primary} = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        primary: accent,
        background: page,
        card,
        text: ink,
        border: line,
        notification: primary,
      },
    }),
    [accent, page, card, ink, line, primary],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}

/** Each state has a container of its own, so that no screen outlives the sign-in that opened it. */
export function RootNavigator(): ReactElement {
  const signedIn = useSession(state => state.tokens !== null);
  const userId = useSession(state => state.user?.id);
  if (!signedIn)
    return (
      <Container key="signIn">
        <SignInNavigator />
      </Container>
    );
  if (!userId)
    return (
      <Container key="profile">
        <ProfileSetupNavigator />
      </Container>
    );
  return (
    <UserQueries userId={userId}>
      <Container>
        <SignedInNavigator />
      </Container>
    </UserQueries>
  );
}
