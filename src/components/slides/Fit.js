import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlideText } from './SlideText.js';
import { SMALLEST, narrowSearch, startSearch } from './sizeSearch.js';
import { sizeForWholeWords } from './textSizes.js';

/**
 * Draws `children(size)` at the largest size, up to `largest`, at which they fit a box. The box takes the room that is
 * left, or the `height` given. `texts` are those whose words should not be split to gain size.
 *
 * Browsers and React Native both lay out on demand inside a layout effect, so the search ends before anything is
 * painted. `adjustsFontSizeToFit` would serve only one text, and only on phones.
 */
export function Fit({ largest, height, texts = [], style, children }) {
  const box = useRef(null);
  const content = useRef(null);
  const [progress, setProgress] = useState(null);
  // A new function means that the parent has drawn again, perhaps with other words or in other room.
  const search = progress?.draw === children ? progress.search : startSearch(largest);

  const fullness = () => content.current?.offsetHeight / box.current?.offsetHeight || 0;

  useLayoutEffect(() => {
    if (search.done) return;
    const wholeWords = sizeForWholeWords(texts, box.current?.offsetWidth, largest);
    const next = search.size > wholeWords ? startSearch(wholeWords) : narrowSearch(search, fullness());
    if (next.size !== search.size) setProgress({ draw: children, search: next });
  }, [search, children, texts, largest]);

  // Safari lets the app start before its fonts have come, and they are wider than those that stand in.
  const fitAgain = () => search.size > SMALLEST && fullness() > 1 && setProgress({ draw: null });

  return (
    <View ref={box} testID="fit" style={[styles.box, height ? { height } : styles.fill, style]}>
      <View ref={content} style={styles.content} onLayout={fitAgain}>
        {children(search.size)}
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
  // Out of the flow, or React Native would squeeze it to the box and it would always seem to fit.
  content: { position: 'absolute', left: 0, right: 0 },
});
