export * from "./localizedText";
export * from "./normalization";
export * from "./script";
