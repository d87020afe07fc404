import { countOf } from '@tallyho/rules/text';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GenerateModal } from '../components/ai/GenerateModal.js';
import { Button, EmptyState, PageFrame, Row } from '../components/base/index.js';
import { BankList } from '../components/questions/BankList.js';
import { BankSearch, isNarrowed } from '../components/questions/BankSearch.js';
import { BlockedDeleteModal } from '../components/questions/BlockedDeleteModal.js';
import { BulkBar } from '../components/questions/BulkBar.js';
import { QuestionCard } from '../components/questions/QuestionCard.js';
import { QuestionFormModal } from '../components/questions/QuestionFormModal.js';
import { useDeletion } from '../components/questions/useDeletion.js';
import { useSelection } from '../components/questions/useSelection.js';
import { useDownload } from '../hooks/useDownload.js';
import { useLayout } from '../hooks/useLayout.js';
import { useAttempt } from '../hooks/useOverlays.js';
import { useQuestions } from '../hooks/useQuestions.js';

const ROOM_FOR_A_FOOTER = 500;
const EXPORT = { path: '/questions/export', name: 'Tallyho questions.csv', mimeType: 'text/csv' };

const emptyBank = (
  <EmptyState
    icon="help-box-multiple-outline"
    title="No questions yet"
    message="Import the spreadsheet that you already have, write your own, or have AI draft some."
  />
);

export default function QuestionsScreen({ navigation }) {
  const { isWide, height } = useLayout();
  const pinsNewQuestion = !isWide && height >= ROOM_FOR_A_FOOTER;
  const firstBulkAction = useRef(null);
  const focusBulkBar = useCallback(() => firstBulkAction.current.focus(), []);
  const [filters, setFilters] = useState({});
  const [editing, setEditing] = useState(null);
  const [generating, setGenerating] = useState(false);
  const query = useQuestions(filters);
  const selection = useSelection();
  const { remove, blocked } = useDeletion(selection.drop);
  const download = useDownload();
  const attempt = useAttempt();
  const total = query.data?.total;
  const selecting = selection.ids.size > 0;

  const exporting = {
    icon: 'file-export-outline',
    label: 'Export as CSV',
    disabled: download.isPending,
    onPress: () => attempt(() => download.mutateAsync(EXPORT)),
  };
  const newQuestion = <Button fill variant="accent" icon="plus" title="New question" onPress={() => setEditing({})} />;
  // On a phone the row scrolls away with the list, and its two ends move to the footer and the top bar.
  const tools = (
    <Row wrap gap={10} style={!isWide && styles.inList}>
      {!pinsNewQuestion && newQuestion}
      <Button fill variant="glass" icon="creation" title="Generate with AI" onPress={() => setGenerating(true)} />
      <Button
        fill
        variant="glass"
        icon="file-import-outline"
        title="Import"
        onPress={() => navigation.navigate('Import')}
      />
      {isWide && <Button fill variant="glass" title={exporting.label} {...exporting} />}
    </Row>
  );
  const bulkBar = (
    <BulkBar selection={selection} filters={filters} total={total} onDelete={remove} firstAction={firstBulkAction} />
  );

  return (
    <PageFrame
      title="Questions"
      badge={query.data && countOf(total, 'question')}
      actions={[!isWide && exporting]}
      scroll={false}
      footer={selecting ? bulkBar : pinsNewQuestion && newQuestion}
    >
      {isWide && tools}
      <BankSearch filters={filters} onChange={setFilters} total={total} />
      <BankList
        query={query}
        filters={filters}
        onClearFilters={() => setFilters({})}
        columns={isWide ? 2 : 1}
        ListHeaderComponent={isWide || isNarrowed(filters) ? null : tools}
        renderItem={(question) => (
          <QuestionCard
            question={question}
            ticked={selection.ids.has(question.id)}
            selecting={selecting}
            onOpen={setEditing}
            onTick={selection.toggle}
            onDone={focusBulkBar}
            onDelete={remove}
          />
        )}
        empty={emptyBank}
      />
      {editing && <QuestionFormModal question={editing} onClose={() => setEditing(null)} />}
      {generating && <GenerateModal onClose={() => setGenerating(false)} />}
      {blocked && <BlockedDeleteModal {...blocked} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  inList: { padding: 5 },
});
