import { useNavigation } from '@react-navigation/native';
import { useBoard, useBoardEvent } from '../../hooks/useScoreboard.js';
import { Button } from '../base/index.js';
import { Banner } from './Banner.js';
import { StatusButton } from './StatusButton.js';
import { useSharedSteps } from './StatusSteps.js';

const BEFORE_LIVE = 'The host has not gone live yet. Your marks count as soon as they do.';

/** Why a night that is not live takes no marks, with what its owner can do about that. */
export function StatusNotice() {
  const navigation = useNavigation();
  const { status, role } = useBoardEvent();
  const lockedBecause = useBoard((state) => state.lockedBecause);
  const { moveTo, busy } = useSharedSteps();
  if (status === 'live') return null;
  return (
    <Banner text={lockedBecause ?? BEFORE_LIVE}>
      {role === 'owner' && status !== 'cancelled' && (
        <>
          {status === 'scoringClosed' && (
            <Button fill variant="quiet" title="Reopen scoring" disabled={busy} onPress={() => moveTo('live')} />
          )}
          {status === 'completed' && (
            <Button
              fill
              variant="quiet"
              title="Correct a score"
              onPress={() => navigation.setParams({ correct: 'true' })}
            />
          )}
          <StatusButton fill />
        </>
      )}
    </Banner>
  );
}
