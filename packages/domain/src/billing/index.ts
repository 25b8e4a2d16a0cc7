export * from "./products";
export * from "./subscription";
