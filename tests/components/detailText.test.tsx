import { render, screen } from '@testing-library/react-native';

import { DetailText } from '../../src/components/DetailText';

test('an asset number after other details cannot wrap at its hyphen', () => {
  render(<DetailText text="X-ray · EQ-02333" />);

  expect(screen.getByLabelText('X-ray · EQ-02333')).toHaveTextContent('X-ray · EQ-\u206002333');
});

test('a line can wrap only after a separator or inside a long detail', () => {
  const text = 'Emergency · Bay 12 · repaired this asset before';
  render(<DetailText text={text} />);

  const unbreakableParts = screen.getByLabelText(text).props.children.split(' ');

  expect(unbreakableParts.slice(0, 3)).toEqual([
    'Emergency\u00A0·',
    'Bay\u00A012\u00A0·',
    'repaired',
  ]);
});
