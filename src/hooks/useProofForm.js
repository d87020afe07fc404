import { proofProblems } from '@tallyho/rules/accounts';
import { useRecordForm } from './useRecordForm.js';

const proofIn = ({ byPassword, code, password }) => (byPassword ? { password } : { code });

/** A `useRecordForm` that also asks, in `ProofFields`, for the password or a fresh code. `save` gets `(proof, values)`. */
export const useProofForm = (user, { initial, check, save }) =>
  useRecordForm({
    initial: { ...initial, byPassword: user.hasPassword, code: '', password: '' },
    check: (values) => ({ ...check?.(values), ...proofProblems(proofIn(values)) }),
    save: (values) => save(proofIn(values), values),
  });
