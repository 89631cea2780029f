import type {Call, RoomOrders, RoomReport} from '@amps/core';
import {serverUrl} from '@api';
import {WebPage, type WebPageHandle} from '@components/native/WebPage';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

const LOAD_WITHIN_MS = 30_000;

interface RoomProps {
  call: Call;
  orders: RoomOrders;
  onReport: (report: RoomReport) => void;
}

/** The page carries the sound and picture. It holds no token: the app carries its signals. */
export function Room({call, orders, onReport}: RoomProps): ReactElement {
  const {t} = useTranslation('calls');
  const page = useRef<WebPageHandle>(null);
  const report = useRef(onReport);
  report.current = onReport;
  const [loads, setLoads] = useState(0);

  useEffect(() => {
    if (loads > 0) page.current?.post(JSON.stringify(orders));
  }, [loads, orders]);

  useEffect(() => {
    if (loads > 0) return;
    const timer = setTimeout(() => report.current({type: 'failed'}), LOAD_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [loads]);

  function onMessage(text: string): void {
    const message = JSON.parse(text) as RoomReport;
    if (message.type === 'ready') setLoads(count => count + 1);
    onReport(message);
  }

  return (
    <WebPage
      ref={page}
      capture
      // By the address at which this app reaches the server, which may not be the public one.
      url={serverUrl(call.roomUrl.replace(/^https?:\/\/[^/]+/, ''))}
      title={t('room', {name: call.peer.displayName})}
      onMessage={onMessage}
      onError={() => onReport({type: 'failed'})}
    />
  );
}
