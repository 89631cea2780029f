import type {AssistantRequest, Proposal} from '@amps/core';
import {ErrorNotice, QueryView, Screen, Text} from '@components/ui';
import {useLanguage} from '@i18n';
import {useAppNavigation} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import {newId} from '@services/ids';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAsk, useHistory} from '../../data/conversation';
import {AskBar} from '../components/AskBar';
import {Introduction, PromptStrip} from '../components/QuickPrompts';
import {Transcript} from '../components/Transcript';

const WARN_FROM_LEFT = 5;

export function AssistantScreen(): ReactElement {
  const {t} = useTranslation('assistant');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const online = useOnline();
  const history = useHistory();
  const asking = useAsk();
  const [typed, setTyped] = useState('');
  const unanswered = useRef<AssistantRequest>(null);
  const disabled = !online || asking.isPending;
  const left = asking.data?.requestsLeft;
  const isEmpty = history.items.length === 0 && !asking.isPending;

  const openEditor = (prefill: Proposal): void => navigation.navigate('InvoiceEditor', {prefill});

  function ask(text: string): void {
    if (disabled) return;
    // The same id again is answered once and counted once, should the first reply have been lost.
    if (unanswered.current?.text !== text) unanswered.current = {text, language, clientId: newId()};
    asking.mutate(unanswered.current, {
      onSuccess: ({proposal}) => {
        unanswered.current = null;
        setTyped(now => (now.trim() === text ? '' : now));
        if (proposal && navigation.isFocused()) openEditor(proposal);
      },
    });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={left !== undefined && left <= WARN_FROM_LEFT ? t('left', {count: left}) : undefined}
      scroll={false}
      padded={false}>
      <View className={`flex-1 ${history.data ? '' : 'px-5 pt-2'}`}>
        <QueryView query={history}>
          {() =>
            isEmpty ? (
              <Introduction disabled={disabled} onAsk={ask} />
            ) : (
              <Transcript
                newestFirst={history.items}
                waitingOn={asking.isPending ? asking.variables.text : null}
                onOlder={() =>
                  history.hasNextPage && !history.isFetching && void history.fetchNextPage()
                }
                onOpen={openEditor}
              />
            )
          }
        </QueryView>
      </View>
      <View className="gap-2 border-t border-line bg-card py-2">
        {asking.isError && (
          <View className="px-3">
            <ErrorNotice error={asking.error} onRetry={() => ask(asking.variables.text)} />
          </View>
        )}
        {!online && (
          <Text variant="caption" className="px-5">
            {t('offline')}
          </Text>
        )}
        {online && !isEmpty && typed === '' && <PromptStrip disabled={disabled} onAsk={ask} />}
        <AskBar text={typed} onChange={setTyped} disabled={disabled} onAsk={ask} />
      </View>
    </Screen>
  );
}
