const SLUG_LENGTH = 16;

// A keyed hash of the id: it cannot be guessed, and the owner's app can know the link before it is published.
const linkMaker =
  (prefix) =>
  ({ sign, publicUrl }, record) => {
    const publicSlug = record.publicSlug ?? sign('public-page', record.id).replace(/[-_]/g, '').slice(0, SLUG_LENGTH);
    return { publicSlug, url: `${publicUrl}/${prefix}/${publicSlug}` };
  };

/** `{publicSlug, url}` of an event's public page, whether or not it is published. */
export const resultsLink = linkMaker('r');

export const leagueLink = linkMaker('l');
