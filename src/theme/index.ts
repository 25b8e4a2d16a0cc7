export * from "./DirectionScope";
export * from "./motion";
export * from "./tokens";
export * from "./typography";
export * from "./useTheme";
