// Notes when each modal comes and goes, since iOS can do only one of those at a time.
import { Modal } from 'react-native';

const LEAST_APART = 100;

const changes = [];
const note = (what, { props }) => changes.push({ at: Date.now(), what: `${props['aria-label']} ${what}` });

Object.assign(Modal.prototype, {
  componentDidMount() {
    this.componentDidUpdate({ visible: false });
  },
  componentDidUpdate(before) {
    if (before.visible === false && this.props.visible !== false) note('opens', this);
  },
  componentWillUnmount() {
    if (this.props.visible !== false) note('closes', this);
  },
});

/** The changes that came too soon after another, since this was last asked. */
export const takeModalCollisions = () =>
  changes.splice(0).flatMap(({ at, what }, place, all) => {
    const before = all[place - 1];
    return before && at - before.at < LEAST_APART ? `${before.what} as ${what}` : [];
  });
