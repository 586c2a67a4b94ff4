import type {Exchange, PickedFile} from './exchange';

/** Lets the user pick a file, and removes its copy afterwards. Null when they cancel. */
export async function withPickedFile<Result>(
  exchange: Exchange,
  work: (file: PickedFile) => Promise<Result>,
) {
  const file = await exchange.pickFile();
  try {
    return file && (await work(file));
  } finally {
    // The system empties its temporary folder in the end.
    await file?.discard().catch(() => {});
  }
}
