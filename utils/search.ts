import {foldText} from './foldText';

const LONGEST_NUMBER = 12;

interface Named {
  name: string;
  notes?: string;
}

/** Records and lists are replaced and never changed, so what is made from one can be kept with it. */
function oncePer<Source extends object, Made>(make: (source: Source) => Made) {
  const kept = new WeakMap<Source, Made>();
  return (source: Source) => {
    let made = kept.get(source);
    if (made === undefined) {
      kept.set(source, (made = make(source)));
    }
    return made;
  };
}

const searchText = oncePer(({name, notes = ''}: Named) =>
  foldText(`${name}\n${notes}`),
);

const searchTexts = oncePer((items: readonly Named[]) => items.map(searchText));

const sortKey = oncePer(({name}: Named) =>
  foldText(name).replace(/\d+/g, digits =>
    digits.padStart(LONGEST_NUMBER, '0'),
  ),
);

/** Those with every word of the query in their name or notes, whatever the case and accents. */
export function matching<Item extends Named>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const [first, ...others] = foldText(query).match(/\S+/g) ?? [];
  if (!first) {
    return items;
  }
  const texts = searchTexts(items);
  const hasOthers = (text: string) => others.every(word => text.includes(word));
  return items.filter(
    (_, index) => texts[index]!.includes(first) && hasOthers(texts[index]!),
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
