import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { radii } from '../../theme.js';
import { Card, Stack } from '../base/index.js';

/** Heights, at the usual size of text, from which Next is at its largest, and the tools stay put above it. */
const ROOMY = 760;
const ROOM_FOR_TOOLS = 640;

const Scrolling = ({ children, ref }) => (
  <ScrollView ref={ref} tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

/**
 * Keeps `steps` under the thumb, whatever comes and goes above them, and a dock that `isUrgent` in sight. Beyond a
 * phone there is room above the tools for the `nextMiniature`.
 */
export function DeskLayout({ next, dock, isUrgent, steps, nextMiniature, slideKey, children }) {
  const { height, fontScale, isPhone } = useLayout();
  const isRoomy = height / fontScale >= ROOMY;
  const areToolsPinned = height / fontScale >= (isUrgent ? ROOMY : ROOM_FOR_TOOLS);
  const tools = (
    <>
      {next}
      {dock}
    </>
  );
  const stepRow = <View style={{ minHeight: isRoomy ? 124 : 72 }}>{steps}</View>;

  // Each slide is read from its top, however far down the last one was read.
  const script = useRef(null);
  useEffect(() => {
    script.current.scrollTo({ y: 0, animated: false });
  }, [slideKey]);

  return isPhone ? (
    <>
      <Scrolling ref={script}>
        {!areToolsPinned && isUrgent && dock}
        {children}
        {!areToolsPinned && (isUrgent ? next : tools)}
      </Scrolling>
      {areToolsPinned && tools}
      {stepRow}
    </>
  ) : (
    <View style={styles.columns}>
      <Scrolling ref={script}>{children}</Scrolling>
      <Stack style={styles.side}>
        <Scrolling>
          {nextMiniature && areToolsPinned && <Card style={styles.bezel}>{nextMiniature}</Card>}
          {next}
          <View style={styles.toBottom}>{dock}</View>
        </Scrolling>
        {stepRow}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1, borderRadius: radii.control },
  content: { flexGrow: 1, gap: 10 },
  toBottom: { marginTop: 'auto' },
  bezel: { padding: 8 },
  columns: { flex: 1, flexDirection: 'row', gap: 16 },
  side: { width: '46%', maxWidth: 440 },
});
