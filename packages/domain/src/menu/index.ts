export * from "./allergens";
export * from "./calories";
export * from "./currencies";
export * from "./menuDefaults";
export * from "./prices";
