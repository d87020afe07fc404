/** ShareAsset: `{id, eventId, imageKey, imageUrl, format, description, edited, resultsVersion, createdAt}`. */
import { GRAPHIC_SIZES, shareAssetProblems } from '@tallyho/rules/sharing';
import { badRequest, conflict, refuseProblems } from '../core/errors.js';
import { requireImage } from '../media/images.js';
import { mediaLink } from '../media/mediaLinks.js';

const ASSET_FIELDS = ['id', 'eventId', 'imageKey', 'format', 'description', 'edited', 'resultsVersion', 'createdAt'];

const withImageUrl = (deps, asset) => ({ ...asset, imageUrl: mediaLink(deps, asset.imageKey) });

/** Changes whenever the graphic would. Only a completed event has one. */
export async function resultsVersion(db, eventId) {
  const row = await db
    .selectFrom('resultsVersions')
    .select('version')
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  return row?.version;
}

/** The graphics that show the results as they stand, latest first. */
export async function listShareAssets(deps, eventId) {
  const assets = deps.db.selectFrom('currentShareAssets').select(ASSET_FIELDS).where('eventId', '=', eventId);
  return (await assets.orderBy('createdAt', 'desc').execute()).map((asset) => withImageUrl(deps, asset));
}

/** `{description, resultsVersion}` if the host wrote the latest description. It outlives its graphic. */
export async function ownWords(db, eventId) {
  const latest = await db
    .selectFrom('shareAssets')
    .select(['edited', 'description', 'resultsVersion'])
    .where('eventId', '=', eventId)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  const { edited, ...words } = latest ?? {};
  return edited ? words : null;
}

/** Keeps a graphic in place of the last one of its format. */
export async function saveShareAsset(deps, ownerId, eventId, asset) {
  const { db, clock } = deps;
  refuseProblems(shareAssetProblems(asset));
  const image = await requireImage(db, ownerId, asset.imageKey);
  const { width, height } = GRAPHIC_SIZES[asset.format];
  if (image.width !== width || image.height !== height) {
    throw badRequest(`A ${asset.format} graphic is ${width} by ${height} pixels`);
  }
  if (asset.resultsVersion !== (await resultsVersion(db, eventId))) {
    throw conflict('results_changed', 'The results have changed since this graphic was made');
  }
  const columns = { ...asset, createdAt: clock() };
  const saved = await db
    .insertInto('shareAssets')
    .values({ ownerId, eventId, ...columns })
    .onConflict((clash) => clash.columns(['eventId', 'format']).doUpdateSet(columns))
    .returning(ASSET_FIELDS)
    .executeTakeFirst();
  return withImageUrl(deps, saved);
}
