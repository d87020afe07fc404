import { missing, problemsOf } from '@tallyho/rules/problems';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePickQuestionFile } from '../../hooks/useImports.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { Button, EmptyState, FormModal, Notice, TextField } from '../base/index.js';

function PasteModal({ onPick, onClose }) {
  const form = useRecordForm({
    initial: { rows: '' },
    check: ({ rows }) => problemsOf({ rows: missing(rows, 'Paste some rows first') }),
    save: ({ rows }) => onPick({ rows, name: 'Pasted rows' }),
  });
  return (
    <FormModal wide title="Paste rows" submitTitle="Preview" form={form} onClose={onClose}>
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        label="Rows"
        hint="Cells from a spreadsheet, or a list of questions and answers from a document"
        inputStyle={styles.rows}
        {...form.field('rows')}
      />
    </FormModal>
  );
}

export function SourcePicker({ onPick }) {
  const pickFile = usePickQuestionFile();
  const [pasting, setPasting] = useState(false);
  return (
    <>
      <EmptyState
        icon="file-table-outline"
        title="Bring your questions as they are"
        message="CSV, TSV or Excel with the columns in any order, or a list pasted from a document. You see how they were read before anything is saved."
      >
        <Button
          icon="folder-open-outline"
          title="Choose a file"
          onPress={() => pickFile.mutate(null, { onSuccess: onPick })}
        />
        <Button variant="quiet" icon="content-paste" title="Paste rows" onPress={() => setPasting(true)} />
      </EmptyState>
      <Notice text={pickFile.error?.message} />
      {pasting && <PasteModal onPick={onPick} onClose={() => setPasting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { height: 220 },
});
