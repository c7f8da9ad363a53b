// Metro turns an imported asset into a module id.
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}
