// Metro resolves an imported asset to its registry id.
declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
