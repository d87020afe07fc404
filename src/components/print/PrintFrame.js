import { useState } from 'react';
import { usePrint } from '../../hooks/usePrint.js';
import { PAPERS, usualPaper } from '../../printouts/papers.js';
import { Button, ChoiceField, ModalFrame, Notice } from '../base/index.js';

const PAPER_OPTIONS = Object.entries(PAPERS).map(([value, { label }]) => ({ value, label }));

/** A modal that ends in the choice of paper and the Print button. `job` is for `usePrint`; a `problem` bars it. */
export function PrintFrame({ title, job, problem, onClose, children }) {
  const [paper, setPaper] = useState(usualPaper);
  const print = usePrint();
  const footer = (
    <>
      <Notice text={print.error?.message} />
      <Button
        title="Print"
        icon="printer-outline"
        busy={print.isPending}
        onPress={() => print.mutate({ ...job, paper: PAPERS[paper] })}
      />
    </>
  );
  return (
    <ModalFrame title={title} onClose={onClose} footer={!problem && footer}>
      {problem ? (
        <Notice tone="info" text={problem} />
      ) : (
        <>
          {children}
          <ChoiceField label="Paper" options={PAPER_OPTIONS} value={paper} onChange={setPaper} />
        </>
      )}
    </ModalFrame>
  );
}
