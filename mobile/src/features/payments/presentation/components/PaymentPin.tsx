import {Notice, SwitchRow} from '@components/ui';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBiometricApproval} from '../../data/deviceKey';
import type {PaymentOrder} from '../../domain/order';
import type {PaymentFlow} from '../hooks/usePaymentFlow';
import {useOrderSummary} from './PaymentProgress';
import {PinEntry} from './PinEntry';

interface PaymentPinProps {
  order: PaymentOrder;
  flow: PaymentFlow;
  onLeave: () => void;
}

/** The PIN that approves a payment can also enrol a fingerprint or face for the next one. */
export function PaymentPin({order, flow, onLeave}: PaymentPinProps): ReactElement {
  const {t} = useTranslation('payments');
  const {sensor, enrolled} = useBiometricApproval();
  const renew = flow.pinStep === 'renew';
  const [enrol, setEnrol] = useState(renew);
  return (
    <>
      {renew && <Notice message={t('biometric.failed')} />}
      <PinEntry
        message={useOrderSummary(order)}
        onSubmit={pin => flow.submitPin(pin, {enrol})}
        onLeave={onLeave}>
        {sensor && (renew || !enrolled) && (
          <SwitchRow
            label={t(`biometric.offer.${sensor}`)}
            hint={t('biometric.offerHint')}
            value={enrol}
            onChange={setEnrol}
          />
        )}
      </PinEntry>
    </>
  );
}
