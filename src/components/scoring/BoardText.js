import { useBoard } from '../../hooks/useScoreboard.js';
import { AppText } from '../base/index.js';

/** The text that `select` makes of the scoreboard. A mark that changes it redraws nothing around it. */
export const BoardText = ({ select, ...props }) => <AppText {...props}>{useBoard(select)}</AppText>;
