import { useToast } from '../../hooks/useOverlays.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useMergePreview, useMergeTeams } from '../../hooks/useTeams.js';
import { AppText, FormFooter, ModalFrame, Notice, QueryState } from '../base/index.js';
import { MergedEvent } from './MergedEvent.js';

export function MergePreviewModal({ duplicate, survivor, onMerged, onClose }) {
  const preview = useMergePreview(duplicate.id, survivor.id);
  const mergeTeams = useMergeTeams();
  const toast = useToast();
  const form = useRecordForm({
    initial: { duplicateRoundIds: [] },
    async save(choices) {
      await mergeTeams.mutateAsync({ id: duplicate.id, intoId: survivor.id, ...choices });
      toast(`Merged into ${survivor.name}`);
      onMerged();
    },
  });

  const footer = <FormFooter form={form} icon="call-merge" title="Merge" disabled={!preview.data} onCancel={onClose} />;
  return (
    <ModalFrame title="What will move" footer={footer} onClose={onClose}>
      <AppText>
        <AppText variant="strong">{duplicate.name}</AppText> becomes part of{' '}
        <AppText variant="strong">{survivor.name}</AppText>. This cannot be undone.
      </AppText>
      <QueryState plain query={preview}>
        {({ events }) => (
          <>
            <Notice tone="info" text={events.length === 0 && 'It is in no event, so no results move.'} />
            {events.map((event) => (
              <MergedEvent
                key={event.id}
                event={event}
                teams={{ duplicate, survivor }}
                {...form.field('duplicateRoundIds')}
              />
            ))}
          </>
        )}
      </QueryState>
    </ModalFrame>
  );
}
