import {useImperativeHandle, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {sameOrigin} from './origin';
import type {WebPageProps} from './types';

export type {WebPageHandle} from './types';

const styles = StyleSheet.create({page: {flex: 1, backgroundColor: 'transparent'}});

/** One of our server's pages. It never leaves its origin: Android lends any page the microphone. */
export function WebPage(props: WebPageProps): ReactElement {
  const {url, title, capture = false, onMessage, onLoad, onError, ref} = props;
  const view = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    post: message =>
      view.current?.injectJavaScript(
        `window.postMessage(${JSON.stringify(message)}, location.origin); true;`,
      ),
  }));

  return (
    <WebView
      ref={view}
      source={{uri: url}}
      accessibilityLabel={title}
      style={styles.page}
      // Whatever this list refuses is opened in the browser, so the refusing is done below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => sameOrigin(request.url, url)}
      setSupportMultipleWindows={false}
      allowsInlineMediaPlayback={capture}
      mediaPlaybackRequiresUserAction={!capture}
      mediaCapturePermissionGrantType={capture ? 'grantIfSameHostElseDeny' : 'deny'}
      onMessage={({nativeEvent}) => {
        if (sameOrigin(nativeEvent.url, url)) onMessage?.(nativeEvent.data);
      }}
      onLoad={onLoad}
      onError={onError}
      // Our server answers a refusal with a whole page that explains it.
      onHttpError={({nativeEvent}) => nativeEvent.statusCode >= 500 && onError?.()}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
