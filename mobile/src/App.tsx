import '../global.css';
import '@i18n';
import {RootNavigator} from '@navigation/RootNavigator';
import {ErrorBoundary} from '@providers/ErrorBoundary';
import {ServerProvider} from '@providers/ServerProvider';
import {Shell} from '@providers/Shell';
import {Startup} from '@providers/Startup';
import type {ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <ServerProvider>
        <Shell>
          <Startup>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </Startup>
        </Shell>
      </ServerProvider>
    </SafeAreaProvider>
  );
}
