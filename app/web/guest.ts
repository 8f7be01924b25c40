// The guest pages' entry. It is tiny, so that the venue and the language are on their way while the rest arrives.
import { fetchVenue } from '../src/api/fetch-venue';
import { joinCodeIn } from '../src/api/links';
import { startLocale } from '../src/i18n/locale';

const joinCode = joinCodeIn(location.pathname);
const firstRead = joinCode === undefined ? undefined : fetchVenue(joinCode);
// The screen shows a failure once it is drawn.
firstRead?.catch(() => undefined);

void Promise.all([import('./guest-pages'), startLocale()]).then(
  ([pages]) => pages.show(joinCode, firstRead),
  // With no code or no words there is nothing to draw, and only a reload fetches them again.
  () => setTimeout(() => location.reload(), 2000),
);
