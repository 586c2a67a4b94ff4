import {Refusal} from '../refusal';

// XML forbids this character, so it can stand for something else.
const BLANK = '\0';
// A run with none of the characters that XML gives a meaning to, and no place
// for a name. Whatever it holds, the parser would only pass it on.
const PLAIN_RUN = /([>;"'[])(\s*[^\s<>&;"'=[\]][^<>&;"'=[\]]*)(?=[<&;"'\]])/g;

/** Gives a parsed text with its blanks filled, from the runs that start at `first`. */
export type Fill = (runs: string[], first: number) => string;

/** `<ele>171</ele>` gives the form `<ele>_</ele>` and the run "171". */
export function blankOut(xml: string) {
  if (xml.includes(BLANK)) {
    throw new Refusal('brokenXml');
  }
  const runs: string[] = [];
  const form = xml.replace(PLAIN_RUN, (_whole, before: string, run: string) => {
    runs.push(run);
    return before + BLANK;
  });
  return {form, runs};
}

/** Numbered, because the parser drops some, as in comments. */
export function numberBlanks(form: string) {
  let count = 0;
  const numbered = form.replaceAll(BLANK, () => BLANK + count++ + BLANK);
  return {numbered, count};
}

export function fillFor(numbered: string): Fill {
  const parts = numbered.split(BLANK);
  const [before = '', only, after] = parts;
  const index = Number(only);
  if (parts.length > 3) {
    return (runs, first) =>
      parts
        .map((part, at) => (at % 2 ? runs[first + Number(part)] : part))
        .join('');
  }
  return only
    ? (runs, first) => before + runs[first + index] + after
    : () => before;
}
