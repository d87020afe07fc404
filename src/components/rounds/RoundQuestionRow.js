import { countOf } from '@tallyho/rules/text';
import { StyleSheet, View } from 'react-native';
import { cardShadow, colors } from '../../theme.js';
import { AppText, Badge, Icon, QuestionTypeIcon, Row, Stack, Tappable } from '../base/index.js';
import { DragHandle } from './DragHandle.js';

export function RoundQuestionRow({ question, isRepeat, drag, lifted, onPress }) {
  const { type, prompt, answer, clues, status, correction } = question;
  const details = [answer, clues.length > 0 && countOf(clues.length, 'clue'), question.imageKey && 'picture'];
  return (
    <View style={[styles.row, lifted && styles.lifted]}>
      <Tappable onPress={onPress} style={styles.question}>
        <QuestionTypeIcon type={type} size={26} />
        <Stack fill gap={1}>
          <AppText variant="strong" numberOfLines={2} style={styles.prompt}>
            {prompt}
          </AppText>
          <Row gap={6}>
            <AppText variant="caption" numberOfLines={1} style={styles.details}>
              {details.filter(Boolean).join(' · ')}
            </AppText>
            {status === 'verified' && <Icon name="check-decagram" label="Verified" size={14} color={colors.primary} />}
          </Row>
          <Row wrap gap={4}>
            {status === 'flagged' && <Badge tone="danger" icon="flag" text="Flagged" />}
            {isRepeat && <Badge tone="warning" icon="history" text="Asked here" />}
            {Boolean(correction) && <Badge tone="warning" icon="pencil" text="Corrected" />}
          </Row>
        </Stack>
      </Tappable>
      {drag && <DragHandle drag={drag} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.white },
  lifted: { backgroundColor: colors.primaryTint, ...cardShadow },
  question: { flex: 1, minHeight: 50, paddingVertical: 7, flexDirection: 'row', alignItems: 'center', gap: 10 },
  prompt: { fontSize: 14 },
  details: { flexShrink: 1 },
});
