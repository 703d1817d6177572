declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
