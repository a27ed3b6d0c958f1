import type { EmbeddedPageProps } from '@/device/types';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';

export function EmbeddedPage({ title, html, onMessage, onError, ref }: EmbeddedPageProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const receiveMessage = useEffectEvent(onMessage);
  // A sandboxed frame has an opaque origin, which only the wildcard target matches.
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*') }),
    [],
  );

  useEffect(() => {
    const handleMessage = (event: MessageEvent): void => {
      if (event.source === frameRef.current?.contentWindow && typeof event.data === 'string') {
        receiveMessage(event.data);
      }
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <iframe
      ref={frameRef}
      className="embedded-page"
      title={title}
      srcDoc={html}
      sandbox="allow-scripts"
      onError={onError}
    />
  );
}
