import { useAsk } from '../../hooks/useOverlays.js';
import { Button } from './Button.js';
import { Row } from './Layout.js';
import { ModalFrame } from './ModalFrame.js';
import { Notice } from './Notice.js';

const DISCARD = { title: 'Discard your changes?', danger: true, confirm: 'Discard', cancel: 'Keep editing' };

/** A modal around the fields of a `useRecordForm`. It asks before dropping what was typed. */
export function FormModal({ form, submitTitle = 'Save', onClose, ...frame }) {
  const ask = useAsk();
  const close = async () => (!form.dirty || (await ask(DISCARD))) && onClose();
  const footer = (
    <>
      <Notice text={form.error ?? (form.hasProblems && 'Check the fields marked in red')} />
      <Row>
        <Button fill variant="quiet" title="Cancel" onPress={close} />
        <Button fill title={submitTitle} busy={form.saving} onPress={form.submit} />
      </Row>
    </>
  );
  return <ModalFrame onClose={close} footer={footer} {...frame} />;
}
