import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlideText } from './SlideText.js';
import { SMALLEST, narrowSearch, scaleOf, startSearch } from './sizeSearch.js';
import { sizeForWholeWords } from './textSizes.js';

/** As wide as its box once it is scaled. */
function scaledBy(scale, atBottom) {
  if (scale === 1) return null;
  const margin = `${50 - 50 / scale}%`;
  return { left: margin, right: margin, transform: [{ scale }], transformOrigin: atBottom ? 'bottom' : 'center' };
}

/**
 * Draws `children(size)` at the largest size, up to `largest`, at which they fit a box. The box takes the room that is
 * left, or the `height` given, and they stand in its middle or `atBottom`. `texts` are those whose words should not be
 * split to gain size. A `likely` size spares setting a long text far too large first.
 *
 * Browsers and React Native both lay out on demand inside a layout effect, so the search ends before anything is
 * painted. `adjustsFontSizeToFit` would serve only one text, and only on phones.
 */
export function Fit({ largest, likely, height, atBottom, texts = [], style, children }) {
  const box = useRef(null);
  const content = useRef(null);
  const [progress, setProgress] = useState(null);
  // A new function means that the parent has drawn again, perhaps with other words or in other room.
  const search = progress?.draw === children ? progress.search : startSearch(largest, likely);
  const drawn = useMemo(() => children(search.drawnAt), [children, search.drawnAt]);

  const fullness = (trial) => (content.current?.offsetHeight * scaleOf(trial)) / box.current?.offsetHeight || 0;

  useLayoutEffect(() => {
    if (search.done) return;
    const wholeWords = sizeForWholeWords(texts, box.current?.offsetWidth, largest);
    const bounded = { ...search, tooLarge: Math.min(search.tooLarge, wholeWords + 1) };
    const next = search.size > wholeWords ? startSearch(wholeWords) : narrowSearch(bounded, fullness(search));
    if (next.size !== search.size) setProgress({ draw: children, search: next });
  }, [search, children, texts, largest]);

  // Safari lets the app start before its fonts have come, and they are wider than those that stand in.
  const fitAgain = () => search.size > SMALLEST && fullness(search) > 1 && setProgress({ draw: null });

  return (
    <View ref={box} testID="fit" style={[styles.box, height ? { height } : styles.fill, atBottom && styles.low, style]}>
      <View ref={content} style={[styles.content, scaledBy(scaleOf(search), atBottom)]} onLayout={fitAgain}>
        {drawn}
      </View>
    </View>
  );
}

/** One text, as large as its box allows. */
export function FitText({ largest, height, style, children: text, ...type }) {
  return (
    <Fit largest={largest} height={height} texts={[text]} style={style}>
      {(size) => (
        <SlideText size={size} align="left" {...type}>
          {text}
        </SlideText>
      )}
    </Fit>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', justifyContent: 'center' },
  fill: { flex: 1 },
  low: { justifyContent: 'flex-end' },
  // Out of the flow, or React Native would squeeze it to the box and it would always seem to fit.
  content: { position: 'absolute', left: 0, right: 0 },
});
