import { colors } from '../../theme.js';
import { answerText } from '../../utils/scoreWords.js';
import { AppText } from '../base/index.js';

/** What a marker may accept: the answer, its alternatives, and any correction made on the night. */
export function AcceptedAnswer({ question, lead = '', numberOfLines }) {
  return (
    <>
      <AppText variant="strong" numberOfLines={numberOfLines}>
        {lead + answerText(question)}
        {question.alternatives.length > 0 && (
          <AppText variant="label"> or {question.alternatives.join(' or ')}</AppText>
        )}
      </AppText>
      {Boolean(question.correction) && (
        <AppText variant="label" color={colors.accentText} numberOfLines={numberOfLines}>
          {question.correction}
        </AppText>
      )}
    </>
  );
}
