// The page's build brings these files in as text.
declare module '*.svg' {
  const markup: string;
  export default markup;
}

declare module '*/maplibre-gl-worker.mjs' {
  const script: string;
  export default script;
}

declare module '*.css';
