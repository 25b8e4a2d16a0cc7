export * from "./localizedText";
export * from "./normalization";
