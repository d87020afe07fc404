import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Fit } from './Fit.js';
import { SlideText } from './SlideText.js';

/** A phone's views report their size as soon as they are laid out. Here the content is `lines` lines of its size. */
function layOut({ room, lines }) {
  const tried = [];
  Object.defineProperties(View.prototype, {
    offsetWidth: { configurable: true, value: 400 },
    offsetHeight: {
      configurable: true,
      get() {
        return this.props.testID === 'fit' ? room : tried.at(-1) * lines;
      },
    },
  });
  const draw = (size) => (tried.push(size), (<SlideText size={size}>Words</SlideText>));
  return { tried, draw };
}

test('it settles within 7% of the largest size that fits, in at most six trials', () => {
  for (let room = 50; room <= 1200; room += 23) {
    const { tried, draw } = layOut({ room, lines: 10 });
    render(<Fit largest={110}>{draw}</Fit>);
    const best = Math.min(110, Math.floor(room / 10));
    expect(tried.at(-1)).toBeLessThanOrEqual(best);
    expect(tried.at(-1)).toBeGreaterThanOrEqual(best * 0.93);
    expect(new Set(tried).size).toBeLessThanOrEqual(6);
  }
});

test('shorter words take the full size again', () => {
  render(<Fit largest={60}>{layOut({ room: 100, lines: 10 }).draw}</Fit>);
  expect(screen.getByText('Words')).toHaveStyle({ fontSize: 10 });
  screen.rerender(<Fit largest={60}>{layOut({ room: 100, lines: 1 }).draw}</Fit>);
  expect(screen.getByText('Words')).toHaveStyle({ fontSize: 60 });
});

test('a long word gives up size to stay whole, but Chinese need not', () => {
  const sizeFor = (text) => {
    const { tried, draw } = layOut({ room: 1000, lines: 1 });
    render(
      <Fit largest={60} texts={[text]}>
        {draw}
      </Fit>,
    );
    return tried.at(-1);
  };
  expect(sizeFor('The Quizzicalities')).toBeLessThan(45);
  expect(sizeFor('世界上最长的河流是哪一条世界上最长的河流')).toBe(60);
});
