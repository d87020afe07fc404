// An upload comes before the record that uses it, and may outlive it: a form is abandoned, a picture is replaced.
import { DAY } from '@tallyho/rules/time';

const USES = { questions: 'imageKey', eventQuestions: 'copyImageKey', shareAssets: 'imageKey' };

/** Deletes the images that nothing uses, sparing the last day's, whose forms may still be open. */
export const sweepImages = ({ db, clock }) =>
  db
    .deleteFrom('media')
    .where('createdAt', '<', new Date(clock() - DAY))
    .where(({ and, not, exists, selectFrom }) =>
      and(
        Object.entries(USES).map(([table, column]) =>
          not(exists(selectFrom(table).select(column).whereRef(column, '=', 'media.key'))),
        ),
      ),
    )
    .execute();
