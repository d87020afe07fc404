import { useState } from 'react';
import { colors } from '../../theme.js';
import { AppText, Button, Card, CardHeading, Stack } from '../base/index.js';

const SHOWN_PER_TAP = 50;

function rowsByCause(problems) {
  const rows = new Map(problems.map(({ message }) => [message, []]));
  for (const { row, sheet, message } of problems) rows.get(message).push(sheet ? `${row} of ${sheet}` : row);
  return [...rows];
}

export function ProblemsCard({ problems }) {
  const [shown, setShown] = useState(SHOWN_PER_TAP);
  if (problems.length === 0) return null;
  return (
    <Card>
      <CardHeading title="Rows left out" caption="Mend them and import the file again. Only what is new is added." />
      {rowsByCause(problems.slice(0, shown)).map(([cause, rows]) => (
        <Stack key={cause} gap={2}>
          <AppText variant="strong" color={colors.danger}>
            {rows.length === 1 ? 'Row' : 'Rows'} {rows.join(', ')}
          </AppText>
          <AppText>{cause}</AppText>
        </Stack>
      ))}
      {problems.length > shown && (
        <Button variant="quiet" title="Show more" onPress={() => setShown(shown + SHOWN_PER_TAP)} />
      )}
    </Card>
  );
}
