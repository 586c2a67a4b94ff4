// What scripts/generateMapPage.ts supplies when it bundles the page.

declare module '*/maplibre-gl-worker.mjs' {
  const script: string;
  export default script;
}

declare module '*.css';

/** The SVG markup of each waypoint symbol. */
declare const SYMBOL_DRAWINGS: Record<string, string>;
