export * from "./allergens";
export * from "./currencies";
export * from "./prices";
