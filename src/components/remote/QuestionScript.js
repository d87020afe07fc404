import { optionLetter } from '@tallyho/rules/questions';
import { countOf } from '@tallyho/rules/text';
import { Image, StyleSheet } from 'react-native';
import { usePictureUri } from '../../hooks/usePictureUri.js';
import { colors, radii } from '../../theme.js';
import { AppText, Badge, Columns, Row, Stack } from '../base/index.js';

const LONG_PROMPT = 90;
const SHORT_OPTION = 16;

function Picture({ imageUrl }) {
  const source = { uri: usePictureUri(imageUrl) };
  return <Image aria-label="The question's picture" source={source} style={styles.picture} />;
}

export function QuestionScript({ slide: { prompt, imageUrl, options, clues, voided } }) {
  const given = clues.filter((clue) => clue.text !== null);
  return (
    <Stack gap={6}>
      {voided && <Badge tone="danger" text="Voided" />}
      <Row style={styles.top}>
        <AppText variant={prompt.length > LONG_PROMPT ? 'heading' : 'title'} style={styles.prompt}>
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
      {given.map(({ text, points }, index) => (
        <AppText key={index} variant={index === given.length - 1 ? 'strong' : 'caption'}>
          For {countOf(points, 'point')}: {text}
        </AppText>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  prompt: { flex: 1 },
  picture: { width: 84, height: 84, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
});
