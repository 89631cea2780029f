import {mediaUrlOf} from '@amps/core';
import {isProblem, problemText} from '@api';
import {Button, Card, ErrorNotice, Money, Notice, QueryView, Text} from '@components/ui';
import {Photo, type LocalPhoto} from '@features/media';
import {newId} from '@services/ids';
import {outbox} from '@services/outbox';
import {useMutation} from '@tanstack/react-query';
import {formatDate} from '@utils/dates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {queueChange} from '../../data/outbox';
import {showStored, useLatestRecord} from '../../data/queries';
import {storedRow, type QueuedChange, type RecordContent} from '../../domain/changes';
import {useCategoryName} from '../useCategoryName';

interface Props {
  item: QueuedChange;
  /** Runs the user's decision, and closes the sheet once it is saved. */
  decide: (decision: () => Promise<void>) => void;
}

function Version({
  title,
  content,
  photo,
}: {
  title: string;
  content: RecordContent;
  photo?: LocalPhoto | null;
}): ReactElement {
  const {t} = useTranslation('records');
  const categoryName = useCategoryName();
  const {kind, category, amountMinor, currency, date, note, receiptId} = content;
  const receipt = photo ?? (receiptId && mediaUrlOf(receiptId));
  return (
    <Card className="gap-1">
      <Text variant="overline" tone="muted">
        {title}
      </Text>
      <Money
        minor={amountMinor}
        currency={currency}
        direction={kind === 'income' ? 'in' : 'out'}
        weight="bold"
      />
      <Text variant="label" weight="regular">
        {[categoryName(category), formatDate(date), note].filter(Boolean).join(' · ')}
      </Text>
      {receipt ? (
        <Photo
          source={receipt}
          size="thumb"
          label={t('receipt')}
          className="h-16 w-16 rounded-control"
        />
      ) : null}
    </Card>
  );
}

function Mine({item}: Pick<Props, 'item'>): ReactElement {
  const {t} = useTranslation('records');
  return (
    <Version title={t('unsent.mine')} content={item.payload.content} photo={item.payload.photo} />
  );
}

function Deleted({item, decide}: Props): ReactElement {
  const {t} = useTranslation('records');
  const {payload} = item;
  async function drop(): Promise<void> {
    showStored(payload.clientId, null);
    await outbox.discard(item.id);
  }
  async function addAgain(): Promise<void> {
    showStored(payload.clientId, null);
    // A stored photo went with its entry, and one that is still on this phone is uploaded afresh.
    const content = {...payload.content, receiptId: null};
    await queueChange({...payload, clientId: newId(), base: null, content}, item.id);
  }
  return (
    <>
      <Notice tone="warning" message={t('unsent.deleted')} />
      <Mine item={item} />
      <Button label={t('unsent.addAgain')} onPress={() => decide(addAgain)} />
      <Button label={t('unsent.discard')} variant="ghost" onPress={() => decide(drop)} />
    </>
  );
}

function Conflict({item, decide, recordId}: Props & {recordId: string}): ReactElement {
  const {t} = useTranslation('records');
  const latest = useLatestRecord(recordId);
  if (isProblem(latest.error, 'not_found')) return <Deleted item={item} decide={decide} />;
  return (
    <>
      <Notice tone="warning" message={t('unsent.conflict')} />
      <Mine item={item} />
      <QueryView query={latest}>
        {theirs => (
          <>
            <Version title={t('unsent.theirs')} content={theirs} />
            <Button
              label={t('unsent.keepMine')}
              onPress={() =>
                decide(() => queueChange({...item.payload, base: storedRow(theirs).base}))
              }
            />
            <Button
              label={t('unsent.keepTheirs')}
              variant="secondary"
              onPress={() =>
                decide(async () => {
                  showStored(theirs.clientId, theirs);
                  await outbox.discard(item.id);
                })
              }
            />
          </>
        )}
      </QueryView>
    </>
  );
}

function Stopped({item, decide, onEdit}: Props & {onEdit: () => void}): ReactElement {
  const {t} = useTranslation('records');
  const {t: tc} = useTranslation();
  const why =
    item.state === 'refused' && item.problem ? problemText(item.problem) : t('unsent.failed');
  return (
    <>
      <Notice
        tone="warning"
        title={item.payload.remove ? t('unsent.notDeleted') : undefined}
        message={why}
      />
      <Mine item={item} />
      <Button label={tc('retry')} onPress={() => decide(() => outbox.retry(item.id))} />
      {!item.payload.remove && <Button label={tc('edit')} variant="secondary" onPress={onEdit} />}
      <Button
        label={t('unsent.discard')}
        variant="ghost"
        onPress={() => decide(() => outbox.discard(item.id))}
      />
    </>
  );
}

interface UnsentChangeProps {
  item: QueuedChange;
  onEdit: () => void;
  onDecided: () => void;
}

/** Why a change did not reach the server, and the user's ways to settle it. */
export function UnsentChange({item, onEdit, onDecided}: UnsentChangeProps): ReactElement {
  const decision = useMutation({
    mutationFn: (run: () => Promise<void>) => run(),
    onSuccess: onDecided,
  });
  const decide: Props['decide'] = run => {
    if (!decision.isPending) decision.mutate(run);
  };
  const code = item.problem?.code;
  const recordId = item.payload.base?.id;
  let body = <Stopped item={item} decide={decide} onEdit={onEdit} />;
  if (code === 'not_found') body = <Deleted item={item} decide={decide} />;
  if (code === 'version_conflict' && recordId)
    body = <Conflict item={item} decide={decide} recordId={recordId} />;
  return (
    <>
      {body}
      <ErrorNotice error={decision.error} />
    </>
  );
}
