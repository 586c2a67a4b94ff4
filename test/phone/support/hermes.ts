// Takes from Node what a phone lacks, so that code which leans on it fails here too.
const MISSING = [
  'Buffer',
  'DecompressionStream',
  'ReadableStream',
  'TextDecoder',
  'crypto',
  'structuredClone',
];
const INTL = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

for (const name of MISSING) {
  delete global[name];
}
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!INTL.includes(name)) {
    delete Intl[name];
  }
}
// On iOS a locale's choice of digits is dropped.
for (const name of ['DateTimeFormat', 'NumberFormat']) {
  Intl[name] = new Proxy(Intl[name], {
    construct: (Format, [tag, options]) =>
      new Format(tag?.replace(/-u-nu-\w+/, ''), options),
  });
}

// A field that is out of range carries over into the next.
const parseDate = Date.parse;
Date.parse = text => {
  const [year, month, ...rest] = String(text).match(/\d+/g) ?? [];
  return parseDate(text) || Date.UTC(year, month - 1, ...rest);
};

delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;

// Libraries choose their code for Hermes by this.
global.HermesInternal = {};
