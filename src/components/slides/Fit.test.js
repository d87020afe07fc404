import { render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { Fit } from './Fit.js';
import { SlideText } from './SlideText.js';

const sizeShownBy = ({ props }) =>
  props.children.props.size * (StyleSheet.flatten(props.style).transform?.[0].scale ?? 1);

const fittedSize = () => Math.round(sizeShownBy(screen.getByTestId('fit').children[0]));

/** A phone's views report their size as soon as they are laid out. Here the content is `lines` lines of its size. */
function layOut({ room, lines }) {
  const tried = new Set();
  Object.defineProperties(View.prototype, {
    offsetWidth: { configurable: true, value: 400 },
    offsetHeight: {
      configurable: true,
      get() {
        if (this.props.testID === 'fit') return room;
        tried.add(sizeShownBy(this));
        return this.props.children.props.size * lines(sizeShownBy(this));
      },
    },
  });
  return { tried, draw: jest.fn((size) => <SlideText size={size}>Words</SlideText>) };
}

test('it settles within 7% of the largest size that fits, in at most eight trials', () => {
  for (let room = 50; room <= 1200; room += 23) {
    const { tried, draw } = layOut({ room, lines: () => 10 });
    render(<Fit largest={110}>{draw}</Fit>);
    const best = Math.min(110, Math.floor(room / 10));
    expect(fittedSize()).toBeLessThanOrEqual(best);
    expect(fittedSize()).toBeGreaterThanOrEqual(best * 0.93);
    expect(tried.size).toBeLessThanOrEqual(8);
  }
});

test('a paragraph of any length is set at two sizes at most', () => {
  for (let letters = 20; letters <= 4000; letters *= 1.3) {
    const lines = (size) => Math.ceil((letters * size * 0.6) / 1152);
    const { draw } = layOut({ room: 420, lines });
    render(<Fit largest={76}>{draw}</Fit>);
    expect(fittedSize() * lines(fittedSize())).toBeLessThanOrEqual(420);
    expect(draw.mock.calls.length).toBeLessThanOrEqual(2);
  }
});

test('shorter words take the full size again', () => {
  render(<Fit largest={60}>{layOut({ room: 105, lines: () => 10 }).draw}</Fit>);
  expect(fittedSize()).toBe(10);
  screen.rerender(<Fit largest={60}>{layOut({ room: 105, lines: () => 1 }).draw}</Fit>);
  expect(fittedSize()).toBe(60);
});

test('a long word gives up size to stay whole, but Chinese need not', () => {
  const sizeFor = (text) => {
    render(
      <Fit largest={60} texts={[text]}>
        {layOut({ room: 1000, lines: () => 1 }).draw}
      </Fit>,
    );
    return fittedSize();
  };
  expect(sizeFor('The Quizzicalities')).toBeLessThan(45);
  expect(sizeFor('世界上最长的河流是哪一条世界上最长的河流')).toBe(60);
});
