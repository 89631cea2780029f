import {Button, Card, IconDisc, Text} from '@components/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

export interface Asker {
  disabled: boolean;
  onAsk: (text: string) => void;
}

const PROMPTS = ['sales', 'draft', 'debtors', 'overdue', 'profit', 'formalize'] as const;

function Prompts({disabled, onAsk}: Asker): ReactElement[] {
  const {t} = useTranslation('assistant');
  return PROMPTS.map(prompt => (
    <Button
      key={prompt}
      variant="secondary"
      size="pill"
      className="max-w-80"
      label={t(`prompts.${prompt}`)}
      disabled={disabled}
      onPress={() => onAsk(t(`prompts.${prompt}`))}
    />
  ));
}

/** Fills the screen until the first request. */
export function Introduction(asker: Asker): ReactElement {
  const {t} = useTranslation('assistant');
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
      <View className="gap-4 px-5 pb-5 pt-2">
        <Card className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconDisc icon={Sparkles} tone="accent" size={40} />
            <Text variant="heading" className="flex-1">
              {t('introTitle')}
            </Text>
          </View>
          <Text variant="label" weight="regular" tone="muted">
            {t('intro')}
          </Text>
        </Card>
        <View className="flex-row flex-wrap gap-2">
          <Prompts {...asker} />
        </View>
      </View>
    </ScrollView>
  );
}

export function PromptStrip(asker: Asker): ReactElement {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled">
      <View className="flex-row gap-2 px-3">
        <Prompts {...asker} />
      </View>
    </ScrollView>
  );
}
