import { optionLetter } from '@tallyho/rules/questions';
import { countOf } from '@tallyho/rules/text';
import { Image, StyleSheet } from 'react-native';
import { usePictureUri } from '../../hooks/usePictureUri.js';
import { colors, radii } from '../../theme.js';
import { AppText, Badge, Columns, Row, Stack } from '../base/index.js';

const LONG_TEXT = 90;
const SHORT_OPTION = 16;

const toReadOut = (text) => (text.length > LONG_TEXT ? 'heading' : 'title');

function Picture({ imageUrl }) {
  const source = { uri: usePictureUri(imageUrl) };
  return <Image aria-label="The question's picture" source={source} style={styles.picture} />;
}

export function QuestionScript({ slide: { prompt, imageUrl, options, clues, voided } }) {
  const given = clues.filter((clue) => clue.text !== null);
  const newest = given.at(-1);
  return (
    <Stack gap={6}>
      {voided && <Badge tone="danger" text="Voided" />}
      <Row style={styles.top}>
        <AppText variant={newest ? 'strong' : toReadOut(prompt)} style={styles.prompt}>
          {prompt}
        </AppText>
        {imageUrl && <Picture imageUrl={imageUrl} />}
      </Row>
      {options.length > 0 && (
        <Columns count={options.every((option) => option.length <= SHORT_OPTION) ? 2 : 1} gap={6}>
          {options.map((option, index) => (
            <AppText key={index}>
              <AppText variant="strong" color={colors.primary}>{`${optionLetter(index)}  `}</AppText>
              {option}
            </AppText>
          ))}
        </Columns>
      )}
      {given.slice(0, -1).map(({ text, points }, index) => (
        <AppText key={index} variant="caption">
          For {countOf(points, 'point')}: {text}
        </AppText>
      ))}
      {newest && (
        <AppText variant={toReadOut(newest.text)}>
          <AppText variant="strong" color={colors.primary}>{`For ${countOf(newest.points, 'point')}: `}</AppText>
          {newest.text}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  prompt: { flex: 1 },
  picture: { width: 84, height: 84, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
});
