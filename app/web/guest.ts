// The guest pages' entry. It is tiny, so that the venue and the language are on their way while the rest arrives.
import { guestLinkAt } from '../src/api/links';
import { publicRpc } from '../src/api/public-rpc';
import { startLocale } from '../src/i18n/locale';

const link = guestLinkAt(location) ?? { page: 'ticket', secret: '' };
const firstRead = link.venue && publicRpc('get_venue', link.venue);
// The screen shows a failure once it is drawn.
firstRead?.catch(() => undefined);
// A ticket needs the rest at once, so the page is told to fetch it now.
if (link.page === 'ticket') document.getElementById('later')?.setAttribute('rel', 'modulepreload');

void Promise.all([import('./guest-pages'), startLocale()]).then(
  ([pages]) => pages.show(link, firstRead),
  // With no code or no words there is nothing to draw, and only a reload fetches them again.
  () => setTimeout(() => location.reload(), 2000),
);
