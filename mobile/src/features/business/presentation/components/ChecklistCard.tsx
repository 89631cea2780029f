import {formalizationChecklist, type Business} from '@amps/core';
import {Card, Icon, Section, StatusPill, Text} from '@components/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function ChecklistCard({business}: {business: Business}): ReactElement {
  const {t} = useTranslation('business');
  const {complete, steps} = formalizationChecklist(business);
  const status = (
    <StatusPill
      label={t(complete ? 'checklist.complete' : 'checklist.incomplete')}
      tone={complete ? 'success' : 'warning'}
    />
  );
  return (
    <Card testID="checklist">
      <Section title={t('checklist.title')} action={status}>
        {steps.map(({field, done}) => (
          <View key={field} testID={`checklist-${field}`} className="flex-row items-center gap-2">
            <Icon
              icon={done ? CircleCheck : CircleDashed}
              tone={done ? 'success' : 'warning'}
              size={20}
            />
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
              <Text variant="label" weight="regular" className="shrink">
                {t(field === 'registrationStatus' ? 'statuses.registered' : `fields.${field}`)}
              </Text>
              <Text variant="label" tone={done ? 'muted' : 'warning'}>
                {t(done ? 'checklist.done' : 'checklist.missing')}
              </Text>
            </View>
          </View>
        ))}
      </Section>
    </Card>
  );
}
