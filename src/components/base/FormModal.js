import { useGuardedClose } from '../../hooks/useGuardedClose.js';
import { Button } from './Button.js';
import { Row } from './Layout.js';
import { ModalFrame } from './ModalFrame.js';
import { Notice } from './Notice.js';

/** What went wrong with a `useRecordForm`, over its two buttons. Other props go to the one that submits. */
export const FormFooter = ({ form, cancelTitle = 'Cancel', onCancel, ...submit }) => (
  <>
    <Notice text={form.error ?? (form.hasProblems && 'Check the fields marked in red')} />
    <Row>
      <Button fill variant="quiet" title={cancelTitle} onPress={onCancel} />
      <Button fill busy={form.saving} onPress={form.submit} {...submit} />
    </Row>
  </>
);

/** A modal around the fields of a `useRecordForm`. It asks before dropping what was typed. */
export function FormModal({ form, submitTitle = 'Save', onClose, ...frame }) {
  const close = useGuardedClose(form.dirty, onClose);
  const footer = <FormFooter form={form} title={submitTitle} onCancel={close} />;
  return <ModalFrame onClose={close} footer={footer} {...frame} />;
}
