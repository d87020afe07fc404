import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme.js';
import { answerText } from '../../utils/scoreWords.js';
import { AppText, Icon, Row, Stack } from '../base/index.js';

const LONG_ANSWER = 40;

/** Takes a question's fields. The room only ever sees the answer and its correction, once it `isShown`. */
export function AnswerBox({ type, answer, options = [], alternatives = [], correction, sourceNote, isShown }) {
  return (
    <Stack gap={2} style={styles.box}>
      <Row gap={4}>
        <Icon name={isShown ? 'eye-outline' : 'eye-off-outline'} size={15} color={colors.textSecondary} />
        <AppText variant="overline">{isShown ? 'The room sees the answer' : 'Only you see this'}</AppText>
      </Row>
      <AppText variant={answer.length > LONG_ANSWER ? 'heading' : 'title'} color={colors.primary}>
        {answerText({ type, answer, options })}
      </AppText>
      {Boolean(correction) && (
        <AppText variant="strong" color={colors.accentText}>
          Correction: {correction}
        </AppText>
      )}
      {(alternatives.length > 0 || Boolean(sourceNote)) && (
        <Row gap={6}>
          {isShown && <Icon name="eye-off-outline" label="For your eyes only" size={15} color={colors.textSecondary} />}
          <Stack fill gap={2}>
            {alternatives.length > 0 && <AppText>Also accept: {alternatives.join(', ')}</AppText>}
            {Boolean(sourceNote) && <AppText variant="caption">Source: {sourceNote}</AppText>}
          </Stack>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { marginTop: 'auto', padding: 10, borderRadius: radii.control, backgroundColor: colors.primaryTint },
});
