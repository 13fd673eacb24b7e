import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { MallView } from './MallView';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

function openMall() {
  const onMessage = jest.fn();
  const commands = { goBack: jest.fn(), injectJavaScript: jest.fn() };
  render(<MallView url="https://mall.example/shop" title="Mall" onMessage={onMessage} />, {
    createNodeMock: () => commands,
  });
  return { onMessage, ...commands, webView: screen.UNSAFE_getByType('WebView') };
}

test.each([
  ['https://mall.example/checkout?id=1', true],
  ['https://mall.example', true],
  ['http://mall.example/shop', false],
  ['https://mall.example:8443/shop', false],
  ['https://mall.example.other.example/shop', false],
  ['https://mall.example@other.example/', false],
  ['about:blank', false],
  ['null', false],
])('a message from %s is passed on: %s', (url, isPassedOn) => {
  const { onMessage, webView } = openMall();
  fireEvent(webView, 'message', { nativeEvent: { url, data: 'request' } });
  expect(onMessage.mock.calls).toEqual(isPassedOn ? [['request']] : []);
});

test('a page can load web pages, but cannot open files or apps', () => {
  const mayLoad = (url) => openMall().webView.props.onShouldStartLoadWithRequest({ url });
  expect(mayLoad('https://mall.example/cart')).toBe(true);
  expect(['marketvoucher://gift', 'file:///data', 'intent://x'].filter(mayLoad)).toEqual([]);
});

test('a web page that asks for a new window opens in the same view, and nothing else does', () => {
  const { webView, injectJavaScript } = openMall();
  for (const targetUrl of ['marketvoucher://gift', 'https://mall.example/"item'])
    fireEvent(webView, 'openWindow', { nativeEvent: { targetUrl } });
  expect(injectJavaScript.mock.calls).toEqual([
    ['location.assign("https://mall.example/\\"item"); true'],
  ]);
});

test("the phone's Back turns a page back, and closes the mall only from its first page", () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { webView, goBack } = openMall();
  const [, pressBack] = listen.mock.lastCall;
  expect(pressBack()).toBe(false);
  fireEvent(webView, 'navigationStateChange', { canGoBack: true });
  expect(pressBack()).toBe(true);
  expect(goBack).toHaveBeenCalledTimes(1);
});
