import { StyleSheet, View } from 'react-native';
import { useScoreboard } from '../../../hooks/useScoreboard.js';
import { TOUCH, colors } from '../../../theme.js';
import { NUMBER_NAMES } from '../../../utils/scoreWords.js';
import { AppText, Icon, QuestionTypeIcon, Tappable } from '../../base/index.js';
import { Progress } from '../Progress.js';
import { TIGHT_SCALE } from '../cells/cellStyles.js';
import { Frozen } from './FrozenPanes.js';
import { gridStyles } from './gridLayout.js';

export function GridHeader({ round, layout, height, onPickTeam }) {
  const board = useScoreboard();
  return (
    <View style={[gridStyles.row, { height }]}>
      <Frozen style={{ width: layout.nameWidth }}>
        <Progress round={round} onPick={onPickTeam} style={styles.progress} />
      </Frozen>
      {layout.columns.map(({ question, width, voided }, index) => (
        <Tappable
          key={question.id}
          label={`About question ${index + 1}`}
          onPress={() => board.open('question', { questionId: question.id })}
          style={[gridStyles.column, styles.heading, { width }]}
        >
          <AppText variant="label" style={voided && styles.voided}>
            {index + 1}
          </AppText>
          {question.type in NUMBER_NAMES && (
            <>
              <QuestionTypeIcon type={question.type} size={18} />
              <AppText variant="overline" numberOfLines={1} maxFontSizeMultiplier={TIGHT_SCALE}>
                {NUMBER_NAMES[question.type]}
              </AppText>
            </>
          )}
          {Boolean(question.correction) && <Icon name="pencil" label="Corrected" size={14} color={colors.accentText} />}
        </Tappable>
      ))}
      {!layout.compact && (
        <AppText variant="overline" numberOfLines={1} maxFontSizeMultiplier={TIGHT_SCALE} style={gridStyles.score}>
          Round
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, paddingRight: 4 },
  heading: { minHeight: TOUCH, gap: 3 },
  voided: { textDecorationLine: 'line-through' },
});
