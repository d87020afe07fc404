import { tableProblems } from '@tallyho/rules/events';
import { teamProblems } from '@tallyho/rules/teams';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCheckIn } from '../../hooks/useCheckIn.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii } from '../../theme.js';
import { IconButton, Notice, Row, Stack, TextField } from '../base/index.js';
import { TeamOffers } from './TeamOffers.js';

/** Finds or creates a team by its name and registers it, and is then ready for the next in the queue. */
export function CheckInDesk({ event, autoFocus, onCheckedIn }) {
  const { absent, regulars, identify, register } = useCheckIn(event);
  const { fontScale } = useLayout();
  const [name, setName] = useState('');
  const [tableLabel, setTableLabel] = useState('');
  const [problem, setProblem] = useState(null);
  const nameInput = useRef(null);

  async function checkIn(teams) {
    try {
      const [tableProblem] = Object.values(tableProblems({ tableLabel }));
      if (tableProblem) throw new Error(tableProblem);
      const saving = register(teams.length === 1 && tableLabel.trim() ? [{ ...teams[0], tableLabel }] : teams);
      setName('');
      setTableLabel('');
      setProblem(null);
      await saving;
      onCheckedIn?.(teams);
    } catch (error) {
      setProblem(error.message);
    }
  }

  async function submit() {
    const nameProblem = teamProblems({ name }).name;
    if (nameProblem) return setProblem(nameProblem);
    const team = await identify(name);
    nameInput.current?.focus();
    if (team) await checkIn([team]);
  }

  function type(text) {
    setName(text);
    setProblem(null);
  }

  const keepTyping = { onSubmit: submit, submitBehavior: 'submit', blurOnSubmit: false, autoCorrect: false };
  return (
    <Stack>
      <Row wrap style={styles.fields}>
        <TextField
          ref={nameInput}
          label="Team name"
          autoFocus={autoFocus}
          autoCapitalize="words"
          value={name}
          onChange={type}
          style={[styles.name, { minWidth: 110 * fontScale }]}
          {...keepTyping}
        />
        <TextField
          label="Table"
          value={tableLabel}
          onChange={setTableLabel}
          style={[styles.table, { minWidth: 56 * fontScale }]}
          {...keepTyping}
        />
        <IconButton icon="plus" label="Add team" color={colors.white} onPress={submit} style={styles.add} />
      </Row>
      <Notice text={problem} />
      <TeamOffers typed={name} absent={absent} regulars={regulars} onPick={checkIn} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end' },
  name: { flex: 4 },
  table: { flex: 1 },
  add: { width: 48, height: 48, borderRadius: radii.control, backgroundColor: colors.primary },
});
