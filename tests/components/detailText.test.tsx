import { render, screen } from '@testing-library/react-native';

import { DetailText } from '../../src/components/DetailText';

test('an asset number after other details cannot wrap at its hyphen', () => {
  render(<DetailText text="X-ray · EQ-02333" />);

  expect(screen.getByLabelText('X-ray · EQ-02333')).toHaveTextContent('X-ray · EQ-\u206002333');
});
