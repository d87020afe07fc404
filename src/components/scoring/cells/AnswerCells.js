import { numberIn, takesNumber, verdictOf } from '@tallyho/rules/cells';
import { cellLabel } from '../../../utils/scoreWords.js';
import { NumberCell } from './NumberCell.js';
import { VerdictCell } from './VerdictCell.js';

/** The cells of one team's answer to one question. */
export function AnswerCells({ team, round, question, parts, entry }) {
  return parts.map((part) => {
    const cell = { part, teamId: team.teamId, round, question };
    const label = cellLabel(team.name, cell);
    return takesNumber(part) ? (
      <NumberCell key={part} cell={cell} label={label} number={numberIn(entry, part)} />
    ) : (
      <VerdictCell key={part} cell={cell} label={label} verdict={verdictOf(entry)} />
    );
  });
}
