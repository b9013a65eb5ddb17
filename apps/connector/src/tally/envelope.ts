import { XMLParser } from 'fast-xml-parser';
import { Problem, quoted } from '../problem';
import { cutOff, notTally } from './transport';

export interface XmlElement {
  tag: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  children: XmlElement[];
}

/** The parser's ordered form: `{ TAG: children, ':@': attributes }` or `{ '#text': text }`. */
type ParsedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  parseTagValue: false,
  // A company's name must go back to Tally exactly as it came.
  trimValues: false,
  // This is also what switches on numeric references such as &#13;.
  htmlEntities: true,
});

// Tally writes control characters that XML forbids, both raw and as references.
const FORBIDDEN_CHARACTERS = /(?![\t\n\r])\p{Cc}|&#[0-8];/gu;

function toElements(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, '#text': _text, ...tagged }) =>
    Object.entries(tagged as Record<string, ParsedNode[]>).map(([tag, content]) => ({
      tag,
      attributes: attributes as XmlElement['attributes'],
      text: content.map((node) => node['#text'] ?? '').join(''),
      children: toElements(content),
    })),
  );
}

function parseElements(xml: string): XmlElement[] {
  try {
    return toElements(parser.parse(xml.replace(FORBIDDEN_CHARACTERS, ' '), true));
  } catch {
    throw cutOff();
  }
}

function findAnywhere(elements: XmlElement[], tag: string): XmlElement | undefined {
  for (const element of elements) {
    const found = element.tag === tag ? element : findAnywhere(element.children, tag);
    if (found) return found;
  }
  return undefined;
}

/** The element at a path of tags below `parent`. */
export function descend(parent: XmlElement, ...path: string[]): XmlElement | undefined {
  return path.reduce<XmlElement | undefined>((at, tag) => at?.children.find((child) => child.tag === tag), parent);
}

export function textAt(parent: XmlElement, ...path: string[]): string | undefined {
  return descend(parent, ...path)?.text.trim();
}

function refusal(what: string): Problem {
  return new Problem(`Tally answered with ${what}.`, 'Check that the company is open in Tally, and sync again.');
}

/** Tally reports its errors inside HTTP 200, so every reply passes through here. */
export function openEnvelope(xml: string): XmlElement {
  const roots = parseElements(xml);
  const [root] = roots;
  if (!root || roots.length > 1) throw cutOff();
  const error = findAnywhere(roots, 'LINEERROR') ?? (root.tag === 'RESPONSE' ? root : undefined);
  if (error) throw refusal(`the error ${quoted(error.text)}`);
  if (root.tag !== 'ENVELOPE') throw notTally('no envelope');
  if (textAt(root, 'HEADER', 'STATUS') === '0') throw refusal('an error');
  if (root.children.length === 0) throw refusal('an empty reply');
  return root;
}
