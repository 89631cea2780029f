import type {AssistantMessage, Proposal} from '@amps/core';
import {Button, Text} from '@components/ui';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

type Line = Pick<AssistantMessage, 'id' | 'role' | 'text' | 'proposal'>;

interface TranscriptProps {
  newestFirst: Line[];
  /** The request whose answer is on its way. */
  waitingOn: string | null;
  onOlder: () => void;
  onOpen: (proposal: Proposal) => void;
}

const FROM_BOTTOM = {startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2};
const CONTENT = {paddingHorizontal: 20, paddingVertical: 8};

export function Transcript({
  newestFirst,
  waitingOn,
  onOlder,
  onOpen,
}: TranscriptProps): ReactElement {
  const {t} = useTranslation('assistant');
  const list = useRef<FlashListRef<Line>>(null);
  const lines = useMemo((): Line[] => {
    const saved = [...newestFirst].reverse();
    if (waitingOn === null) return saved;
    return [
      ...saved,
      {id: 'asked', role: 'user', text: waitingOn},
      {id: 'waiting', role: 'assistant', text: t('working')},
    ];
  }, [newestFirst, waitingOn, t]);

  const lastId = lines.at(-1)?.id;
  useEffect(() => {
    list.current?.scrollToEnd({animated: false});
  }, [lastId]);

  return (
    <View
      className="flex-1"
      // The answer stays in view when the keyboard opens, or the editor that covered it closes.
      onLayout={() => list.current?.scrollToEnd({animated: false})}>
      <FlashList
        ref={list}
        testID="transcript"
        tabIndex={0}
        data={lines}
        keyExtractor={line => line.id}
        getItemType={line => line.role}
        renderItem={({item}) => (
          <Bubble line={item} isLatest={item.id === lastId} onOpen={onOpen} />
        )}
        extraData={lastId}
        maintainVisibleContentPosition={FROM_BOTTOM}
        contentContainerStyle={CONTENT}
        keyboardShouldPersistTaps="handled"
        onStartReached={onOlder}
      />
    </View>
  );
}

function Bubble({
  line,
  isLatest,
  onOpen,
}: {line: Line; isLatest: boolean} & Pick<TranscriptProps, 'onOpen'>): ReactElement {
  const {t} = useTranslation('assistant');
  const {role, text, proposal} = line;
  const mine = role === 'user';
  return (
    <View className={`py-1 ${mine ? 'items-end pl-10' : 'items-start pr-6'}`}>
      <View
        aria-live={isLatest ? 'polite' : undefined}
        className={`max-w-full gap-3 rounded-card px-4 py-3 ${mine ? 'bg-primary' : 'border border-line bg-card'}`}>
        <Text selectable tone={mine ? 'on-primary' : 'ink'}>
          {text}
        </Text>
        {proposal && (
          <Button
            size="pill"
            icon={FileText}
            label={t('openDraft')}
            onPress={() => onOpen(proposal)}
          />
        )}
      </View>
    </View>
  );
}
