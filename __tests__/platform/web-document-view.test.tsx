import { fireEvent, render, screen } from '@testing-library/react-native';

import { WebDocumentView } from '@/platform/WebDocumentView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  render(<WebDocumentView html="<p>Factuur</p>" accessibilityLabel="Voorbeeld" />);
  return screen.getByLabelText('Voorbeeld').props;
}

test('JavaScript is off', () => {
  expect(renderWebView().javaScriptEnabled).toBe(false);
});

test.each([
  ['about:blank', true],
  ['https://notuur.example', false],
  ['tel:0612345678', false],
])('loading %s is allowed: %s', (url, expected) => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'a new WebView replaces the old one after %s',
  (eventName) => {
    renderWebView();
    const oldWebView = screen.getByLabelText('Voorbeeld');

    fireEvent(oldWebView, eventName);

    expect(screen.getByLabelText('Voorbeeld')).not.toBe(oldWebView);
  },
);
