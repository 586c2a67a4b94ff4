import {foldText} from './foldText';

const LONGEST_NUMBER = 12;

interface Named {
  name: string;
  notes?: string;
}

/** Records are replaced and never changed, so what is made from one can be kept with it. */
function oncePerRecord(make: (record: Named) => string) {
  const made = new WeakMap<Named, string>();
  return (record: Named) => {
    let text = made.get(record);
    if (text === undefined) {
      made.set(record, (text = make(record)));
    }
    return text;
  };
}

const searchText = oncePerRecord(({name, notes = ''}) =>
  foldText(`${name}\n${notes}`),
);

const sortKey = oncePerRecord(({name}) =>
  foldText(name).replace(/\d+/g, digits =>
    digits.padStart(LONGEST_NUMBER, '0'),
  ),
);

/** Those with every word of the query in their name or notes, whatever the case and accents. */
export function matching<Item extends Named>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const words: string[] = foldText(query).match(/\S+/g) ?? [];
  return words.reduce(
    (found, word) => found.filter(item => searchText(item).includes(word)),
    items,
  );
}

/** "BH-9" comes before "BH-10". Intl.Collator would take seconds over a large library on a phone. */
export const sortedByName = <Item extends Named>(
  items: readonly Item[],
): Item[] =>
  items
    // Plain strings sort natively. The index rides along behind the key.
    .map((item, index) => `${sortKey(item)}\0${index}`)
    .sort()
    .map(entry => items[Number(entry.slice(entry.lastIndexOf('\0') + 1))]!);
