export interface Piece {
  text: string;
  /** `rest` follows a bracket with no separator, and `venue` follows " @ ". */
  kind: 'plain' | 'quoted' | 'round' | 'square' | 'rest' | 'venue';
}

const PLAIN_FORMS: Record<string, string> = {};
for (const [plain, forms] of Object.entries({
  '[': '【〔〖{',
  ']': '】〕〗}',
  '"': '「」『』《》〈〉“”„«»',
  "'": '‘’ʼ`',
  '-': '‐‒−',
  ' - ': '–—―',
  '|': '•●│┃ㅣ⊹',
  '': '\u200b\u200e\u200f\u202a\u202b\u202c\u2066\u2067\u2068\u2069',
})) {
  for (const form of forms) PLAIN_FORMS[form] = plain;
}
const OTHER_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

const BOUNDARY = new RegExp(
  [
    /\((?:[^()]|\([^()]*\))*\)/,
    /\[[^[\]]*\]/,
    /"[^"]+"/,
    // An apostrophe inside a word neither opens nor closes a quotation.
    /(?:^| )'(?!n')[^ ].{0,80}?'(?![a-z])/,
    / [-~_:@/]+ | [-/]+|[-/]+ |[-/]+$|: |\|+|\/\/+|\/(?=[^ -~])/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);
const BARE_SLASH = /([^ -\u2fff])\//g;

const UNTIDY = /[`{}\xa0\xab\xbb\u02bc\u2000-\uffff]/;

function tidy(title: string): string {
  if (!UNTIDY.test(title)) return title;
  return title
    .replace(OTHER_FORM, (form) => PLAIN_FORMS[form] ?? form)
    .normalize('NFKC')
    .replace(BARE_SLASH, '$1|');
}

function add(pieces: Piece[], raw: string, kind: Piece['kind']): boolean {
  const text = raw.trim();
  if (text) pieces.push({ text, kind });
  return text !== '';
}

function scan(text: string, first: Piece['kind'], pieces: Piece[]): void {
  let kind = first;
  let from = 0;
  let hasText = false;

  for (;;) {
    BOUNDARY.lastIndex = from;
    const match = BOUNDARY.exec(text);
    if (!match) break;
    hasText = add(pieces, text.slice(from, match.index), kind) || hasText;
    from = match.index + match[0].length;
    const found = match[0].trim();
    const opener = found[0];
    if (opener === '(' || opener === '[') {
      add(pieces, found.slice(1, -1), opener === '(' ? 'round' : 'square');
      if (hasText) kind = 'rest';
      continue;
    }
    if (opener === '"' || opener === "'") scan(found.slice(1, -1), 'quoted', pieces);
    kind = opener === '@' ? 'venue' : 'plain';
    hasText = false;
  }
  add(pieces, text.slice(from), kind);
}

/** Cuts a title at its brackets, quotation marks and separators, full-width ones included. */
export function splitTitle(title: string): Piece[] {
  const pieces: Piece[] = [];
  scan(tidy(title), 'plain', pieces);
  return pieces;
}
