import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { sameOrigin } from './sameOrigin';

export interface MallViewProps {
  url: string;
  /** The mall's name, for screen readers. */
  title: string;
  /** Text posted by a page of the mall's own origin. All else is dropped. */
  onMessage(text: string): void;
  onLoad?(): void;
  onError?(): void;
}

/** Fills its parent. Change its `key` to load the mall again. */
export function MallView({ url, title, onMessage, onLoad, onError }: MallViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      // The library hands any address outside this list to the system, where a page could open
      // another app or one of our own deep links. So all are let in here, and judged below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => /^(https?:|about:blank$)/.test(request.url)}
      allowsBackForwardNavigationGestures
      onMessage={({ nativeEvent }) => {
        // `url` is that of the frame that posted, so an embedded advert cannot pass for the mall.
        if (sameOrigin(nativeEvent.url, url)) onMessage(nativeEvent.data);
      }}
      onLoad={onLoad}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
