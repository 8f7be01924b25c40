import type { VenueName } from '../../api/contract';
import { logoPath } from '../../ui/logo';
import { qrModules } from '../../ui/qr-code';
import { codeColours, palettes } from '../../ui/tokens';

/** A poster is always in both languages, so these are not in the catalogues. */
export const posterWords = {
  ar: { call: 'امسح الرمز واحجز دورك', promise: 'انتظر حيث تشاء. لا حاجة إلى تطبيق.' },
  en: { call: 'Scan to take your place', promise: 'Wait anywhere. No app needed.' },
};

// Between the shapes of A4 and Letter, with a margin that any printer can reach.
const [width, height, margin] = [800, 1080, 50];
const { accent, ink, muted } = palettes.light;
const codeSide = 500;

const asText = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** One centred line. SVG cannot wrap, so a long one is set smaller, by a generous guess at its width. */
function line(text: string, y: number, largest: number, fill: string, weight = 700): string {
  const size = Math.min(largest, (width - 2 * margin) / (0.62 * [...text].length));
  const direction = /^[^a-z]*[\u0600-\u06ff]/i.test(text) ? 'rtl' : 'ltr';
  return `<text x="${width / 2}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${fill}" direction="${direction}">${asText(text)}</text>`;
}

/** A long name breaks at the space nearest its middle. */
function halves(name: string): string[] {
  const spaces = [...name.matchAll(/ /g)].map(({ index }) => index);
  const [middle] = spaces.sort((one, other) => Math.abs(one - name.length / 2) - Math.abs(other - name.length / 2));
  return name.length > 32 && middle ? [name.slice(0, middle), name.slice(middle + 1)] : [name];
}

export function posterSvg({ name_ar, name_en }: VenueName, link: string): string {
  const names = [...new Set([name_ar, name_en])].flatMap((name) => (name ? halves(name) : []));
  const leading = Math.min(68, 150 / names.length);
  const { size, path } = qrModules(link);

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" font-family="system-ui, sans-serif" text-anchor="middle">
    <rect width="${width}" height="${height}" fill="${codeColours.paper}"/>
    ${names.map((name, index) => line(name, 135 + (index + 0.75 - names.length / 2) * leading, leading * 0.76, ink)).join('')}
    ${line(posterWords.ar.call, 275, 46, accent)}
    ${line(posterWords.en.call, 335, 42, accent)}
    <rect x="${(width - codeSide) / 2 - 10}" y="365" width="${codeSide + 20}" height="${codeSide + 20}" rx="36" fill="none" stroke="${accent}" stroke-width="6"/>
    <path transform="translate(${(width - codeSide) / 2} 375) scale(${codeSide / size})" d="${path}" fill="${codeColours.ink}" shape-rendering="crispEdges"/>
    ${line(posterWords.ar.promise, 932, 26, ink, 400)}
    ${line(posterWords.en.promise, 970, 24, ink, 400)}
    ${line(link, 1004, 18, muted, 400)}
    <path transform="translate(${width / 2 - 19} 1006) scale(0.6)" d="${logoPath}" fill="${accent}" fill-rule="evenodd"/>
  </svg>`;
}
