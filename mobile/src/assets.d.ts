declare module '*.wav' {
  /** An asset's number on a phone, its address on the web. */
  const asset: number | string;
  export default asset;
}
