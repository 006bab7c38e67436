declare module '@react-native/assets-registry/registry' {
  export function getAssetByID(assetId: number): {
    fileSystemLocation: string;
    httpServerLocation: string;
    name: string;
    type: string;
  };
}
