import { XMLParser } from 'fast-xml-parser';
import { Refusal, requireCount, type Found } from './found';
import { creatorIdOf } from './ids';
import { isRecord, textOf } from './text';

function parse(text: string): unknown {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    htmlEntities: true,
    processEntities: { enabled: true, maxTotalExpansions: Infinity },
  });
  try {
    return parser.parse(text.trim(), true);
  } catch (error) {
    throw new Refusal('damaged', 'Its XML is damaged or cut short.', error);
  }
}

/** Subscriptions as feeds, in folders of any depth. */
export function readOpml(text: string, found: Found): void {
  if (!/<opml\b/.test(text)) throw new Refusal('foreign', 'It is a web page, or XML but not OPML.');
  requireCount(text.split('<outline').length - 2, 'items');

  function visit(node: unknown): void {
    if (Array.isArray(node)) return node.forEach(visit);
    if (!isRecord(node)) return;
    const feed = textOf(node.xmlUrl);
    if (feed) {
      const creatorId = creatorIdOf(feed) ?? creatorIdOf(textOf(node.htmlUrl));
      found.addCreator(creatorId, textOf(node.title) || textOf(node.text));
    }
    visit(node.opml ?? node.body ?? node.outline);
  }
  visit(parse(text));
}
