import type {ProblemDocument, Transaction} from '@amps/core';
import {ApiError, errorText} from '@api';
import {Button, Notice, Sheet, useModalsPaused} from '@components/ui';
import {useOnline} from '@services/connectivity';
import {focusManager} from '@tanstack/react-query';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {IntentNotSaved} from '../../data/intents';
import {useSecurityStatus} from '../../data/security';
import {paymentBlock} from '../../domain/blocks';
import type {Intent} from '../../domain/order';
import {isOutcome} from '../../domain/progress';
import {usePaymentFlow} from '../hooks/usePaymentFlow';
import {BlockNotice} from './BlockNotice';
import {PaymentPin} from './PaymentPin';
import {PaymentProgress, useProgressTitle} from './PaymentProgress';
import {PaymentReview, type ReviewDetails} from './PaymentReview';

export interface PaymentHandlers {
  onClose: () => void;
  /** The server has the payment, though a provider may still have to complete it. */
  onPaid: (transaction: Transaction) => void;
  onRefused?: (problem: ProblemDocument) => void;
}

interface IntentSheetProps extends PaymentHandlers, ReviewDetails {
  intent: Intent;
  visible: boolean;
  /** She asked for a new payment, and is shown the same one that she had already started. */
  isRepeat?: boolean;
}

/** Takes one intent from its review, through approval, to its outcome. */
export function IntentSheet(props: IntentSheetProps): ReactElement {
  const {intent, visible, isRepeat, onClose, onPaid, onRefused, ...details} = props;
  const {order} = intent;
  const {t} = useTranslation('payments');
  const {t: tc} = useTranslation();
  const titleOf = useProgressTitle();
  const online = useOnline();
  const status = useSecurityStatus().data;
  // The system may close an app that is in the background, with an outcome that she never saw.
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const paused = useModalsPaused();
  const isSeen = visible && isInFront && !paused;
  const flow = usePaymentFlow(intent, isSeen);
  const {progress, error} = flow;

  const paid = progress?.state === 'paid' ? progress.transaction : undefined;
  const done = isRepeat ? undefined : paid;
  const hasReported = useRef(false);
  const reportPaid = useEffectEvent(onPaid);
  useEffect(() => {
    if (!isSeen || !done || hasReported.current) return;
    hasReported.current = true;
    reportPaid(done);
  }, [done, isSeen]);

  const refusal = error instanceof ApiError ? error.problem : undefined;
  const problem = progress?.state === 'refused' ? progress.problem : refusal;
  const reportRefused = useEffectEvent((refused: ProblemDocument) => onRefused?.(refused));
  useEffect(() => {
    if (visible && problem) reportRefused(problem);
  }, [problem, visible]);

  const block = status && paymentBlock(status, order.action);
  const canApprove = online && !block;
  const isOpen = !progress || !isOutcome(progress);
  const obstacles = isOpen && (
    <>
      {block && <BlockNotice block={block} onLeave={onClose} />}
      {error ? (
        <Notice
          tone="danger"
          message={error instanceof IntentNotSaved ? t('review.notSaved') : errorText(error)}
        />
      ) : null}
      {!online && !progress && <Notice tone="warning" message={t('review.offline')} />}
    </>
  );

  function step(): {title: string; body: ReactNode; footer?: ReactNode} {
    if (flow.pinStep && isOpen) {
      return {
        title: progress?.state === 'sending' ? t('progress.sending') : t(`titles.${order.action}`),
        body: <PaymentPin order={order} flow={flow} onLeave={onClose} />,
      };
    }
    if (!progress) {
      return {
        title: t(`titles.${order.action}`),
        body: (
          <>
            {obstacles}
            <PaymentReview order={order} {...details} />
          </>
        ),
        footer: (
          <Button
            label={t('review.confirm')}
            loading={flow.busy}
            disabled={!canApprove}
            onPress={flow.approve}
          />
        ),
      };
    }
    const footers = {
      sending: null,
      unknown: <Button variant="secondary" label={t('checkLater')} onPress={onClose} />,
      unseen: (
        <>
          <Button
            label={t('sendAgain')}
            disabled={!canApprove || flow.busy}
            onPress={flow.approve}
          />
          <Button
            variant="secondary"
            label={t('cancelPayment')}
            disabled={!online || flow.busy}
            onPress={flow.cancel}
          />
        </>
      ),
      paid: isRepeat && paid && <Button label={t('seeReceipt')} onPress={() => onPaid(paid)} />,
      refused: <Button label={t('goBack')} onPress={onClose} />,
      cancelled: <Button label={tc('done')} onPress={onClose} />,
    };
    return {
      title: titleOf(progress),
      body: (
        <>
          {isRepeat && <Notice tone="warning" message={t('alreadyStarted')} />}
          {obstacles}
          <PaymentProgress intent={intent} progress={progress} />
        </>
      ),
      footer: footers[progress.state],
    };
  }

  const {title, body, footer} = step();
  return (
    <Sheet
      visible={visible && !done}
      title={title}
      footer={footer}
      dismissable={progress?.state !== 'sending' && !flow.busy}
      onClose={onClose}>
      {body}
    </Sheet>
  );
}
