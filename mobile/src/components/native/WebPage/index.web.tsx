import {useEffect, useImperativeHandle, useRef, type ReactElement} from 'react';
import {sameOrigin} from './origin';
import type {WebPageProps} from './types';

export function WebPage(props: WebPageProps): ReactElement {
  const {url, title, capture = false, onMessage, onLoad, ref} = props;
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    post: message => frame.current?.contentWindow?.postMessage(message, new URL(url).origin),
  }));

  useEffect(() => {
    const listen = ({source, origin, data}: MessageEvent<unknown>): void => {
      const ours = source === frame.current?.contentWindow && sameOrigin(origin, url);
      if (ours && typeof data === 'string') onMessage?.(data);
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [url, onMessage]);

  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      allow={capture ? 'microphone; camera; autoplay' : "microphone 'none'; camera 'none'"}
      onLoad={onLoad}
      style={{flex: 1, width: '100%', minHeight: 0, border: 0}}
    />
  );
}
