import type {Release} from './positionSource';

/** Counts who needs something running, and reports the first hold and the last release. */
export function countHolds(onChange: (held: boolean) => void): () => Release {
  const holds = new Set<Release>();
  return () => {
    const release = () => {
      if (holds.delete(release) && holds.size === 0) {
        onChange(false);
      }
    };
    if (holds.add(release).size === 1) {
      onChange(true);
    }
    return release;
  };
}
