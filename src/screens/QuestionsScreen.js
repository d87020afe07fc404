import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GenerateModal } from '../components/ai/GenerateModal.js';
import { EmptyState, PageFrame, Row } from '../components/base/index.js';
import { FileButtons, WriteButtons } from '../components/questions/BankActions.js';
import { BankList } from '../components/questions/BankList.js';
import { BankSearch } from '../components/questions/BankSearch.js';
import { BlockedDeleteModal } from '../components/questions/BlockedDeleteModal.js';
import { BulkBar } from '../components/questions/BulkBar.js';
import { QuestionCard } from '../components/questions/QuestionCard.js';
import { QuestionFormModal } from '../components/questions/QuestionFormModal.js';
import { useDeletion } from '../components/questions/useDeletion.js';
import { useSelection } from '../components/questions/useSelection.js';
import { useLayout } from '../hooks/useLayout.js';
import { useQuestions } from '../hooks/useQuestions.js';

const emptyBank = (
  <EmptyState
    icon="help-box-multiple-outline"
    title="No questions yet"
    message="Import the spreadsheet that you already have, write your own, or have AI draft some."
  />
);

export default function QuestionsScreen() {
  const { isWide } = useLayout();
  const [filters, setFilters] = useState({});
  const [editing, setEditing] = useState(null);
  const [generating, setGenerating] = useState(false);
  const query = useQuestions(filters);
  const selection = useSelection();
  const { remove, blocked } = useDeletion(selection.drop);
  const total = query.data?.total;
  const selecting = selection.ids.size > 0;

  const writeButtons = <WriteButtons onWrite={() => setEditing({})} onGenerate={() => setGenerating(true)} />;
  const footer = selecting ? (
    <BulkBar selection={selection} filters={filters} total={total} onDelete={remove} />
  ) : (
    !isWide && <Row wrap>{writeButtons}</Row>
  );

  return (
    <PageFrame title="Questions" badge={query.data && countOf(total, 'question')} scroll={false} footer={footer}>
      <BankSearch filters={filters} onChange={setFilters} total={total} />
      {isWide && (
        <Row wrap gap={10}>
          {writeButtons}
          <FileButtons />
        </Row>
      )}
      <BankList
        filters={filters}
        onClearFilters={() => setFilters({})}
        query={query}
        columns={isWide ? 2 : 1}
        ListHeaderComponent={
          !isWide && (
            <Row wrap style={styles.files}>
              <FileButtons />
            </Row>
          )
        }
        renderItem={(question) => (
          <QuestionCard
            question={question}
            ticked={selection.ids.has(question.id)}
            selecting={selecting}
            onOpen={setEditing}
            onTick={selection.toggle}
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
  files: { padding: 5 },
});
