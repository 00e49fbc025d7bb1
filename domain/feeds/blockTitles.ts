const anyOf = (phrases: string[]): string => `(${phrases.join('|').replaceAll(' ', String.raw`\s*`)})`;

/** Nobody is called this, so it may stand anywhere in a title. */
const NEVER_A_NAME = anyOf([
  'not available',
  'unavailable',
  'closed period',
  'owner block',
  '(예약|이용|사용|숙박|판매) 불가',
  '(예약|판매) (중지|중단|차단|막음)',
  '가예약',
  '임시 예약',
  '방 막기',
  'indisponible',
  'non disponi(ble|bile)',
  'no disponible',
  'indisponível',
  'não disponível',
  'nicht verfügbar',
  'niet beschikbaar',
  '予約不可',
  '利用不可',
  '不可(预订|預訂|用)',
]);

/** These could be part of a name, so each must be a whole word that opens a part of the title. */
const OPENERS = anyOf([
  'blocked',
  'tentative',
  'on hold',
  '차단(됨|함)?',
  '막음',
  '막아 (둠|놓음)',
  '보류',
  'provisoire',
  'bloquée?',
  'bloquead[oa]',
  'provisional',
  'bloccato',
  'gesperrt',
  'blockiert',
  'geblokkeerd',
  'ブロック(済み)?',
  '仮予約',
]);
const LEAD_INS = anyOf([
  'airbnb',
  'calendar',
  'dates?',
  'host',
  'manually',
  'owner',
  'room',
  '객실',
  '날짜',
  '방',
  '호스트',
  String.raw`\S+(로|때문에)`,
]);

const BLOCK = new RegExp(
  String.raw`${NEVER_A_NAME}|(^|\s[-–]|[:/|([])\s*(${LEAD_INS}\s+)?${OPENERS}(?!\s*(님|씨))(?!\p{L})`,
  'iu',
);

/** What follows these is a guest's name. */
const RESERVATION = /^(reserved|reservation|booked|guest|예약(됨|자|\s*완료|\s*확정)?|게스트)\s*[-–:(]/iu;

const LONGEST_TITLE = 200;

/** Whether a title marks a block or a hold. When in doubt it is a stay. */
export const isBlockTitle = (title: string): boolean =>
  !RESERVATION.test(title) && BLOCK.test(title.slice(0, LONGEST_TITLE).normalize());
