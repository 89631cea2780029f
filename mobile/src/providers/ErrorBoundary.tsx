import {EmptyState} from '@components/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function Crashed({onRestart}: {onRestart: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-1 justify-center bg-page p-5">
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('crash.action'), onPress: onRestart}}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<{children: ReactNode}, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRestart={() => this.setState({crashed: false})} />;
  }
}
