import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithRuntime } from '@/test-support/runtime';

import { MarkdownBody } from '../MarkdownBody';

const renderMarkdown = (markdown: string) =>
  renderWithRuntime(<MarkdownBody markdown={markdown} />);

test('opens an https link', async () => {
  const { device } = await renderMarkdown('See [the guide](https://example.com/guide).');

  fireEvent.press(screen.getByRole('link', { name: 'the guide' }));

  expect(device.links.openUrl).toHaveBeenCalledWith('https://example.com/guide');
});

test.each([
  'http://example.com',
  'tel:0000',
  'pitkaki://account',
  'javascript:void(0)',
  '/account',
])('leaves a link to %s as plain text', async (url) => {
  await renderMarkdown(`[the guide](${url})`);

  expect(screen.getByText(/the guide/)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('shows raw HTML as text', async () => {
  await renderMarkdown('<b>Bold</b>');

  expect(screen.getByText('<b>Bold</b>')).toBeOnTheScreen();
});

test('loads an image only over https', async () => {
  await renderMarkdown('![Tread](https://example.com/a.jpg)\n\n![Valve](http://example.com/b.jpg)');

  expect(screen.getByLabelText('Tread')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Valve')).toBeNull();
});

test('joins the lines of a wrapped paragraph', async () => {
  await renderMarkdown('Check the\ntread.');

  expect(screen.getByText('Check the tread.', { normalizer: (text) => text })).toBeOnTheScreen();
});

test('announces a heading', async () => {
  await renderMarkdown('## Pressure');

  expect(screen.getByRole('heading', { name: 'Pressure' })).toBeOnTheScreen();
});
