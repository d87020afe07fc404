import { countOf } from '@tallyho/rules/text';
import { useUndoImport } from '../../hooks/useImports.js';
import { useAsk, useAttempt, useToast } from '../../hooks/useOverlays.js';
import { Button } from '../base/index.js';

export function UndoImportButton({ importId, questionCount, onUndone, ...button }) {
  const undoImport = useUndoImport();
  const ask = useAsk();
  const attempt = useAttempt();
  const toast = useToast();

  async function undo() {
    const message = `This deletes its ${countOf(questionCount, 'question')}, with any changes made since, and its event if that is still a draft. Questions that another event needs stay.`;
    if (!(await ask({ title: 'Undo this import?', message, danger: true, confirm: 'Delete them' }))) return;
    const result = await attempt(() => undoImport.mutateAsync(importId));
    if (!result) return;
    toast(`${countOf(result.deleted, 'question')} deleted${result.kept > 0 ? `, ${result.kept} kept for events` : ''}`);
    onUndone?.();
  }

  return <Button variant="quiet" icon="undo" busy={undoImport.isPending} onPress={undo} {...button} />;
}
