import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH, colors } from '../../theme.js';
import { Card, IconButton, Tappable, TickBox } from '../base/index.js';
import { onEnter } from './onEnter.js';
import { QuestionSummary } from './QuestionSummary.js';

/** Tapping it opens the question or, while `selecting`, ticks it. */
export const QuestionCard = memo(function QuestionCard({
  question,
  ticked,
  selecting,
  onOpen,
  onTick,
  onDone,
  onDelete,
}) {
  return (
    <Card style={[styles.card, ticked && styles.ticked]}>
      <Tappable style={styles.summary} onPress={() => (selecting ? onTick : onOpen)(question)}>
        <QuestionSummary question={question} />
      </Tappable>
      <View style={styles.actions}>
        <Tappable
          role="checkbox"
          label={`Select: ${question.prompt}`}
          aria-checked={ticked}
          onPress={() => onTick(question)}
          {...(ticked && onEnter(onDone))}
          style={styles.tick}
        >
          <TickBox ticked={ticked} />
        </Tappable>
        {!selecting && (
          <IconButton
            icon="trash-can-outline"
            label={`Delete: ${question.prompt}`}
            color={colors.textSecondary}
            onPress={() => onDelete([question])}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', padding: 0, gap: 0, borderWidth: 3, borderColor: colors.white },
  ticked: { borderColor: colors.accent },
  summary: { flex: 1, minWidth: 0, padding: 11, paddingRight: 0 },
  actions: { justifyContent: 'space-between' },
  tick: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
