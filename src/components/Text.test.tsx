import {render, screen} from '@testing-library/react-native';
import {Text} from './Text';

const asWritten = {normalizer: (text: string) => text};

test('stored text is shown without its runs of empty lines and its piles of accents', async () => {
  const stored = `x${'\u0300\u0301\u0302'.repeat(50)}${'\n'.repeat(500)}👩🏽‍❤️‍💋‍👨🏿`;
  await render(
    <>
      <Text>{stored}</Text>
      <Text>Ola: {stored}</Text>
    </>,
  );
  const shown = 'x\u0300\u0301\n\n👩🏽‍❤️‍💋‍👨🏿';
  expect(screen.getByText(shown, asWritten)).toBeTruthy();
  expect(screen.getByText(`Ola: ${shown}`, asWritten)).toBeTruthy();
});
