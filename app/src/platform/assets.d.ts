declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module '*url' {
  const url: string;
  export default url;
}
