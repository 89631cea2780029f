import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {create} from 'zustand';
import {Icon} from './Icon';
import {Text} from './Text';
import type {StatusTone} from './tones';

const SHOWN_FOR_MS = 4000;

const useToast = create<{shown?: {message: string; tone: StatusTone}}>(() => ({}));

export function toast(message: string, tone: StatusTone = 'neutral'): void {
  useToast.setState({shown: {message, tone}});
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement | null {
  const shown = useToast(state => state.shown);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({}, true), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;
  return (
    <View pointerEvents="none" className="absolute inset-x-5 bottom-24 items-center">
      <View
        role="status"
        className="max-w-full flex-row items-center gap-2 rounded-control border border-muted bg-hero px-4 py-3">
        {(shown.tone === 'danger' || shown.tone === 'warning') && (
          <Icon icon={CircleAlert} tone="on-hero" size={18} />
        )}
        <Text variant="label" tone="on-hero" className="shrink">
          {shown.message}
        </Text>
      </View>
    </View>
  );
}
