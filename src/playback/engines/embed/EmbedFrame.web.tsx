import { useEffect, useRef, type ReactElement } from 'react';
import { EMBED_PATH } from '@/services/http/relay-protocol';
import type { PageLink } from './link';

/** Shows the page, filling its parent. */
export function EmbedFrame({ link }: { link: PageLink }): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const page = frame.current?.contentWindow;
    const onMessage = ({ source, data }: MessageEvent): void => {
      if (source === page) link.receive(data);
    };
    window.addEventListener('message', onMessage);
    const stop = link.commands.subscribe((text) => page?.postMessage(text, '*'));
    return () => {
      window.removeEventListener('message', onMessage);
      stop();
      link.lose();
    };
  }, [link]);
  return (
    <iframe
      ref={frame}
      title="YouTube player"
      src={EMBED_PATH}
      allow="autoplay *; encrypted-media *"
      sandbox="allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
