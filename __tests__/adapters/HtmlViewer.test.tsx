import { render, screen } from '@testing-library/react-native';

import { HtmlViewer } from '@/adapters/HtmlViewer';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const URI = 'file:///documents/report.html';

function renderViewer(onError = jest.fn()) {
  render(<HtmlViewer uri={URI} accessibilityLabel="Report" onError={onError} />);
  return screen.getByLabelText('Report').props;
}

test('may read the file on both platforms', () => {
  expect(renderViewer()).toMatchObject({
    source: { uri: URI },
    originWhitelist: ['*'],
    allowFileAccess: true,
    allowingReadAccessToURL: URI,
  });
});

test('runs no JavaScript', () => {
  expect(renderViewer().javaScriptEnabled).toBe(false);
});

test('ignores the system font scale', () => {
  expect(renderViewer().textZoom).toBe(100);
});

test.each([
  [URI, true],
  ['https://example.com/', false],
  ['tel:110', false],
])('answers a request for %s with %s', (url, isAllowed) => {
  expect(renderViewer().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'reports %s as an error',
  (eventName) => {
    const onError = jest.fn();
    renderViewer(onError)[eventName]();
    expect(onError).toHaveBeenCalled();
  },
);
