import { formatStart } from '@tallyho/rules/dates';
import { countOf } from '@tallyho/rules/text';
import { usePastImports } from '../../hooks/useImports.js';
import { AppText, Card, GroupPill, Notice, Row, Stack } from '../base/index.js';
import { UndoImportButton } from './UndoImportButton.js';

export function PastImports() {
  const { data, error } = usePastImports();
  const imports = data?.items ?? [];
  return (
    <>
      <Notice text={error?.message} />
      {imports.length > 0 && <GroupPill text="Latest imports" />}
      {imports.map(({ id, questionCount, createdAt }) => (
        <Card key={id}>
          <Row>
            <Stack fill gap={0}>
              <AppText variant="heading">{countOf(questionCount, 'question')}</AppText>
              <AppText variant="caption">{formatStart({ startsAt: createdAt })}</AppText>
            </Stack>
            <UndoImportButton title="Undo" importId={id} questionCount={questionCount} />
          </Row>
        </Card>
      ))}
    </>
  );
}
