import { useNavigation } from '@react-navigation/native';
import { countOf } from '@tallyho/rules/text';
import { Button, Card, Notice, Row } from '../base/index.js';
import { ImportCounts } from './ImportCounts.js';
import { ProblemsCard } from './ProblemsCard.js';
import { UndoImportButton } from './UndoImportButton.js';

export function ImportResult({ report: { counts, problems, importId, eventId }, onStartAgain }) {
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <Notice tone="good" text={`${countOf(counts.ready, 'question')} added to your bank`} />
        <ImportCounts counts={counts} readyLabel="added" />
        {eventId ? (
          <Button title="Open the event" onPress={() => navigation.replace('Event', { eventId })} />
        ) : (
          <Button title="See the questions" onPress={() => navigation.popTo('Questions')} />
        )}
        <Row wrap>
          <Button fill variant="quiet" title="Another file" onPress={onStartAgain} />
          <UndoImportButton
            fill
            title="Undo import"
            importId={importId}
            questionCount={counts.ready}
            onUndone={onStartAgain}
          />
        </Row>
      </Card>
      <ProblemsCard problems={problems} />
    </>
  );
}
