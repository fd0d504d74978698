declare module '*.wasm' {
  /** The address from which the preview serves the file. */
  const url: string;
  export default url;
}
