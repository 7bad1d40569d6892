declare module '*.tflite' {
  /** Metro's asset reference, for `Asset.fromModule`. */
  const assetId: number;
  export default assetId;
}
