// File systems allow 255 bytes, and a character takes up to four.
const MAX_STEM_LENGTH = 60;
// "%" and "#" are legal in a name, but not in the file: URL that carries it.
const UNSAFE =
  // eslint-disable-next-line no-control-regex -- they are what must go
  /[\u0000-\u001f\u007f"#%*/:<>?\\|\u202a-\u202e\u2066-\u2069\s]+/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A name that any phone, computer or mail program accepts, in the title's own script. */
export function safeFileName(title: string, extension: string): string {
  const stem = [...title.replace(UNSAFE, '-')]
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[.-]+|[.-]+$/g, '')
    .replace(WINDOWS_DEVICE, '$1_');
  return `${stem || 'Northing'}.${extension}`;
}
