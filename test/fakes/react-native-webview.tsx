import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from 'react-native-webview';

/** A WebView that runs no page. A test reads what was posted to it, and answers as the page. */
export class FakeWebView {
  props!: WebViewProps;
  readonly posted: string[] = [];

  postMessage(text: string) {
    this.posted.push(text);
  }

  /** As `window.ReactNativeWebView.postMessage` does. */
  say(data: string) {
    this.props.onMessage?.({ nativeEvent: { data } } as never);
  }
}

export const mountedWebViews = new Set<FakeWebView>();

export function WebView({ ref, ...props }: WebViewProps & { ref?: Ref<FakeWebView> }) {
  const [view] = useState(() => new FakeWebView());
  view.props = props;
  useImperativeHandle(ref, () => view);
  useEffect(() => {
    mountedWebViews.add(view);
    return () => void mountedWebViews.delete(view);
  }, [view]);
  return <View />;
}
