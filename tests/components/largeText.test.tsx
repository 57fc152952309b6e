import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FixedArea } from '../../src/components/layout/FixedArea';
import { StatTiles } from '../../src/components/StatTiles';
import { Text } from '../../src/components/Text';

test('text scales less in an area that does not scroll', () => {
  render(
    <>
      <Text>Content</Text>
      <FixedArea>
        <Text>Footer</Text>
      </FixedArea>
    </>,
  );

  expect(screen.getByText('Content')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByText('Footer')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

test.each([
  ['$84,210', 320, 1, 'row'],
  ['$123,456,789', 320, 1, 'column'],
  ['$84,210', 390, 2, 'column'],
])(
  'tiles with %s at width %i and font scale %i form a %s',
  (value, width, fontScale, expectedDirection) => {
    Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });
    const tiles = [
      { label: 'Repair cost', value },
      { label: 'Repairs', value: '2' },
    ];

    render(<StatTiles tiles={tiles} />);

    expect(screen.root).toHaveStyle({ flexDirection: expectedDirection });
  },
);
