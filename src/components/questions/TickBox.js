import { colors } from '../../theme.js';
import { Icon } from '../base/index.js';

export const TickBox = ({ ticked }) => (
  <Icon
    name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    size={26}
    color={ticked ? colors.primary : colors.textSecondary}
  />
);
