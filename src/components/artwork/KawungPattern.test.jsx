import { act, render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { KawungPattern } from './KawungPattern';

test('passes the new size to the Svg when its parent is resized', () => {
  const layout = { width: 358, height: 180 };
  render(<KawungPattern />);

  act(() => screen.root.props.onLayout({ nativeEvent: { layout } }));

  expect(screen.UNSAFE_getByType(Svg).props).toMatchObject(layout);
});
