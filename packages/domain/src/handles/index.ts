export * from "./parseHandle";
export * from "./siteUrls";
