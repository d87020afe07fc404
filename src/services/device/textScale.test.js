import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';

test("a phone's own text size counts once", () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } });
  expect(renderHook(useLayout).result.current).toMatchObject({ fontScale: 2, hasLargeText: true });
});
