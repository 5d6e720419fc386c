import { readFileSync } from 'node:fs';

const CONTEXTUAL_LIGATURES_TAG = 'calt';

it.each(['Regular', 'Bold'])('has no ligatures in the %s monospaced font', (weight) => {
  const fontBytes = readFileSync(`assets/fonts/JetBrainsMono-${weight}.ttf`);

  expect(fontBytes.includes(CONTEXTUAL_LIGATURES_TAG)).toBe(false);
});
