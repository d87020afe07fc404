import 'react-native-gesture-handler/jestSetup.js';
import { render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import DragList from './DragList.js';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.useFakeTimers();

test('on a phone, every row is drawn, and scrolling is left to the page', () => {
  const items = Array.from({ length: 25 }, (_, index) => ({ id: String(index) }));
  render(
    <ScrollView>
      <DragList items={items} renderItem={() => <Text>Row</Text>} />
    </ScrollView>,
  );
  expect(screen.getAllByText('Row')).toHaveLength(25);
  expect(screen.root.findAllByType('RCTScrollView').at(-1)).toHaveProp('scrollEnabled', false);
});
