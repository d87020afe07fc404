import { countOf } from '@tallyho/rules/text';
import { useDeleteAccount, useHoldings } from '../../hooks/useAccount.js';
import { useToast } from '../../hooks/useOverlays.js';
import { useProofForm } from '../../hooks/useProofForm.js';
import { AppText, FormFooter, ModalFrame, Notice, QueryState, Stack } from '../base/index.js';
import { ProofFields } from './ProofFields.js';

const losses = ({ events, leagues, teams, questions, images, publicPages }) =>
  [
    'Your profile and invitations',
    events > 0 && `${countOf(events, 'event')}, with every score`,
    leagues > 0 && countOf(leagues, 'league'),
    teams > 0 && countOf(teams, 'team'),
    questions > 0 && countOf(questions, 'question'),
    images > 0 && countOf(images, 'image'),
    publicPages > 0 && countOf(publicPages, 'public page and its link', 'public pages and their links'),
  ].filter(Boolean);

export function DeleteAccountModal({ user, onClose }) {
  const toast = useToast();
  const holdings = useHoldings();
  const deleteAccount = useDeleteAccount();
  const form = useProofForm(user, {
    save: (proof) => deleteAccount.mutateAsync(proof).then(() => toast('Your account has been deleted')),
  });
  const footer = (
    <FormFooter form={form} variant="danger" title="Delete for ever" cancelTitle="Keep it" onCancel={onClose} />
  );
  return (
    <ModalFrame title="Delete your account?" footer={footer} onClose={onClose}>
      <QueryState plain query={holdings}>
        {(counts) => (
          <Notice text="This cannot be undone. You will lose:">
            <Stack gap={4}>
              {losses(counts).map((loss) => (
                <AppText key={loss}>• {loss}</AppText>
              ))}
            </Stack>
          </Notice>
        )}
      </QueryState>
      <AppText variant="caption">
        Marks that you entered as a co-host stay with their events. To keep a copy of the rest, download your data
        first.
      </AppText>
      <ProofFields user={user} form={form} />
    </ModalFrame>
  );
}
