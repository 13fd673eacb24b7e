import { fireEvent, render, screen } from '@testing-library/react-native';
import { MallView } from './MallView';

function openMall() {
  const onMessage = jest.fn();
  render(<MallView url="https://mall.example/shop" title="Mall" onMessage={onMessage} />);
  return { onMessage, webView: screen.UNSAFE_getByType('WebView') };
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
