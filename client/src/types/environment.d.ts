/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module "*.wav" {
  const assetId: number;
  export default assetId;
}
