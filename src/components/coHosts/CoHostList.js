import { isOver } from '@tallyho/rules/eventStates';
import { useState } from 'react';
import { hues } from '../../theme.js';
import { Button, Card, CardHeading, QueryState } from '../base/index.js';
import { InvitationRow } from './InvitationRow.js';

const ROWS_AT_FIRST = 3;

/** The card around a query of invitations, with the way to invite as its children. */
export function CoHostList({ invitations, withEvents, children }) {
  const [expanded, setExpanded] = useState(false);
  const showMore = () => (expanded ? invitations.fetchNextPage() : setExpanded(true));
  const isCurrent = ({ event }) => !withEvents || !isOver(event.status);

  function list({ items, total }) {
    const rows = expanded ? items : items.filter(isCurrent).slice(0, ROWS_AT_FIRST);
    const onlyPastAreLeft = !expanded && !items.slice(rows.length).some(isCurrent);
    return (
      <>
        {rows.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} withEvent={withEvents} />
        ))}
        {(expanded ? invitations.hasNextPage : total > rows.length) && (
          <Button
            variant="link"
            title={onlyPastAreLeft ? 'Show past nights' : 'Show more'}
            busy={invitations.isFetchingNextPage}
            onPress={showMore}
          />
        )}
      </>
    );
  }

  return (
    <Card>
      <CardHeading
        icon="account-multiple-plus"
        color={hues.indigo}
        title="Co-hosts"
        caption="A friend marks sheets or drives the slides from their own phone."
      />
      <QueryState plain query={invitations}>
        {list}
      </QueryState>
      {children}
    </Card>
  );
}
