import {COMMON_HTML, EntityDecoder} from '@nodable/entities';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {MAX_NESTING, Refusal} from '../refusal';
import {cutXml} from './xmlCuts';

const TEXT = '#text';
const ATTRIBUTES = ':@';
const NO_ATTRIBUTES = {};
const END_MARK = '<end/>';

export type Attributes = Partial<Record<string, string>>;

/** The parser's ordered form. The first key is the tag, and holds the children. */
type XmlNode = {[tag: string]: XmlNode[]} & {
  [TEXT]?: string;
  [ATTRIBUTES]?: Attributes;
};

/** Reads one element's content. */
export interface ElementReader {
  /** Gives the reader for a child element, or nothing to pass over it. */
  child?(tag: string, attributes: Attributes): ElementReader | undefined;
  text?(text: string): void;
  end?(): void;
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  // "007" is a name, and spaces around CDATA belong to the text.
  parseTagValue: false,
  trimValues: false,
  // Otherwise a path string is built for every node, for callbacks that we do not have.
  jPath: false,
  // The depth is checked on the parsed tree, to give a reason of its own.
  maxNestedTags: Infinity,
  entityDecoder: new EntityDecoder({
    namedEntities: COMMON_HTML,
    onInputEntity() {
      throw new Refusal('declaresEntities');
    },
  }),
});

function parse(xml: string): XmlNode[] {
  try {
    return parser.parse(xml);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('brokenXml');
  }
}

function tagOf(node: XmlNode): string {
  for (const tag in node) {
    return tag;
  }
  return '';
}

/** The end mark is the very last node, so its ancestors are what is still open. */
function tagsAroundEndMark(nodes: XmlNode[]): string[] {
  const tags = [];
  for (let last = nodes.at(-1); last; last = last[tagOf(last)]?.at(-1)) {
    tags.push(tagOf(last));
  }
  return tags.slice(0, -1);
}

// Both the validator and the parser crawl through indentation a character at a time.
const withoutIndentation = (xml: string) =>
  xml.includes('<![CDATA[') ? xml : xml.replace(/>\s+</g, '><');

/**
 * fast-xml-parser reads only whole documents, and a long one would hold the
 * thread for seconds. So each slice is wrapped in the elements that are open
 * around it, then validated and parsed as a document of its own.
 */
export function createXmlReader(document: ElementReader) {
  let unread = '';
  let openTags: string[] = [];
  const openReaders: (ElementReader | undefined)[] = [];

  /** `resumed` elements began in an earlier slice, and `unfinished` ones end in a later. */
  function visit(
    nodes: XmlNode[],
    reader: ElementReader | undefined,
    depth: number,
    resumed: boolean,
    unfinished: boolean,
  ) {
    if (depth > MAX_NESTING) {
      throw new Refusal('nestedTooDeep');
    }
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index]!;
      const tag = tagOf(node);
      if (tag === TEXT) {
        reader?.text?.(node[TEXT]!);
        continue;
      }
      const children = node[tag]!;
      const staysOpen = unfinished && index === nodes.length - 1;
      if (staysOpen && children.length === 0) {
        return;
      }
      const reopened = resumed && index === 0 && depth < openTags.length;
      const childReader = reopened
        ? openReaders[depth]
        : reader?.child?.(tag, node[ATTRIBUTES] ?? NO_ATTRIBUTES);
      visit(children, childReader, depth + 1, reopened, staysOpen);
      if (staysOpen) {
        openReaders[depth] = childReader;
      } else {
        childReader?.end?.();
      }
    }
  }

  function readSlice(slice: string) {
    const openers = openTags.map(tag => `<${tag}>`).join('');
    const xml = (openers + withoutIndentation(slice) + END_MARK).trimStart();
    const nodes = parse(xml);
    const stillOpen = tagsAroundEndMark(nodes);
    const closers = stillOpen
      .map(tag => `</${tag}>`)
      .reverse()
      .join('');
    if (XMLValidator.validate(xml + closers) !== true) {
      throw new Refusal('brokenXml');
    }
    visit(nodes, document, 0, true, true);
    openTags = stillOpen;
  }

  return {
    write(text: string) {
      const [ready, rest] = cutXml(unread + text);
      unread = rest;
      if (ready !== '') {
        readSlice(ready);
      }
    },
    end() {
      readSlice(unread);
      if (openTags.length > 0) {
        throw new Refusal('brokenXml');
      }
    },
  };
}
