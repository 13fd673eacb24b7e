import { useEffect, useRef, type ReactElement } from 'react';
import type { MallViewProps } from './MallView';
import { sameOrigin } from './sameOrigin';

export function MallView({ url, title, onMessage, onLoad }: MallViewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function receive({ source, origin, data }: MessageEvent<unknown>): void {
      const fromMall = source === frame.current?.contentWindow && sameOrigin(origin, url);
      if (fromMall && typeof data === 'string') onMessage(data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [url, onMessage]);

  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      sandbox="allow-scripts allow-forms allow-same-origin"
      referrerPolicy="no-referrer"
      onLoad={onLoad}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
