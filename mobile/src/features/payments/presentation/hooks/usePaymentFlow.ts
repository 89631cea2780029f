import {textToSign, type Proof} from '@amps/core';
import {isProblem} from '@api';
import {toast, useMoneyText} from '@components/ui';
import {biometrics} from '@services/biometrics';
import {connectivityStore} from '@services/connectivity';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBiometricApproval} from '../../data/deviceKey';
import {findOpenPayment, forgetIntent, useOpenPayments} from '../../data/intents';
import {isPinProblem, notePinProblem} from '../../data/security';
import {cancelPayment, submitPayment} from '../../data/submit';
import type {Intent} from '../../domain/order';
import {isOutcome, type Outcome, type Progress} from '../../domain/progress';
import {useAttempt} from './useAttempt';

export interface PaymentFlow {
  /** Undefined until the payment has been sent. */
  progress?: Progress;
  /** Set while the PIN is asked for; `renew` when a biometric key has just failed. */
  pinStep: 'plain' | 'renew' | null;
  busy: boolean;
  error: unknown;
  /** Starts approval, for the first request or for sending again with the same key. */
  approve: () => void;
  submitPin: (pin: string, options: {enrol: boolean}) => Promise<void>;
  cancel: () => void;
}

/** The outcome is shown once: the saved intent is dropped as soon as it is on screen. */
function useProgress(intent: Intent, isSeen: boolean): Progress | undefined {
  const [seen, setSeen] = useState<Outcome>();
  const progress = useOpenPayments(() => findOpenPayment(intent.idempotencyKey)?.progress);
  useEffect(() => {
    if (!isSeen || !progress || !isOutcome(progress)) return;
    setSeen(progress);
    void forgetIntent(intent);
  }, [intent, progress, isSeen]);
  return progress ?? seen;
}

export function usePaymentFlow(intent: Intent, isSeen: boolean): PaymentFlow {
  const {order, userId, idempotencyKey} = intent;
  const {t} = useTranslation('payments');
  const moneyText = useMoneyText();
  const biometric = useBiometricApproval();
  const progress = useProgress(intent, isSeen);
  const [pinStep, setPinStep] = useState<PaymentFlow['pinStep']>(null);
  const [pinStepError, setPinStepError] = useState<unknown>(null);
  const {run, busy, error} = useAttempt();

  async function submit(proof?: Proof): Promise<void> {
    try {
      await submitPayment(intent, proof);
    } catch (refusal) {
      notePinProblem(refusal);
      if (isProblem(refusal, 'bad_signature')) setPinStep('renew');
      else if (!isPinProblem(refusal)) throw refusal;
    }
  }

  async function approve(): Promise<void> {
    const {action, target, amountMinor, currency, partyName} = order;
    setPinStepError(null);
    if (action === 'topup') return submit();
    if (!biometric.enrolled) return setPinStep('plain');

    const signing = await biometrics.sign(
      textToSign({action, senderId: userId, target, amountMinor, currency, idempotencyKey}),
      {
        title: t(`summary.${action}`, {amount: moneyText(amountMinor, currency), name: partyName}),
        cancel: t('biometric.usePin'),
      },
    );
    if (signing.status === 'signed') return submit({signature: signing.signature});
    setPinStep(signing.status === 'dead' ? 'renew' : 'plain');
  }

  async function submitPin(pin: string, {enrol}: {enrol: boolean}): Promise<void> {
    // The connection dropped while she typed. The step before this one says so.
    if (!connectivityStore.getState().online) return setPinStep(null);
    try {
      await submitPayment(intent, {pin});
    } catch (refusal) {
      if (isPinProblem(refusal)) throw refusal;
      setPinStepError(refusal);
      return setPinStep(null);
    }
    setPinStep(null);
    // With no answer the PIN may have been wrong, and using it again would cost a second try.
    if (!enrol || findOpenPayment(idempotencyKey)?.progress.state === 'unknown') return;
    // Not awaited: the receipt comes first.
    biometric.enrol(pin).then(
      () => toast(t('biometric.enrolled'), 'success'),
      () => toast(t('biometric.notEnrolled'), 'warning'),
    );
  }

  return {
    progress,
    pinStep,
    busy,
    error: error ?? pinStepError,
    approve: () => run(approve),
    submitPin,
    cancel: () => run(() => cancelPayment(intent)),
  };
}
