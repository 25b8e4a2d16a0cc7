export * from "./imageLimits";
export * from "./imageUrls";
