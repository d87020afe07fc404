import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_900Black } from '@expo-google-fonts/montserrat/900Black';
import { answerSheets } from '../printouts/answerSheets.js';
import { hostScript } from '../printouts/hostScript.js';
import { leagueTable } from '../printouts/leagueTable.js';
import { pageOf } from '../printouts/page.js';
import { pictureHandout } from '../printouts/pictureHandout.js';
import { printHtml, printableAsset, printableUri } from './device/printing.js';
import { pictureService } from './pictureService.js';

const FONTS = { 500: Montserrat_500Medium, 700: Montserrat_700Bold, 900: Montserrat_900Black };

async function print(printout, paper) {
  const fonts = Object.entries(FONTS).map(async ([weight, file]) => ({ weight, uri: await printableAsset(file) }));
  await printHtml(pageOf(printout, await Promise.all(fonts)), paper);
}

export function printService(api) {
  const pictures = pictureService(api);

  /** `{[imageKey]: uri}` from the device's own copies, so that the dialog never opens on half-loaded pictures. */
  async function printableUris(event) {
    await pictures.keep(event);
    const stored = Object.entries(await pictures.storedUris(event));
    return Object.fromEntries(await Promise.all(stored.map(async ([key, uri]) => [key, await printableUri(uri)])));
  }

  return {
    answerSheets: ({ event, roundId, paper }) => print(answerSheets(event, roundId), paper),

    async hostScript({ event, roundId, paper }) {
      await print(hostScript(event, roundId, await printableUris(event)), paper);
    },

    async pictureHandout({ event, roundId, paper }) {
      await print(pictureHandout(event, roundId, await printableUris(event)), paper);
    },

    async leagueTable({ league, standings, link, paper }) {
      await print(await leagueTable(league, standings, link), paper);
    },
  };
}
