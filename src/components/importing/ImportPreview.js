import { LIMITS } from '@tallyho/rules/limits';
import { countOf, formatCount } from '@tallyho/rules/text';
import { useState } from 'react';
import { useImportPreview, useImportProgress, useRunImport } from '../../hooks/useImports.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import {
  AppText,
  Button,
  Card,
  Columns,
  Notice,
  PageFrame,
  ProgressBar,
  QueryState,
  Row,
  Stack,
} from '../base/index.js';
import { ColumnsCard } from './ColumnsCard.js';
import { FirstQuestionsCard } from './FirstQuestionsCard.js';
import { ImportEventModal } from './ImportEventModal.js';
import { ProblemsCard } from './ProblemsCard.js';
import { SummaryCard } from './SummaryCard.js';

const fitsAnEvent = (rounds) =>
  rounds.length > 0 &&
  rounds.length <= LIMITS.roundsPerEvent &&
  rounds.reduce((sum, round) => sum + round.questionCount, 0) <= LIMITS.questionsPerEvent;

function Saving({ importId, total }) {
  const saved = useImportProgress(importId);
  return (
    <Card>
      <AppText variant="strong">{`Importing ${formatCount(saved)} of ${countOf(total, 'question')}`}</AppText>
      <ProgressBar label="Importing" done={saved} total={total} />
    </Card>
  );
}

/** The whole page while a file is looked over and saved. */
export function ImportPreview({ source, onSaved, onCancel }) {
  const { isWide } = useLayout();
  const [importId] = useState(useServices().platform.newId);
  const [chosen, setChosen] = useState({});
  const [asEvent, setAsEvent] = useState(false);
  const preview = useImportPreview({ source, ...chosen });
  const runImport = useRunImport();

  const report = preview.data;
  const choices = {
    columns: report?.columns.map((column) => column.role),
    answerFormat: report?.answerFormat,
    ...chosen,
  };
  const upload = { source, importId, ...choices };
  const waits = preview.isFetching || Boolean(report?.doubt);

  const footer = runImport.isPending ? (
    <Saving importId={importId} total={report?.counts.ready ?? 0} />
  ) : (
    <>
      <Notice text={!asEvent && runImport.error?.message} />
      <Row wrap>
        <Button fill variant="quiet" title="Another file" onPress={onCancel} />
        {report && fitsAnEvent(report.rounds) && (
          <Button fill variant="quiet" title="Import as an event" disabled={waits} onPress={() => setAsEvent(true)} />
        )}
        {report?.counts.ready > 0 && (
          <Button
            fill
            variant="accent"
            title={`Import ${countOf(report.counts.ready, 'question')}`}
            disabled={waits}
            busy={preview.isFetching}
            onPress={() => runImport.mutate(upload, { onSuccess: onSaved })}
          />
        )}
      </Row>
    </>
  );

  return (
    <PageFrame title="Import" badge={preview.isFetching ? 'Reading' : 'Preview'} footer={footer}>
      <QueryState query={preview}>
        {() => (
          <Columns count={isWide ? 2 : 1}>
            <Stack>
              <SummaryCard name={source.name} report={report} onReply={setChosen} />
              <ColumnsCard columns={report.columns} choices={choices} onChange={setChosen} />
            </Stack>
            <Stack>
              <ProblemsCard problems={report.problems} />
              <FirstQuestionsCard questions={report.questions} />
            </Stack>
          </Columns>
        )}
      </QueryState>
      {asEvent && (
        <ImportEventModal
          fileName={source.uri ? source.name : ''}
          rounds={report.rounds}
          onSave={(event) => runImport.mutateAsync({ ...upload, event }).then(onSaved)}
          onClose={() => setAsEvent(false)}
        />
      )}
    </PageFrame>
  );
}
