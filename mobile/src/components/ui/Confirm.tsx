import {useColors} from '@theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import Dialog from 'react-native-dialog';
import {create} from 'zustand';
import {Button} from './Button';
import {useModalQueue, useModalsPaused} from './modals';
import {Text} from './Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useOpenQuestion = create<{question?: Question; resolve?: (yes: boolean) => void}>(() => ({}));

function answer(yes: boolean): void {
  useOpenQuestion.getState().resolve?.(yes);
  useOpenQuestion.setState({}, true);
}

/** Asks a yes-or-no question. Dismissing it, or asking another, answers no. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise(resolve => useOpenQuestion.setState({question, resolve}));
}

export function ConfirmHost(): ReactElement | null {
  const {t} = useTranslation();
  const colors = useColors();
  const {height} = useWindowDimensions();
  const question = useOpenQuestion(state => state.question);
  const paused = useModalsPaused();
  useModalQueue(question !== undefined);
  if (!question || paused) return null;
  return (
    <Dialog.Container
      visible
      aria-label={question.title}
      onBackdropPress={() => answer(false)}
      onRequestClose={() => answer(false)}
      headerStyle={{margin: 0}}
      blurStyle={{backgroundColor: colors.card}}
      contentStyle={{
        backgroundColor: colors.card,
        borderColor: colors.line,
        borderWidth: 1,
        borderRadius: 24,
        padding: 20,
        width: 320,
        maxHeight: height * 0.85,
      }}>
      <ScrollView tabIndex={0}>
        <View className="gap-2">
          <Text variant="heading">{question.title}</Text>
          {question.message ? <Text tone="muted">{question.message}</Text> : null}
        </View>
      </ScrollView>
      <View className="gap-2 pt-5">
        <Button
          label={question.confirmLabel}
          variant={question.destructive ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        <Button
          label={question.cancelLabel ?? t('cancel')}
          variant="ghost"
          onPress={() => answer(false)}
        />
      </View>
    </Dialog.Container>
  );
}
