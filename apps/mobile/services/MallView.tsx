import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';
import { sameOrigin } from './sameOrigin';

const WEB_PAGE = /^https?:/;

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
  const webView = useRef<WebView>(null);
  const canGoBack = useRef(false);

  // Android's Back turns the mall's pages back before it closes the mall, as a swipe does on iOS.
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        if (canGoBack.current) webView.current?.goBack();
        return canGoBack.current;
      });
      return () => listener.remove();
    }, []),
  );

  return (
    <WebView
      ref={webView}
      source={{ uri: url }}
      accessibilityLabel={title}
      // The library hands any address outside this list to the system, where a page could open
      // another app or one of our own deep links. So all are let in here, and judged below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        WEB_PAGE.test(request.url) || request.url === 'about:blank'
      }
      // On Android a new window would pass by that check, and open outside the app.
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (WEB_PAGE.test(targetUrl))
          webView.current?.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)}); true`);
      }}
      onNavigationStateChange={(state) => {
        canGoBack.current = state.canGoBack;
      }}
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
