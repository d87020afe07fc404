import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { Row } from '../base/index.js';
import { Entrance } from './Entrance.js';
import { FitText } from './Fit.js';
import { SlideIcon, SlideText } from './SlideText.js';

/** What stands in the top right corner of whichever slide is up. */
export const CornerContext = createContext(null);

export const roundHeading = (round) => `Round ${round.number} · ${round.title}`;

export function SlideTag({ text, icon, size = 28, style }) {
  return (
    <Row gap={size * 0.3} style={[styles.tag, { paddingHorizontal: size * 0.5 }, style]}>
      {icon && <SlideIcon name={icon} size={size} color={colors.black} />}
      <SlideText size={size} weight="black" color={colors.black} style={styles.capitals}>
        {text}
      </SlideText>
    </Row>
  );
}

/** The lines above and below a slide's body. Above are a `tag` and a `heading`, or a `header` of the slide's own. */
export function SlideFrame({ slide, tag, icon, heading = '', header, footer, note, children }) {
  return (
    <View testID={slide.key} style={styles.frame}>
      <Row gap={18} style={styles.header}>
        {Boolean(tag) && <SlideTag text={tag} icon={icon} />}
        {header ?? <FitText largest={28}>{heading}</FitText>}
        {use(CornerContext)}
      </Row>
      <Entrance slideKey={slide.key} style={styles.body}>
        {children}
      </Entrance>
      <Row gap={32} style={styles.footer}>
        <FitText largest={22}>{footer ?? [slide.title, slide.venueName].filter(Boolean).join(' · ')}</FitText>
        {Boolean(note) && <SlideText size={22}>{note}</SlideText>}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clear of the edges that a television may crop.
  frame: { flex: 1, paddingHorizontal: 64, paddingTop: 32, paddingBottom: 32, gap: 16 },
  header: { height: 72 },
  body: { flex: 1 },
  footer: { height: 36 },
  tag: { paddingVertical: 3, borderRadius: 10, backgroundColor: colors.accent },
  capitals: { textTransform: 'uppercase' },
});
